import { createSampleHistory } from "../../dev/sampleHistory";
import { TODAY, YESTERDAY, type LaunchOptions, type Preview } from "../support/preview";

export interface Scene extends LaunchOptions {
  act?: (preview: Preview) => Promise<unknown>;
}

const createHistory = (lastDate: string, hasGaps = true) =>
  createSampleHistory({ lastDate, dayCount: 400, hasGaps });

const history = createHistory(TODAY);
const undrawn = { ...createHistory(TODAY, false) };
delete undrawn[`draw:${TODAY}`];
delete undrawn[`line:${TODAY}`];
const untorn = createHistory(YESTERDAY);

const NIGHT = `${TODAY}T19:40:00`;
const LONGEST_LINE = "夕方の防波堤で、遠くの船の灯りがひとつずつ増えていくのを、ずっとひとりで見ていた";

/** A holiday in a leap month, with the longest reading, a 40-character line and a line from a year ago. */
function createCrowdedItems(date: string, yearAgoDate: string): Record<string, string> {
  const items = createHistory(date, false);
  for (const key of [`line:${date}`, `line:${yearAgoDate}`]) {
    items[key] = JSON.stringify({ ...JSON.parse(items[key]), text: LONGEST_LINE });
  }
  return items;
}

const scrollToEnd = (preview: Preview) => preview.scrollToEnd();
const tap = (name: string | RegExp) => (preview: Preview) => preview.getButton(name).tap();
const typeLine = (preview: Preview, text: string) => preview.page.getByRole("textbox").fill(text);
const editor = { items: undrawn, path: `/line/${TODAY}` };
const crowded = { items: createCrowdedItems("2047-07-15", "2046-07-15"), japanTime: "2047-07-15T21:00:00" };

export const SCENES: Record<string, Scene> = {
  "today-first-launch": {},
  "today-day": { items: undrawn },
  "today-twilight": { items: history, japanTime: `${TODAY}T17:00:00` },
  "today-night": { items: history, japanTime: NIGHT },
  "today-holiday": { japanTime: "2027-02-11T10:00:00" },
  "today-solar-term-start": { japanTime: "2027-02-19T10:00:00" },
  "today-without-note": { japanTime: "2027-09-23T10:00:00" },
  "today-crowded": crowded,
  "today-crowded-end": { ...crowded, act: scrollToEnd },
  "today-save-error": { failWrites: true },
  "today-read-error": { items: history, failingReadPrefix: "" },
  "tear-waiting": { items: untorn },
  "tear-lifting": {
    items: untorn,
    act: async (preview) => {
      await scrollToEnd(preview);
      await preview.page.waitForTimeout(400);
      await preview.liftSheet(190);
    },
  },
  "tear-save-error": { items: untorn, failWrites: true, act: tap("上へめくって、きょうへ") },
  "scrub-turning": { items: history, act: (preview) => preview.turnMoon(200) },
  "term-micro-season": { items: history, japanTime: NIGHT, act: tap(/^七十二候/) },
  "term-solar-term": { act: tap(/^二十四節気/) },
  "term-tide": { act: tap(/^潮、/) },
  "term-moon": { act: tap(/^月の名前/) },
  "term-lunar-month": { act: tap(/^旧暦/) },
  "date-picker": { path: "/pick-date?date=1985-08-15" },
  "day-first": { path: "/day/1900-01-01" },
  "day-leap-month": { path: "/day/2034-01-17", japanTime: NIGHT },
  "day-invalid": { path: "/day/2101-01-01" },
  "sky-press-night": { japanTime: NIGHT, act: (preview) => preview.holdSheet() },
  "sky-press-day": { japanTime: `${TODAY}T14:30:00`, act: (preview) => preview.holdSheet() },
  "sky-press-twilight": { japanTime: "2027-01-11T17:05:00", act: (preview) => preview.holdSheet() },
  "sky-night": { path: "/sky", japanTime: "2027-07-18T22:30:00" },
  "sky-twilight": { path: "/sky", japanTime: "2027-02-02T06:25:00" },
  "sky-day": { path: "/sky", japanTime: `${TODAY}T09:00:00` },
  "sky-moon-down": { path: "/sky", japanTime: "2026-01-10T21:00:00" },
  "line-empty": editor,
  "line-too-long": { ...editor, act: (preview) => typeLine(preview, `${LONGEST_LINE}。`) },
  "line-unsaved": {
    ...editor,
    act: (preview) => typeLine(preview, "大根を煮た。").then(() => tap("やめる")(preview)),
  },
  "line-save-error": {
    ...editor,
    failWrites: true,
    act: (preview) => typeLine(preview, "大根を煮た。").then(() => tap("保存")(preview)),
  },
  "line-read-error": { items: { ...history, [`line:${TODAY}`]: "{" }, path: `/line/${TODAY}` },
  "line-not-editable": { path: "/line/2027-01-01" },
  "archive-full": { items: history, path: "/archive" },
  "archive-empty": { path: "/archive", failWrites: true },
  "archive-loading": { path: "/archive", stallKeyListing: true },
  "archive-read-error": { path: "/archive", failingReadPrefix: "" },
  "month-full": { items: history, path: "/archive/2027-01" },
  "month-empty": { path: "/archive/2026-08" },
  "month-read-error": { path: "/archive/2026-08", failingReadPrefix: "sheet:2026" },
  "archived-sheet": { items: history, path: "/archive/sheet/2027-01-11" },
  "cards-offered": { items: undrawn, path: "/cards" },
  "cards-picked": { items: undrawn, path: "/cards", act: tap("左の札をめくる") },
  "cards-save-error": { items: undrawn, path: "/cards", failWrites: true },
  "cards-read-error": { items: { ...history, [`draw:${TODAY}`]: "{" }, path: "/cards" },
  "cards-hidden": {
    items: { ...history, settings: JSON.stringify({ ...JSON.parse(history.settings), showCard: false }) },
    path: "/cards",
  },
  "album-full": { items: createSampleHistory({ lastDate: TODAY, dayCount: 17 }), path: "/album" },
  "album-empty": { path: "/album" },
  "album-loading": { path: "/album", stallKeyListing: true },
  "album-read-error": { path: "/album", failingReadPrefix: "" },
  "album-card": { items: history, path: "/album/3" },
  settings: { path: "/settings" },
  "settings-save-error": {
    items: history,
    path: "/settings",
    failWrites: true,
    act: (preview) => preview.page.getByRole("combobox").selectOption({ label: "那覇" }),
  },
  "settings-invalid": { items: { settings: "{" }, path: "/settings" },
  about: { path: "/about" },
  "about-end": { path: "/about", act: scrollToEnd },
  "render-error": { failRender: true },
  "not-found": { path: "/unknown" },
  "clock-out-of-range": { japanTime: "2101-01-01T09:00:00" },
};
