import { screen } from "expo-router/testing-library";
import { pressButton, renderApp, TODAY, YESTERDAY } from "../support/renderApp";
import { getSheetDate, typeDiaryLine } from "../support/screenActions";
import { createDailyUseItems, createLineItem, createStorage, createTornItems } from "../support/storedItems";

function listMonthLabels(): string[] {
  return screen
    .getAllByRole("button", { name: /^\d+年\d+月、\d+枚$/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe("the month list", () => {
  it("lists the months newest first with their sheet counts", async () => {
    await renderApp({ url: "/archive", storage: createStorage(createDailyUseItems(TODAY, 20)) });

    expect(listMonthLabels()).toEqual(["2027年1月、17枚", "2026年12月、3枚"]);
  });

  it("mounts only the first rows of ten years", async () => {
    await renderApp({ url: "/archive", storage: createStorage(createDailyUseItems(TODAY, 3653)) });

    expect(listMonthLabels().length).toBeLessThan(20);
  });

  it("leads from its empty state to today's sheet", async () => {
    const storage = createStorage();
    storage.failWrites();
    await renderApp({ url: "/archive", storage });
    expect(screen.getByRole("heading", { name: "まだ紙がありません" })).toBeOnTheScreen();

    await pressButton("きょうに戻る");

    expect(getSheetDate()).toBe(TODAY);
  });

  it("shows a loading state until the keys arrive", async () => {
    const storage = createStorage();
    jest.spyOn(storage, "getAllKeys").mockReturnValue(new Promise(() => undefined));

    await renderApp({ url: "/archive", storage });

    expect(screen.getByRole("heading", { name: "読み込んでいます" })).toBeOnTheScreen();
  });

  it("reports a failed read and lists the months on retry", async () => {
    const { storage } = await renderApp();
    storage.failReads();
    await pressButton("紙の束");
    expect(screen.getByRole("heading", { name: "読み込めませんでした" })).toBeOnTheScreen();

    storage.clearFailures();
    await pressButton("もう一度読み込む");

    expect(listMonthLabels()).toEqual(["2027年1月、1枚"]);
  });
});

describe("a month", () => {
  it("reads only its own records out of ten years", async () => {
    const { storage } = await renderApp({
      url: "/archive",
      storage: createStorage(createDailyUseItems(TODAY, 3653)),
    });
    storage.clearLogs();

    await pressButton("2026年11月、30枚");

    expect(storage.readKeys).toEqual(Array(60).fill(expect.stringMatching(/^(sheet|line):2026-11-/)));
    expect(storage.keyListingCount).toBe(0);
  });

  it("makes only the torn days buttons, and marks those with a line", async () => {
    const storage = createStorage(
      createTornItems(["2027-01-04", YESTERDAY]),
      createLineItem(YESTERDAY, "凪"),
    );
    await renderApp({ url: "/archive/2027-01", storage });

    const cells = screen.getAllByRole("button", { name: /^1月\d+日、/ });

    expect(cells.map(({ props }) => props.accessibilityLabel)).toEqual([
      "1月4日、月曜日",
      "1月16日、土曜日、ひとことあり",
    ]);
  });

  it("marks an invalid line and shows the others", async () => {
    const storage = createStorage(createDailyUseItems(TODAY, 2), { [`line:${YESTERDAY}`]: "{" });

    await renderApp({ url: "/archive/2027-01", storage });

    expect(
      screen.getByRole("button", { name: "1月16日のひとこと、ひとことを読み込めませんでした" }),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: `1月17日のひとこと、${TODAY}の海` })).toBeOnTheScreen();
  });

  it("says so when it has no torn day", async () => {
    await renderApp({ url: "/archive/1900-01" });

    expect(screen.getByText("この月にめくった紙はありません。")).toBeOnTheScreen();
  });
});

describe("an archived sheet", () => {
  it("takes a line, which the month shows on the way back", async () => {
    await renderApp({
      url: "/archive/2027-01",
      storage: createStorage(createTornItems(["2027-01-04", TODAY])),
    });
    await pressButton("1月4日、月曜日");
    expect(getSheetDate()).toBe("2027-01-04");

    await pressButton("この日のひとことを書く");
    await typeDiaryLine("仕事はじめ");
    await pressButton("保存");
    await pressButton("戻る");

    expect(screen.getByRole("button", { name: "1月4日のひとこと、仕事はじめ" })).toBeOnTheScreen();
  });

  it("opens read-only for a link to a day that was not torn", async () => {
    await renderApp({ url: "/archive/sheet/2027-01-04" });

    expect([getSheetDate(), screen.queryByRole("button", { name: /ひとこと/ })]).toEqual([
      "2027-01-04",
      null,
    ]);
  });
});
