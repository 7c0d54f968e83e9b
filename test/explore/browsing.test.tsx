import { screen } from "expo-router/testing-library";
import { getNote } from "@/content/notes";
import { pressButton, renderApp, TODAY, YESTERDAY } from "../support/renderApp";
import {
  firePanPhase,
  getDialPoints,
  getSheetDate,
  goBack,
  selectPickerOption,
  SHEET_DATE_LABEL,
  stepMoon,
  TEAR_LABEL,
  turnMoon,
} from "../support/screenActions";
import { createStorage, createTornItems } from "../support/storedItems";

const DAY_DEG = 360 / 29.53;

describe("moon scrub", () => {
  it("goes back in time when turned counterclockwise", async () => {
    await renderApp();

    await turnMoon(-3 * DAY_DEG);

    expect(getSheetDate()).toBe("2027-01-14");
    expect(screen.getByText("3日前の暦")).toBeOnTheScreen();
  });

  it("ticks once for each day", async () => {
    const { haptics, audio } = await renderApp();

    await turnMoon(3 * DAY_DEG);

    expect([haptics.playedNames, audio.playedNames]).toEqual([Array(3).fill("tick"), Array(3).fill("tick")]);
  });

  it("renders only when the date changes", async () => {
    const onRender = jest.fn();
    await renderApp({ onRender });
    const [start, nextDay, ...sameDayPoints] = getDialPoints([0, DAY_DEG, 1, 2, 3, 4, 5]);
    onRender.mockClear();

    await firePanPhase("moon-scrub", "onBegin", start);
    await firePanPhase("moon-scrub", "onStart", start);
    for (const point of sameDayPoints) await firePanPhase("moon-scrub", "onUpdate", point);
    expect(onRender).not.toHaveBeenCalled();

    await firePanPhase("moon-scrub", "onUpdate", nextDay);
    expect(onRender).toHaveBeenCalled();
  });

  it("makes no storage request", async () => {
    const { storage } = await renderApp();
    storage.clearLogs();

    await turnMoon(-90);

    expect([...storage.readKeys, ...storage.writtenKeys]).toEqual([]);
  });

  it.each([
    ["1900-01-01", "1900-01-02", -180],
    ["2100-12-31", "2100-12-30", 180],
  ])("stops at %s with one limit haptic", async (limitDate, today, rotationDeg) => {
    const { haptics } = await renderApp({ time: `${today} 12:00` });

    await turnMoon(rotationDeg);

    expect([getSheetDate(), haptics.playedNames]).toEqual([limitDate, ["tick", "limit"]]);
  });

  it("steps by one day for a screen reader", async () => {
    await renderApp();

    await stepMoon("decrement");

    expect(screen.getByRole("adjustable", { name: "月" })).toHaveAccessibilityValue({
      text: /^2027年1月16日、/,
    });
  });

  it("does not step past the last date for a screen reader", async () => {
    const { haptics } = await renderApp({ url: "/day/2100-12-31" });

    await stepMoon("increment");

    expect([getSheetDate(), haptics.playedNames]).toEqual(["2100-12-31", ["limit"]]);
  });

  it.each([
    ["「きょうに戻る」", () => pressButton("きょうに戻る")],
    ["turning it back", () => turnMoon(-2 * DAY_DEG)],
  ])("restores today's line and card on %s", async (_, returnToToday) => {
    await renderApp();
    await turnMoon(2 * DAY_DEG);

    await returnToToday();

    expect(getSheetDate()).toBe(TODAY);
    expect(screen.getAllByRole("button", { name: /^きょうの(ひとこと|海の札)/ })).toHaveLength(2);
  });

  it("keeps the date while a term card opens and closes", async () => {
    await renderApp();
    await stepMoon("increment");

    await pressButton("潮、わかしお");
    await goBack();

    expect(getSheetDate()).toBe("2027-01-18");
  });

  it("does not tear an untorn sheet by reaching today", async () => {
    const { storage } = await renderApp({ storage: createStorage(createTornItems([YESTERDAY])) });

    await stepMoon("increment");
    await pressButton("もとの紙に戻る");

    expect(screen.getByRole("button", { name: TEAR_LABEL })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe("date picker", () => {
  it("previews the lunisolar date and the moon as the selection changes", async () => {
    await renderApp({ url: "/pick-date" });

    await selectPickerOption("日", "22日");

    expect(screen.getByLabelText(/旧暦十二月十五日、まんげつ/)).toBeOnTheScreen();
  });

  it("clamps the day when the month changes", async () => {
    await renderApp({ url: "/pick-date?date=2100-01-31" });

    await selectPickerOption("月", "2月");
    await pressButton("この日の暦をひらく");

    expect(getSheetDate()).toBe("2100-02-28");
  });

  it("returns to today's own sheet from a date that was picked after a scrub", async () => {
    await renderApp();
    await turnMoon(90);
    await pressButton(SHEET_DATE_LABEL);
    await pressButton("この日の暦をひらく");

    await pressButton("きょうに戻る");

    expect(getSheetDate()).toBe(TODAY);
  });
});

describe("that-day sheet", () => {
  it("has the day's note, but neither a line nor a card", async () => {
    await renderApp({ url: "/day/2027-03-20" });

    expect(screen.getByText(getNote("2027-03-20")!.text)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /ひとこと|海の札/ })).toBeNull();
  });

  it("changes its date with the moon", async () => {
    await renderApp({ url: "/day/1985-04-12" });

    await stepMoon("increment");

    expect(getSheetDate()).toBe("1985-04-13");
  });
});
