import express from "express";
import { requireLink, showLinkPdf } from "../../controllers/linkPdfsController.js";
import {
  answerLink,
  requireOpenLink,
  selectDeclaration,
  showLink,
  showLinkError,
  showLinkPicture,
  showUnavailable,
} from "../../controllers/linksController.js";
import { clientLimit } from "../../middleware/clientLimit.js";
import { readLinkForm } from "../../middleware/linkForm.js";
import { LINKS } from "../../services/links/registry.js";

const MAX_SUBMISSIONS = 20;
const MAX_PDFS = 10;

// A calendar service fetches many users' feeds from one address, so only failures count.
const limitFailures = clientLimit({ skipSuccessfulRequests: true });

const limitPerLink = (limit) =>
  clientLimit({ limit, keyGenerator: (req, res) => res.locals.opened.link.id });

const limitSubmissions = limitPerLink(MAX_SUBMISSIONS);
const limitPdfs = limitPerLink(MAX_PDFS);

const router = express.Router();

for (const declaration of LINKS) {
  const { path, kind, submit, renderPdf } = declaration;
  const [prefix] = path.split("/:token");
  router.use(prefix, selectDeclaration(declaration), limitFailures);
  router.get(path, showLink);
  if (kind) router.get(`${path}/pictures/:key`, showLinkPicture);
  if (renderPdf) router.get(`${path}/pdf`, requireLink, limitPdfs, showLinkPdf);
  if (submit) {
    router.post(path, requireOpenLink, limitSubmissions, readLinkForm, answerLink, showLinkError);
  }
  // A truncated or extended URL would otherwise get the API's 401.
  router.use(prefix, showUnavailable, showLinkError);
}

export default router;
