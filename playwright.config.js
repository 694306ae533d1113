import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./test/browser/chromium.js";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.js",
  // A worker, with its server and its browser, keeps more than one core busy.
  workers: Math.ceil(availableParallelism() * 0.75),
  // Plain JavaScript needs no Babel transform.
  build: { external: ["**/*.js"] },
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
