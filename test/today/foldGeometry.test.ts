import { computeFold, isTearSwipe } from "@/today/foldGeometry";

describe("computeFold", () => {
  it("leaves an unlifted sheet flat", () => {
    expect(computeFold(0, 354)).toEqual({ offsetY: 0, angleDeg: 0 });
  });

  it.each([26, 150, 340])("meets the right edge %d points above the corner", (lift) => {
    const { offsetY, angleDeg } = computeFold(lift, 354);

    expect(offsetY + (354 / 2) * Math.tan((angleDeg * Math.PI) / 180)).toBeCloseTo(-lift);
  });
});

describe("isTearSwipe", () => {
  it.each([
    ["a long slow swipe", true, 160, 0],
    ["a short fast flick", true, 60, 1500],
    ["a short slow swipe", false, 60, 200],
    ["a fast twitch", false, 10, 3000],
    ["a downward swipe", false, -200, -1500],
  ])("for %s returns %s", (_, expected, distance, speed) => {
    expect(isTearSwipe(distance, speed)).toBe(expected);
  });
});
