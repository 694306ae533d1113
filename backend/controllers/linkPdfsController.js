import { readLink } from "../services/links/openLink.js";
import { sendPdf } from "../utils/pdfReply.js";
import { getReaderLanguage } from "../utils/readerLanguage.js";
import { showUnavailable } from "./linksController.js";

/** Unlike `requireOpenLink`, this also admits a link that is used or has an obstacle. */
export const requireLink = async (req, res, next) => {
  const request = { token: req.params.token, language: getReaderLanguage(req) };
  res.locals.opened = await readLink(req.parts, res.locals.declaration, request);
  return res.locals.opened ? next() : showUnavailable(req, res);
};

export const showLinkPdf = async (req, res) => {
  const { declaration, opened } = res.locals;
  req.parts = { ...req.parts, accountId: opened.link.id };
  const page = await declaration.renderPdf(req.parts, opened.subject, getReaderLanguage(req));
  return page ? sendPdf(req, res, page) : showUnavailable(req, res);
};
