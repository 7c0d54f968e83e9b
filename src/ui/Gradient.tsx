import { useId, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

export type GradientStops = readonly (readonly [offset: number, color: string, opacity?: number])[];

export function renderStops(stops: GradientStops): ReactElement[] {
  return stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

interface GradientProps {
  stops: GradientStops;
  /** Fills the parent by default. */
  style?: StyleProp<ViewStyle>;
}

/** A top-to-bottom gradient that ignores touches. */
export function Gradient({ stops, style = StyleSheet.absoluteFill }: GradientProps): ReactElement {
  const id = useId();
  return (
    <View style={[style, { pointerEvents: "none" }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {renderStops(stops)}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
