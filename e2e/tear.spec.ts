import { createItemsTornOn } from "./support/histories";
import { expect, test, TODAY, YESTERDAY } from "./support/preview";
import { installRenderCounter } from "./support/renderCounter";

const TEAR_HINT = "上へめくって、きょうへ";
const untorn = { items: createItemsTornOn(YESTERDAY) };

test("acceptance check 1: a fresh install shows today's sheet and adds it to the archive", async ({
  preview,
}) => {
  await preview.launch();
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  await expect(preview.getButton(TEAR_HINT)).toBeHidden();
  await preview.getButton("紙の束").tap();
  await expect(preview.getButton("2027年1月、1枚")).toBeVisible();
});

test("acceptance check 2: swiping yesterday's sheet up reveals and records today's", async ({ preview }) => {
  await preview.launch(untorn);
  await expect(preview.getSheetDate("2027年1月16日")).toBeVisible();
  await expect(preview.getSheetDate("2027年1月17日")).toBeHidden();
  await preview.swipeUp(200);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  expect(Object.keys(await preview.listStoredItems())).toContain(`sheet:${TODAY}`);
});

test("a short swipe settles back and stores nothing", async ({ preview }) => {
  await preview.launch(untorn);
  await preview.swipeUp(40);
  await preview.waitForTransitions();
  await expect(preview.getSheetDate("2027年1月16日")).toBeVisible();
  expect(await preview.listStoredItems()).toEqual(untorn.items);
});

test("a swipe that starts on a word does not open its term card", async ({ preview, page }) => {
  await preview.launch(untorn);
  await preview.swipeUp(40);
  await preview.waitForTransitions();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a swipe with a mouse does not open a term card", async ({ preview, page }) => {
  await preview.launch(untorn);
  const { x, y } = await preview.getCenter(preview.getButton(/^七十二候/));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 40, { steps: 8 });
  await page.mouse.up();
  await preview.waitForTransitions();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("two quick swipes tear once", async ({ preview }) => {
  await preview.launch(untorn);
  await preview.swipeUp(200);
  await preview.swipeUp(200);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  expect((await preview.listHaptics()).filter((name) => name === "tear")).toHaveLength(1);
});

test("a failed write shows the error and leaves the sheet untorn", async ({ preview, page }) => {
  await preview.launch({ ...untorn, failWrites: true });
  await preview.swipeUp(200);
  await expect(page.getByRole("alert")).toHaveText("保存できませんでした。もう一度お試しください");
  await expect(preview.getSheetDate("2027年1月16日")).toBeVisible();
});

test("the hint tears the sheet with Reduce Motion", async ({ preview, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await preview.launch(untorn);
  await preview.getButton(TEAR_HINT).tap();
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
});

test("the sheet becomes tearable at midnight while the app is open", async ({ preview }) => {
  await preview.launch({ items: createItemsTornOn(TODAY), japanTime: `${TODAY}T23:59:54` });
  await expect(preview.getButton(TEAR_HINT)).toBeVisible();
  await preview.swipeUp(200);
  await expect(preview.getSheetDate("2027年1月18日")).toBeVisible();
});

test("lifting the paper does not render React per frame", async ({ preview, page }) => {
  const getCommitCount = await installRenderCounter(page);
  await preview.launch(untorn);
  await preview.liftSheet(24);
  await preview.waitForTransitions();
  const commitCount = await getCommitCount();
  await preview.moveTouch(Array.from({ length: 60 }, (_, step) => ({ x: 195, y: 400 - step * 3 })));
  expect(commitCount).toBeGreaterThan(0);
  expect(await getCommitCount()).toBe(commitCount);
});

test("a double tap on the hint does not open the line editor", async ({ preview, page }) => {
  await preview.launch(untorn);
  const { x, y } = await preview.getCenter(preview.getButton(TEAR_HINT));
  await page.touchscreen.tap(x, y - 16);
  await page.touchscreen.tap(x, y - 16);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("the sheet stays when the clock goes back to its date during the tear", async ({ preview }) => {
  await preview.launch(untorn);
  await preview.getButton(TEAR_HINT).tap();
  await preview.setJapanTime(`${YESTERDAY}T23:00:00`);
  await preview.waitForTransitions();
  await expect(preview.getSheetDate("2027年1月16日")).toBeInViewport();
});

test("the first swipe tears on a 375×667 screen", async ({ preview, page }) => {
  await page.setViewportSize({ width: 375, height: 647 });
  await preview.launch(untorn);
  await preview.swipeUp(170);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
});

test.describe("on a screen too short for the sheet", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("a swipe scrolls and does not tear while the bottom of the paper is out of view", async ({
    preview,
    page,
  }) => {
    await preview.launch({ ...untorn, fontScale: 1.2 });
    await preview.swipeUp(200);
    await expect(page.getByText("きのうの暦")).toBeInViewport();
    expect(await preview.listStoredItems()).toEqual(untorn.items);
  });

  test("a swipe tears once the bottom of the paper is in view", async ({ preview }) => {
    await preview.launch({ ...untorn, fontScale: 1.2 });
    await preview.scrollToEnd();
    await preview.waitForTransitions();
    await preview.swipeUp(160);
    await expect(preview.getSheetDate("2027年1月17日")).toBeAttached();
  });
});
