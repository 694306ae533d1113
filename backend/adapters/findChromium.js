import which from "which";

const USUAL_PLACES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

const locate = (program) => which.sync(program, { nothrow: true });

/** The path of the browser that prints PDFs. `setting` is CHROMIUM_PATH, if that is set. */
export const findChromium = (setting) => {
  const path = (setting ? [setting] : USUAL_PLACES).map(locate).find(Boolean);
  if (path) return path;
  throw new Error(
    setting
      ? `CHROMIUM_PATH is "${setting}", but there is no such program.`
      : "Chromium was not found. Install it, or set CHROMIUM_PATH to Chromium or Google Chrome.",
  );
};
