import { router, Stack } from "expo-router";
import { act, renderRouter } from "expo-router/testing-library";
import { redirectWidgetLink } from "@/widgets/redirectWidgetLink";

const WIDGET_URL = "shiotsuki:///";

function renderRoutes(): ReturnType<typeof renderRouter> {
  return renderRouter({ _layout: () => <Stack />, index: () => null, settings: () => null });
}

function tapWidget(): void {
  act(() => {
    expect(redirectWidgetLink({ path: WIDGET_URL, initial: false })).toBeNull();
  });
}

describe("redirectWidgetLink", () => {
  it("closes the screens over Today in a running app", () => {
    const app = renderRoutes();
    act(() => router.push("/settings"));

    tapWidget();

    expect([app.getPathname(), router.canGoBack()]).toEqual(["/", false]);
  });

  it("stays on Today when no other screen is open", () => {
    const app = renderRoutes();

    tapWidget();

    expect([app.getPathname(), router.canGoBack()]).toEqual(["/", false]);
  });

  it("leaves the link to the router when it launches the app", () => {
    expect(redirectWidgetLink({ path: WIDGET_URL, initial: true })).toBe(WIDGET_URL);
  });

  it("leaves other links to the router", () => {
    expect(redirectWidgetLink({ path: "shiotsuki:///settings", initial: false })).toBe(
      "shiotsuki:///settings",
    );
  });
});
