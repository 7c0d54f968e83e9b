import type { Page } from "@playwright/test";
import { expect, test } from "./support/preview";

const getPicker = (page: Page, name: string) => page.getByRole("combobox", { name, exact: true });

test("acceptance check 6: the picker opens 1900-01-01", async ({ preview, page }) => {
  await preview.launch();
  await preview.getSheetDate("2027年1月17日").tap();
  await getPicker(page, "年").selectOption({ label: "1900年 明治33年" });
  await getPicker(page, "日").selectOption("1");
  await preview.getButton("この日の暦をひらく").tap();
  await expect(preview.getSheetDate("1900年1月1日")).toBeVisible();
  await expect(preview.getButton("旧暦、十二月一日")).toBeVisible();
});

test("acceptance check 6: the picker offers neither 1899 nor 2101", async ({ preview, page }) => {
  await preview.launch({ path: "/pick-date" });
  const years = getPicker(page, "年").getByRole("option");
  await expect(years.first()).toHaveText(/^1900年/);
  await expect(years.last()).toHaveText(/^2100年/);
});

test("changing the year to 2100 moves 29 February to the 28th", async ({ preview, page }) => {
  await preview.launch({ path: "/pick-date?date=2096-02-29" });
  await getPicker(page, "年").selectOption("2100");
  await expect(getPicker(page, "日")).toHaveValue("28");
});
