import { useId, type ReactElement } from "react";
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient } from "react-native-svg";
import { renderStops } from "@/ui/Gradient";
import { colors, fonts } from "@/ui/theme";
import { createDiscsPath, DOME_RADIUS, getAltitudeRadius, projectToDome } from "../domeProjection";
import { SKY_PALETTES } from "../skyPalette";
import type { SkyState } from "../skyState";
import type { StarChart } from "../starChart";
import { DomeMoon, DomeSun, Glow, MoonriseMarker } from "./DomeBodies";
import { DomeLabel } from "./DomeLabel";
import { DomeStars } from "./DomeStars";

const VIEW_RADIUS = DOME_RADIUS + 27;
const VIEW_BOX = [-VIEW_RADIUS, -VIEW_RADIUS, VIEW_RADIUS * 2, VIEW_RADIUS * 2].join(" ");
const RING_ALTITUDES_DEG = [30, 60];
const COMPASS_SIZE = 15;
/** The altitude outside the rim at which the compass points stand. */
const COMPASS_ALTITUDE_DEG = -7.6;
const COMPASS_POINTS = ["北", "東", "南", "西"].map((name, index) => ({
  name,
  ...projectToDome({ azimuthDeg: index * 90, altitudeDeg: COMPASS_ALTITUDE_DEG }),
}));

export function Dome({ sky, starChart }: { sky: SkyState; starChart: StarChart | null }): ReactElement {
  const id = useId();
  const { period, sun, moon, moonPath } = sky;
  const palette = SKY_PALETTES[period];
  const moonPoint = moon.isUp ? projectToDome(moon) : null;
  const pathDots = moonPath.map((position) => ({
    ...projectToDome(position),
    radius: period === "day" ? 1.1 : 0.9,
  }));

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id={`${id}-fill`}>{renderStops(palette.dome)}</RadialGradient>
        <ClipPath id={`${id}-clip`}>
          <Circle r={DOME_RADIUS} />
        </ClipPath>
      </Defs>
      <Circle
        r={DOME_RADIUS}
        fill={`url(#${id}-fill)`}
        stroke={palette.text}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
      <G clipPath={`url(#${id}-clip)`}>
        {period === "day" && <Glow center={projectToDome(sun)} radius={90} color="#FFF8DC" opacity={0.9} />}
        {period === "twilight" && (
          <Glow center={projectToDome(sun)} radius={190} color="#FFA765" opacity={0.95} />
        )}
        {period === "night" && moonPoint && (
          <Glow center={moonPoint} radius={56} color={colors.moonLit} opacity={0.6 * moon.illumination} />
        )}
      </G>
      {RING_ALTITUDES_DEG.map((altitudeDeg) => (
        <Circle
          key={altitudeDeg}
          r={getAltitudeRadius(altitudeDeg)}
          fill="none"
          stroke={colors.paper}
          strokeOpacity={period === "day" ? 0.4 : 0.14}
          strokeWidth={0.7}
        />
      ))}
      <Path d={createDiscsPath(pathDots)} fill={palette.moonPath} fillOpacity={moon.isUp ? 0.9 : 0.55} />
      {starChart && <DomeStars chart={starChart} moonPoint={moonPoint} />}
      {moon.isUp ? <DomeMoon sky={sky} /> : <MoonriseMarker sky={sky} />}
      {sun.isUp && <DomeSun sky={sky} />}
      {COMPASS_POINTS.map(({ name, x, y }) => (
        <DomeLabel
          key={name}
          center={{ x, y }}
          fontFamily={fonts.bold}
          fontSize={COMPASS_SIZE}
          fill={palette.text}
        >
          {name}
        </DomeLabel>
      ))}
    </Svg>
  );
}
