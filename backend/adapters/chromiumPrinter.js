import { withFairQueue } from "./fairQueue.js";
import { findChromium } from "./findChromium.js";
import { loadFontCss } from "./printFonts.js";

const QUEUE = { concurrency: 2, maxQueue: 16 };
const TIMEOUT_MS = 60_000;

/** Opening a page costs several times more than printing one, so each browser's are reused. */
const createPagePool = (browser) => {
  const idlePages = new Set();

  const openPage = async () => {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    page.once("crash", () => page.close().catch(() => {}));
    page.once("close", () => idlePages.delete(page));
    return page;
  };

  return {
    acquire: async () => {
      const [page] = idlePages;
      return idlePages.delete(page) ? page : openPage();
    },
    release: async (page) => {
      // Frees the document and its pictures.
      await page.setContent("");
      idlePages.add(page);
    },
  };
};

const launch = async (executablePath, usesSandbox) => {
  // Imported on first use, because it takes longer to load than the rest of the server.
  const { chromium } = await import("playwright-core");
  const browser = await chromium.launch({
    executablePath,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: usesSandbox && process.getuid?.() !== 0,
    args: [
      // No host resolves, for a page or for the browser's own services.
      "--host-resolver-rules=MAP * ~NOTFOUND",
      // A PDF needs neither a GPU nor its emulation.
      "--disable-gpu",
      "--disable-software-rasterizer",
    ],
    // On a signal the server finishes its requests, and only then closes the printer.
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  return { browser, pagePool: createPagePool(browser) };
};

const printHtml = async (pagePool, html) => {
  const page = await pagePool.acquire();
  // Printing has no timeout of its own, and a stuck page would block the queue.
  const deadline = setTimeout(() => page.close({ reason: "Printing took too long." }), TIMEOUT_MS);
  try {
    await page.setContent(html);
    const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true });
    await pagePool.release(page);
    return pdf;
  } catch (error) {
    await page.close();
    throw error;
  } finally {
    clearTimeout(deadline);
  }
};

/**
 * Prints HTML to PDF, with scripts and the network off, so pictures must be `data:` URLs.
 * The families "Noto Sans" and "Noto Sans Arabic" are supplied.
 */
export const createPrinter = ({ chromiumPath, chromiumSandbox = true }) => {
  let running;
  let fontCss;
  let isClosed = false;

  const forget = () => {
    running = undefined;
  };

  const openBrowser = () => {
    if (isClosed) throw new Error("The printer is closed.");
    if (!running) {
      running = launch(findChromium(chromiumPath), chromiumSandbox);
      running.then(({ browser }) => browser.once("disconnected", forget), forget);
    }
    return running;
  };

  const print = async (html) => {
    fontCss ??= await loadFontCss();
    // The fonts go last, since anything ahead of the doctype would turn on quirks mode.
    const withFonts = `${html}<style>${fontCss}</style>`;
    const { browser, pagePool } = await openBrowser();
    try {
      return await printHtml(pagePool, withFonts);
    } catch (error) {
      if (browser.isConnected()) throw error;
      // The browser died, so this page gets one more try in a new one.
      return printHtml((await openBrowser()).pagePool, withFonts);
    }
  };

  const close = async () => {
    isClosed = true;
    await running?.then(({ browser }) => browser.close(), forget);
  };

  return { print: withFairQueue(print, QUEUE), close };
};
