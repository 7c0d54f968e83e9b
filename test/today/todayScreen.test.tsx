import { screen } from "expo-router/testing-library";
import { USAGE_HINTS } from "@/today/usageHints";
import type { MemoryStorage } from "../support/memoryStorage";
import {
  advanceTime,
  finishAnimations,
  pressButton,
  renderApp,
  runAction,
  SAVE_ERROR,
  setAppState,
  TODAY,
  YESTERDAY,
} from "../support/renderApp";
import { fireTearSwipe, firePanPhase, getSheetDate, TEAR_LABEL, tearSheet } from "../support/screenActions";
import { createDailyUseItems, createStorage, createTornItems } from "../support/storedItems";

const TOMORROW = "2027-01-18";

function createUntornStorage(): MemoryStorage {
  return createStorage(createTornItems([YESTERDAY]));
}

describe("tear-off", () => {
  it("goes from the last torn sheet straight to today's, and records no day between", async () => {
    const { storage } = await renderApp({ storage: createStorage(createTornItems(["2027-01-10"])) });
    expect(getSheetDate()).toBe("2027-01-10");

    await tearSheet();

    expect(getSheetDate()).toBe(TODAY);
    expect(storage.listKeys("sheet:")).toEqual(["sheet:2027-01-10", `sheet:${TODAY}`]);
  });

  it("offers neither the line nor the card before the tear", async () => {
    await renderApp({ storage: createUntornStorage() });

    expect(screen.queryByRole("button", { name: /ひとこと|海の札/ })).toBeNull();
  });

  it("stays untorn after a short swipe", async () => {
    const { storage } = await renderApp({ storage: createUntornStorage() });

    await runAction(() => fireTearSwipe(40));
    await finishAnimations();

    expect([getSheetDate(), storage.writtenKeys]).toEqual([YESTERDAY, []]);
  });

  it("lifts the paper under the finger without a React render", async () => {
    const onRender = jest.fn();
    await renderApp({ storage: createUntornStorage(), onRender });
    onRender.mockClear();

    for (const translationY of [-20, -60, -100])
      await firePanPhase("tear-waiting", "onUpdate", { translationY });

    expect(onRender).not.toHaveBeenCalled();
  });

  it("records, sounds and vibrates once for a double swipe", async () => {
    const { storage, audio, haptics } = await renderApp({ storage: createUntornStorage() });

    await runAction(() => [200, 200].forEach(fireTearSwipe));
    await finishAnimations();

    expect(storage.writtenKeys).toEqual([`sheet:${TODAY}`, "settings"]);
    expect([audio.playedNames, haptics.playedNames]).toEqual([["tear"], ["tear"]]);
  });

  it.each([`sheet:${TODAY}`, "settings"])(
    "shows the save error and stays untorn when writing %s fails",
    async (failingKey) => {
      const { storage, audio } = await renderApp({ storage: createUntornStorage() });
      storage.failWrites((key) => key === failingKey);

      await tearSheet();

      expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
      expect([getSheetDate(), audio.playedNames]).toEqual([YESTERDAY, []]);
    },
  );

  it("tears on retry after a failed write", async () => {
    const { storage } = await renderApp({ storage: createUntornStorage() });
    storage.failWrites();
    await tearSheet();

    storage.clearFailures();
    await pressButton("再試行");
    await finishAnimations();

    expect([getSheetDate(), screen.queryByRole("alert")]).toEqual([TODAY, null]);
  });

  it("records the first sheet on retry after its write failed at launch", async () => {
    const storage = createStorage();
    storage.failWrites();
    await renderApp({ storage });
    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();

    storage.clearFailures();
    await pressButton("再試行");

    expect([storage.listKeys("sheet:"), screen.queryByRole("alert")]).toEqual([[`sheet:${TODAY}`], null]);
  });
});

describe("a change of date", () => {
  it("makes the open sheet tearable at midnight in Japan", async () => {
    const { storage } = await renderApp({ time: `${TODAY} 23:59:30` });

    await advanceTime(30_000);
    expect([getSheetDate(), storage.listKeys("sheet:")]).toEqual([TODAY, [`sheet:${TODAY}`]]);

    await tearSheet();
    expect(getSheetDate()).toBe(TOMORROW);
  });

  it("is noticed on a return to the foreground", async () => {
    const { clock } = await renderApp();
    await setAppState("background");

    clock.setTime(`${TOMORROW} 07:00`);
    await setAppState("active");

    expect(screen.getByRole("button", { name: TEAR_LABEL })).toBeOnTheScreen();
  });

  it("shows and records the earlier date when the clock goes backwards", async () => {
    const { clock, storage } = await renderApp();

    clock.setTime("2027-01-05 12:00");
    await setAppState("active");

    expect(getSheetDate()).toBe("2027-01-05");
    expect(storage.listKeys("sheet:")).toEqual(["sheet:2027-01-05", `sheet:${TODAY}`]);
  });
});

describe("a failed read at launch", () => {
  async function renderWithFailedReads(lastDate: string): Promise<MemoryStorage> {
    const storage = createStorage(createDailyUseItems(lastDate, 3));
    storage.failReads();
    await renderApp({ storage });
    return storage;
  }

  it("shows today's sheet with an error, and is not taken for a fresh install", async () => {
    const storage = await renderWithFailedReads(YESTERDAY);

    expect(screen.getByRole("alert", { name: "記録を読み込めませんでした" })).toBeOnTheScreen();
    expect([getSheetDate(), storage.writtenKeys]).toEqual([TODAY, []]);
  });

  it("restores the untorn sheet on retry", async () => {
    const storage = await renderWithFailedReads(YESTERDAY);

    storage.clearFailures();
    await pressButton("再試行");

    expect(getSheetDate()).toBe(YESTERDAY);
  });

  it("restores today's line and card on retry", async () => {
    const storage = await renderWithFailedReads(TODAY);

    storage.clearFailures();
    await pressButton("再試行");

    expect(screen.getByRole("button", { name: `きょうのひとこと、${TODAY}の海` })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^きょうの海の札、とうだい/ })).toBeOnTheScreen();
  });
});

describe("tomorrow's sea", () => {
  const STRIP_LABEL = /^あしたの海/;

  it("does not carry over to the next day's sheet at midnight", async () => {
    await renderApp({ time: `${TODAY} 23:59` });
    expect(screen.getByLabelText(STRIP_LABEL)).toHaveTextContent(/若潮月齢 10\.3/);

    await advanceTime(60_000);
    await tearSheet();

    expect(screen.queryByLabelText(STRIP_LABEL)).toBeNull();
  });

  it("is absent on 2100-12-31", async () => {
    await renderApp({ time: "2100-12-31 20:00" });

    expect([getSheetDate(), screen.queryByLabelText(STRIP_LABEL)]).toEqual(["2100-12-31", null]);
  });
});

describe("usage hints", () => {
  it("shows the next hint on a tap", async () => {
    await renderApp();

    await pressButton(`つかいかた、${USAGE_HINTS[0]}`);

    expect(screen.getByRole("button", { name: `つかいかた、${USAGE_HINTS[1]}` })).toBeOnTheScreen();
  });

  it("shows none after the first week", async () => {
    await renderApp({ storage: createStorage(createTornItems(["2027-01-10", TODAY])) });

    expect(screen.queryByRole("button", { name: /^つかいかた/ })).toBeNull();
  });
});
