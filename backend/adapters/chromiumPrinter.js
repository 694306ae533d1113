import { Piscina } from "piscina";
import { createFairQueue } from "./fairQueue.js";

const QUEUE = { concurrency: 2, maxQueue: 16 };
const IDLE_MS = 30_000;

// Past either, a document takes so much memory that neither a second such one nor the worker
// process runs beside it.
const LARGE_HTML_LENGTH = 100_000;
const LARGE_FILE_BYTES = 5_000_000;

const isLargeDocument = ({ html, files }) =>
  html.length > LARGE_HTML_LENGTH ||
  files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > LARGE_FILE_BYTES;

/** In the server's own thread, Playwright would hold the event loop as it loads, and slow promises. */
const startThread = (workerData) =>
  new Piscina({
    filename: new URL("chromiumThread.js", import.meta.url).href,
    workerData,
    // V8 collects garbage sooner in a small heap.
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 },
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: Infinity,
    // The thread must hear of the browser's exit while it is idle.
    atomics: "disabled",
  });

const toBuffer = ({ buffer, byteOffset, length }) => Buffer.from(buffer, byteOffset, length);

const stopThread = async (thread) => {
  // This fails only if the browser or the thread has already ended.
  await thread.run(null, { name: "close" }).catch(() => {});
  await thread.destroy();
};

/**
 * Prints HTML to PDF, with scripts and the network off. The families "Noto Sans" and "Noto Sans
 * Arabic" are supplied. The browser starts on first use, and exits when it has been idle.
 */
export const createPrinter = ({
  chromiumPath,
  chromiumSandbox = true,
  idleMs = IDLE_MS,
  workerProcess,
}) => {
  const enqueue = createFairQueue(QUEUE);
  const enqueueLarge = createFairQueue({ ...QUEUE, concurrency: 1 });
  let thread;
  let browserExit;
  let idleTimer;
  let activeCount = 0;
  let isClosed = false;

  const runInThread = async (name, input) => {
    if (isClosed) throw new Error("The printer is closed.");
    thread ??= startThread({ chromiumPath, chromiumSandbox });
    return thread.run(input, { name });
  };

  const closeBrowser = () => {
    if (thread) browserExit = stopThread(thread);
    thread = undefined;
    return browserExit;
  };

  /** Resolves to the result of `finish(pdf)`, which may use the thread but holds no page. */
  const printAndFinish = async (html, { accountId, files = [], isTagged = true }, finish) => {
    const isLarge = isLargeDocument({ html, files });
    const printInTurn = () =>
      enqueue(() => runInThread("print", { html, files, isTagged, isLarge }), { accountId });
    const printAlone = () =>
      enqueueLarge(() => workerProcess.takeTurn(printInTurn, { accountId }), { accountId });
    activeCount += 1;
    clearTimeout(idleTimer);
    try {
      return await finish(await (isLarge ? printAlone() : printInTurn()));
    } finally {
      activeCount -= 1;
      if (!activeCount) idleTimer = setTimeout(closeBrowser, idleMs).unref();
    }
  };

  /** The page can load nothing but `options.files`, each `{ url, path, sizeBytes }`. */
  const print = (html, options = {}) => printAndFinish(html, options, toBuffer);

  /** Prints the result of `renderBatch`, and resolves to the result of `splitBatch`. */
  const printBatch = (html, { titles, ...options }) =>
    printAndFinish(html, options, async (bytes) => {
      const pdfs = await runInThread("split", { bytes, titles });
      return pdfs.map((pdf) => pdf && toBuffer(pdf));
    });

  /** Rejects unless a page can be printed. It leaves no browser running that was not before. */
  const verify = async () => {
    const wasRunning = Boolean(thread);
    await print("<!doctype html>");
    if (!wasRunning && !activeCount) await closeBrowser();
  };

  const close = () => {
    isClosed = true;
    return closeBrowser();
  };

  return { print, printBatch, verify, close };
};
