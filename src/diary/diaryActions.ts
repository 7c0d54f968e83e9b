import { DIARY_LINES } from "@/storage/records";
import { readForUpdate, runTransaction, type Store } from "@/storage/store";
import { ensureSheet } from "@/today/sheetActions";
import { checkDiaryText, MAX_GRAPHEME_COUNT, replaceLineBreaks } from "./diaryText";

/** Saves the line of `date`, or deletes it when `input` is empty. */
export function saveDiaryLine(store: Store, date: string, input: string, nowMs: number): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { status } = checkDiaryText(input);
    if (status === "blank" || status === "tooLong") {
      throw new RangeError(
        `input must have at most ${MAX_GRAPHEME_COUNT} graphemes and not be blank, received ${status}`,
      );
    }
    const locator = DIARY_LINES.locate(date);
    await readForUpdate(transaction, locator);
    if (status === "empty") return transaction.remove(locator);

    // The archive lists sheets, so a line without its sheet could never be found again.
    await ensureSheet(transaction, date, nowMs);
    const text = replaceLineBreaks(input).trim();
    await transaction.write(locator, { date, text, updatedAt: new Date(nowMs).toISOString() });
  });
}
