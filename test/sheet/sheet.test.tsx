import { fireEvent, screen } from "expo-router/testing-library";
import { getNote } from "@/content/notes";
import { getTerm } from "@/content/terms";
import { colors } from "@/ui/theme";
import { pressButton, renderApp, runAction, TODAY } from "../support/renderApp";
import { getSheetDate, goBack } from "../support/screenActions";

describe("the sheet", () => {
  it("reads out the date with its weekday, holiday and era", async () => {
    await renderApp({ time: "2027-01-11 12:00" });

    expect(
      screen.getByRole("button", { name: "2027年1月11日、月曜日、成人の日、令和九年" }),
    ).toBeOnTheScreen();
  });

  it.each([
    ["a weekday", "18", colors.text],
    ["a Saturday", "16", colors.link],
    ["a holiday", "11", colors.accent],
  ])("prints the numeral of %s in its color", async (_, day, color) => {
    await renderApp({ time: `2027-01-${day} 12:00` });

    expect(screen.getByText(day)).toHaveStyle({ color });
  });

  it("reads the leap month in kana", async () => {
    await renderApp({ time: "2025-07-25 12:00" });

    expect(screen.getByRole("button", { name: "旧暦、うるう六月一日" })).toHaveTextContent(/閏六月一日/);
  });

  it("marks the first day of a solar term", async () => {
    await renderApp({ time: "2027-01-20 12:00" });

    expect(screen.getByRole("button", { name: "二十四節気、この日からだいかん" })).toHaveTextContent(
      "この日から大寒",
    );
  });

  it("prints the day's note", async () => {
    await renderApp();

    expect(screen.getByText(getNote(TODAY)!.text)).toBeOnTheScreen();
  });

  it.each([1, 2])("keeps all five terms on a day without a note at font scale %d", async (fontScale) => {
    await renderApp({ time: "2050-06-01 12:00", fontScale });

    expect(screen.getAllByRole("button", { name: /^(月の名前|旧暦|潮|二十四節気|七十二候)、/ })).toHaveLength(
      5,
    );
  });
});

describe("term cards", () => {
  it.each([
    ["月の名前、とおかんや、月齢 9.3", "moon-day-10"],
    ["旧暦、十二月十日", "lunar-month-12"],
    ["潮、ながしお", "tide-long"],
    ["二十四節気、しょうかん", "solar-term-23"],
  ])("opens from 「%s」 with the kanji, reading and meaning of %s", async (label, termId) => {
    const { kanji, reading, meaning } = getTerm(termId);
    await renderApp();

    await pressButton(label);

    expect(screen.getByRole("heading", { name: reading })).toHaveTextContent(kanji);
    expect(screen.getByText(meaning)).toBeOnTheScreen();
  });

  it("shows the date range of the year of the sheet that opened it", async () => {
    await renderApp({ url: "/day/2021-02-10" });

    await pressButton("二十四節気、りっしゅん");

    expect(screen.getByText("2月3日 〜 2月17日")).toBeOnTheScreen();
  });

  it.each([
    ["a tap outside", () => runAction(() => fireEvent.press(screen.getByTestId("dialog-backdrop")))],
    ["the close button", () => pressButton("閉じる")],
    ["going back", goBack],
  ])("closes on %s", async (_, closeCard) => {
    await renderApp();
    await pressButton("潮、ながしお");

    await closeCard();

    expect([getSheetDate(), screen.queryByRole("heading")]).toEqual([TODAY, null]);
  });
});
