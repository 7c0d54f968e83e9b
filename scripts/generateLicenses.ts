// Usage: npm run licenses
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import type { LicenseData, LicenseEntry } from "../src/licenses/licenseData";
import { listDataNotices, listFontNotices } from "./licenses/contentNotices";
import { listNativeNotices } from "./licenses/nativeNotices";
import type { Notice } from "./licenses/notice";
import { listPackageNotices } from "./licenses/packageNotices";

/** Outside src/, which is scanned for the characters of the font subsets. */
const OUTPUT_PATH = "assets/licenses/licenses.json";

const texts: string[] = [];

function createEntry({ terms, ...entry }: Notice): LicenseEntry {
  if (terms === undefined) return entry;
  if (!texts.includes(terms)) texts.push(terms);
  return { ...entry, textIndex: texts.indexOf(terms) };
}

const libraryNotices = [...listPackageNotices(), ...listNativeNotices()].sort((first, second) =>
  first.name.localeCompare(second.name, "en"),
);
const licenseData: LicenseData = {
  fonts: listFontNotices().map(createEntry),
  sources: listDataNotices().map(createEntry),
  libraries: libraryNotices.map(createEntry),
  texts,
};

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseData, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${libraryNotices.length} libraries, ${texts.length} distinct texts`);
