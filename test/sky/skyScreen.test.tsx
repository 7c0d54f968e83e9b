import { screen } from "expo-router/testing-library";
import { getAnimatedStyle } from "react-native-reanimated";
import { advanceTime, finishAnimations, pressButton, renderApp, TODAY } from "../support/renderApp";
import { firePanPhase, getSheetDate } from "../support/screenActions";

const SKY_HEADING = { name: "東京のいまの空" };
const SKY_PARTS = ["sun", "moon", "moonrise-marker", "stars", "sun-glitter", "moon-glitter"];

function listDrawnParts(): string[] {
  return SKY_PARTS.filter((testId) => screen.queryByTestId(testId));
}

function getSheetOpacity(): number {
  return getAnimatedStyle(screen.getByTestId("sheet-layer", { includeHiddenElements: true }))
    .opacity as number;
}

describe("a long press on the sheet", () => {
  async function holdSheet(): Promise<void> {
    await firePanPhase("sky-press", "onStart");
    await finishAnimations();
  }

  it("fades the sheet to 30% and shows the sky without leaving Today", async () => {
    const { getPathname } = await renderApp();

    await holdSheet();

    expect(screen.getByRole("heading", SKY_HEADING)).toBeOnTheScreen();
    expect([getSheetOpacity(), getPathname()]).toEqual([expect.closeTo(0.3), "/"]);
  });

  it("restores the sheet on release", async () => {
    await renderApp();
    await holdSheet();

    await firePanPhase("sky-press", "onEnd");
    await finishAnimations();

    expect([getSheetOpacity(), screen.queryByRole("heading", SKY_HEADING)]).toEqual([1, null]);
  });
});

describe("the sky screen", () => {
  it("opens from 「いまの空」 and closes to the sheet", async () => {
    await renderApp();

    await pressButton("いまの空");
    expect(screen.getByRole("heading", SKY_HEADING)).toBeOnTheScreen();

    await pressButton("閉じる");
    expect(getSheetDate()).toBe(TODAY);
  });

  it.each([
    ["by day", `${TODAY} 15:00`, ["sun", "moon", "sun-glitter"]],
    ["in twilight", `${TODAY} 17:05`, ["moon"]],
    ["after midnight with the moon up", "2027-01-23 00:30", ["moon", "stars", "moon-glitter"]],
    ["at night with the moon down", `${TODAY} 03:00`, ["moonrise-marker", "stars"]],
  ])("draws what can be seen %s", async (_, time, parts) => {
    await renderApp({ time, url: "/sky" });

    expect(listDrawnParts()).toEqual(parts);
  });

  // The disc is drawn lit on its right while it waxes and on its left while it wanes, and is then rotated.
  it.each([
    ["waxing", "2027-01-15 15:00", 1],
    ["waning", "2027-01-30 08:00", -1],
  ])("turns the lit side of a %s moon toward the sun", async (_, time, litSide) => {
    await renderApp({ time, url: "/sky" });
    const { cx: sunX, cy: sunY } = screen.getByTestId("sun").props;
    const [axisX, axisY, , , moonX, moonY] = screen.getByTestId("moon").props.matrix;

    const litAngleRad = Math.atan2(litSide * axisY, litSide * axisX);

    expect(Math.cos(litAngleRad - Math.atan2(sunY - moonY, sunX - moonX))).toBeGreaterThan(0.8);
  });

  it.each([
    ["月の出", "2026-01-10"],
    ["月の入り", "2026-01-26"],
  ])("shows a dash for %s on %s, which has none", async (eventName, date) => {
    await renderApp({ time: `${date} 12:00`, url: "/sky" });

    expect(screen.getByLabelText(`${eventName}、きょうはありません`)).toHaveTextContent(`${eventName}—`);
  });

  it("brings out the stars as night falls while it is open", async () => {
    await renderApp({ time: `${TODAY} 17:15`, url: "/sky" });
    expect(listDrawnParts()).not.toContain("stars");

    await advanceTime(10 * 60_000);

    expect(listDrawnParts()).toContain("stars");
  });

  it("changes to the new day's times at midnight", async () => {
    await renderApp({ time: "2026-01-10 23:59", url: "/sky" });

    await advanceTime(60_000);

    expect(screen.getByLabelText("月の出、00:03")).toBeOnTheScreen();
  });
});
