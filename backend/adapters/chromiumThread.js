// The thread of `chromiumPrinter.js` that drives the browser.
import pLimit from "p-limit";
import { move, workerData } from "piscina";
import { chromium } from "playwright-core";
import { findChromium } from "./findChromium.js";
import { loadFontCss } from "./printFonts.js";

const TIMEOUT_MS = 120_000;
const FILES_AT_ONCE = 4;
const PDF_CHUNK_BYTES = 256 * 1024;

const PDF_OPTIONS = {
  transferMode: "ReturnAsStream",
  preferCSSPageSize: true,
  printBackground: true,
  marginTop: 0,
  marginRight: 0,
  marginBottom: 0,
  marginLeft: 0,
};

const fontCss = await loadFontCss();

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

const serveFiles = (page, files) => {
  const paths = new Map(files.map(({ url, path }) => [url, path]));
  const limit = pLimit(FILES_AT_ONCE);
  const serveFile = (route) =>
    route
      .fulfill({ path: paths.get(route.request().url()) })
      .catch((error) => page.close({ reason: error.message }));
  return page.route(
    ({ href }) => paths.has(href),
    (route) => limit(serveFile, route).catch(() => {}),
  );
};

/** `page.pdf` reads the result in pieces so large that their copies take several times its size. */
const printToPdf = async (page, isTagged) => {
  const session = await page.context().newCDPSession(page);
  const options = { ...PDF_OPTIONS, generateTaggedPDF: isTagged };
  const { stream: handle } = await session.send("Page.printToPDF", options);
  const chunks = [];
  for (let isAtEnd = false; !isAtEnd;) {
    const chunk = await session.send("IO.read", { handle, size: PDF_CHUNK_BYTES });
    chunks.push(Buffer.from(chunk.data, chunk.base64Encoded ? "base64" : "utf8"));
    isAtEnd = chunk.eof;
  }
  await session.detach();
  return Buffer.concat(chunks);
};

const printDocument = async (pagePool, { html, files, isTagged, isLarge }) => {
  const page = await pagePool.acquire();
  // Printing has no timeout of its own, and a stuck page would block the queue.
  const deadline = setTimeout(() => page.close({ reason: "Printing took too long." }), TIMEOUT_MS);
  try {
    if (files.length) await serveFiles(page, files);
    await page.setContent(html, { timeout: TIMEOUT_MS });
    const pdf = await printToPdf(page, isTagged);
    if (files.length) await page.unrouteAll();
    // Only the end of a page's process returns all of its memory.
    await (isLarge ? page.close() : pagePool.release(page));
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
  // The fonts go last, since anything ahead of the doctype would turn on quirks mode.
  const withFonts = { ...document, html: `${document.html}<style>${fontCss}</style>` };
  const { browser, pagePool } = await openBrowser();
  try {
    return await printDocument(pagePool, withFonts);
  } catch (error) {
    if (browser.isConnected()) throw error;
    // The browser died, so this page gets one more try in a new one.
    return printDocument((await openBrowser()).pagePool, withFonts);
  }
};

export const close = () => running?.then(({ browser }) => browser.close(), forgetBrowser);
