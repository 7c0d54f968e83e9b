import { addDays, computeDayAstro } from "@/calendar";
import notes from "@/content/data/notes.json";
import { getNote } from "@/content/notes";
import { BODIES } from "./sky/bodies";
import { listSkyProblems, listTextProblems, type SkyNoteClaims } from "./sky/claims";
import skyClaims from "./skyClaims.json";

const FIRST_DATE = "2027-01-01";
const lastDate = notes[notes.length - 1].date;
const claimsByDate: Record<string, SkyNoteClaims> = skyClaims;
const skyNotes = notes.filter(({ category }) => category === "sky");
const seasonNotes = notes.filter(({ category }) => category === "season");

describe("getNote", () => {
  it("returns the note of a date", () => {
    expect(getNote(FIRST_DATE)).toEqual(notes[0]);
  });

  it.each([addDays(FIRST_DATE, -1), addDays(lastDate, 1), "constructor"])(
    "returns undefined for %s",
    (date) => {
      expect(getNote(date)).toBeUndefined();
    },
  );
});

describe("notes", () => {
  it("cover consecutive dates from 2027-01-01", () => {
    expect(notes.map(({ date }) => date)).toEqual(notes.map((_, index) => addDays(FIRST_DATE, index)));
  });

  it("reach at least 2027-03-20", () => {
    expect(getNote("2027-03-20")).toBeDefined();
  });

  it("are each in the sky or the season category", () => {
    expect(skyNotes.length + seasonNotes.length).toBe(notes.length);
  });

  it("have at most 44 characters", () => {
    expect(notes.filter(({ text }) => text.length > 44)).toEqual([]);
  });

  it("have one or two sentences", () => {
    expect(notes.filter(({ text }) => !/^([^。]+。){1,2}$/.test(text))).toEqual([]);
  });

  it("repeat no text", () => {
    expect(new Set(notes.map(({ text }) => text)).size).toBe(notes.length);
  });

  it("name only the tide of their own date", () => {
    const mismatches = notes.filter(({ date, text }) =>
      text.match(/[大中小長若]潮/g)?.some((tideName) => tideName !== computeDayAstro(date).tideName),
    );

    expect(mismatches).toEqual([]);
  });

  it("name no celestial body in the season category, which has no claims", () => {
    const bodyNames = Object.keys(BODIES);

    expect(seasonNotes.filter(({ text }) => bodyNames.some((name) => text.includes(name)))).toEqual([]);
  });

  it("have claims for exactly the sky category", () => {
    const claimedDates = Object.keys(claimsByDate).filter((date) => claimsByDate[date].claims.length > 0);

    expect(claimedDates).toEqual(skyNotes.map(({ date }) => date));
  });
});

describe.each(skyNotes)("the sky note of $date", ({ date, text }) => {
  it("says what its claims say", () => {
    expect(listTextProblems(text, claimsByDate[date])).toEqual([]);
  });

  it("is true in every city that it applies to", () => {
    expect(listSkyProblems(date, claimsByDate[date])).toEqual([]);
  });
});
