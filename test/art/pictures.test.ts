import { createHash } from "node:crypto";
import { readdirSync, readFileSync, statSync } from "node:fs";
import sharp from "sharp";
import { PICTURE_ASSETS } from "@/content/pictureAssets.generated";

function createIds(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${String(index + 1).padStart(2, "0")}`);
}

const SERIES = [
  { directory: "assets/prints", ids: createIds("micro-season", 72), width: 900, height: 600 },
  { directory: "assets/cards", ids: [...createIds("card", 22), "card-back"], width: 600, height: 900 },
];
const PICTURE_IDS = SERIES.flatMap(({ ids }) => ids);
const PICTURE_PATHS = SERIES.flatMap(({ directory, ids }) => ids.map((id) => `${directory}/${id}.jpg`));
const JAPANESE_SENTENCE =
  /^[\p{Script_Extensions=Han}\p{Script_Extensions=Hiragana}\p{Script_Extensions=Katakana}]{10,}。$/u;

describe.each(SERIES)("$directory", ({ directory, ids, width, height }) => {
  it("contains one file per picture", () => {
    expect(readdirSync(directory).sort()).toEqual(ids.map((id) => `${id}.jpg`));
  });

  it.each(ids)(`stores %s as a ${width}×${height} baseline JPEG`, async (id) => {
    const metadata = await sharp(`${directory}/${id}.jpg`).metadata();

    expect(metadata).toMatchObject({ format: "jpeg", isProgressive: false, width, height });
  });
});

it("lists every picture in the asset index", () => {
  expect(Object.keys(PICTURE_ASSETS)).toEqual(PICTURE_IDS);
});

it("has no two identical files", () => {
  const hashes = PICTURE_PATHS.map((path) => createHash("sha1").update(readFileSync(path)).digest("hex"));

  expect(new Set(hashes).size).toBe(PICTURE_PATHS.length);
});

it.each(PICTURE_IDS)("describes %s in a Japanese sentence", (id) => {
  expect(PICTURE_ASSETS[id].description).toMatch(JAPANESE_SENTENCE);
});

it("has no two identical descriptions", () => {
  const descriptions = PICTURE_IDS.map((id) => PICTURE_ASSETS[id].description);

  expect(new Set(descriptions).size).toBe(PICTURE_IDS.length);
});

it("keeps all pictures within 14 MB", () => {
  const totalBytes = PICTURE_PATHS.reduce((sum, path) => sum + statSync(path).size, 0);

  expect(totalBytes).toBeLessThanOrEqual(14_000_000);
});
