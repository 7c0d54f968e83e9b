import { useRef } from "react";
import type { ScrollViewProps } from "react-native";

interface ScrollMetrics {
  viewportHeight: number;
  contentHeight: number;
  offset: number;
}

/** Returns scroll view props that report how many points of content lie below the viewport. */
export function useScrollRemainder(onChange: (remainder: number) => void): ScrollViewProps {
  const metrics = useRef<ScrollMetrics>({ viewportHeight: 0, contentHeight: 0, offset: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { viewportHeight, contentHeight, offset } = Object.assign(metrics.current, changes);
    onChange(contentHeight - offset - viewportHeight);
  }

  return {
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
  };
}
