import { escapeHtml } from "./markup";
import { createMoonSurfaceRule, MOON_DEFINITIONS } from "./moon";
import { PAGE_STYLES } from "./styles";

/**
 * WebKit requests a font only when layout needs it, and expo-print prints as soon as loading ends. A layout
 * during parsing makes loading include the fonts. Android runs no script, and decodes data URLs synchronously.
 */
const FORCE_LAYOUT_SCRIPT = "<script>document.body.offsetHeight</script>";

interface DocumentParts {
  title: string;
  /** The results of `renderPage`. */
  pages: string[];
  /** The CSS rules that hold the fonts and prints. */
  assetRules: string[];
}

export function renderDocument({ title, pages, assetRules }: DocumentParts): string {
  return [
    `<!doctype html><html lang="ja"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>`,
    PAGE_STYLES,
    createMoonSurfaceRule(),
    ...assetRules,
    `</style></head><body><svg class="definitions"><defs>${MOON_DEFINITIONS}</defs></svg>`,
    ...pages,
    FORCE_LAYOUT_SCRIPT,
    "</body></html>",
  ].join("");
}
