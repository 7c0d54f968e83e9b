import assert from "node:assert/strict";
import { before, describe, it } from "node:test";
import { MARIA } from "@/moon/moonGeometry";
import { buildSheetContent } from "@/sheet/sheetContent";
import { buildSnapshot } from "@/widgets/snapshot";
import { formatSnapshotRow } from "@/widgets/snapshotRow";
import {
  createSnapshotDirectory,
  type NativeDay,
  parseJapanTime,
  type Probe,
  workDirectory,
} from "./support";

type Polygon = [x: number, y: number][];

const TIME_ZONES = ["Asia/Tokyo", "UTC", "America/Los_Angeles", "Pacific/Kiritimati"];
const LAST_SECOND = parseJapanTime("2027-01-17T23:59:59");
const MIDNIGHT = parseJapanTime("2027-01-18T00:00:00");

function computeArea(polygon: Polygon): number {
  const crossProducts = polygon.map(([x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length];
    return x * nextY - nextX * y;
  });
  return Math.abs(crossProducts.reduce((sum, value) => sum + value)) / 2;
}

/** Declares the checks that the Kotlin and the Swift implementation must both pass. */
export function describeWidgetCore(probe: Probe): void {
  describe("row selection", () => {
    let snapshot: string;
    before(async () => {
      snapshot = await buildSnapshot("2027-01-10", "1.0.0");
    });

    const readDay = (contents: string | Buffer, instantMs: number, timeZone?: string): NativeDay =>
      probe(["day", createSnapshotDirectory(contents), instantMs], timeZone);

    it("reads every field into the property of the same meaning", () => {
      const content = buildSheetContent("2027-01-17");

      assert.deepEqual(readDay(snapshot, LAST_SECOND), {
        monthLabel: "1月",
        dayLabel: "17",
        weekdayLabel: "日曜日",
        dateLabel: "1月17日 日",
        colorRole: "holiday",
        phaseAngleDeg: content.phaseAngle.toFixed(1),
        tide: "長潮",
        microSeason: "雉始雊",
        lunisolarLabel: "旧暦 十二月十日",
        solarTerm: "小寒",
        moonName: "十日夜",
        moonNameReading: "とおかんや",
        moonAgeLabel: content.moonAgeLabel,
        accessibilityLabel: "1月17日 日曜日、とおかんや、ながしお、きじはじめてなく",
        note: content.note,
      });
    });

    for (const timeZone of TIME_ZONES) {
      it(`keeps the day at 23:59:59 Japan time on a device in ${timeZone}`, () => {
        assert.equal(readDay(snapshot, LAST_SECOND, timeZone)?.dayLabel, "17");
      });

      it(`changes the day at 00:00:00 Japan time on a device in ${timeZone}`, () => {
        assert.equal(readDay(snapshot, MIDNIGHT, timeZone)?.dayLabel, "18");
      });
    }

    it("reads the first row", () => {
      assert.equal(readDay(snapshot, parseJapanTime("2027-01-10T00:00:00"))?.dateLabel, "1月10日 日");
    });

    it("reads the last row, whose note is empty", () => {
      assert.equal(readDay(snapshot, parseJapanTime("2032-01-10T23:59:59"))?.note, "");
    });

    it("reads a row before 1970", async () => {
      const oldSnapshot = await buildSnapshot("1964-10-01", "1.0.0");

      assert.equal(readDay(oldSnapshot, parseJapanTime("1964-10-10T12:00:00"))?.dateLabel, "10月10日 土");
    });

    it("has no day before the first row", () => {
      assert.equal(readDay(snapshot, parseJapanTime("2027-01-09T23:59:59")), null);
    });

    it("has no day when the snapshot has expired", () => {
      assert.equal(readDay(snapshot, parseJapanTime("2032-01-11T00:00:00")), null);
    });

    it("has no day when the file is missing", () => {
      assert.equal(probe(["day", workDirectory, MIDNIGHT]), null);
    });

    it("has no day when the file is empty", () => {
      assert.equal(readDay("", MIDNIGHT), null);
    });

    it("has no day when the file is truncated inside the last character of the row", () => {
      const bytes = Buffer.from(snapshot);
      const nextRowOffset = bytes.indexOf(formatSnapshotRow("2027-01-19"));

      assert.equal(readDay(bytes.subarray(0, nextRowOffset - 2), MIDNIGHT), null);
    });

    it("has no day when the format version is unknown", () => {
      assert.equal(readDay(snapshot.replace("widget-snapshot-1", "widget-snapshot-10"), MIDNIGHT), null);
    });

    it("has no day when the row lacks a field", () => {
      assert.equal(readDay(snapshot.replaceAll("\t小寒", ""), MIDNIGHT), null);
    });

    it("has no day when the phase angle is not finite", () => {
      assert.equal(readDay(snapshot.replace(/\t\d+\.\d\t/g, "\tNaN\t"), MIDNIGHT), null);
    });
  });

  describe("next Japan midnight", () => {
    for (const timeZone of TIME_ZONES) {
      it(`is one second after 23:59:59 on a device in ${timeZone}`, () => {
        assert.equal(probe(["midnight", LAST_SECOND], timeZone), MIDNIGHT);
      });
    }

    it("is a whole day after 00:00:00", () => {
      assert.equal(probe(["midnight", MIDNIGHT]), parseJapanTime("2027-01-19T00:00:00"));
    });
  });

  describe("moon geometry", () => {
    for (const phaseAngleDeg of [0, 45, 90, 135, 180, 225, 270, 315]) {
      it(`lights the illuminated fraction of the disc at ${phaseAngleDeg}°`, () => {
        const expectedFraction = (1 - Math.cos((phaseAngleDeg * Math.PI) / 180)) / 2;
        const fraction = computeArea(probe(["outline", phaseAngleDeg])) / Math.PI;

        assert.ok(Math.abs(fraction - expectedFraction) < 0.002, `${fraction} is not ${expectedFraction}`);
      });
    }

    it("lights a waxing crescent on the right", () => {
      assert.ok(probe<Polygon>(["outline", 45]).every(([x]) => x >= 0));
    });

    it("lights a waning crescent on the left", () => {
      assert.ok(probe<Polygon>(["outline", 315]).every(([x]) => x <= 0));
    });

    it("has the maria of the moon on the screen", () => {
      assert.deepEqual(
        probe(["maria"]),
        MARIA.map(({ x, y, radiusX, radiusY }) => [x, y, radiusX, radiusY]),
      );
    });
  });
}
