import {
  createBokashi,
  drawGroup,
  drawLine,
  drawShape,
  drawStroke,
  type Fill,
  type Layer,
  type Transform,
} from "./brushes";
import { INK, mixInks } from "./palette";

/** Draws a square-rigged boat that faces right, 50 units long at scale 1, with its waterline at the origin. */
export function drawSailboat(transform: Transform): Layer {
  return drawGroup(
    transform,
    drawGroup(
      { opacity: 0.45 },
      ["M-16 5h34", "M-9 9h24", "M-5 13h15"].map((reflection) =>
        drawStroke(reflection, [0, 2, 0], INK.white),
      ),
    ),
    drawLine("M1 -3V-46L27 -9M1 -46L-20 -7", 0.5, INK.bark),
    drawShape(
      "M-10 -9Q-4 -24 -11 -40H13Q23 -24 16 -8Q4 -12 -10 -9Z",
      createBokashi(INK.white, INK.paper),
      0.6,
      INK.slate,
    ),
    drawLine("M-5 -40Q3 -24 -3 -10M1 -40Q10 -24 3 -10M7 -40Q16 -24 10 -9", 0.4, INK.gray),
    drawLine("M-13 -40H15", 1, INK.bark),
    drawShape("M-15 -3Q-12 -9 -3 -7L0 -2Z", INK.ochre, 0.4),
    drawShape("M-22 -8Q0 1 29 -11L19 2H-17Z", INK.bark),
  );
}

/** Draws a cottage with a hipped and gabled roof, 70 units wide at scale 1, with its base at the origin. */
export function drawCottage(
  transform: Transform,
  roofFill: Fill,
  wallColor: string,
  windowColor: string,
): Layer {
  return drawGroup(
    transform,
    drawShape("M-28 -20H12V2L-28 0Z", wallColor, 0.6),
    drawShape("M12 -20H29V-3L12 2Z", mixInks(wallColor, INK.night, 0.5), 0.6),
    drawShape("M-18 -13h18v8h-18Z", windowColor),
    drawLine("M-23 -18V0M-12 -13v8M-6 -13v8M-18 -9h18M5 -18V1", 0.6),
    drawShape("M-35 -17Q-26 -28 -20 -43Q-2 -46 15 -44Q24 -28 36 -20L14 -14Q-12 -14 -35 -17Z", roofFill, 0.7),
    drawShape("M15 -41L21 -32L13 -30Z", wallColor),
    drawStroke("M13 -30L14 -15", [0.8, 0], INK.slate),
  );
}
