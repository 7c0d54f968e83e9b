import { readdirSync } from "node:fs";
import { createSampleHistory } from "../dev/sampleHistory";
import { expect, test, TODAY } from "./support/preview";

const PARAMETER_SAMPLES: Record<string, string> = {
  "term/[id]": "term/micro-season-69",
  "album/[id]": "album/1",
  "[month]": "2027-01",
  "[date]": TODAY,
};

/** One path for each route file, so that a new screen is covered without an edit here. */
const PATHS = readdirSync("src/app", { recursive: true, encoding: "utf8" })
  .filter((fileName) => fileName.endsWith(".tsx") && fileName !== "_layout.tsx")
  .map((fileName) => fileName.replaceAll("\\", "/").replace(/\/?index\.tsx$|\.tsx$/, ""))
  .map((route) =>
    Object.entries(PARAMETER_SAMPLES).reduce(
      (path, [name, sample]) => path.replace(name, sample),
      `/${route}`,
    ),
  );

const items = createSampleHistory({ lastDate: TODAY, dayCount: 20 });

test("acceptance check 12: no screen requests anything but the app's own bundle and assets", async ({
  preview,
  page,
  baseURL,
}) => {
  test.slow();
  const requestedUrls: string[] = [];
  page.on("request", (request) => void (request.isNavigationRequest() || requestedUrls.push(request.url())));
  page.on("websocket", (socket) => requestedUrls.push(socket.url()));

  for (const path of PATHS) {
    await preview.launch({ items, path });
    await preview.waitForTransitions();
  }

  const ownPrefixes = [`${baseURL}/dev/index.ts.bundle?`, `${baseURL}/assets`];
  expect(requestedUrls.length).toBeGreaterThan(PATHS.length);
  expect(requestedUrls.filter((url) => !ownPrefixes.some((prefix) => url.startsWith(prefix)))).toEqual([]);
});

test.describe("on the smallest screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const path of PATHS) {
    test(`every button of ${path} is a labelled 44 pt target`, async ({ preview, page }) => {
      await preview.launch({ items, path });
      await preview.waitForTransitions();
      const buttons = await page.locator('[role="button"]:visible').evaluateAll((elements: HTMLElement[]) =>
        elements.map((element) => ({
          label: element.ariaLabel ?? element.innerText,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
      );
      expect(buttons.length).toBeGreaterThan(0);
      expect(buttons.filter(({ label, size }) => label === "" || size < 44)).toEqual([]);
    });
  }
});
