import type { Page } from "@playwright/test";
import { createMoonShadowPath } from "../src/moon/moonGeometry";
import { computeDayAstro } from "../src/calendar";
import { createItemsTornOn } from "./support/histories";
import { expect, test, TODAY, YESTERDAY } from "./support/preview";
import { installRenderCounter } from "./support/renderCounter";

const torn = { items: createItemsTornOn(TODAY) };

function getShadow(page: Page) {
  return page.getByRole("slider", { name: "月" }).last().locator('path[d^="M0 -1A1 1"]');
}

test("acceptance check 5: one clockwise turn advances a lunation and shows a read-only sheet", async ({
  preview,
}) => {
  await preview.launch(torn);
  await preview.turnMoon(360);
  await preview.releaseTouch();
  await expect(preview.getSheetDate("2027年2月1[56]日")).toBeVisible();
  await expect(preview.getButton(/^月の名前、.+、月齢 (8|9|10)\.\d$/)).toBeVisible();
  await expect(preview.getButton(/^きょうのひとこと/)).toBeHidden();
  await expect(preview.getButton(/^きょうの海の札/)).toBeHidden();
});

test("counterclockwise turns outside the disc go back over several months", async ({ preview }) => {
  await preview.launch(torn);
  await preview.turnMoon(-3 * 360, { stepDeg: 20, radius: 80 });
  await preview.releaseTouch();
  await expect(preview.getSheetDate("2026年10月20日")).toBeVisible();
});

test("a finger that passes through the center keeps the date", async ({ preview, page }) => {
  await preview.launch(torn);
  const { x, y } = await preview.getCenter(page.getByRole("slider", { name: "月" }));
  await preview.pressTouch({ x: x - 48, y });
  await preview.moveTouch(Array.from({ length: 24 }, (_, step) => ({ x: x - 44 + step * 4, y })));
  await preview.releaseTouch();
  await preview.waitForTransitions();
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
});

test("the shadow moves within a single day", async ({ preview, page }) => {
  await preview.launch(torn);
  const restingPath = (await getShadow(page).getAttribute("d"))!;
  await preview.turnMoon(5, { stepDeg: 1, radius: 50 });
  await expect(getShadow(page)).not.toHaveAttribute("d", restingPath);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
});

test("release settles on the true phase of the day", async ({ preview, page }) => {
  await preview.launch(torn);
  await preview.turnMoon(122);
  await preview.releaseTouch();
  await expect(getShadow(page)).toHaveAttribute(
    "d",
    createMoonShadowPath(computeDayAstro("2027-01-27").phaseAngle),
  );
});

test("each day gives one tick", async ({ preview }) => {
  await preview.launch(torn);
  await preview.turnMoon(61);
  await expect.poll(() => preview.listHaptics()).toEqual(Array(5).fill("tick"));
});

test("React renders for each date and not for each frame", async ({ preview, page }) => {
  const getCommitCount = await installRenderCounter(page);
  await preview.launch(torn);
  await preview.waitForTransitions();
  const commitCount = await getCommitCount();
  // 120 touch events over 2 days, both in the same micro-season.
  await preview.turnMoon(24, { stepDeg: 0.2, radius: 200 });
  await preview.releaseTouch();
  await expect(preview.getSheetDate("2027年1月19日")).toBeVisible();
  await preview.waitForTransitions();
  expect((await getCommitCount()) - commitCount).toBeLessThanOrEqual(4);
});

test("the dial stops at 2100-12-31 with one haptic", async ({ preview }) => {
  await preview.launch({ path: "/day/2100-12-29" });
  await preview.turnMoon(180);
  await preview.releaseTouch();
  await expect(preview.getSheetDate("2100年12月31日")).toBeVisible();
  expect(await preview.listHaptics()).toEqual(["tick", "tick", "limit"]);
});

test("turning the moon of an untorn sheet neither tears it nor stores anything", async ({ preview }) => {
  const items = createItemsTornOn(YESTERDAY);
  await preview.launch({ items });
  await preview.turnMoon(360, { radius: 90 });
  await preview.releaseTouch();
  await preview.waitForTransitions();
  await preview.getButton("もとの紙に戻る").tap();
  await expect(preview.getSheetDate("2027年1月16日")).toBeVisible();
  expect(await preview.listStoredItems()).toEqual(items);
});

test("a new day replaces a scrubbed date with the sheet to tear", async ({ preview }) => {
  await preview.launch(torn);
  await preview.turnMoon(61);
  await preview.releaseTouch();
  await preview.setJapanTime("2027-01-18T07:00:00");
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  await expect(preview.getButton("上へめくって、きょうへ")).toBeVisible();
});

test("resting a finger on the moon does not open the sky", async ({ preview, page }) => {
  await preview.launch(torn);
  await preview.turnMoon(12);
  await preview.waitForTransitions();
  await expect(page.getByRole("heading", { name: "東京のいまの空" })).toBeHidden();
});

test("returning from a picked date shows today even after a scrub", async ({ preview }) => {
  await preview.launch(torn);
  await preview.turnMoon(61);
  await preview.releaseTouch();
  await preview.getSheetDate("2027年1月22日").tap();
  await preview.getButton("この日の暦をひらく").tap();
  await preview.getButton("ほかの日").waitFor();
  await preview.getButton("きょうに戻る").tap();
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
});
