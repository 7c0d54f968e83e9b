import { readFileSync } from "node:fs";
import { findLicenseEntry, loadLicenseData } from "@/licenses/licenseData";
import { dependencies } from "../../package.json";

const { fonts, sources, libraries, texts } = loadLicenseData();
const entries = [...fonts, ...sources, ...libraries];

const removeLayout = (text: string): string => text.replace(/\s|-{5,}/g, "");

describe("the licence data", () => {
  it("has every direct dependency (otherwise run `npm run licenses`)", () => {
    expect(Object.keys(dependencies).filter((name) => !findLicenseEntry(name))).toEqual([]);
  });

  it("has a licence text for every font and library", () => {
    expect([...fonts, ...libraries].filter(({ textIndex = -1 }) => !texts[textIndex])).toEqual([]);
  });

  it("has a copyright line for every font and library", () => {
    expect([...fonts, ...libraries].filter(({ copyright }) => !/copyright|©/i.test(copyright))).toEqual([]);
  });

  it.each([
    ["しっぽり明朝", "assets/fonts/ShipporiMincho-OFL.txt"],
    ["クレー One", "assets/fonts/KleeOne-OFL.txt"],
    ["d3-celestial", "node_modules/d3-celestial/LICENSE"],
  ])("has every word of the licence of %s", (name, path) => {
    const { copyright, textIndex } = findLicenseEntry(name)!;

    expect(removeLayout(copyright + texts[textIndex!])).toBe(removeLayout(readFileSync(path, "utf8")));
  });

  it("names each entry uniquely, because a link opens it by name", () => {
    expect(new Set(entries.map(({ name }) => name)).size).toBe(entries.length);
  });

  it("stores each text once", () => {
    expect(new Set(texts).size).toBe(texts.length);
  });
});
