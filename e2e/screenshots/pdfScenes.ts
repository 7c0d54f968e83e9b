import { createSampleHistory } from "../../dev/sampleHistory";
import { ASSET_URL_PATTERN, EXPORT_BUTTON_LABEL, exportHtml, selectRange } from "../support/pdf";
import { TODAY, type Preview } from "../support/preview";
import type { Scene } from "./scenes";

const history = createSampleHistory({ lastDate: TODAY, dayCount: 800, hasGaps: true });
const form = { items: history, path: "/export" };

const chooseRange = (start: string, end: string) => (preview: Preview) =>
  selectRange(preview.page, start, end);
const openLicense = (name: RegExp) => (preview: Preview) => preview.getButton(name).tap();

export const PDF_SCENES: Record<string, Scene> = {
  "export-month": form,
  "export-year": { ...form, act: chooseRange("2026-01", "2026-12") },
  "export-empty": { path: "/export?month=2026-08" },
  "export-too-long": { ...form, act: chooseRange("2025-01", "2027-01") },
  "export-reversed": { ...form, act: chooseRange("2027-01", "2026-12") },
  "export-progress": {
    ...form,
    act: async (preview) => {
      await selectRange(preview.page, "2026-10", "2027-01");
      await preview.page.route(/micro-season-63/, () => {});
      await preview.getButton(EXPORT_BUTTON_LABEL).tap();
    },
  },
  "export-finished": { ...form, act: exportHtml },
  "export-failed": {
    ...form,
    act: async (preview) => {
      await preview.page.route(ASSET_URL_PATTERN, (route) =>
        route.request().resourceType() === "fetch" ? route.abort() : route.continue(),
      );
      await preview.getButton(EXPORT_BUTTON_LABEL).tap();
    },
  },
  "export-unreadable-line": { ...form, items: { ...history, "line:2027-01-11": "{" }, act: exportHtml },
  "export-loading": { path: "/export", stallKeyListing: true },
  "export-read-error": { path: "/export", failingReadPrefix: "" },
  licenses: { path: "/licenses" },
  "licenses-libraries": {
    path: "/licenses",
    act: (preview) => preview.page.mouse.move(160, 300).then(() => preview.page.mouse.wheel(0, 1100)),
  },
  "licenses-font": { path: "/licenses", act: openLicense(/^しっぽり明朝/) },
  "licenses-data": { path: "/license?name=XHIP" },
  "licenses-library": { path: "/license?name=@react-native-async-storage/async-storage" },
};
