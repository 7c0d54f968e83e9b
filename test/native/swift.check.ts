import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";
import { before, describe, it } from "node:test";
import { addDays, getJapanMidnightMs } from "@/calendar";
import { buildSnapshot } from "@/widgets/snapshot";
import { describeWidgetCore } from "./describeWidgetCore";
import {
  createProbe,
  createSnapshotDirectory,
  listFiles,
  type NativeDay,
  parseJapanTime,
  workDirectory,
} from "./support";

const TARGET_DIRECTORY = "targets/widget";
const NOW = parseJapanTime("2027-01-17T07:12:00");
const probePath = join(workDirectory, "probe");

const probeSources = [...listFiles(`${TARGET_DIRECTORY}/Core`, ".swift"), "test/native/swift/main.swift"];
execFileSync("swiftc", ["-warnings-as-errors", "-o", probePath, ...probeSources]);
const probe = createProbe(probePath);

describeWidgetCore(probe);

describe("timeline", () => {
  let snapshotDirectory: string;
  let entries: { instantMs: number; day: NativeDay }[];
  before(async () => {
    snapshotDirectory = createSnapshotDirectory(await buildSnapshot("2027-01-10", "1.0.0"));
    entries = probe(["timeline", snapshotDirectory, NOW], "America/Los_Angeles");
  });

  it("starts now and continues at each Japan midnight", () => {
    const midnights = Array.from({ length: 15 }, (_, index) =>
      getJapanMidnightMs(addDays("2027-01-18", index)),
    );

    assert.deepEqual(
      entries.map((entry) => entry.instantMs),
      [NOW, ...midnights],
    );
  });

  it("shows today and the next 14 days", () => {
    assert.deepEqual(
      entries.slice(0, -1).map((entry) => entry.day?.dayLabel),
      Array.from({ length: 15 }, (_, index) => String(17 + index)),
    );
  });

  it("ends without a day, so that a timeline that is never reloaded shows no wrong date", () => {
    assert.equal(entries.at(-1)?.day, null);
  });

  it("has a gallery preview with the values that the app computes for 2027-01-17", () => {
    assert.deepEqual(probe(["preview"]), { ...entries[0].day, note: "" });
  });
});

it("parses the files that need Apple's SDK", () => {
  const parseArguments = ["-frontend", "-parse", ...listFiles(TARGET_DIRECTORY, ".swift")];
  const { status, stderr } = spawnSync("swiftc", parseArguments, { encoding: "utf8" });

  assert.equal(status, 0, stderr);
});
