import { findChromium } from "./findChromium.js";
import { loadFontCss } from "./printFonts.js";
import { queued } from "./queued.js";

const QUEUE = { concurrency: 2, maxQueue: 16 };
const TIMEOUT_MS = 60_000;

const launch = async (executablePath) => {
  // Imported on first use, because it takes longer to load than the rest of the server.
  const { chromium } = await import("playwright-core");
  return chromium.launch({
    executablePath,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    // No host resolves, for a page or for the browser's own services.
    args: ["--host-resolver-rules=MAP * ~NOTFOUND"],
    // On a signal the server finishes its requests, and only then closes the printer.
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
};

const printIn = async (browser, html) => {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  // Printing has no time limit of its own, and a stuck page would keep its turn for good.
  const deadline = setTimeout(() => page.close({ reason: "Printing took too long." }), TIMEOUT_MS);
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true });
  } finally {
    clearTimeout(deadline);
    await page.close();
  }
};

/**
 * Prints HTML to PDF, with scripts and the network off, so pictures must be `data:` URLs.
 * The families "Noto Sans" and "Noto Sans Arabic" are supplied.
 */
export const createPrinter = ({ chromiumPath }) => {
  let running;
  let fontCss;
  let isClosed = false;

  const forget = () => {
    running = undefined;
  };

  const openBrowser = () => {
    if (isClosed) throw new Error("The printer is closed.");
    if (!running) {
      running = launch(findChromium(chromiumPath));
      running.then((browser) => browser.once("disconnected", forget), forget);
    }
    return running;
  };

  const print = async (html) => {
    fontCss ??= await loadFontCss();
    // The fonts go last, since anything ahead of the doctype would turn on quirks mode.
    const withFonts = `${html}<style>${fontCss}</style>`;
    const browser = await openBrowser();
    try {
      return await printIn(browser, withFonts);
    } catch (error) {
      if (browser.isConnected()) throw error;
      // The browser died, so this page gets one more try in a new one.
      return printIn(await openBrowser(), withFonts);
    }
  };

  const close = async () => {
    isClosed = true;
    await running?.then((browser) => browser.close(), forget);
  };

  return { print: queued(print, QUEUE), close };
};
