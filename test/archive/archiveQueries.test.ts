import { listArchiveMonths, loadArchiveMonth } from "@/archive/archiveQueries";
import { createDailyUseItems, createLineItem, createStorage, createTornItems } from "../support/storedItems";

describe("listArchiveMonths", () => {
  it("groups the torn dates by month, newest month first", async () => {
    const storage = createStorage(createTornItems(["2026-01-05", "2026-12-31", "2027-01-01", "2027-01-17"]));

    expect(await listArchiveMonths(storage)).toEqual([
      { yearMonth: "2027-01", dates: ["2027-01-01", "2027-01-17"] },
      { yearMonth: "2026-12", dates: ["2026-12-31"] },
      { yearMonth: "2026-01", dates: ["2026-01-05"] },
    ]);
  });

  it("ignores keys that name no supported date", async () => {
    const storage = createStorage({ "sheet:": "{}", "sheet:2027-02-30": "{}", "sheet:1899-12-31": "{}" });

    expect(await listArchiveMonths(storage)).toEqual([]);
  });

  it("lists ten years without reading a value", async () => {
    const storage = createStorage(createDailyUseItems("2026-12-31", 3652));

    expect(await listArchiveMonths(storage)).toHaveLength(120);
    expect(storage.readKeys).toEqual([]);
  });
});

describe("loadArchiveMonth", () => {
  it("pairs each torn day with its line", async () => {
    const storage = createStorage(
      createTornItems(["2028-02-01", "2028-02-29"]),
      createLineItem("2028-02-29", "凪"),
    );

    expect(await loadArchiveMonth(storage, "2028-02")).toMatchObject([
      { date: "2028-02-01", line: { status: "absent" } },
      { date: "2028-02-29", line: { value: { text: "凪" } } },
    ]);
  });

  it("rejects when a line cannot be read", async () => {
    const storage = createStorage(createDailyUseItems("2027-01-17", 3));
    storage.failReads((key) => key === "line:2027-01-16");

    await expect(loadArchiveMonth(storage, "2027-01")).rejects.toThrow("injected failure");
  });
});
