import { fireEvent, screen } from "expo-router/testing-library";
import { addDays } from "@/calendar";
import { DEFAULT_SETTINGS } from "@/storage/records";
import { serializeRecord } from "@/storage/serialization";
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
import { createDrawItem, createStorage } from "../support/storedItems";

const DRAW_KEY = `draw:${TODAY}`;
const FACE_DOWN_CARD = { name: /の札をめくる$/ };

/** Offers 灯台, 潮だまり and 鯨, from the left. */
function createOfferedStorage(): MemoryStorage {
  return createStorage(createDrawItem(TODAY, null));
}

describe("the card draw", () => {
  it("stores the three face-down cards when it first shows them", async () => {
    const { storage } = await renderApp();
    expect(storage.listKeys("draw:")).toEqual([]);

    await pressButton(/^きょうの海の札/);

    expect(screen.getAllByRole("button", FACE_DOWN_CARD)).toHaveLength(3);
    expect(storage.getRecord(DRAW_KEY)?.offeredIds).toHaveLength(3);
  });

  it("turns over only the first of two quickly tapped cards", async () => {
    const { audio } = await renderApp({ url: "/cards", storage: createOfferedStorage() });
    const [left, , right] = screen.getAllByRole("button", FACE_DOWN_CARD);

    await runAction(() => [right, left].forEach((card) => fireEvent.press(card)));

    expect(screen.getByLabelText(/^くじら、/)).toBeOnTheScreen();
    expect(audio.playedNames).toEqual(["flip"]);
  });

  it("shows a card drawn earlier without flipping it again or offering another", async () => {
    const { audio } = await renderApp({ url: "/cards", storage: createStorage(createDrawItem(TODAY, 3)) });

    expect(screen.getByLabelText(/^くじら、/)).toBeOnTheScreen();
    expect([screen.queryByRole("button", FACE_DOWN_CARD), audio.playedNames]).toEqual([null, []]);
  });

  it("records a pick after midnight for the new day", async () => {
    const { storage } = await renderApp({
      time: `${TODAY} 23:59`,
      url: "/cards",
      storage: createOfferedStorage(),
    });

    await advanceTime(120_000);
    await pressButton("左の札をめくる");

    expect(storage.getRecord(DRAW_KEY)?.cardId).toBeNull();
    expect(storage.getRecord(`draw:${addDays(TODAY, 1)}`)?.cardId).toEqual(expect.any(Number));
  });

  it("says in the slot that an invalid draw could not be read", async () => {
    await renderApp({ storage: createStorage({ [DRAW_KEY]: "{" }) });

    expect(
      screen.getByRole("button", { name: "きょうの海の札、札を読み込めませんでした" }),
    ).toBeOnTheScreen();
  });

  it("offers nothing through a link while the card is hidden", async () => {
    const settings = serializeRecord({ ...DEFAULT_SETTINGS, showCard: false });
    const { storage } = await renderApp({ url: "/cards", storage: createStorage({ settings }) });

    expect(screen.getByRole("heading", { name: "海の札はかくしてあります" })).toBeOnTheScreen();
    expect(storage.listKeys("draw:")).toEqual([]);
  });

  it("offers no card until the offer has been stored", async () => {
    const storage = createStorage();
    storage.failWrites((key) => key === DRAW_KEY);
    await renderApp({ url: "/cards", storage });
    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(screen.queryByRole("button", FACE_DOWN_CARD)).toBeNull();

    storage.clearFailures();
    await pressButton("再試行");

    expect(screen.getAllByRole("button", FACE_DOWN_CARD)).toHaveLength(3);
  });

  it("leaves the cards face down when the pick cannot be stored", async () => {
    const { storage } = await renderApp({ url: "/cards", storage: createOfferedStorage() });
    storage.failWrites();

    await pressButton("左の札をめくる");

    expect(screen.getByRole("alert", { name: SAVE_ERROR })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { ...FACE_DOWN_CARD, disabled: false })).toHaveLength(3);
  });

  it("reports an invalid draw instead of offering new cards", async () => {
    await renderApp({ url: "/cards", storage: createStorage({ [DRAW_KEY]: "{" }) });

    expect(screen.getByRole("alert", { name: "札を読み込めませんでした" })).toBeOnTheScreen();
  });
});

describe("the album", () => {
  it("shows an opened card with its count and last date among 21 blank slots", async () => {
    await renderApp({
      url: "/album",
      storage: createStorage(createDrawItem("2026-12-01", 3), createDrawItem(YESTERDAY, 3)),
    });

    expect(screen.getByRole("button", { name: "くじら、2回、最後は2027年1月16日" })).toBeOnTheScreen();
    expect(screen.getAllByLabelText("まだめくっていない札")).toHaveLength(21);
  });

  it("opens an opened card at full size", async () => {
    await renderApp({ url: "/album", storage: createStorage(createDrawItem(YESTERDAY, 3)) });

    await pressButton(/^くじら、1回/);

    expect(screen.getByLabelText(/^くじら、深くひと息/)).toBeOnTheScreen();
  });

  it("reports a failed read instead of showing blank slots", async () => {
    const storage = createStorage(createDrawItem(YESTERDAY, 3));
    storage.failReads((key) => key === `draw:${YESTERDAY}`);

    await renderApp({ url: "/album", storage });

    expect(screen.getByRole("heading", { name: "読み込めませんでした" })).toBeOnTheScreen();
  });
});

it.each(["/cards", "/album"])("says on %s that the cards are not fortune-telling", async (url) => {
  await renderApp({ url });

  expect(screen.getByText(/占いではありません/)).toBeOnTheScreen();
});
