import { shareLinkUrl } from "../services/links/linkUrls.js";
import { perform } from "../sync/operations.js";
import { pathId } from "../utils/pathId.js";

export const createLinkUrl = async (req, res) =>
  res.status(201).json({ url: await shareLinkUrl(req.parts, req.viewer.user, pathId(req)) });

/**
 * Runs the command `name`, with the path's id as `idField`. Replies with its link and a `url`, which
 * with `isMailed` is the one in the link's mail.
 */
export const sendLinkCommand =
  (name, idField, { isMailed = true } = {}) =>
  async (req, res) => {
    const { parts, viewer } = req;
    const link = await perform(parts, viewer, name, { ...req.body, [idField]: pathId(req) });
    const url = await shareLinkUrl(parts, viewer.user, link.id, { isMailed });
    res.status(201).json({ ...link, url });
  };
