import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { colors, fonts } from "@/ui/theme";
import { createDiscsPath, type DomePoint } from "../domeProjection";
import { LABEL_FONT_SIZE, layOutFigureLabels } from "../figureLabels";
import type { StarChart } from "../starChart";
import { DomeLabel } from "./DomeLabel";

const FAINT_MAGNITUDE = 3;

function getStarRadius(magnitude: number): number {
  return Math.min(2.15 - magnitude * 0.37, 2.7);
}

export function DomeStars({
  chart,
  moonPoint,
}: {
  chart: StarChart;
  moonPoint: DomePoint | null;
}): ReactElement {
  const discs = chart.stars.map((star) => ({ ...star, radius: getStarRadius(star.magnitude) }));
  const labels = layOutFigureLabels(chart, moonPoint);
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
        fillOpacity={0.5}
      />
      <Path
        d={createDiscsPath(discs.filter(({ magnitude }) => magnitude <= FAINT_MAGNITUDE))}
        fill={colors.paper}
      />
      {labels.map(({ name, x, y }) => (
        <DomeLabel
          key={name}
          center={{ x, y }}
          fontFamily={fonts.regular}
          fontSize={LABEL_FONT_SIZE}
          fill={colors.textOnDarkSecondary}
        >
          {name}
        </DomeLabel>
      ))}
    </G>
  );
}
