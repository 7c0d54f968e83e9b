import { screen } from "expo-router/testing-library";
import { FakeClock } from "../support/fakeClock";
import { advanceTime, pressButton, renderApp, restartApp, setAppState, TODAY } from "../support/renderApp";
import { getSheetDate, goBack } from "../support/screenActions";
import { createDailyUseItems, createStorage } from "../support/storedItems";

const CLOCK_ERROR = "端末の日付をお確かめください";

describe("launch", () => {
  it("reads the same keys with ten years of history as with none", async () => {
    const firstLaunch = await renderApp();
    const storage = createStorage(createDailyUseItems(TODAY, 3653));

    await restartApp(firstLaunch, { storage });

    expect(storage.readKeys).toEqual(firstLaunch.storage.readKeys);
    expect([storage.readKeys.length, storage.keyListingCount]).toEqual([5, 0]);
  });

  it("writes the widget snapshot once the sheet is drawn", async () => {
    const widgets = { readSnapshot: async () => null, writeSnapshot: jest.fn(async () => undefined) };
    await renderApp({ widgets });
    expect(widgets.writeSnapshot).not.toHaveBeenCalled();

    await advanceTime(10_000);

    expect(widgets.writeSnapshot.mock.calls).toEqual([[expect.stringContaining(TODAY)]]);
  });
});

describe("a device date outside 1900 to 2100", () => {
  it.each(["1899-12-31 23:00", "2101-01-01 00:00"])(
    "gets a message and no storage request at %s",
    async (time) => {
      const { storage } = await renderApp({ time });

      expect(screen.getByRole("heading", { name: CLOCK_ERROR })).toBeOnTheScreen();
      expect([...storage.readKeys, ...storage.writtenKeys]).toEqual([]);
    },
  );

  it("gets the message when the range ends while the app is open", async () => {
    await renderApp({ time: "2100-12-31 23:59" });

    await advanceTime(60_000);

    expect(screen.getByRole("heading", { name: CLOCK_ERROR })).toBeOnTheScreen();
  });

  it("gives way to today's sheet when the user returns with the date corrected", async () => {
    const { clock } = await renderApp({ time: "2101-01-01 12:00" });

    clock.setTime(`${TODAY} 12:00`);
    await setAppState("active");

    expect(getSheetDate()).toBe(TODAY);
  });
});

describe("links", () => {
  it.each([
    ["/unknown", "ページが見つかりません"],
    ["/term/micro-season-73", "ページが見つかりません"],
    ["/album/23", "ページが見つかりません"],
    ["/term/solar-term-01?date=2101-01-01", "この日付はひらけません"],
    ["/day/1899-12-31", "この日付はひらけません"],
    ["/day/2101-01-01", "この日付はひらけません"],
    ["/day/2100-02-29", "この日付はひらけません"],
    ["/pick-date?date=tomorrow", "この日付はひらけません"],
    ["/line/2027-1-17", "この日付はひらけません"],
    ["/archive/2027-13", "この日付はひらけません"],
    ["/archive/sheet/2027-02-30", "この日付はひらけません"],
  ])("answers %s with 「%s」", async (url, title) => {
    await renderApp({ url });

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  });

  it("leads from a broken link to today's sheet", async () => {
    await renderApp({ url: "/unknown" });

    await pressButton("きょうに戻る");

    expect(getSheetDate()).toBe(TODAY);
  });

  it("goes back to today's sheet from a screen that a link launched", async () => {
    await renderApp({ url: "/day/1985-04-12" });

    await goBack();

    expect(getSheetDate()).toBe(TODAY);
  });
});

describe("a render error", () => {
  let consoleError: jest.SpyInstance;

  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  /** The root layout reads the clock while it renders. */
  function breakClock(clock: FakeClock): jest.SpyInstance {
    return jest.spyOn(clock, "now").mockImplementation(() => {
      throw new Error("injected failure reading the clock");
    });
  }

  it("shows the recovery screen and touches no stored data", async () => {
    const clock = new FakeClock(`${TODAY} 12:00`);
    breakClock(clock);

    const { storage } = await renderApp({ clock, storage: createStorage(createDailyUseItems(TODAY, 3)) });

    expect(screen.getByRole("heading", { name: "うまく表示できませんでした" })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  it("opens today's sheet with its line on retry", async () => {
    const clock = new FakeClock(`${TODAY} 12:00`);
    const brokenNow = breakClock(clock);
    await renderApp({ clock, storage: createStorage(createDailyUseItems(TODAY, 3)) });

    brokenNow.mockRestore();
    await pressButton("もう一度ひらく");

    expect(screen.getByRole("button", { name: `きょうのひとこと、${TODAY}の海` })).toBeOnTheScreen();
  });
});
