import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

/** Outlines on a 24×24 grid. */
const ICON_PATHS = {
  archive: "M4 10h16v11H4zM6 6.5h12M8 3h8",
  back: "M15 5l-7 7 7 7",
  forward: "M9 5l7 7-7 7",
  close: "M6 6l12 12M18 6L6 18",
  edit: "M4 20l1-4.5L16.5 4 20 7.5 8.5 19z",
  return: "M9 5L4 10l5 5M4 10h10.5a5 5 0 0 1 0 10H11",
  settings:
    "M3 7h4M12 7h9M3 17h9M17 17h4M7 7a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0M12 17a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0",
  sky: "M2 19h20M6 19a6 6 0 0 1 12 0M12 6v3M4 10l2 2M20 10l-2 2",
  waves: "M2 9q2.5-3 5 0t5 0 5 0 5 0M2 15q2.5-3 5 0t5 0 5 0 5 0",
  calendar: "M4 6h16v14H4zM4 10.5h16M8 3.5V7M16 3.5V7",
  swipeUp: "M6 12l6-6 6 6M6 18l6-6 6 6",
} as const;

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 18 }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
