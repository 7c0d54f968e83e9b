import { screen } from "expo-router/testing-library";
import { pressButton, renderApp } from "../support/renderApp";

describe("the licences screen", () => {
  it("opens a font's licence text with its copyright line", async () => {
    await renderApp({ url: "/licenses" });

    await pressButton(/^しっぽり明朝/);

    expect(screen.getByText(/^Copyright 2021 The Shippori Mincho Project Authors/)).toBeOnTheScreen();
    expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
  });

  it("returns from a licence to the list", async () => {
    await renderApp({ url: "/licenses" });
    await pressButton(/^d3-celestial/);

    await pressButton("戻る");

    expect(screen.getByRole("heading", { name: "データと計算" })).toBeOnTheScreen();
  });

  it("cites a source that has no licence text", async () => {
    await renderApp({ url: "/license?name=XHIP" });

    expect(screen.getByText(/An Extended Hipparcos Compilation/)).toBeOnTheScreen();
  });

  it("shows the not-found screen for an unknown name", async () => {
    await renderApp({ url: "/license?name=unknown" });

    expect(screen.getByText("ページが見つかりません")).toBeOnTheScreen();
  });
});
