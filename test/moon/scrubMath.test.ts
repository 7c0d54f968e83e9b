import { DEGREES_PER_DAY, LAST_DAY_INDEX, moveScrub, startScrub, type Scrub } from "@/moon/scrubMath";

const START_INDEX = 40_000;

/** Moves the pointer along a circle, from `fromDeg` to `toDeg` clockwise from the right. */
function dragArc(scrub: Scrub, fromDeg: number, toDeg: number, radius = 1): Scrub {
  const stepCount = Math.ceil(Math.abs(toDeg - fromDeg) / 3);
  let current = scrub;
  for (let step = 0; step <= stepCount; step++) {
    const angleRad = ((fromDeg + ((toDeg - fromDeg) * step) / stepCount) * Math.PI) / 180;
    current = moveScrub(current, radius * Math.cos(angleRad), radius * Math.sin(angleRad));
  }
  return current;
}

function countScrubbedDays(fromDeg: number, toDeg: number, radius?: number): number {
  return dragArc(startScrub(START_INDEX), fromDeg, toDeg, radius).dayIndex - START_INDEX;
}

describe("moveScrub", () => {
  it.each([
    [360 / 29.53, 1],
    [-360 / 29.53, -1],
    [5, 0],
    [360, 30],
  ])("converts a clockwise rotation of %d° to %d days", (rotationDeg, dayCount) => {
    expect(countScrubbedDays(0, rotationDeg)).toBe(dayCount);
  });

  it("crosses the ±180° seam in both directions", () => {
    expect([countScrubbedDays(168, 192), countScrubbedDays(192, 168)]).toEqual([2, -2]);
  });

  it("does not drift over a hundred turns", () => {
    expect(countScrubbedDays(0, 36_000)).toBe(2953);
  });

  it("follows a pointer that has left the disc", () => {
    expect(countScrubbedDays(0, 90, 4)).toBe(7);
  });

  it("does not turn while the pointer circles the center", () => {
    expect(countScrubbedDays(0, 720, 0.1)).toBe(0);
  });

  it.each([
    ["slowly", [1, 0.5, 0.1, 0, -0.1, -0.5, -1]],
    ["between two events", [1, 0.5, -0.5, -1]],
  ])("does not turn when the pointer passes through the center %s", (_, xs) => {
    const scrub = xs.reduce((current, x) => moveScrub(current, x, 0.01), startScrub(START_INDEX));

    expect(scrub.dayIndex).toBe(START_INDEX);
  });

  it("turns again after the pointer has left the center", () => {
    const atCenter = moveScrub(dragArc(startScrub(START_INDEX), 0, DEGREES_PER_DAY), 0, 0);

    expect(dragArc(atCenter, 100, 100 + DEGREES_PER_DAY).dayIndex).toBe(START_INDEX + 2);
  });

  it("stops at the first date", () => {
    expect(dragArc(startScrub(2), 0, -360)).toMatchObject({ dayIndex: 0, isAtLimit: true });
  });

  it("stops at the last of the 73,414 dates", () => {
    expect(dragArc(startScrub(LAST_DAY_INDEX - 2), 0, 360)).toMatchObject({
      dayIndex: 73_413,
      isAtLimit: true,
    });
  });

  it("leaves a limit without unwinding the rotation beyond it", () => {
    const atLimit = dragArc(startScrub(2), 0, -360);

    expect(dragArc(atLimit, 0, DEGREES_PER_DAY)).toMatchObject({ dayIndex: 1, isAtLimit: false });
  });

  it("stays at a limit while the pointer trembles", () => {
    const atLimit = dragArc(startScrub(2), 0, -360);

    expect(dragArc(atLimit, 0, 2).isAtLimit).toBe(true);
  });
});
