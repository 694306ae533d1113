import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { text } from "@tendbook/domain/schema/fieldRules.js";
import { readLinkUploads } from "../middleware/linkForm.js";
import { readLink } from "../services/links/openLink.js";
import { submitLink } from "../services/links/submitLink.js";
import { thumbnailName } from "../services/media/files.js";
import { getReaderLanguage } from "../utils/readerLanguage.js";
import { withTemporaryFolder } from "../utils/temporaryFolder.js";
import { hashToken } from "../utils/tokens.js";
import { renderErrorPage, renderUnavailablePage } from "../views/linkPages.js";

// The handlers of every public link. Each reads the link's declaration from `res.locals`.

const READ_ONLY_POLICY = "img-src 'self' data:; form-action 'none'";
const FORM_POLICY =
  "img-src 'self' data:; form-action 'self'; script-src 'self'; connect-src 'self'";
const BASE_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'";

const fileName = text(255).catch("file");

const acceptsOnlyJson = (req) => req.accepts("html", "json") === "json";

const toLinkRequest = (req) => ({ token: req.params.token, language: getReaderLanguage(req) });

const readRequestedLink = (req, res) =>
  readLink(req.parts, res.locals.declaration, toLinkRequest(req));

/** A body can also hold lists and objects, which no input can show. */
const pickTexts = (body) =>
  Object.fromEntries(Object.entries(body ?? {}).filter(([, value]) => typeof value === "string"));

/** What a page is rendered with. After a refused POST, `error` and `values` say what was wrong. */
const buildPage = (req, declaration, { subject, obstacle }, error) => ({
  language: subject.language ?? getReaderLanguage(req),
  publicUrl: req.parts.publicUrl,
  path: declaration.getPath(req.params.token),
  tokenHash: hashToken(req.params.token),
  firm: subject.firm,
  obstacle,
  error,
  values: error ? pickTexts(req.body) : {},
});

export const selectDeclaration = (declaration) => (req, res, next) => {
  res.locals.declaration = declaration;
  res.set({
    "Content-Security-Policy": `${BASE_POLICY}; ${declaration.submit ? FORM_POLICY : READ_ONLY_POLICY}`,
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
  });
  next();
};

/** An unknown, expired or withdrawn link gets the same 404. */
export const showUnavailable = (req, res) => {
  const { renderUnavailable = renderUnavailablePage } = res.locals.declaration;
  if (acceptsOnlyJson(req)) return res.status(404).json(new Refusal(404, "link_unavailable"));
  res.status(404).send(renderUnavailable({ language: getReaderLanguage(req) }));
};

const sendLink = async (req, res, opened, error) => {
  if (!opened) return showUnavailable(req, res);
  const { declaration } = res.locals;
  const { subject, obstacle } = opened;
  if (obstacle) {
    if (acceptsOnlyJson(req)) return res.status(410).json(new Refusal(410, obstacle));
    const page = buildPage(req, declaration, opened);
    return res.status(410).send(declaration.renderResult(subject, page));
  }
  if (acceptsOnlyJson(req) && declaration.toJson) return res.json(declaration.toJson(subject));
  const body = await declaration.renderPage(subject, buildPage(req, declaration, opened, error));
  res.status(error?.status ?? 200);
  res.type(declaration.contentType).send(body);
};

export const showLink = async (req, res) => sendLink(req, res, await readRequestedLink(req, res));

/** Runs before the body is read, so that only someone with an open link can upload. */
export const requireOpenLink = async (req, res, next) => {
  const opened = await readRequestedLink(req, res);
  if (!opened || opened.obstacle) return sendLink(req, res, opened);
  res.locals.opened = opened;
  next();
};

const receiveFiles = async (req, res, folder) => {
  await promisify(readLinkUploads(res.locals.declaration.uploads, folder))(req, res);
  return Object.values(req.files ?? {})
    .flat()
    .map(({ fieldname, originalname, path }) => ({
      field: fieldname,
      name: fileName.parse(originalname),
      path,
    }));
};

export const answerLink = async (req, res) => {
  const { declaration, opened } = res.locals;
  await withTemporaryFolder(async (folder) => {
    const files = await receiveFiles(req, res, folder);
    const submission = { request: toLinkRequest(req), opened, body: req.body, files };
    await submitLink(req.parts, declaration, submission);
  });

  const { subject } = (await readRequestedLink(req, res)) ?? opened;
  if (acceptsOnlyJson(req)) return res.json(declaration.toJson?.(subject) ?? {});
  res.send(declaration.renderResult(subject, buildPage(req, declaration, { subject })));
};

export const showLinkPicture = async (req, res) => {
  const { subject, obstacle } = (await readRequestedLink(req, res)) ?? {};
  const shownKeys = subject && !obstacle ? res.locals.declaration.listPictures?.(subject) : null;
  const { key } = req.params;
  if (key !== subject?.firm?.logoKey && !shownKeys?.includes(key)) return showUnavailable(req, res);
  const { store, media } = req.parts;
  const [file] = await store.read((tx) => tx.find("media", { id: key }));
  await pipeline(await media.stream(thumbnailName(file)), res.type("webp"));
};

/** Shows a domain error on the link's own page, so that its reader can put the form right. */
export const showLinkError = async (error, req, res, next) => {
  if (!(error instanceof Refusal) || acceptsOnlyJson(req)) return next(error);
  if (res.locals.opened) return sendLink(req, res, await readRequestedLink(req, res), error);
  res.status(error.status).send(renderErrorPage({ language: getReaderLanguage(req), error }));
};
