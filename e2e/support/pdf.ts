import type { Browser, Page } from "@playwright/test";
import { extractText } from "unpdf";
import { serializeRecord } from "../../src/storage/serialization";
import type { Preview } from "./preview";

export const EXPORT_BUTTON_LABEL = "綴じて共有・印刷する";
/** Matches the requests for the prints and fonts that an export reads. */
export const ASSET_URL_PATTERN = /\.(jpg|ttf)/;

export function createLineItem(date: string, text: string): Record<string, string> {
  return { [`line:${date}`]: serializeRecord({ date, text, updatedAt: `${date}T03:00:00.000Z` }) };
}

export async function selectRange(page: Page, start: string, end: string): Promise<void> {
  await page.getByRole("combobox", { name: "はじめの月" }).selectOption(start);
  await page.getByRole("combobox", { name: "おわりの月" }).selectOption(end);
}

/** Exports the selected range, and returns the HTML that the app sends to the print dialog. */
export async function exportHtml(preview: Preview): Promise<string> {
  const printedHtml = await preview.page.evaluateHandle(() => ({
    promise: new Promise<string>((resolve) => {
      // Capturing runs before the app's own listener, which calls `print`.
      const replacePrint = ({ target }: Event): void => {
        if (target instanceof HTMLIFrameElement) target.contentWindow!.print = () => resolve(target.srcdoc);
      };
      document.addEventListener("load", replacePrint, { capture: true });
    }),
  }));
  await preview.getButton(EXPORT_BUTTON_LABEL).tap();
  return printedHtml.evaluate(({ promise }) => promise);
}

/** Prints as Android's WebView does: without scripts, and as soon as the page has loaded. */
export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, isMobile: false });
  await page.setContent(html);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

/** Returns each page's text without white space, which extraction inserts between spaced characters. */
export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  // A font can map a kanji and its radical form to one glyph.
  return text.map((pageText) => pageText.normalize("NFKC").replace(/\s/g, ""));
}

/** Lists each text that leaves its area of the page, or that no longer fits on the lines meant for it. */
export async function listOverflowingTexts(browser: Browser, html: string): Promise<string[]> {
  const page = await browser.newPage({ isMobile: false });
  await page.setContent(html);
  const texts = await page.evaluate(() => {
    function isOverflowing(element: Element, area: Element, axes: string): boolean {
      const range = document.createRange();
      range.selectNodeContents(element);
      const [text, box] = [range.getBoundingClientRect(), area.getBoundingClientRect()];
      const isTooWide = text.left < box.left - 1 || text.right > box.right + 1;
      return (axes.includes("x") && isTooWide) || (axes.includes("y") && text.bottom > box.bottom + 1);
    }
    const checks = [
      { selector: "header span, h1, h2, .hero p, li b", areaSelector: "*", axes: "x" },
      { selector: "h3, small", areaSelector: "figure", axes: "y" },
      { selector: ".note", areaSelector: "article", axes: "xy" },
      { selector: "footer p", areaSelector: "footer", axes: "y" },
    ];
    return checks.flatMap(({ selector, areaSelector, axes }) =>
      [...document.querySelectorAll(selector)]
        .filter((element) => isOverflowing(element, element.closest(areaSelector)!, axes))
        .map((element) => element.textContent),
    );
  });
  await page.close();
  return texts;
}
