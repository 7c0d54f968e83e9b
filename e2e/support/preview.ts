import { test as baseTest, type CDPSession, type Locator, type Page } from "@playwright/test";
import { PREVIEW_OPTIONS_KEY, type PreviewOptions } from "../../dev/previewOptions";

export { expect } from "@playwright/test";

export interface Point {
  x: number;
  y: number;
}

export interface LaunchOptions extends Partial<PreviewOptions> {
  /** `YYYY-MM-DDTHH:mm:ss` in Japan. The clock runs on from there. */
  japanTime?: string;
  /** Replaces the stored data. Without it, the data of the previous launch remains. */
  items?: Record<string, string>;
  path?: string;
}

export const TODAY = "2027-01-17";
export const YESTERDAY = "2027-01-16";

/** Drives the browser preview as a user holds the phone. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {}

  async launch({ japanTime = `${TODAY}T07:12:00`, items, path = "/", ...options }: LaunchOptions = {}) {
    await this.page.goto("/blank");
    if (items) await this.replaceStoredItems(items);
    const clockOffsetMs = Date.parse(`${japanTime}+09:00`) - Date.now();
    await this.page.evaluate(
      ([key, json]) => localStorage.setItem(key, json),
      [PREVIEW_OPTIONS_KEY, JSON.stringify({ clockOffsetMs, ...options })],
    );
    await this.page.goto(path);
    await this.page.locator("#root [role]").first().waitFor({ state: "attached" });
  }

  /** Writes to idb-keyval's default database from a page without the app, which would write to it too. */
  private replaceStoredItems(items: Record<string, string>) {
    return this.page.evaluate(
      (json) =>
        new Promise((resolve) => {
          const request = indexedDB.open("keyval-store");
          request.onupgradeneeded = () => request.result.createObjectStore("keyval");
          request.onsuccess = () => {
            const transaction = request.result.transaction("keyval", "readwrite");
            const store = transaction.objectStore("keyval");
            store.clear();
            for (const [key, value] of Object.entries(JSON.parse(json))) store.put(value, key);
            transaction.oncomplete = resolve;
          };
        }),
      JSON.stringify(items),
    );
  }

  setOptions(changes: Partial<PreviewOptions>) {
    return this.page.evaluate((options) => window.preview.setOptions(options), changes);
  }

  /** Moves the clock and returns the app to the foreground. */
  async setJapanTime(japanTime: string) {
    await this.setOptions({ clockOffsetMs: Date.parse(`${japanTime}+09:00`) - Date.now() });
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  listStoredItems() {
    return this.page.evaluate(() => window.preview.listStoredItems());
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  /** The date button of the sheet that is on top, for a label that starts with `dateLabel`. */
  getSheetDate(dateLabel: string): Locator {
    return this.getButton(new RegExp(`^${dateLabel}、`));
  }

  listHaptics() {
    return this.page.evaluate(() => window.preview.hapticLog);
  }

  /** Waits out the longest transition, before a test asserts that something did not happen. */
  waitForTransitions() {
    return this.page.waitForTimeout(1000);
  }

  async scrollToEnd() {
    await this.page.mouse.move(10, 300);
    await this.page.mouse.wheel(0, 4000);
  }

  async getCenter(locator: Locator): Promise<Point> {
    const box = (await locator.boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  async pressTouch(point: Point) {
    await this.session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [point] });
  }

  async moveTouch(points: Point[]) {
    for (const point of points) {
      await this.session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [point] });
    }
  }

  async releaseTouch() {
    await this.session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  /** Presses the print and moves up by `distance`, without releasing. */
  async liftSheet(distance: number) {
    const start = await this.getCenter(this.getButton(/^七十二候/));
    await this.pressTouch(start);
    const stepCount = Math.ceil(distance / 8);
    await this.moveTouch(
      Array.from({ length: stepCount }, (_, step) => ({
        x: start.x,
        y: start.y - (distance * (step + 1)) / stepCount,
      })),
    );
  }

  async swipeUp(distance: number) {
    await this.liftSheet(distance);
    await this.releaseTouch();
  }

  /** Presses the top of the moon and circles it clockwise by `angleDeg`, without releasing. */
  async turnMoon(angleDeg: number, { stepDeg = 6, radius = 44 } = {}) {
    const center = await this.getCenter(this.page.getByRole("slider", { name: "月" }).last());
    const getPoint = (deg: number, distance: number): Point => ({
      x: center.x + distance * Math.sin((deg * Math.PI) / 180),
      y: center.y - distance * Math.cos((deg * Math.PI) / 180),
    });
    const stepCount = Math.ceil(Math.abs(angleDeg) / stepDeg);
    // The finger lands on the disc and spirals out to `radius`.
    const getDistance = (step: number): number => Math.min(36 + step * 8, radius);
    await this.pressTouch(getPoint(0, getDistance(0)));
    await this.moveTouch(
      Array.from({ length: stepCount + 1 }, (_, step) =>
        getPoint((angleDeg * step) / stepCount, getDistance(step)),
      ),
    );
  }

  /** Holds the tide name until the sky shows, without releasing, and returns where the finger is. */
  async holdSheet(): Promise<Point> {
    const point = await this.getCenter(this.getButton(/^潮、/));
    await this.pressTouch(point);
    await this.page.getByRole("heading", { name: /のいまの空$/ }).waitFor();
    return point;
  }
}

export async function createPreview(page: Page): Promise<Preview> {
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  return new Preview(page, await page.context().newCDPSession(page));
}

export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(await createPreview(page));
    baseTest.expect(errors).toEqual([]);
  },
});
