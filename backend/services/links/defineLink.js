import { z } from "zod";
import { hashToken } from "../../utils/tokens.js";

const callback = z.custom((value) => typeof value === "function");

const upload = z.strictObject({
  /** A "document" is a PDF or becomes one. A "photo" is a picture, and a "signature" has ink. */
  type: z.enum(["signature", "photo", "document"]),
  maxCount: z.int().default(1),
  isRequired: z.boolean().default(false),
});

// A link's `subject` is whatever its `load` returns. `page` is described in `linksController.js`.
const linkOptions = z.strictObject({
  /** The route, with `:token`. */
  path: z.string().startsWith("/public/").includes("/:token"),
  /** The `kind` of its rows in `publicLinks`. */
  kind: z.string().optional(),
  /** `(db, token)`: the link's row, for a link that is stored in another table. */
  findLink: callback.optional(),
  /**
   * `({ db, link, now, today, language })`: the subject, or null if the link shows nothing now.
   * Its `firm` brands the page, and its `language` replaces the browser's. If it has an `email`,
   * a token that was mailed to another address no longer works.
   */
  load: callback,
  /** `(subject)`: the error code of why it cannot be answered now, or null. */
  getObstacle: callback.optional(),
  /** `(subject)`: the reply to a request that accepts only JSON. */
  toJson: callback.optional(),
  /** `(subject, page)`: the reply to any other request, as `contentType`. */
  renderPage: callback,
  contentType: z.string().default("html"),
  /** `(subject)`: the media keys of the pictures that the page shows, beside the firm's logo. */
  listPictures: callback.optional(),
  /**
   * `(dependencies, subject, language)`: `{ html, name }` to print at `<path>/pdf`, or null if there
   * is none yet. It is also served once the link is used.
   */
  renderPdf: callback.optional(),
  /**
   * `(ctx, subject, input)`: what a POST does, in one transaction. `ctx` is a command's context, as
   * the link's maker, and `ctx.run(name, input)` runs a command. If the link outlives its maker,
   * `ctx.viewer` is null. `ctx.mailedTo` is the address that this URL was mailed to, or null.
   */
  submit: callback.optional(),
  input: z.instanceof(z.ZodType).optional(),
  /** By field. `input` gets each one's media key, or a list of keys if `maxCount` is over 1. */
  uploads: z.record(z.string(), upload).default({}),
  isSingleUse: z.boolean().default(false),
  /** `(subject, page)`: the page after `submit`, and of a link that is used or has an obstacle. */
  renderResult: callback.optional(),
  /** `(page)`: replaces the page of a link that has ended. */
  renderUnavailable: callback.optional(),
});

export const SIGNATURE_UPLOAD = { file: { type: "signature", isRequired: true } };

/** Returns the `findLink` of a `table` whose rows have a `tokenHash`. */
export const findByTokenHash = (table) => async (db, token) =>
  (await db.find(table, { tokenHash: hashToken(token) }))[0];

/** Declares a kind of public link. It is served once `registry.js` lists it. */
export const defineLink = (options) => {
  const { data, error } = linkOptions.safeParse(options);
  if (error) throw new Error(`Invalid link declaration:\n${z.prettifyError(error)}`);
  if (!data.kind === !data.findLink || !data.submit !== !data.renderResult) {
    throw new Error(`${data.path} needs one of kind and findLink, and renderResult with submit.`);
  }
  return { ...data, getPath: (token) => data.path.replace(":token", token) };
};
