import type { Page } from "@playwright/test";
import { createItemsTornOn } from "./support/histories";
import { expect, test, TODAY, YESTERDAY } from "./support/preview";

const getSkyTitle = (page: Page) => page.getByRole("heading", { name: "東京のいまの空" });

test("a long press fades the sheet to 30%", async ({ preview, page }) => {
  await preview.launch();
  await preview.holdSheet();
  await expect(page.getByTestId("sheet-layer")).toHaveCSS("opacity", "0.3");
});

test("release closes the sky without opening the word under the finger", async ({ preview, page }) => {
  await preview.launch();
  await preview.holdSheet();
  await preview.releaseTouch();
  await expect(getSkyTitle(page)).toBeHidden();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("moving the finger up during a long press keeps the sky open and does not tear", async ({
  preview,
  page,
}) => {
  const items = createItemsTornOn(YESTERDAY);
  await preview.launch({ items });
  const { x, y } = await preview.holdSheet();
  await preview.moveTouch(Array.from({ length: 20 }, (_, step) => ({ x, y: y - step * 10 })));
  await preview.waitForTransitions();
  await expect(getSkyTitle(page)).toBeVisible();
  await preview.releaseTouch();
  await preview.waitForTransitions();
  expect(await preview.listStoredItems()).toEqual(items);
});

test("holding a lifted sheet does not open the sky", async ({ preview, page }) => {
  await preview.launch({ items: createItemsTornOn(YESTERDAY) });
  await preview.liftSheet(60);
  await preview.waitForTransitions();
  await expect(getSkyTitle(page)).toBeHidden();
});

for (const [city, sunrise] of [
  ["札幌", "07:06"],
  ["那覇", "07:17"],
]) {
  // The expected times are NAOJ's for 2027-01-01.
  test(`acceptance check 8: choosing ${city} shows its sunrise of ${sunrise}`, async ({ preview, page }) => {
    await preview.launch({ japanTime: "2027-01-01T12:00:00" });
    await preview.getButton("設定").tap();
    await page.getByRole("combobox").selectOption({ label: city });
    await preview.getButton("戻る").tap();
    await preview.getButton("いまの空").tap();
    await expect(page.getByLabel(`日の出、${sunrise}`)).toBeVisible();
  });
}

test("acceptance check 9: the tomorrow strip appears at 18:00 without interaction", async ({
  preview,
  page,
}) => {
  await preview.launch({ japanTime: `${TODAY}T17:59:00` });
  const strip = page.getByLabel(/^あしたの海、わかしお/);
  await expect(strip).toBeHidden();
  await preview.setJapanTime(`${TODAY}T17:59:58`);
  await expect(strip).toBeVisible();
});

test("the tomorrow strip is in view without scrolling on the smallest screen", async ({ preview, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.launch({ japanTime: `${TODAY}T18:00:00` });
  await expect(page.getByLabel(/^あしたの海/)).toBeInViewport({ ratio: 1 });
});
