import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { colors } from "@/ui/theme";
import { listAppTextCharacters } from "../../scripts/fonts/characterSets";

const ANDROID_DIRECTORY = "modules/calendar-widget/android/src/main";
const KOTLIN_CORE_DIRECTORY = `${ANDROID_DIRECTORY}/java/jp/shiotsuki/widget/core`;
const SWIFT_VIEWS_DIRECTORY = "targets/widget/Views";

function convertToCamelCase(name: string): string {
  if (!/^[A-Z_]+$/.test(name)) return name;
  return name.toLowerCase().replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

describe("native widget sources", () => {
  it.each([
    [`${SWIFT_VIEWS_DIRECTORY}/SheetStyle.swift`, /(\w+) = Color\(rgb: 0x(\w{6})\)/g],
    [`${KOTLIN_CORE_DIRECTORY}/SheetElement.kt`, /(\w+)\(0xFF(\w{6})\)/g],
    [`${ANDROID_DIRECTORY}/res/values/colors.xml`, /calendar_widget_(\w+)">#(\w{6})/g],
  ])("%s has the theme's colors", (path, pattern) => {
    const matches = [...readFileSync(path, "utf8").matchAll(pattern)];
    const nativeColors = matches.map(([, name, hex]) => [convertToCamelCase(name), `#${hex}`]);

    expect(nativeColors).not.toEqual([]);
    expect(colors).toMatchObject(Object.fromEntries(nativeColors));
  });

  it.each([SWIFT_VIEWS_DIRECTORY, KOTLIN_CORE_DIRECTORY])(
    "%s uses only characters of the font subset",
    (directory) => {
      const subsetCharacters = new Set(["\n", ...listAppTextCharacters()]);
      const source = readdirSync(directory)
        .map((fileName) => readFileSync(join(directory, fileName), "utf8"))
        .join("");

      expect([...new Set(source)].filter((character) => !subsetCharacters.has(character))).toEqual([]);
    },
  );
});
