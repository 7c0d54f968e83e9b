import { createSampleHistory } from "../dev/sampleHistory";
import { expect, test, TODAY, type Preview } from "./support/preview";

const ERROR_COLOR = "rgb(185, 58, 38)";

async function typeLine(preview: Preview, text: string) {
  await preview.getButton(/^きょうのひとこと/).tap();
  await preview.page.getByRole("textbox", { name: "ひとこと" }).fill(text);
}

test("acceptance check 3: 41 characters turn the counter red and disable saving", async ({
  preview,
  page,
}) => {
  await preview.launch();
  await typeLine(preview, "海".repeat(41));
  await expect(page.getByText("41/40")).toHaveCSS("color", ERROR_COLOR);
  await expect(preview.getButton("保存")).toBeDisabled();
});

test("acceptance check 3: 40 characters are saved and previewed in the archive", async ({ preview }) => {
  await preview.launch();
  await typeLine(preview, "海".repeat(40));
  await preview.getButton("保存").tap();
  await preview.getButton("紙の束").tap();
  await preview.getButton("2027年1月、1枚").tap();
  await expect(preview.getButton(`1月17日のひとこと、${"海".repeat(40)}`)).toBeVisible();
});

test("acceptance check 4: a line is shown again a year later", async ({ preview, page }) => {
  await preview.launch({ japanTime: "2026-01-17T09:00:00" });
  await typeLine(preview, "初めて海まで走った。");
  await preview.getButton("保存").tap();
  await preview.getButton("きょうのひとこと、初めて海まで走った。").waitFor();
  await preview.launch();
  await preview.getButton("上へめくって、きょうへ").tap();
  await expect(page.getByLabel("一年前のきょう、初めて海まで走った。")).toBeVisible();
});

test("an IME composition may pass the limit and convert to text within it", async ({ preview, page }) => {
  await preview.launch();
  await typeLine(preview, "海".repeat(38));
  await preview.session.send("Input.imeSetComposition", {
    text: "みずうみ",
    selectionStart: 4,
    selectionEnd: 4,
  });
  await expect(page.getByText("42/40")).toBeVisible();
  await preview.session.send("Input.insertText", { text: "湖" });
  await expect(page.getByRole("textbox")).toHaveValue(`${"海".repeat(38)}湖`);
});

test("a failed save keeps the text, and a second attempt stores it", async ({ preview, page }) => {
  await preview.launch();
  await typeLine(preview, "大根を煮た。");
  await preview.setOptions({ failWrites: true });
  await preview.getButton("保存").tap();
  await expect(page.getByRole("alert")).toHaveText("保存できませんでした。もう一度お試しください");
  await preview.setOptions({ failWrites: false });
  await preview.getButton("保存").tap();
  await expect(preview.getButton("きょうのひとこと、大根を煮た。")).toBeVisible();
});

test("a tap outside asks before discarding unsaved text", async ({ preview, page }) => {
  await preview.launch();
  await typeLine(preview, "大根を煮た。");
  await page.touchscreen.tap(195, 700);
  await preview.getButton("書きつづける").tap();
  await expect(page.getByRole("textbox")).toHaveValue("大根を煮た。");
});

test("unsaved text survives a clock that leaves the supported range", async ({ preview, page }) => {
  await preview.launch();
  await typeLine(preview, "大根を煮た。");
  await preview.setJapanTime("2101-01-01T09:00:00");
  await page.getByRole("heading", { name: "端末の日付をお確かめください" }).waitFor();
  await preview.setJapanTime(`${TODAY}T09:00:00`);
  await expect(page.getByRole("textbox")).toHaveValue("大根を煮た。");
});

test("a line edited on a past sheet shows in its month after going back", async ({ preview, page }) => {
  await preview.launch({
    items: createSampleHistory({ lastDate: TODAY, dayCount: 5 }),
    path: "/archive/2027-01",
  });
  await preview.getButton(/^1月14日、/).tap();
  await preview.getButton(/^この日のひとこと/).tap();
  await page.getByRole("textbox").fill("書き直した。");
  await preview.getButton("保存").tap();
  await preview.getButton("戻る").tap();
  await expect(preview.getButton("1月14日のひとこと、書き直した。")).toBeVisible();
});

test("the archive mounts only a window of ten years of months", async ({ preview, page }) => {
  await preview.launch({ items: createSampleHistory({ lastDate: TODAY, dayCount: 3650 }), path: "/archive" });
  await preview.getButton("2027年1月、17枚").waitFor();
  await preview.waitForTransitions();
  expect(await page.getByRole("button", { name: /月、\d+枚$/ }).count()).toBeLessThan(40);
});
