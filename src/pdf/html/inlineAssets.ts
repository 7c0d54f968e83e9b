import { getPrintPicture } from "@/content/pictures";
import { fonts } from "@/ui/theme";
import type { PdfPage } from "./page";

/** A bundled file that reaches the document as one CSS rule, however many pages use it. */
export interface InlineAsset {
  id: string;
  assetModule: number;
  createRule: (base64: string) => string;
}

function defineFont(family: string, assetModule: number): InlineAsset {
  return {
    id: family,
    assetModule,
    // `swap` prints a fallback instead of invisible text if the engine has not finished loading the font.
    createRule: (base64) =>
      `@font-face{font-family:"${family}";font-display:swap;src:url(data:font/ttf;base64,${base64})}`,
  };
}

function definePrint(microSeasonId: string): InlineAsset {
  return {
    id: microSeasonId,
    assetModule: getPrintPicture(microSeasonId).source,
    // Unlike a background, `content` is printed even where the engine omits backgrounds.
    createRule: (base64) => `.${microSeasonId}{content:url(data:image/jpeg;base64,${base64})}`,
  };
}

const SHEET_FONTS = [
  defineFont(fonts.regular, require("@/assets/fonts/ShipporiMincho-Medium.ttf")),
  defineFont(fonts.bold, require("@/assets/fonts/ShipporiMincho-Bold.ttf")),
];
const DIARY_FONT = defineFont(fonts.handwriting, require("@/assets/fonts/KleeOne-Regular.ttf"));

export function listInlineAssets({ content, line }: PdfPage): InlineAsset[] {
  return [...SHEET_FONTS, definePrint(content.microSeason.id), ...(line.value ? [DIARY_FONT] : [])];
}
