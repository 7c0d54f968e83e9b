import { listAppTextCharacters, listDiaryCharacters } from "./characterSets";

export const FONT_DIRECTORY = "assets/fonts";

export interface BundledFont {
  /** Also the file name, because iOS selects a font by PostScript name and Android by file name. */
  postScriptName: string;
  sourcePath: string;
  listCharacters: () => string[];
}

const SHIPPORI_MINCHO_PACKAGE = "node_modules/@expo-google-fonts/shippori-mincho";
const KLEE_ONE_PACKAGE = "node_modules/@expo-google-fonts/klee-one";

export const BUNDLED_FONTS: BundledFont[] = [
  {
    postScriptName: "ShipporiMincho-Medium",
    sourcePath: `${SHIPPORI_MINCHO_PACKAGE}/500Medium/ShipporiMincho_500Medium.ttf`,
    listCharacters: listAppTextCharacters,
  },
  {
    postScriptName: "ShipporiMincho-Bold",
    sourcePath: `${SHIPPORI_MINCHO_PACKAGE}/700Bold/ShipporiMincho_700Bold.ttf`,
    listCharacters: listAppTextCharacters,
  },
  {
    postScriptName: "KleeOne-Regular",
    sourcePath: `${KLEE_ONE_PACKAGE}/400Regular/KleeOne_400Regular.ttf`,
    listCharacters: listDiaryCharacters,
  },
];

/** Source path of each licence text, by output file name. */
export const FONT_LICENSES: Record<string, string> = {
  "ShipporiMincho-OFL.txt": `${SHIPPORI_MINCHO_PACKAGE}/LICENSE_FONT`,
  "KleeOne-OFL.txt": `${KLEE_ONE_PACKAGE}/LICENSE_FONT`,
};
