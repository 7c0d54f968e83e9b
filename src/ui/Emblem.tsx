import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "./theme";

/** A crescent over waves, above the text of empty, loading and error states. */
export function Emblem(): ReactElement {
  return (
    <Svg width={104} height={104} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={49} fill="none" stroke={colors.separator} />
      <Circle cx={50} cy={50} r={44} fill={colors.binding} />
      <Path d="M57 20a17 17 0 1 1-17 27a16 16 0 0 0 17-27z" fill={colors.moonLit} />
      <Path d="M28 34h.1M36 22h.1M76 40h.1" stroke={colors.moonLit} strokeWidth={1.8} strokeLinecap="round" />
      <Path d="M8.3 64q10.4-7 20.85 0t20.85 0 20.85 0 20.85 0a44 44 0 0 1-83.4 0z" fill={colors.link} />
      <Path
        d="M19 73q7.75-5 15.5 0t15.5 0 15.5 0 15.5 0M30 83q5-3.5 10 0t10 0 10 0 10 0"
        fill="none"
        stroke={colors.paper}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
