export interface LicenseEntry {
  /** Unique among all entries. */
  name: string;
  /** The licence's name, or what a source is used for. */
  caption: string;
  description?: string;
  /** The copyright lines, or the citation of a source that has no licence text. */
  copyright: string;
  /** An index into `LicenseData.texts`. */
  textIndex?: number;
}

export interface LicenseData {
  fonts: LicenseEntry[];
  sources: LicenseEntry[];
  libraries: LicenseEntry[];
  /** Each distinct licence text, without its copyright lines. */
  texts: string[];
}

/** Returns the output of `npm run licenses`. The first call evaluates it, so that launching the app does not. */
export function loadLicenseData(): LicenseData {
  return require("@/assets/licenses/licenses.json");
}

export function findLicenseEntry(name: string): LicenseEntry | undefined {
  const { fonts, sources, libraries } = loadLicenseData();
  return [...fonts, ...sources, ...libraries].find((entry) => entry.name === name);
}
