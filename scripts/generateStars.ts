// Extracts the stars and constellation figures of the sky dome from the d3-celestial package.
import { readFileSync, writeFileSync } from "node:fs";

type Position = [rightAscensionDeg: number, declinationDeg: number];

interface Feature<Coordinates> {
  id: string | number;
  properties: { mag: number };
  geometry: { coordinates: Coordinates };
}

const MAX_MAGNITUDE = 4.2;
const OUTPUT_PATH = "src/content/data/stars.json";

/** `lineIndices` selects the well-known part of a figure from the package's polylines. */
const FIGURES = [
  { id: "Ori", name: "オリオン座", lineIndices: [2, 3] },
  { id: "UMa", name: "北斗七星", lineIndices: [0] },
  { id: "Cas", name: "カシオペヤ座", lineIndices: [0] },
  { id: "Leo", name: "しし座", lineIndices: [0, 1] },
  { id: "Sco", name: "さそり座", lineIndices: [0, 1] },
  { id: "Cyg", name: "はくちょう座", lineIndices: [0, 1] },
  { id: "Peg", name: "ペガスス座", lineIndices: [0, 1] },
];

function readFeatures<Coordinates>(fileName: string): Feature<Coordinates>[] {
  return JSON.parse(readFileSync(`node_modules/d3-celestial/data/${fileName}`, "utf8")).features;
}

function roundPosition([longitudeDeg, declinationDeg]: Position): number[] {
  return [(longitudeDeg + 360) % 360, declinationDeg].map((angleDeg) => Number(angleDeg.toFixed(2)));
}

const stars = readFeatures<Position>("stars.6.json")
  .filter(({ properties }) => properties.mag <= MAX_MAGNITUDE)
  .map(({ properties, geometry }) => [...roundPosition(geometry.coordinates), properties.mag]);

const constellations = readFeatures<Position[][]>("constellations.lines.json");
const figures = FIGURES.map(({ id, name, lineIndices }) => {
  const { coordinates } = constellations.find((feature) => feature.id === id)!.geometry;
  return { name, lines: lineIndices.map((index) => coordinates[index].map(roundPosition)) };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ stars, figures })}\n`);
console.log(`${OUTPUT_PATH}: ${stars.length} stars, ${figures.length} figures`);
