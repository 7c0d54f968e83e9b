import { getYearMonth, loadArchiveDays } from "@/archive/archiveQueries";
import type { Services } from "@/services/types";
import { buildSheetContent, SHEET_CAPTIONS } from "@/sheet/sheetContent";
import { formatYearMonth } from "@/ui/japaneseFormat";
import { renderDocument } from "./html/document";
import { listInlineAssets } from "./html/inlineAssets";
import { renderPage } from "./html/page";
import { PAGE_SIZE_PT } from "./html/styles";

/** Bounds the work between two awaits, during which the JavaScript thread cannot handle a tap. */
const PAGE_BATCH_SIZE = 31;

/** The print engine reports no progress, so only the steps before it have a `fraction`, from 0 to 1. */
export type ExportProgress = { step: "preparing"; fraction: number } | { step: "rendering" | "sharing" };

export interface ExportSummary {
  pageCount: number;
  /** The dates whose page says that the diary line could not be read. */
  unreadableDates: string[];
}

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

function formatTitle(dates: string[]): string {
  const months = new Set([dates[0], dates[dates.length - 1]].map(getYearMonth));
  return `${SHEET_CAPTIONS.title}_${[...months].map(formatYearMonth).join("-")}`;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("the export's signal was aborted");
}

/**
 * Builds one page for each of `dates`, which are in ascending order, and shares the PDF. Rejects when a
 * step fails or `signal` is aborted. Each step awaits a native call, so the UI is updated between steps.
 */
export async function exportPdf(
  { storage, pdf }: Pick<Services, "storage" | "pdf">,
  dates: string[],
  { signal, onProgress }: ExportOptions,
): Promise<ExportSummary> {
  const pages: string[] = [];
  const unreadableDates: string[] = [];
  const assetRules = new Map<string, string>();

  for (let index = 0; index < dates.length; index += PAGE_BATCH_SIZE) {
    for (const { date, line } of await loadArchiveDays(
      storage,
      dates.slice(index, index + PAGE_BATCH_SIZE),
    )) {
      const page = { content: buildSheetContent(date), line };
      for (const { id, assetModule, createRule } of listInlineAssets(page)) {
        if (assetRules.has(id)) continue;
        onProgress({ step: "preparing", fraction: pages.length / dates.length });
        assetRules.set(id, createRule(await pdf.readAssetBase64(assetModule)));
        throwIfAborted(signal);
      }
      pages.push(renderPage(page));
      if (line.status === "invalid") unreadableDates.push(date);
    }
    throwIfAborted(signal);
    onProgress({ step: "preparing", fraction: pages.length / dates.length });
  }

  onProgress({ step: "rendering" });
  const title = formatTitle(dates);
  const html = renderDocument({ title, pages, assetRules: [...assetRules.values()] });
  await pdf.sharePdf(
    { html, fileName: `${title}.pdf`, pageSizePt: PAGE_SIZE_PT },
    { signal, onRendered: () => onProgress({ step: "sharing" }) },
  );
  throwIfAborted(signal);
  return { pageCount: pages.length, unreadableDates };
}
