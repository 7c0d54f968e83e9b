import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/ui/theme";

const WIDTH = 360;
const HEIGHT = 12;
const POINT_COUNT = 91;

/** Sines of unrelated periods give an irregular edge that is the same on every sheet. */
const EDGE_POINTS = Array.from({ length: POINT_COUNT }, (_, index) => {
  const y =
    5 + 1.3 * Math.sin(index * 0.23) + 1.1 * Math.sin(index * 0.91) + 1.1 * Math.sin(index * index * 1.7);
  return `${(index * WIDTH) / (POINT_COUNT - 1)} ${y.toFixed(1)}`;
}).join("L");

/** The two sides of the tear: the top of a sheet, and the stub that stays in the binding. */
export function TornEdge({ side }: { side: "sheet" | "stub" }): ReactElement {
  const straightEdgeY = side === "sheet" ? HEIGHT : 0;
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Path
        d={`M${EDGE_POINTS}V${straightEdgeY}H0Z`}
        fill={side === "sheet" ? colors.paper : colors.background}
      />
      <Path d={`M${EDGE_POINTS}`} fill="none" stroke={colors.separator} strokeWidth={0.8} />
    </Svg>
  );
}
