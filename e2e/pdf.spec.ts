import { createSampleHistory } from "../dev/sampleHistory";
import {
  ASSET_URL_PATTERN,
  createLineItem,
  EXPORT_BUTTON_LABEL,
  exportHtml,
  extractPageTexts,
  listOverflowingTexts,
  printHtml,
  selectRange,
} from "./support/pdf";
import { expect, test, TODAY, type Preview } from "./support/preview";

const threeDays = createSampleHistory({ lastDate: TODAY, dayCount: 3 });

async function exportThreeDays(preview: Preview, extraItems: Record<string, string> = {}): Promise<string> {
  await preview.launch({ items: { ...threeDays, ...extraItems }, path: "/export" });
  return exportHtml(preview);
}

async function exportYears(preview: Preview, firstYear: number, lastYear: number): Promise<string> {
  const lastDate = `${lastYear}-12-31`;
  const items = createSampleHistory({ lastDate, dayCount: 366 * (lastYear - firstYear + 1) });
  await preview.launch({ items, japanTime: `${lastDate}T09:00:00`, path: "/export" });
  await selectRange(preview.page, `${firstYear}-01`, `${lastYear}-12`);
  return exportHtml(preview);
}

test("acceptance check 11: a month with 3 torn days gives a PDF of 3 pages", async ({ preview, browser }) => {
  await preview.launch({ items: threeDays, path: "/archive/2027-01" });
  await preview.getButton(/綴じる/).tap();

  const pageTexts = await extractPageTexts(await printHtml(browser, await exportHtml(preview)));

  expect(pageTexts).toEqual([
    expect.stringContaining("金曜日"),
    expect.stringContaining("土曜日"),
    expect.stringContaining("日曜日"),
  ]);
});

test("a page has the sheet's labels and the line as extractable text", async ({ preview, browser }) => {
  const pageTexts = await extractPageTexts(await printHtml(browser, await exportThreeDays(preview)));

  const labels = [
    "令和九年",
    "月齢9.3",
    "十二月十日",
    "長潮",
    "小寒",
    "雉始雊",
    "きじはじめてなく",
    "シリウス",
  ];
  for (const text of [...labels, "浜で凧をあげた。"]) expect(pageTexts[2]).toContain(text);
});

test("the PDF embeds the app's three fonts and no fallback", async ({ preview, browser }) => {
  const pdf = await printHtml(browser, await exportThreeDays(preview));

  const fontNames = [...pdf.toString("latin1").matchAll(/\/FontName \/\w+\+([\w-]+)/g)].map(
    ([, name]) => name,
  );
  expect(new Set(fontNames)).toEqual(
    new Set(["ShipporiMincho-Medium", "ShipporiMincho-Bold", "KleeOne-Regular"]),
  );
});

test("markup in a line prints as typed", async ({ preview, browser }) => {
  const line = '<b>&"</b>&amp;<!--';
  const html = await exportThreeDays(preview, createLineItem(TODAY, line));

  expect((await extractPageTexts(await printHtml(browser, html)))[2]).toContain(line);
});

test("40 kanji, wide letters or emoji fit on the dotted lines", async ({ preview, browser }) => {
  const html = await exportThreeDays(preview, {
    ...createLineItem("2027-01-15", "𠮷鬱".repeat(20)),
    ...createLineItem("2027-01-16", "W".repeat(40)),
    ...createLineItem("2027-01-17", "👨‍👩‍👧‍👦🇯🇵".repeat(20)),
  });

  expect(await listOverflowingTexts(browser, html)).toEqual([]);
});

test("a leap year gives 366 pages, none blank, in at most 15 MB", async ({ preview, browser }) => {
  test.slow();
  const pdf = await printHtml(browser, await exportYears(preview, 2028, 2028));

  const pageTexts = await extractPageTexts(pdf);
  expect(pageTexts).toHaveLength(366);
  expect(pageTexts.filter((text) => !text.includes("2028令和十年"))).toEqual([]);
  expect(pdf.length).toBeLessThanOrEqual(15_000_000);
});

for (const { firstYear, content } of [
  { firstYear: 2026, content: "every note" },
  { firstYear: 2033, content: "leap month 11" },
]) {
  test(`no text overflows in 24 months with ${content}`, async ({ preview, browser }) => {
    test.slow();
    const html = await exportYears(preview, firstYear, firstYear + 1);

    expect(await listOverflowingTexts(browser, html)).toEqual([]);
  });
}

test("cancelling returns to the form, and the next export succeeds", async ({ preview, page }) => {
  await preview.launch({ items: threeDays, path: "/export" });
  await page.route(ASSET_URL_PATTERN, () => {});
  await preview.getButton(EXPORT_BUTTON_LABEL).tap();
  await preview.getButton("やめる").tap();
  await page.unroute(ASSET_URL_PATTERN);

  await exportHtml(preview);

  await expect(page.getByText(/^3枚を綴じました/)).toBeVisible();
  await expect(page.locator("iframe")).toHaveCount(0);
});

test("a failed export shows an error and can be started again", async ({ preview, page }) => {
  await preview.launch({ items: threeDays, path: "/export" });
  await page.route(ASSET_URL_PATTERN, (route) => route.abort());

  await preview.getButton(EXPORT_BUTTON_LABEL).tap();

  await expect(page.getByRole("alert")).toContainText("綴じられませんでした");
  await expect(preview.getButton(EXPORT_BUTTON_LABEL)).toBeEnabled();
});
