import { screen } from "expo-router/testing-library";
import { computeDayAstro, countDaysBetween } from "@/calendar";
import { getCard } from "@/content/cards";
import { getPrintPicture } from "@/content/pictures";
import { getTerm } from "@/content/terms";
import { updatePreferences } from "@/settings/settingsActions";
import { colors } from "@/ui/theme";
import {
  advanceTime,
  finishAnimations,
  pressButton,
  renderApp,
  restartApp,
  runAction,
  TODAY,
  YESTERDAY,
} from "../support/renderApp";
import {
  fireTearSwipe,
  getSheetDate,
  goBack,
  listPickerLabels,
  openUrl,
  selectPickerOption,
  SHEET_DATE_LABEL,
  TEAR_LABEL,
  turnMoon,
  typeDiaryLine,
} from "../support/screenActions";
import { createDailyUseItems, createLineItem, createStorage, createTornItems } from "../support/storedItems";

function getSunriseMinutes(): number {
  const label: string = screen.getByLabelText(/^日の出、/).props["aria-label"];
  const [hours, minutes] = label.slice(-5).split(":").map(Number);
  return hours * 60 + minutes;
}

it("acceptance check 1: a fresh install shows today's sheet and adds it to the archive", async () => {
  await renderApp();
  expect(getSheetDate()).toBe(TODAY);
  expect(screen.queryByRole("button", { name: TEAR_LABEL })).toBeNull();

  await pressButton("紙の束");
  await pressButton("2027年1月、1枚");

  expect(screen.getByRole("button", { name: "1月17日、日曜日" })).toBeOnTheScreen();
});

it("acceptance check 2: yesterday's sheet shows until a tear reveals and records today's", async () => {
  const { storage } = await renderApp({ storage: createStorage(createTornItems([YESTERDAY])) });
  expect(getSheetDate()).toBe(YESTERDAY);
  expect(storage.listKeys("sheet:")).toEqual([`sheet:${YESTERDAY}`]);

  await runAction(() => fireTearSwipe(200));
  await finishAnimations();

  expect(getSheetDate()).toBe(TODAY);
  expect(storage.listKeys("sheet:")).toEqual([`sheet:${YESTERDAY}`, `sheet:${TODAY}`]);
});

it("acceptance check 3: 41 characters cannot be saved, and 40 are saved and previewed in the archive", async () => {
  await renderApp();
  await pressButton("きょうのひとことを書く");

  await typeDiaryLine("波".repeat(41));
  expect(screen.getByRole("button", { name: "保存" })).toBeDisabled();
  expect(screen.getByText("41/40")).toHaveStyle({ color: colors.accent });

  await typeDiaryLine("波".repeat(40));
  expect(screen.getByText("40/40")).not.toHaveStyle({ color: colors.accent });
  await pressButton("保存");
  await pressButton("紙の束");
  await pressButton("2027年1月、1枚");

  expect(screen.getByText("波".repeat(40))).toBeOnTheScreen();
});

it("acceptance check 4: the line of the same day last year shows under today's sheet", async () => {
  const items = createTornItems(["2026-01-17", TODAY]);
  await renderApp({ storage: createStorage(items, createLineItem("2026-01-17", "初雪が降った")) });

  expect(screen.getByLabelText("一年前のきょう、初雪が降った")).toBeOnTheScreen();
});

it("acceptance check 5: one clockwise turn of the moon shows a read-only sheet a lunation later", async () => {
  await renderApp();

  await turnMoon(360);

  const date = getSheetDate();
  expect([29, 30]).toContain(countDaysBetween(TODAY, date));
  expect(Math.abs(computeDayAstro(date).phaseAngle - computeDayAstro(TODAY).phaseAngle)).toBeLessThan(15);
  expect(screen.queryByRole("button", { name: /ひとこと|海の札/ })).toBeNull();
  expect(screen.getByRole("button", { name: "きょうに戻る" })).toBeOnTheScreen();
});

it("acceptance check 6: the picker offers only 1900 to 2100 and opens the sheet of 1900-01-01", async () => {
  await renderApp();
  await pressButton(SHEET_DATE_LABEL);
  const years = listPickerLabels("年");
  expect([years[0], years.at(-1), years.length]).toEqual(["1900年 明治33年", "2100年 令和82年", 201]);

  await selectPickerOption("年", "1900年");
  await selectPickerOption("日", "1日");
  await pressButton("この日の暦をひらく");

  expect(getSheetDate()).toBe("1900-01-01");
  expect(screen.getByRole("button", { name: "旧暦、十二月一日" })).toBeOnTheScreen();
});

it("acceptance check 7: the micro-season opens a card with its reading, meaning and print", async () => {
  await renderApp();

  await pressButton(/^七十二候、きじはじめてなく/);

  expect(screen.getByRole("heading", { name: "きじはじめてなく" })).toHaveTextContent("雉始雊");
  expect(screen.getByText(getTerm("micro-season-69").meaning)).toBeOnTheScreen();
  expect(screen.getByLabelText(getPrintPicture("micro-season-69").description)).toBeOnTheScreen();
});

it("acceptance check 8: Sapporo and Naha each show their own sunrise, within a minute of NAOJ", async () => {
  // NAOJ 各地のこよみ, 2027-01-01: Sapporo 07:06, Naha 07:17.
  const { store } = await renderApp({ time: "2027-01-01 12:00", url: "/sky" });

  await runAction(() => updatePreferences(store, { cityId: "sapporo" }));
  expect(Math.abs(getSunriseMinutes() - (7 * 60 + 6))).toBeLessThanOrEqual(1);

  await runAction(() => updatePreferences(store, { cityId: "naha" }));
  expect(Math.abs(getSunriseMinutes() - (7 * 60 + 17))).toBeLessThanOrEqual(1);
});

it("acceptance check 9: tomorrow's sea appears when the clock passes from 17:59 to 18:00", async () => {
  await renderApp({ time: `${TODAY} 17:59` });

  await advanceTime(59_000);
  expect(screen.queryByLabelText(/^あしたの海/)).toBeNull();

  await advanceTime(1000);
  expect(screen.getByLabelText(/^あしたの海、わかしお/)).toBeOnTheScreen();
});

it("acceptance check 10: a drawn card survives a restart, counts in the album and can be hidden", async () => {
  const firstLaunch = await renderApp();
  await pressButton(/^きょうの海の札/);
  await pressButton("まんなかの札をめくる");
  const card = getCard(firstLaunch.storage.getRecord(`draw:${TODAY}`)?.offeredIds[1]);

  const { store } = await restartApp(firstLaunch);
  expect(
    screen.getByRole("button", { name: `きょうの海の札、${card.reading}、${card.phrase}` }),
  ).toBeOnTheScreen();

  await openUrl("/album");
  expect(screen.getByRole("button", { name: `${card.reading}、1回、最後は2027年1月17日` })).toBeOnTheScreen();

  await goBack();
  await runAction(() => updatePreferences(store, { showCard: false }));
  expect(screen.queryByRole("button", { name: /^きょうの海の札/ })).toBeNull();
});

it("acceptance check 12: every screen opens without a network request", async () => {
  const headingsByUrl = {
    "/term/micro-season-69": "きじはじめてなく",
    "/sky": "東京のいまの空",
    "/pick-date": "日付をえらぶ",
    [`/line/${TODAY}`]: "1月17日のひとこと",
    "/archive": "紙の束",
    "/archive/2027-01": "1月",
    "/export": /綴じる/,
    "/cards": "きょうの海の札",
    "/album": "札の帖",
    "/settings": "設定",
    "/about": "しおつきごよみ",
    "/licenses": "ライセンス",
  };
  const requestNetwork = jest.fn();
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
  await renderApp({ storage: createStorage(createDailyUseItems(TODAY, 3)) });

  for (const [url, heading] of Object.entries(headingsByUrl)) {
    await openUrl(url);
    expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
    await goBack();
  }
  for (const url of [`/day/${YESTERDAY}`, `/archive/sheet/${YESTERDAY}`]) {
    await openUrl(url);
    expect(getSheetDate()).toBe(YESTERDAY);
  }
  await openUrl("/album/1");
  expect(screen.getByLabelText(/^とうだい、/)).toBeOnTheScreen();
  await advanceTime(5000);

  expect(requestNetwork).not.toHaveBeenCalled();
});
