import { addDays, getJapanDate } from "@/calendar";
import { browserServices, hapticLog } from "./browserServices";
import { listStoredItems, readKeyLog, replaceStoredItems } from "./browserStorage";
import { getPreviewOptions, setPreviewOptions } from "./previewOptions";
import { createSampleHistory } from "./sampleHistory";

/** What the control panel and the browser tests call, as `window.preview`. */
export const previewApi = {
  getOptions: getPreviewOptions,
  setOptions: setPreviewOptions,
  replaceStoredItems,
  listStoredItems,
  readKeyLog,
  hapticLog,
  /** Replaces the stored data with a history that ends yesterday, so that a sheet waits to be torn. */
  loadSampleHistory(dayCount: number): Promise<void> {
    const lastDate = addDays(getJapanDate(browserServices.clock.now()), -1);
    return replaceStoredItems(createSampleHistory({ lastDate, dayCount, hasGaps: dayCount < 3650 }));
  },
};

declare global {
  interface Window {
    preview: typeof previewApi;
  }
}
