import { readdirSync, writeFileSync } from "node:fs";
import { writeContactSheet } from "./contactSheet";
import { createRandom, type Picture } from "./toolkit";
import { renderWoodblock, type CanvasSize } from "./woodblock";

interface Series {
  /** Directory name under both art/ and assets/. */
  directory: string;
  assetPrefix: string;
  canvasSize: CanvasSize;
  contactCellWidth: number;
}

const SERIES: Series[] = [
  {
    directory: "prints",
    assetPrefix: "micro-season",
    canvasSize: { width: 600, height: 400 },
    contactCellWidth: 375,
  },
  { directory: "cards", assetPrefix: "card", canvasSize: { width: 400, height: 600 }, contactCellWidth: 250 },
];
const PICTURES_PER_CONTACT_SHEET = 12;
const DESCRIPTIONS_PATH = "src/content/data/pictureDescriptions.json";

/**
 * Renders the pictures whose source path, such as `prints/69-pheasant.ts`, matches `pattern`.
 * Without `pattern`, renders all of them and also writes their descriptions for the app.
 */
export async function renderPictures(pattern?: RegExp): Promise<void> {
  const descriptions: Record<string, string> = {};
  for (const { directory, assetPrefix, canvasSize, contactCellWidth } of SERIES) {
    const fileNames = readdirSync(`art/${directory}`)
      .filter((fileName) => fileName.endsWith(".ts") && (pattern?.test(`${directory}/${fileName}`) ?? true))
      .sort();
    const getKey = (fileName: string): string => fileName.split(/[-.]/)[0];
    const getAssetPath = (fileName: string): string =>
      `assets/${directory}/${assetPrefix}-${getKey(fileName)}.jpg`;

    for (const fileName of fileNames) {
      const { picture }: { picture: Picture } = await import(`./${directory}/${fileName}`);
      const seed = Number(getKey(fileName)) || 0;
      const jpeg = await renderWoodblock(picture.draw(createRandom(seed)), canvasSize, seed);
      writeFileSync(getAssetPath(fileName), jpeg);
      descriptions[`${assetPrefix}-${getKey(fileName)}`] = picture.description;
      console.log(getAssetPath(fileName), `${Math.round(jpeg.length / 1024)} KB`);
    }

    for (let start = 0; start < fileNames.length; start += PICTURES_PER_CONTACT_SHEET) {
      const page = fileNames.slice(start, start + PICTURES_PER_CONTACT_SHEET);
      const outputPath = `output/art/${directory}-${getKey(page[0])}.png`;
      await writeContactSheet(page.map(getAssetPath), contactCellWidth, outputPath);
      console.log(outputPath);
    }
  }
  if (!pattern) writeFileSync(DESCRIPTIONS_PATH, `${JSON.stringify(descriptions, null, 2)}\n`);
}
