import { fireEvent, screen } from "expo-router/testing-library";
import type { PdfDocument, PdfOutput, SharePdfOptions } from "@/services/types";
import { OptionPicker } from "@/ui/OptionPicker";
import { pressButton, renderApp, runAction, TODAY, type RenderedApp } from "../support/renderApp";
import { createLineItem, createStorage, createTornItems, type StoredItems } from "../support/storedItems";

const EXPORT_BUTTON = "綴じて共有・印刷する";
const EXPORT_ERROR = /^綴じられませんでした/;
const TORN_DATES = ["2025-01-31", "2025-02-01", "2026-12-31", "2027-01-03", "2027-01-10", TODAY];

const sharePdf = jest.fn<Promise<void>, [PdfDocument, SharePdfOptions]>();
const readAssetBase64 = jest.fn<Promise<string>, [number]>();
const pdf: PdfOutput = { sharePdf, readAssetBase64 };

beforeEach(() => {
  sharePdf.mockReset().mockResolvedValue();
  readAssetBase64.mockReset().mockResolvedValue("");
});

function openExport(url = "/export", items: StoredItems = {}): Promise<RenderedApp> {
  return renderApp({ url, pdf, storage: createStorage(createTornItems(TORN_DATES), items) });
}

async function selectRange(start: string, end: string): Promise<void> {
  // The native pickers have no role in Jest.
  const [startPicker, endPicker] = screen.UNSAFE_getAllByType(OptionPicker);
  await runAction(() => fireEvent(startPicker, "change", start));
  await runAction(() => fireEvent(endPicker, "change", end));
}

/** Leaves the next render pending, and returns the function that fails it. */
function stallRendering(): () => void {
  let rejectRendering: (error: Error) => void;
  sharePdf.mockImplementationOnce(() => new Promise((_, reject) => (rejectRendering = reject)));
  return () => rejectRendering(new Error("injected render failure"));
}

describe("the month range", () => {
  it("starts at the newest month with its sheet count", async () => {
    await openExport();

    expect(screen.getByText("3枚")).toBeOnTheScreen();
  });

  it("starts at the month of the link", async () => {
    await openExport("/export?month=2026-12");

    expect(screen.getByText("2026年12月31日")).toBeOnTheScreen();
  });

  it("ignores an invalid month in the link", async () => {
    await openExport("/export?month=2026-13");

    expect(screen.getByText("3枚")).toBeOnTheScreen();
  });

  it("accepts exactly 24 months", async () => {
    await openExport();

    await selectRange("2025-02", "2027-01");

    expect(screen.getByText("5枚")).toBeOnTheScreen();
  });

  it.each([
    ["no torn day", "2026-01", "2026-11", "この期間には綴じる紙がありません"],
    ["25 months", "2025-01", "2027-01", "一度に綴じられるのは24か月までです"],
    ["its end before its start", "2027-01", "2026-12", "月の順が逆です"],
  ])("is refused with %s", async (_, start, end, message) => {
    await openExport();

    await selectRange(start, end);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
    expect(screen.getByRole("button", { name: EXPORT_BUTTON })).toBeDisabled();
  });

  it("appears after a failed read is retried", async () => {
    const storage = createStorage(createTornItems(TORN_DATES));
    storage.failReads((key) => key === `sheet:${TORN_DATES[0]}`);
    await renderApp({ url: "/export", pdf, storage });
    storage.clearFailures();

    await pressButton("もう一度読み込む");

    expect(screen.getByText("3枚")).toBeOnTheScreen();
  });
});

describe("exporting", () => {
  it("acceptance check 11: a month with 3 torn days gives a document of 3 pages", async () => {
    await openExport("/export?month=2027-01");

    await pressButton(EXPORT_BUTTON);

    const [{ html }] = sharePdf.mock.calls[0];
    const pageDays = [...html.matchAll(/<section>.*?<h1>(\d+)<\/h1>/g)].map(([, day]) => day);
    expect(pageDays).toEqual(["3", "10", "17"]);
  });

  it("shows progress in place of the form", async () => {
    stallRendering();
    await openExport();

    await pressButton(EXPORT_BUTTON);

    expect(screen.getByRole("progressbar", { name: "綴じています" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: EXPORT_BUTTON })).toBeNull();
  });

  it("returns to the form on cancel without waiting for the render", async () => {
    stallRendering();
    await openExport();
    await pressButton(EXPORT_BUTTON);

    await pressButton("やめる");

    expect(sharePdf.mock.calls[0][1].signal.aborted).toBe(true);
    expect(screen.getByRole("button", { name: EXPORT_BUTTON })).toBeEnabled();
  });

  it("ignores the late failure of a cancelled export", async () => {
    const failRendering = stallRendering();
    await openExport();
    await pressButton(EXPORT_BUTTON);
    await pressButton("やめる");

    await runAction(failRendering);

    expect(screen.queryByText(EXPORT_ERROR)).toBeNull();
  });

  it("is cancelled when the sheet closes", async () => {
    stallRendering();
    await openExport();
    await pressButton(EXPORT_BUTTON);

    await pressButton("閉じる");

    expect(sharePdf.mock.calls[0][1].signal.aborted).toBe(true);
  });

  it("succeeds on a second attempt after a failed render", async () => {
    sharePdf.mockRejectedValueOnce(new Error("injected render failure"));
    await openExport();
    await pressButton(EXPORT_BUTTON);
    expect(screen.getByRole("alert")).toHaveTextContent(EXPORT_ERROR);

    await pressButton(EXPORT_BUTTON);

    expect(screen.getByText(/^3枚を綴じました/)).toBeOnTheScreen();
  });

  it("fails instead of printing empty lines when reading them fails", async () => {
    const app = await openExport("/export", createLineItem("2027-01-03", "初凪"));
    app.storage.failReads((key) => key === "line:2027-01-03");

    await pressButton(EXPORT_BUTTON);

    expect(screen.getByRole("alert")).toHaveTextContent(EXPORT_ERROR);
    expect(sharePdf).not.toHaveBeenCalled();
  });

  it("names the day whose stored line is invalid", async () => {
    await openExport("/export", { "line:2027-01-03": "{" });

    await pressButton(EXPORT_BUTTON);

    expect(screen.getByRole("alert")).toHaveTextContent(/^2027年1月3日のひとことを読み込めませんでした/);
  });
});
