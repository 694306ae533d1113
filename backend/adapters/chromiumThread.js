// The thread of `chromiumPrinter.js` that drives the browser.
import pLimit from "p-limit";
import { move, workerData } from "piscina";
import { chromium } from "playwright-core";
import { findChromium } from "./findChromium.js";
import { openPage } from "./chromiumPage.js";

const TIMEOUT_MS = 120_000;

/**
 * The address bar's pop-ups are web pages, which take 40 MB and half of the browser's start. This
 * list replaces Playwright's, so it also names the browser's network services.
 */
const DISABLED_FEATURES = [
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "AimEnabled",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PreconnectToSearch",
];

/** Opening a page costs several times more than printing one, so each browser's are reused. */
const createPagePool = (context) => {
  const idlePages = [];
  return {
    acquire: async () => {
      while (idlePages.at(-1)?.isClosed()) idlePages.pop();
      return idlePages.pop() ?? openPage(context);
    },
    release: (page) => idlePages.push(page),
  };
};

const launch = async (executablePath, usesSandbox) => {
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
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
    // On a signal the server finishes its requests, and only then closes the printer.
    handleSIGHUP: false,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  // Each context has a window, which takes 40 MB, so the pages share one.
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  return { browser, pagePool: createPagePool(context) };
};

const printDocument = async (pagePool, { isLarge, ...document }) => {
  const page = await pagePool.acquire();
  // Printing has no timeout of its own, and a stuck page would block the queue.
  const deadline = setTimeout(() => page.close("Printing took too long."), TIMEOUT_MS);
  try {
    const pdf = await page.print(document);
    // Only the end of a page's process returns all of its memory.
    await (isLarge || page.isSpent() ? page.close() : pagePool.release(page));
    // A small buffer shares its memory with others, so it must be copied.
    return pdf.length > Buffer.poolSize ? move(pdf) : pdf;
  } catch (error) {
    await page.close();
    throw error;
  } finally {
    clearTimeout(deadline);
  }
};

let running;

const forgetBrowser = () => {
  running = undefined;
};

const openBrowser = () => {
  if (!running) {
    running = launch(findChromium(workerData.chromiumPath), workerData.chromiumSandbox);
    running.then(({ browser }) => browser.once("disconnected", forgetBrowser), forgetBrowser);
  }
  return running;
};

export const print = async (document) => {
  const { browser, pagePool } = await openBrowser();
  try {
    return await printDocument(pagePool, document);
  } catch (error) {
    if (browser.isConnected()) throw error;
    // The browser died, so this page gets one more try in a new one.
    return printDocument((await openBrowser()).pagePool, document);
  }
};

const limitSplits = pLimit(1);

/** The PDF library is loaded only here, so that a first print does not wait for it. */
export const split = async (input) =>
  limitSplits((await import("./splitBatch.js")).splitBatch, input);

export const close = () => running?.then(({ browser }) => browser.close(), forgetBrowser);
