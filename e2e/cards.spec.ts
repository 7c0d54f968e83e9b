import { expect, test, TODAY, type Preview } from "./support/preview";

const CARD_SLOT = /^きょうの海の札、/;

async function drawCard(preview: Preview): Promise<string> {
  await preview.getButton(CARD_SLOT).tap();
  await preview.getButton("右の札をめくる").tap();
  await expect(preview.getButton("右の札をめくる")).toBeHidden();
  await preview.getButton("戻る").tap();
  return (await preview.getButton(CARD_SLOT).getAttribute("aria-label"))!;
}

async function hideCards(preview: Preview) {
  await preview.getButton("設定").tap();
  const toggle = preview.page.getByRole("switch", { name: "海の札を表示" });
  await preview.page.getByText("海の札を表示").tap();
  await expect(toggle).not.toBeChecked();
  await preview.getButton("戻る").tap();
}

test("acceptance check 10: the drawn card is shown again after a relaunch", async ({ preview }) => {
  await preview.launch();
  const slotLabel = await drawCard(preview);
  await preview.launch();
  expect(slotLabel).not.toContain("一枚えらんで");
  await expect(preview.getButton(slotLabel)).toBeVisible();
});

test("acceptance check 10: a draw counts once in the album", async ({ preview }) => {
  await preview.launch();
  await drawCard(preview);
  await preview.launch({ path: "/album" });
  await expect(preview.getButton(/、1回、最後は2027年1月17日$/)).toBeVisible();
});

test("acceptance check 10: turning the card off removes the slot", async ({ preview }) => {
  await preview.launch();
  await hideCards(preview);
  await expect(preview.getSheetDate("2027年1月17日")).toBeVisible();
  await expect(preview.getButton(CARD_SLOT)).toBeHidden();
});

test("turning the card off removes the album link", async ({ preview }) => {
  await preview.launch();
  await hideCards(preview);
  await preview.getButton("紙の束").tap();
  await expect(preview.getButton("綴じる")).toBeVisible();
  await expect(preview.getButton("札の帖")).toBeHidden();
});

test("the first of two quick taps is the day's draw", async ({ preview, page }) => {
  await preview.launch({ path: "/cards" });
  await preview.getButton("左の札をめくる").waitFor();
  await page
    .getByRole("button", { name: /の札をめくる$/ })
    .evaluateAll((cards: HTMLElement[]) => cards.forEach((card) => card.click()));
  await expect(preview.getButton("左の札をめくる")).toBeHidden();
  const draw = JSON.parse((await preview.listStoredItems())[`draw:${TODAY}`]);
  expect(draw.cardId).toBe(draw.offeredIds[0]);
});

test("a setting that could not be saved shows the error and keeps its value", async ({ preview, page }) => {
  await preview.launch({ path: "/settings", failWrites: true });
  await page.getByText("音を鳴らす").tap();
  await expect(page.getByRole("alert")).toHaveText("保存できませんでした。もう一度お試しください");
  await expect(page.getByRole("switch", { name: "音を鳴らす" })).toBeChecked();
});
