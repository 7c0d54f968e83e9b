import * as fc from "fast-check";
import { addDays } from "@/calendar";
import { loadAlbum } from "@/cards/album";
import { offerCards, pickCard } from "@/cards/cardActions";
import { CITY_IDS } from "@/content/cities";
import { saveDiaryLine } from "@/diary/diaryActions";
import { updatePreferences, type Preferences } from "@/settings/settingsActions";
import type { CardDraw } from "@/storage/records";
import { createStore } from "@/storage/store";
import { loadTodayRecords, recordUncoveredSheet, tearSheet } from "@/today/sheetActions";
import { parseJapanTime } from "../support/fakeClock";
import { createSeededRandom } from "../support/fakeServices";
import { MemoryStorage } from "../support/memoryStorage";

/** Hits the key request at `index` of one step. `stop` ends the process before that write. */
interface Fault {
  kind: "none" | "read" | "write" | "appliedWrite" | "stop";
  index: number;
}

/** The real stores, beside a model of what the user has been told is saved. */
class Simulation {
  readonly storage = new MemoryStorage();
  private store = createStore(this.storage);
  private today = "2027-01-17";
  private stepCount = 0;
  private readonly random = createSeededRandom(1);

  /** The serialized sheets that were acknowledged, by key. */
  private readonly sheets = new Map<string, string | undefined>();
  /** The draws that the user has seen, by key. */
  private readonly draws = new Map<string, CardDraw>();
  /** For each line key, the last acknowledged text and those of the rejected saves since. */
  private readonly lineTexts = new Map<string, (string | undefined)[]>();
  /** For each preference, the last acknowledged value and those of the rejected changes since. */
  private readonly preferenceValues: Record<string, unknown[]> = {
    cityId: ["tokyo"],
    showCard: [true],
    sound: [true],
  };

  private get nowMs(): number {
    return parseJapanTime(`${this.today} 12:00`) + this.stepCount;
  }

  async launch(): Promise<void> {
    this.store = createStore(this.storage);
    await loadTodayRecords(this.store, this.today);
    await isFulfilled(recordUncoveredSheet(this.store, this.today, this.nowMs));
  }

  async moveClock(dayCount: number): Promise<void> {
    this.today = addDays(this.today, dayCount);
    await isFulfilled(recordUncoveredSheet(this.store, this.today, this.nowMs));
  }

  async tear(): Promise<void> {
    if (!(await isFulfilled(tearSheet(this.store, this.today, this.nowMs)))) return;
    expect(this.storage.getRecord("settings")?.lastTornDate).toBe(this.today);
    const key = `sheet:${this.today}`;
    if (!this.sheets.has(key)) this.sheets.set(key, this.storage.items.get(key));
  }

  /** An empty `text` deletes the line. */
  async writeLine(dateIndex: number, text: string): Promise<void> {
    const dates = [this.today, ...this.storage.listKeys("sheet:").map((key) => key.slice("sheet:".length))];
    const date = dates[dateIndex % dates.length];
    const isSaved = await isFulfilled(saveDiaryLine(this.store, date, text, this.nowMs));
    const earlierTexts = isSaved ? [] : (this.lineTexts.get(`line:${date}`) ?? [undefined]);
    this.lineTexts.set(`line:${date}`, [...earlierTexts, text || undefined]);
  }

  /** Opens the cards and taps those at `positions` without waiting between the taps. */
  async draw(positions: number[]): Promise<void> {
    const key = `draw:${this.today}`;
    if (!(await isFulfilled(offerCards(this.store, this.today, this.random)))) return;
    const { offeredIds } = this.recordShownDraw(key);
    await Promise.all(
      positions.map(async (position) => {
        await isFulfilled(pickCard(this.store, this.today, offeredIds[position], this.nowMs));
        this.recordShownDraw(key);
      }),
    );
  }

  async changePreference(name: keyof Preferences, value: unknown): Promise<void> {
    const isSaved = await isFulfilled(updatePreferences(this.store, { [name]: value }));
    this.preferenceValues[name] = [...(isSaved ? [] : this.preferenceValues[name]), value];
  }

  async runStep(action: Action, { kind, index }: Fault): Promise<void> {
    this.stepCount++;
    let requestIndex = 0;
    const isHit = (): boolean => (kind === "stop" ? requestIndex++ >= index : requestIndex++ === index);
    if (kind === "read") this.storage.failReads(isHit);
    else if (kind !== "none") this.storage.failWrites(isHit, { isApplied: kind === "appliedWrite" });

    await action.run(this);

    this.storage.clearFailures();
    if (kind === "stop") this.store = createStore(this.storage);
  }

  expectAcknowledgedDataIntact(): void {
    const { storage } = this;
    for (const [key, json] of this.sheets) expect(storage.items.get(key) ?? "missing").toBe(json);
    for (const [key, texts] of this.lineTexts) expect(texts).toContain(storage.getRecord(key)?.text);
    for (const [key, draw] of this.draws) expectSameDraw(storage.getRecord(key), draw);
    const settings = storage.getRecord("settings") ?? { cityId: "tokyo", showCard: true, sound: true };
    for (const [name, values] of Object.entries(this.preferenceValues))
      expect(values).toContain(settings[name]);
  }

  /** The archive lists sheets, so each line and the last torn date need theirs. */
  expectNoMissingSheet(): void {
    const { storage } = this;
    const lineDates = storage.listKeys("line:").map((key) => key.slice("line:".length));
    const dates = [...lineDates, storage.getRecord("settings")?.lastTornDate].filter(Boolean);
    expect(dates.filter((date) => !storage.items.has(`sheet:${date}`))).toEqual([]);
  }

  async expectAlbumToMatchDraws(): Promise<void> {
    const expectedAlbum = new Map();
    for (const key of this.storage.listKeys("draw:").sort()) {
      const { cardId, date } = this.storage.getRecord(key)!;
      if (cardId)
        expectedAlbum.set(cardId, {
          drawCount: (expectedAlbum.get(cardId)?.drawCount ?? 0) + 1,
          lastDate: date,
        });
    }
    expect(await loadAlbum(this.storage)).toEqual(expectedAlbum);
  }

  private recordShownDraw(key: string): CardDraw {
    const draw = this.store.records[key]?.value as CardDraw;
    const earlierDraw = this.draws.get(key);
    if (earlierDraw) expectSameDraw(draw, earlierDraw);
    this.draws.set(key, draw);
    return draw;
  }
}

/** A draw keeps its offer for good, and its card once one has been picked. */
function expectSameDraw(actual: object | undefined, earlier: CardDraw): void {
  expect(actual).toMatchObject(earlier.cardId === null ? { offeredIds: earlier.offeredIds } : earlier);
}

/** Resolves to false for an injected failure, and rethrows any other error. */
function isFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(
    () => true,
    (error: Error) => {
      if (!/^injected failure|^reading key/.test(error.message)) throw error;
      return false;
    },
  );
}

interface Action {
  run(simulation: Simulation): Promise<void>;
  /** Names the action in a counterexample. */
  toString(): string;
}

type ActionName = "launch" | "moveClock" | "tear" | "writeLine" | "draw" | "changePreference";

function createActionArbitrary<Name extends ActionName>(
  name: Name,
  argumentLists: fc.Arbitrary<Parameters<Simulation[Name]>>,
): fc.Arbitrary<Action> {
  return argumentLists.map((argumentList) => ({
    run: (simulation) => Reflect.apply(simulation[name], simulation, argumentList),
    toString: () => `${name} ${JSON.stringify(argumentList)}`,
  }));
}

const actions = fc.oneof(
  createActionArbitrary("launch", fc.tuple()),
  createActionArbitrary("tear", fc.tuple()),
  createActionArbitrary("moveClock", fc.tuple(fc.constantFrom(1, -1, 2, -2, 365))),
  createActionArbitrary("writeLine", fc.tuple(fc.nat(3), fc.constantFrom("凪", "時化", "満潮🌊", ""))),
  createActionArbitrary("draw", fc.tuple(fc.array(fc.nat(2), { maxLength: 2 }))),
  createActionArbitrary(
    "changePreference",
    fc.oneof(
      fc.tuple(fc.constant("cityId" as const), fc.constantFrom(...CITY_IDS)),
      fc.tuple(fc.constantFrom("showCard" as const, "sound" as const), fc.boolean()),
    ),
  ),
);

const faults: fc.Arbitrary<Fault> = fc.record({
  kind: fc.constantFrom("none", "none", "read", "write", "appliedWrite", "stop"),
  index: fc.nat(2),
});

it("loses or changes no acknowledged record under any sequence of actions and storage faults", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(actions, faults), { maxLength: 40, size: "max" }), async (steps) => {
      const simulation = new Simulation();
      for (const [action, fault] of steps) {
        await simulation.runStep(action, fault);
        simulation.expectAcknowledgedDataIntact();
        simulation.expectNoMissingSheet();
        await simulation.expectAlbumToMatchDraws();
      }
    }),
    { seed: 20270117, numRuns: 300 },
  );
});
