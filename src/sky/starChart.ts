import { createStarProjector, type Coordinates, type HorizontalPosition } from "@/astronomy";
import { CONSTELLATION_FIGURES, STARS } from "@/content/stars";
import { formatPoint, projectToDome, type DomePoint } from "./domeProjection";

/** A figure is drawn only when all of it is this high. */
const MIN_FIGURE_ALTITUDE_DEG = 1;

export interface StarChart {
  stars: (DomePoint & { magnitude: number })[];
  figures: { name: string; path: string; points: DomePoint[] }[];
}

/** Projects the catalogue's stars and figures that are above the horizon onto the dome. */
export function computeStarChart(instantMs: number, coordinates: Coordinates): StarChart {
  const projectStar = createStarProjector(instantMs, coordinates);

  const stars = STARS.flatMap(([rightAscensionDeg, declinationDeg, magnitude]) => {
    const position = projectStar(rightAscensionDeg, declinationDeg);
    return position.altitudeDeg > 0 ? [{ ...projectToDome(position), magnitude }] : [];
  });

  const figures = CONSTELLATION_FIGURES.flatMap(({ name, lines }) => {
    const positions: HorizontalPosition[][] = lines.map((line) => line.map((star) => projectStar(...star)));
    if (positions.flat().some(({ altitudeDeg }) => altitudeDeg < MIN_FIGURE_ALTITUDE_DEG)) return [];
    const points = positions.map((line) => line.map(projectToDome));
    const path = points.map((line) => `M${line.map(formatPoint).join("L")}`).join("");
    return [{ name, path, points: points.flat() }];
  });

  return { stars, figures };
}
