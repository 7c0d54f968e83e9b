import { screen } from "expo-router/testing-library";
import { renderApp } from "../support/renderApp";

describe("launch", () => {
  it("opens on today's sheet", async () => {
    await renderApp();

    expect(screen.getByRole("button", { name: /^2027年1月17日、/ })).toBeOnTheScreen();
  });
});
