import { readdirSync, statSync } from "node:fs";
import { addDays } from "@/calendar";
import { exportPdf, type ExportProgress } from "@/pdf/exportPdf";
import { MAX_ANDROID_HTML_BYTES } from "@/services/device/pdfOutput";
import type { PdfDocument, PdfOutput } from "@/services/types";
import { createLineItem, createStorage, type StoredItems } from "../support/storedItems";

function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

async function createDocument(
  dates: string[],
  items: StoredItems = {},
  onProgress: (progress: ExportProgress) => void = () => {},
): Promise<PdfDocument> {
  const sharePdf = jest.fn();
  const pdf: PdfOutput = { readAssetBase64: async () => "", sharePdf };
  const { signal } = new AbortController();
  await exportPdf({ storage: createStorage(items), pdf }, dates, { signal, onProgress });
  return sharePdf.mock.calls[0][0];
}

function countBase64Bytes(directory: string, extension: string): number {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .reduce((total, fileName) => total + Math.ceil(statSync(`${directory}/${fileName}`).size / 3) * 4, 0);
}

describe("exportPdf", () => {
  it("inlines each print once in 24 months", async () => {
    const { html } = await createDocument(listDates("2027-01-01", 731));

    expect(html.match(/data:image\/jpeg/g)).toHaveLength(72);
  });

  it("inlines only the prints of the exported days", async () => {
    const { html } = await createDocument(["2027-01-16", "2027-01-17"]);

    expect(html.match(/\.micro-season-\d+/g)).toEqual([".micro-season-69"]);
  });

  it("inlines each font once", async () => {
    const items = { ...createLineItem("2027-01-16", "凪"), ...createLineItem("2027-01-17", "雪") };
    const { html } = await createDocument(["2027-01-16", "2027-01-17"], items);

    expect(html.match(/data:font/g)).toHaveLength(3);
  });

  it("omits the handwriting font when no day has a line", async () => {
    const { html } = await createDocument(["2027-01-17"]);

    expect(html).not.toContain('@font-face{font-family:"KleeOne');
  });

  it("escapes markup in a line", async () => {
    const { html } = await createDocument(["2027-01-17"], createLineItem("2027-01-17", '<b>&"</b>'));

    expect(html).toContain("&lt;b&gt;&amp;&quot;&lt;/b&gt;");
  });

  it("says on the page that an invalid line could not be read", async () => {
    const { html } = await createDocument(["2027-01-17"], { "line:2027-01-17": "{" });

    expect(html).toContain("ひとことを読み込めませんでした");
  });

  it.each([
    [["2027-01-03", "2027-01-17"], "潮月ごよみ_2027年1月.pdf"],
    [["2026-12-31", "2027-01-17"], "潮月ごよみ_2026年12月-2027年1月.pdf"],
  ])("names the file of %j %s", async (dates, expectedFileName) => {
    expect((await createDocument(dates)).fileName).toBe(expectedFileName);
  });

  it("reports a fraction that rises to 1", async () => {
    const fractions: number[] = [];

    await createDocument(listDates("2027-01-01", 90), {}, (progress) => {
      if (progress.step === "preparing") fractions.push(progress.fraction);
    });

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  it("reads no further asset and renders nothing after an abort", async () => {
    const controller = new AbortController();
    const readAssetBase64 = jest.fn(async () => {
      controller.abort();
      return "";
    });
    const pdf = { readAssetBase64, sharePdf: jest.fn() };
    const options = { signal: controller.signal, onProgress: () => {} };

    await expect(exportPdf({ storage: createStorage(), pdf }, ["2027-01-17"], options)).rejects.toThrow(
      "aborted",
    );

    expect(readAssetBase64).toHaveBeenCalledTimes(1);
    expect(pdf.sharePdf).not.toHaveBeenCalled();
  });

  it("keeps 24 months of full lines, with every print and font, within Android's HTML limit", async () => {
    const dates = listDates("2027-01-01", 731);
    const items = Object.assign({}, ...dates.map((date) => createLineItem(date, "海".repeat(40))));

    const { html } = await createDocument(dates, items);

    const assetByteCount =
      countBase64Bytes("assets/prints", ".jpg") + countBase64Bytes("assets/fonts", ".ttf");
    expect(Buffer.byteLength(html) + assetByteCount).toBeLessThanOrEqual(MAX_ANDROID_HTML_BYTES);
  });
});
