import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The fields of a native `WidgetDay`, each converted to a string. */
export type NativeDay = Record<string, string> | null;

/** Runs a compiled probe program in the device time zone `timeZone`, and parses the JSON that it prints. */
export type Probe = <Result>(probeArguments: (string | number)[], timeZone?: string) => Result;

export const workDirectory = mkdtempSync(join(tmpdir(), "widget-check-"));
process.on("exit", () => rmSync(workDirectory, { recursive: true }));

export function createProbe(executable: string, fixedArguments: string[] = []): Probe {
  return (probeArguments, timeZone = "Asia/Tokyo") =>
    JSON.parse(
      execFileSync(executable, [...fixedArguments, ...probeArguments.map(String)], {
        encoding: "utf8",
        env: { ...process.env, TZ: timeZone },
      }),
    );
}

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
}

/** Returns a new directory that holds `contents` as its snapshot. */
export function createSnapshotDirectory(contents: string | Buffer): string {
  const directory = mkdtempSync(join(workDirectory, "snapshot-"));
  writeFileSync(join(directory, "widget-snapshot.tsv"), contents);
  return directory;
}

export function parseJapanTime(dateTime: string): number {
  return Date.parse(`${dateTime}+09:00`);
}
