import { useId, type ReactElement } from "react";
import { Circle, Defs, G, Path, RadialGradient } from "react-native-svg";
import { MoonSurface } from "@/moon/components/Moon";
import { createMoonShadowPath } from "@/moon/moonGeometry";
import { renderStops } from "@/ui/Gradient";
import { colors } from "@/ui/theme";
import { computeSunwardAngleDeg, formatPoint, projectToDome, type DomePoint } from "../domeProjection";
import { SKY_PALETTES } from "../skyPalette";
import type { SkyState } from "../skyState";

const BODY_RADIUS = 13;

interface GlowProps {
  center: DomePoint;
  radius: number;
  color: string;
  opacity: number;
}

export function Glow({ center, radius, color, opacity }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          {renderStops([
            [0, color, opacity],
            [0.45, color, opacity * 0.34],
            [1, color, 0],
          ])}
        </RadialGradient>
      </Defs>
      <Circle cx={center.x} cy={center.y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

export function DomeSun({ sky }: { sky: SkyState }): ReactElement {
  const { x, y } = projectToDome(sky.sun);
  const fill = sky.period === "day" ? "#FFF8DC" : "#F59A5B";
  return <Circle testID="sun" cx={x} cy={y} r={BODY_RADIUS} fill={fill} stroke="#F2B65C" strokeWidth={1.5} />;
}

/** The moon in its phase, with its lit side toward the sun. */
export function DomeMoon({ sky: { moon, sun, period } }: { sky: SkyState }): ReactElement {
  // The unrotated disc is lit from the right while it waxes, and from the left while it wanes.
  const rotationDeg = computeSunwardAngleDeg(moon, sun) - (moon.phaseAngle < 180 ? 0 : 180);
  const transform = `translate(${formatPoint(projectToDome(moon))}) rotate(${rotationDeg.toFixed(1)}) scale(${BODY_RADIUS})`;
  return (
    <G testID="moon" transform={transform}>
      <MoonSurface />
      <Path d={createMoonShadowPath(moon.phaseAngle)} fill={SKY_PALETTES[period].moonUnlit} />
      <Circle r={1} fill="none" stroke={colors.moonLit} strokeOpacity={0.5} strokeWidth={0.04} />
    </G>
  );
}

/** A dashed ring on the horizon where a moon that is down will next rise. */
export function MoonriseMarker({ sky }: { sky: SkyState }): ReactElement {
  const { x, y } = projectToDome({ ...sky.moonPath[0], altitudeDeg: 6 });
  return (
    <Circle
      testID="moonrise-marker"
      cx={x}
      cy={y}
      r={8}
      fill="none"
      stroke={SKY_PALETTES[sky.period].moonPath}
      strokeWidth={1.2}
      strokeDasharray={[2.5, 2.5]}
    />
  );
}
