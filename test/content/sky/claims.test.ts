import { listSkyProblems, listTextProblems, type SkyNoteClaims } from "./claims";

const DATE = "2027-01-17";

function createAzimuthClaims(time: string, word: string, body: string): SkyNoteClaims {
  return { time, claims: [{ word, quantity: "azimuth", body }] };
}

describe("listSkyProblems", () => {
  it("reports a wrong direction in all eight cities", () => {
    expect(listSkyProblems(DATE, createAzimuthClaims("夜八時", "北西", "シリウス"))).toHaveLength(8);
  });

  it("reports a body that is below the horizon in one city", () => {
    const problems = listSkyProblems(DATE, createAzimuthClaims("夜十一時", "南", "カノープス"));

    expect(problems).toContainEqual(expect.stringContaining("sapporo: カノープス is at altitude -"));
  });

  it("reports a star in daylight", () => {
    const problems = listSkyProblems(DATE, createAzimuthClaims("正午", "北", "北極星"));

    expect(problems).toContainEqual(expect.stringContaining("tokyo: 北極星 is too faint with the Sun"));
  });

  it("reports a faint object in moonlight", () => {
    const problems = listSkyProblems(DATE, createAzimuthClaims("夜十時", "南", "オリオン大星雲"));

    expect(problems).toContain("tokyo: オリオン大星雲 is too faint with the Moon up");
  });
});

describe("listTextProblems", () => {
  it.each([
    { text: "夜九時、東の空にシリウス。", expectedProblem: "The text lacks 夜八時" },
    { text: "夜八時半、東の空にシリウス。", expectedProblem: "No claim covers 夜八時半" },
    { text: "夜八時、南東の空にシリウス。", expectedProblem: "No claim covers 南東" },
    { text: "夜八時、東の空に木星。", expectedProblem: "No claim covers 木星" },
    { text: "夜八時、東の低い空にシリウス。", expectedProblem: "No claim covers 低い" },
  ])("reports: $expectedProblem", ({ text, expectedProblem }) => {
    expect(listTextProblems(text, createAzimuthClaims("夜八時", "東", "シリウス"))).toContain(
      expectedProblem,
    );
  });
});
