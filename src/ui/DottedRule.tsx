import type { ReactElement } from "react";
import Svg, { Line } from "react-native-svg";

/** Drawn in SVG, because a dotted border on one side only is not supported on iOS. */
export function DottedRule({ color }: { color: string }): ReactElement {
  return (
    <Svg width="100%" height={2}>
      <Line x1={1} y1={1} x2="100%" y2={1} stroke={color} strokeWidth={1.2} strokeDasharray={[1.2, 2.4]} />
    </Svg>
  );
}
