import { expect, test } from "./support/preview";

test("acceptance check 7: the micro-season opens a card with its reading, meaning and print", async ({
  preview,
  page,
}) => {
  await preview.launch();
  await preview.getButton(/^七十二候/).tap();
  const card = page.getByRole("dialog");
  await expect(card.getByText("きじはじめてなく")).toBeVisible();
  await expect(card.getByText(/^雄のキジが鳴きはじめる/)).toBeVisible();
  await expect(card.getByRole("img", { name: /雉|キジ/ })).toHaveJSProperty("naturalWidth", 900);
});

test("a tap outside closes a term card", async ({ preview, page }) => {
  await preview.launch();
  await preview.getButton(/^潮、/).tap();
  await page.getByRole("dialog").waitFor();
  await page.touchscreen.tap(195, 40);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("going back closes a term card", async ({ preview, page }) => {
  await preview.launch();
  await preview.getButton(/^旧暦/).tap();
  await page.getByRole("dialog").waitFor();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a double tap opens one term card", async ({ preview, page }) => {
  await preview.launch();
  await preview.getButton(/^潮、/).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await preview.getButton("閉じる").tap();
  await expect(page.getByRole("dialog")).toBeHidden();
});
