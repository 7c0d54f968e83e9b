import { svgPathProperties } from "svg-path-properties";
import { createMoonShadowPath } from "@/moon/moonGeometry";

const SAMPLE_COUNT = 400;

/** Measures the shadow as a polygon: its share of the disc, and the mean x of its outline. */
function measureShadow(phaseAngleDeg: number): { discFraction: number; meanX: number } {
  const path = new svgPathProperties(createMoonShadowPath(phaseAngleDeg));
  const points = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    path.getPointAtLength((path.getTotalLength() * index) / SAMPLE_COUNT),
  );
  const doubledArea = points.reduce((sum, { x, y }, index) => {
    const next = points[(index + 1) % SAMPLE_COUNT];
    return sum + x * next.y - next.x * y;
  }, 0);
  return {
    discFraction: Math.abs(doubledArea) / 2 / Math.PI,
    meanX: points.reduce((sum, { x }) => sum + x, 0) / SAMPLE_COUNT,
  };
}

describe("createMoonShadowPath", () => {
  it.each([0, 45, 90, 135, 180, 225, 270, 315, 405, -45])(
    "covers the unlit fraction of the disc at %d°",
    (phaseAngleDeg) => {
      const unlitFraction = (1 + Math.cos((phaseAngleDeg * Math.PI) / 180)) / 2;

      expect(measureShadow(phaseAngleDeg).discFraction).toBeCloseTo(unlitFraction, 1);
    },
  );

  it.each([45, 135])("shades the left side of a waxing moon at %d°", (phaseAngleDeg) => {
    expect(measureShadow(phaseAngleDeg).meanX).toBeLessThan(0);
  });

  it.each([225, 315])("shades the right side of a waning moon at %d°", (phaseAngleDeg) => {
    expect(measureShadow(phaseAngleDeg).meanX).toBeGreaterThan(0);
  });
});
