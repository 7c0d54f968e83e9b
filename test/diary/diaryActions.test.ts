import { saveDiaryLine } from "@/diary/diaryActions";
import { createStore } from "@/storage/store";
import { parseJapanTime } from "../support/fakeClock";
import type { MemoryStorage } from "../support/memoryStorage";
import { createLineItem, createStorage, createTornItems } from "../support/storedItems";

const DATE = "2027-01-17";
const LINE_KEY = `line:${DATE}`;

function createStorageWithLine(): MemoryStorage {
  return createStorage(createTornItems([DATE]), createLineItem(DATE, "凪"));
}

function saveLine(storage: MemoryStorage, input: string): Promise<void> {
  return saveDiaryLine(createStore(storage), DATE, input, parseJapanTime(`${DATE} 21:00`));
}

describe("saveDiaryLine", () => {
  it("replaces the text and its time", async () => {
    const storage = createStorageWithLine();

    await saveLine(storage, "時化");

    expect(storage.getRecord(LINE_KEY)).toMatchObject({
      text: "時化",
      updatedAt: "2027-01-17T12:00:00.000Z",
    });
  });

  it("stores a pasted text as one trimmed line", async () => {
    const storage = createStorageWithLine();

    await saveLine(storage, "\u3000朝\n夜\n");

    expect(storage.getRecord(LINE_KEY)?.text).toBe("朝 夜");
  });

  it("deletes the line and keeps the sheet for an empty input", async () => {
    const storage = createStorageWithLine();

    await saveLine(storage, "");

    expect(storage.copyItems()).toEqual(createTornItems([DATE]));
  });

  it("writes a missing sheet before its line", async () => {
    const storage = createStorage();

    await saveLine(storage, "凪");

    expect(storage.writtenKeys).toEqual([`sheet:${DATE}`, LINE_KEY]);
  });

  it.each([
    ["blank", "\u3000"],
    ["too long", "波".repeat(41)],
  ])("rejects a %s input without writing", async (_, input) => {
    const storage = createStorageWithLine();

    await expect(saveLine(storage, input)).rejects.toThrow(RangeError);

    expect(storage.writtenKeys).toEqual([]);
  });

  it.each(["時化", ""])(
    "rejects the input %j without writing when the stored line cannot be read",
    async (input) => {
      const storage = createStorageWithLine();
      storage.failReads((key) => key === LINE_KEY);

      await expect(saveLine(storage, input)).rejects.toThrow(LINE_KEY);

      expect(storage.writtenKeys).toEqual([]);
    },
  );

  it("writes no line when its missing sheet cannot be written", async () => {
    const storage = createStorage();
    storage.failWrites((key) => key.startsWith("sheet:"));

    await expect(saveLine(storage, "凪")).rejects.toThrow();

    expect(storage.copyItems()).toEqual({});
  });
});
