import { createSampleHistory } from "../../dev/sampleHistory";

/** Returns the stored items of a user whose only torn sheet, without a line or a draw, is that of `date`. */
export function createItemsTornOn(date: string): Record<string, string> {
  const { settings, [`sheet:${date}`]: sheet } = createSampleHistory({ lastDate: date, dayCount: 1 });
  return { settings, [`sheet:${date}`]: sheet };
}
