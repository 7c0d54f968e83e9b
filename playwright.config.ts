import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: `output/playwright/${process.env.PLAYWRIGHT_RUN_NAME ?? "results"}`,
  globalSetup: "./e2e/support/warmUpBundle.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "ja-JP",
    // Far from Japan, so that any use of the host's time zone gives a wrong date.
    timezoneId: "America/Los_Angeles",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "e2e/screenshots", testMatch: "*.capture.ts" },
    { name: "bench", testDir: "bench", testMatch: "*.bench.ts" },
  ],
  webServer: {
    command: `npm run dev -- --production --port ${PORT}`,
    url: `http://127.0.0.1:${PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
