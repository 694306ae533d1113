import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./test/browser/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.js",
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
