import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import sharp from "sharp";

/** Writes the images at `imagePaths` as one grid, in reading order. */
export async function writeContactSheet(
  imagePaths: string[],
  cellWidth: number,
  outputPath: string,
): Promise<void> {
  const cells = await Promise.all(imagePaths.map((path) => sharp(path).resize(cellWidth).png().toBuffer()));
  mkdirSync(dirname(outputPath), { recursive: true });
  const join = { across: Math.floor(1500 / cellWidth), shim: 10, background: "#FFFDF8" };
  await (cells.length === 1 ? sharp(cells[0]) : sharp(cells, { join })).png().toFile(outputPath);
}
