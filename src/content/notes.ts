import notes from "./data/notes.json";

export type Note = {
  /** `YYYY-MM-DD` in Japan time. */
  date: string;
  /** One or two sentences, at most 44 characters. */
  text: string;
  category: "sky" | "season";
};

// JSON imports widen `category` to string; the content tests validate its values.
const notesByDate = new Map((notes as Note[]).map((note) => [note.date, note]));

/** Returns undefined for a date that has no bundled note. */
export function getNote(date: string): Note | undefined {
  return notesByDate.get(date);
}
