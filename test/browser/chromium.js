import { findChromium } from "@tendbook/backend/adapters/findChromium.js";

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(process.env.CHROMIUM_PATH),
  args: ["--disable-gpu", "--disable-quic"],
};
