import type { ReactElement } from "react";
import { Text } from "react-native-svg";
import type { DomePoint } from "../domeProjection";

/** The distance from the middle of a kanji to its baseline, in font sizes. */
const BASELINE_OFFSET_RATIO = 0.38;

interface DomeLabelProps {
  center: DomePoint;
  fontFamily: string;
  fontSize: number;
  fill: string;
  children: string;
}

export function DomeLabel({ center, ...textProps }: DomeLabelProps): ReactElement {
  const baselineY = center.y + textProps.fontSize * BASELINE_OFFSET_RATIO;
  return <Text x={center.x} y={baselineY} textAnchor="middle" {...textProps} />;
}
