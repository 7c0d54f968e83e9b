import { buildSnapshot } from "@/widgets/snapshot";
import { formatSnapshotRow } from "@/widgets/snapshotRow";

const FIELD_COUNT = 16;

function parseRows(snapshot: string): string[][] {
  return snapshot
    .split("\n")
    .slice(1, -2)
    .map((line) => line.split("\t"));
}

describe("buildSnapshot", () => {
  let rows: string[][];
  beforeAll(async () => {
    rows = parseRows(await buildSnapshot("2027-01-01", "1.0.0"));
  }, 30_000);

  it("has one row for each day of five years", () => {
    const firstEpochDay = Date.UTC(2027, 0, 1) / 86_400_000;
    const expectedKeys = Array.from({ length: 1827 }, (_, index) => String(firstEpochDay + index));

    expect(rows.map(([key]) => key)).toEqual(expectedKeys);
  });

  it("has the same number of fields in every row", () => {
    expect(rows.filter((row) => row.length !== FIELD_COUNT)).toEqual([]);
  });

  it("stops at 2100-12-31", async () => {
    const lastRows = parseRows(await buildSnapshot("2100-12-30", "1.0.0"));

    expect(lastRows.map((row) => row[4])).toEqual(["12月30日 木", "12月31日 金"]);
  });

  it("lets timers run between chunks of rows", async () => {
    let timerRunCount = 0;
    const interval = setInterval(() => (timerRunCount += 1), 0);

    await buildSnapshot("2100-07-01", "1.0.0");
    clearInterval(interval);

    expect(timerRunCount).toBeGreaterThan(5);
  });
});

describe("formatSnapshotRow", () => {
  it("gives a holiday on a weekday the holiday color role", () => {
    expect(formatSnapshotRow("2027-01-11")).toContain("\tholiday\t");
  });

  it("names the holiday in the accessibility label", () => {
    expect(formatSnapshotRow("2027-01-11")).toContain("1月11日 月曜日、成人の日、");
  });

  it("marks a leap month", () => {
    expect(formatSnapshotRow("2033-12-22")).toContain("\t旧暦 閏十一月一日\t");
  });

  it("leaves the last field empty on a day without a note", () => {
    expect(formatSnapshotRow("2100-01-01")).toMatch(/\t\n$/);
  });
});
