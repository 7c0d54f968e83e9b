import { useId, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Path } from "react-native-svg";
import { renderStops } from "./Gradient";

const WAVE_RADIUS = 22;
const RING_RATIOS = [1, 0.72, 0.44];
const HEIGHT = 176;

/** Returns the arc of one ring that the two waves in front of it leave visible, relative to the wave's center. */
function createRingArc(ratio: number): (x: number, y: number) => string {
  // The waves in front are at (±1, 0.5) radii; the law of cosines gives where the ring meets them.
  const neighborDistance = Math.hypot(1, 0.5);
  const halfAngle =
    Math.atan2(1, -0.5) -
    Math.acos((ratio ** 2 + neighborDistance ** 2 - 1) / (2 * ratio * neighborDistance));
  const radius = ratio * WAVE_RADIUS;
  const halfWidth = radius * Math.sin(halfAngle);
  const rise = radius * Math.cos(halfAngle);
  const arc = `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 0 1 ${(halfWidth * 2).toFixed(1)} 0`;
  return (x, y) => `M${(x - halfWidth).toFixed(1)} ${(y - rise).toFixed(1)}${arc}`;
}

function createSeigaihaPath(width: number): string {
  const rings = RING_RATIOS.map(createRingArc);
  const arcs: string[] = [];
  for (let row = 0; (row * WAVE_RADIUS) / 2 < HEIGHT; row++) {
    for (let x = (row % 2) * WAVE_RADIUS; x < width + WAVE_RADIUS; x += WAVE_RADIUS * 2) {
      arcs.push(...rings.map((createArc) => createArc(x, (row / 2 + 1) * WAVE_RADIUS)));
    }
  }
  return arcs.join("");
}

/** Seigaiha waves along the bottom of the parent, fading out toward the top. */
export function WavePattern({ color, opacity }: { color: string; opacity: number }): ReactElement {
  const id = useId();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {renderStops([
              [0, color, 0],
              [1, color, opacity],
            ])}
          </LinearGradient>
        </Defs>
        <Path d={createSeigaihaPath(width)} fill="none" stroke={`url(#${id})`} strokeWidth={0.9} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
