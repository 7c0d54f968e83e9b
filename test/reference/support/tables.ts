import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "csv-parse/sync";

export type Row = Record<string, string>;

export function getReferenceDirectory(): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error("REFERENCE_DATA_DIRECTORY must name the directory of the reference tables, but is unset");
  }
  return directory;
}

/** Throws if the table is empty, which would let a comparison pass without comparing. */
export function readTable(fileName: string): Row[] {
  const rows = parse<Row>(readFileSync(path.join(getReferenceDirectory(), fileName), "utf8"), {
    columns: true,
  });
  if (rows.length === 0) throw new Error(`fileName must name a table with rows, received ${fileName}`);
  return rows;
}

export function parseJapanInstantMs(date: string, time: string): number {
  return Date.parse(`${date}T${time}+09:00`);
}
