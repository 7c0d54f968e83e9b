import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

/** The pad's shadow and its blank bottom edge need not be in view. */
const END_TOLERANCE = 48;

interface ScrollMetrics {
  viewportHeight: number;
  contentHeight: number;
  offset: number;
}

/** Reports whether a scroll view shows the end of its content, and renders only when that changes. */
export function useScrollEnd(onChange?: (isAtEnd: boolean) => void): {
  isAtEnd: boolean;
  scrollProps: ScrollViewProps;
} {
  const metrics = useRef<ScrollMetrics>({ viewportHeight: 0, contentHeight: 0, offset: 0 });
  const [isAtEnd, setIsAtEnd] = useState(true);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { viewportHeight, contentHeight, offset } = Object.assign(metrics.current, changes);
    const isNowAtEnd = offset + viewportHeight >= contentHeight - END_TOLERANCE;
    setIsAtEnd(isNowAtEnd);
    onChange?.(isNowAtEnd);
  }

  return {
    isAtEnd,
    scrollProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    },
  };
}
