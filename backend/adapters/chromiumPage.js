import pLimit from "p-limit";
import { loadFontFaces } from "./printFonts.js";

/** A page's process grows by about 1 MB with each short print, and by more with a batch's HTML. */
const MAX_PRINTS = 40;
const MAX_PRINTED_LENGTH = 350_000;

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

/** Chromium would also lay out and paint each document for a screen. */
const HIDE_ON_SCREEN = `<style media="screen">html { display: none }</style>`;

const fontFaces = await loadFontFaces();

/** Runs in the page. Unlike a style sheet's, these fonts stay decoded when its content is replaced. */
const addFonts = async (faces) => {
  const { document, FontFace } = globalThis;
  for (const { family, source, descriptors } of faces) {
    document.fonts.add(await new FontFace(family, source, descriptors).load());
  }
};

const serveFiles = (page, getPath) => {
  const limit = pLimit(FILES_AT_ONCE);
  const serveFile = (route) =>
    route
      .fulfill({ path: getPath(route.request().url()) })
      .catch((error) => page.close({ reason: error.message }));
  return page.route(
    ({ href }) => Boolean(getPath(href)),
    (route) => limit(serveFile, route).catch(() => {}),
  );
};

/** `page.pdf` reads the result in pieces so large that their copies take several times its size. */
const printToPdf = async (session, isTagged) => {
  const options = { ...PDF_OPTIONS, generateTaggedPDF: isTagged };
  const { stream: handle } = await session.send("Page.printToPDF", options);
  const chunks = [];
  for (let isAtEnd = false; !isAtEnd;) {
    const chunk = await session.send("IO.read", { handle, size: PDF_CHUNK_BYTES });
    chunks.push(Buffer.from(chunk.data, chunk.base64Encoded ? "base64" : "utf8"));
    isAtEnd = chunk.eof;
  }
  await session.send("IO.close", { handle });
  return Buffer.concat(chunks);
};

/** Opens a page that prints one document after another. It has no timeout of its own. */
export const openPage = async (context) => {
  const page = await context.newPage();
  page.once("crash", () => page.close().catch(() => {}));
  let printCount = 0;
  let printedLength = 0;
  let pathsByUrl = new Map();
  await serveFiles(page, (url) => pathsByUrl.get(url));
  await page.evaluate(addFonts, fontFaces);
  const session = await context.newCDPSession(page);

  return {
    print: async ({ html, files, isTagged }) => {
      printCount += 1;
      printedLength += html.length;
      pathsByUrl = new Map(files.map(({ url, path }) => [url, path]));
      // The style goes last, since anything ahead of the doctype would turn on quirks mode.
      await page.setContent(html + HIDE_ON_SCREEN, { timeout: 0 });
      return printToPdf(session, isTagged);
    },
    isSpent: () => printCount >= MAX_PRINTS || printedLength >= MAX_PRINTED_LENGTH,
    isClosed: () => page.isClosed(),
    close: (reason) => page.close({ reason }),
  };
};
