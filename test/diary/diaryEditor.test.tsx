import { fireEvent, screen } from "expo-router/testing-library";
import type { MemoryStorage } from "../support/memoryStorage";
import {
  advanceTime,
  pressButton,
  renderApp,
  runAction,
  SAVE_ERROR,
  TODAY,
  YESTERDAY,
} from "../support/renderApp";
import { goBack, typeDiaryLine } from "../support/screenActions";
import { createLineItem, createStorage, createTornItems } from "../support/storedItems";

const EDITOR_URL = `/line/${TODAY}`;
const LINE_KEY = `line:${TODAY}`;
const DISCARD_QUESTION = { name: /保存せずに閉じますか/ };

function createStorageWithLine(): MemoryStorage {
  return createStorage(createTornItems([TODAY]), createLineItem(TODAY, "凪"));
}

describe("the line editor", () => {
  it("shows a saved line under the sheet", async () => {
    await renderApp({ url: EDITOR_URL });

    await typeDiaryLine("凪");
    await pressButton("保存");

    expect(screen.getByRole("button", { name: "きょうのひとこと、凪" })).toBeOnTheScreen();
  });

  it("neither limits nor controls the field, so that IME composition is undisturbed", async () => {
    await renderApp({ url: EDITOR_URL });

    await typeDiaryLine("あ".repeat(50));

    const { maxLength, value } = screen.getByLabelText("ひとこと").props;
    expect([maxLength, value]).toEqual([undefined, undefined]);
  });

  it.each([
    ["ideographic spaces", "\u3000\u3000", "2/40"],
    ["a paste of 100,000 characters", "波".repeat(100_000), "40+/40"],
  ])("saves %s neither by the button nor by the return key", async (_, text, counter) => {
    const { storage } = await renderApp({ url: EDITOR_URL });

    await typeDiaryLine(text);
    await runAction(() => fireEvent(screen.getByLabelText("ひとこと"), "submitEditing"));

    expect(screen.getByText(counter)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "保存" })).toBeDisabled();
    expect([storage.listKeys("line:"), screen.queryByRole("alert")]).toEqual([[], null]);
  });

  it("deletes the line when an empty field is saved", async () => {
    const { storage } = await renderApp({ url: EDITOR_URL, storage: createStorageWithLine() });

    await typeDiaryLine("");
    await pressButton("保存");

    expect(screen.getByRole("button", { name: "きょうのひとことを書く" })).toBeOnTheScreen();
    expect(storage.listKeys("line:")).toEqual([]);
  });

  it("closes only itself when 「保存」 is tapped twice", async () => {
    const { getPathname } = await renderApp({ url: "/archive/2027-01", storage: createStorageWithLine() });
    await pressButton(/^1月17日のひとこと/);
    await pressButton(/^きょうのひとこと/);
    await typeDiaryLine("時化");
    const saveButton = screen.getByRole("button", { name: "保存" });

    await runAction(() => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));

    expect(getPathname()).toBe(`/archive/sheet/${TODAY}`);
  });

  it("saves a line begun at 23:59 to the day on which it was begun", async () => {
    const { storage } = await renderApp({ time: `${TODAY} 23:59`, url: EDITOR_URL });
    await typeDiaryLine("もうすぐあした");

    await advanceTime(120_000);
    await pressButton("保存");

    expect(storage.listKeys("line:")).toEqual([LINE_KEY]);
  });

  it.each([
    ["a past day that was not torn", YESTERDAY],
    ["tomorrow", "2027-01-18"],
  ])("refuses a link to %s", async (_, date) => {
    await renderApp({ url: `/line/${date}` });

    expect(screen.getByRole("heading", { name: "この日には書けません" })).toBeOnTheScreen();
  });
});

describe("a failed save", () => {
  it.each([
    ["a new text", "時化"],
    ["a deletion", ""],
  ])("of %s shows the error and keeps the stored line", async (_, text) => {
    const { storage } = await renderApp({ url: EDITOR_URL, storage: createStorageWithLine() });
    storage.failWrites();

    await typeDiaryLine(text);
    await pressButton("保存");

    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(storage.getRecord(LINE_KEY)?.text).toBe("凪");
  });

  it("keeps the typed text for the next attempt", async () => {
    const { storage } = await renderApp({ url: EDITOR_URL });
    storage.failWrites();
    await typeDiaryLine("時化");
    await pressButton("保存");
    expect(screen.getByLabelText("ひとこと")).toHaveDisplayValue("時化");

    storage.clearFailures();
    await pressButton("保存");

    expect(storage.getRecord(LINE_KEY)?.text).toBe("時化");
  });
});

describe("dismissing the editor", () => {
  it("asks nothing when the text is unchanged", async () => {
    const { getPathname } = await renderApp({ url: EDITOR_URL, storage: createStorageWithLine() });

    await pressButton("やめる");

    expect(getPathname()).toBe("/");
  });

  it.each([
    ["「やめる」", () => pressButton("やめる")],
    ["going back", goBack],
    ["a tap outside", () => runAction(() => fireEvent.press(screen.getByTestId("dialog-backdrop")))],
  ])("asks about unsaved text on %s", async (_, dismissEditor) => {
    await renderApp({ url: EDITOR_URL });
    await typeDiaryLine("時化");

    await dismissEditor();

    expect(screen.getByRole("alert", DISCARD_QUESTION)).toBeOnTheScreen();
  });

  it("keeps the text when the user goes on writing", async () => {
    const { storage } = await renderApp({ url: EDITOR_URL });
    await typeDiaryLine("時化");
    await goBack();

    await pressButton("書きつづける");
    await pressButton("保存");

    expect(storage.getRecord(LINE_KEY)?.text).toBe("時化");
  });

  it("keeps the stored line when the user discards the text", async () => {
    await renderApp({ url: EDITOR_URL, storage: createStorageWithLine() });
    await typeDiaryLine("時化");
    await goBack();

    await pressButton("保存しない");

    expect(screen.getByRole("button", { name: "きょうのひとこと、凪" })).toBeOnTheScreen();
  });
});

describe("an unreadable line", () => {
  it("gets no field when its record is invalid", async () => {
    await renderApp({ url: EDITOR_URL, storage: createStorage({ [LINE_KEY]: "{" }) });

    expect(screen.getByRole("alert", { name: "ひとことを読み込めませんでした" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("ひとこと")).toBeNull();
  });

  it("gets its field only once a failed read has been retried", async () => {
    const storage = createStorageWithLine();
    storage.failReads((key) => key === LINE_KEY);
    await renderApp({ url: EDITOR_URL, storage });
    expect(screen.queryByLabelText("ひとこと")).toBeNull();

    storage.clearFailures();
    await pressButton("再試行");

    expect(screen.getByLabelText("ひとこと")).toHaveDisplayValue("凪");
  });
});

describe("「一年前のきょう」", () => {
  it.each([
    ["29 February from 28 February", "2028-02-29", "2027-02-28"],
    ["the same month and day across a leap day", "2028-03-01", "2027-03-01"],
  ])("takes the line for %s", async (_, today, yearAgoDate) => {
    await renderApp({
      time: `${today} 12:00`,
      storage: createStorage(createLineItem(yearAgoDate, "梅が咲いた")),
    });

    expect(screen.getByLabelText("一年前のきょう、梅が咲いた")).toBeOnTheScreen();
  });

  it("is absent when only a neighboring day has a line", async () => {
    await renderApp({ storage: createStorage(createLineItem("2026-01-18", "梅が咲いた")) });

    expect(screen.queryByLabelText(/^一年前のきょう/)).toBeNull();
  });
});
