import type { ReactElement } from "react";
import { G, Path, Text } from "react-native-svg";
import { colors, fonts } from "@/ui/theme";
import { createDiscsPath, DOME_RADIUS, type DomePoint } from "../domeProjection";
import type { StarChart } from "../starChart";

const FAINT_MAGNITUDE = 3;
const LABEL_SIZE = 12;
/** A label this close to the moon would be hidden by its glow. */
const MOON_CLEARANCE = { x: 52, y: 24 };

function getStarRadius(magnitude: number): number {
  return Math.min(2.15 - magnitude * 0.37, 2.7);
}

/** Puts a figure's name above or below it, on the side of the zenith. */
function getLabelPoint(name: string, points: DomePoint[]): DomePoint {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const y = bottom > DOME_RADIUS * 0.6 ? top - 6 : bottom + LABEL_SIZE + 4;
  const maxX = Math.sqrt(DOME_RADIUS ** 2 - (Math.abs(y) + LABEL_SIZE) ** 2) - (name.length * LABEL_SIZE) / 2;
  return { x: Math.min(Math.max((Math.min(...xs) + Math.max(...xs)) / 2, -maxX), maxX), y };
}

export function DomeStars({
  chart,
  moonPoint,
}: {
  chart: StarChart;
  moonPoint: DomePoint | null;
}): ReactElement {
  const discs = chart.stars.map((star) => ({ ...star, radius: getStarRadius(star.magnitude) }));
  const labels = chart.figures
    .map(({ name, points }) => ({ name, ...getLabelPoint(name, points) }))
    .filter(
      ({ x, y }) =>
        !moonPoint ||
        Math.abs(x - moonPoint.x) > MOON_CLEARANCE.x ||
        Math.abs(y - moonPoint.y) > MOON_CLEARANCE.y,
    );
  return (
    <G testID="stars">
      <Path
        d={chart.figures.map(({ path }) => path).join("")}
        fill="none"
        stroke={colors.textOnDarkSecondary}
        strokeOpacity={0.5}
        strokeWidth={0.6}
      />
      <Path
        d={createDiscsPath(discs.filter(({ magnitude }) => magnitude > FAINT_MAGNITUDE))}
        fill={colors.paper}
        fillOpacity={0.62}
      />
      <Path
        d={createDiscsPath(discs.filter(({ magnitude }) => magnitude <= FAINT_MAGNITUDE))}
        fill={colors.paper}
      />
      {labels.map(({ name, x, y }) => (
        <Text
          key={name}
          x={x}
          y={y}
          fontFamily={fonts.regular}
          fontSize={LABEL_SIZE}
          fill={colors.textOnDarkSecondary}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
    </G>
  );
}
