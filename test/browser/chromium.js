import { findChromium } from "@tendbook/backend/adapters/findChromium.js";

const DISABLED_FEATURES = [
  // Each window would render its address bar's popups in an extra process, even when headless.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // A spare renderer belongs to one context, and each test has its own.
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's, so it repeats the entries that affect pages on loopback.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "MediaRouter",
  "PaintHolding",
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(process.env.CHROMIUM_PATH),
  args: [
    "--disable-gpu",
    "--disable-software-rasterizer",
    "--disable-quic",
    `--disable-features=${DISABLED_FEATURES.join(",")}`,
    // Keeps the browser's own services off the network.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    "--no-proxy-server",
  ],
};
