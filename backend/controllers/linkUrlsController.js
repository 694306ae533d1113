import { shareLinkUrl } from "../services/links/linkUrls.js";
import { perform } from "../sync/operations.js";
import { pathId } from "../utils/pathId.js";

export const createLinkUrl = async (req, res) =>
  res.status(201).json({ url: await shareLinkUrl(req.parts, req.viewer.user, pathId(req)) });

/** Runs the command `name`, with the path's id as `idField`. Replies with its link and `url`. */
export const sendLinkCommand = (name, idField) => async (req, res) => {
  const { parts, viewer } = req;
  const link = await perform(parts, viewer, name, { ...req.body, [idField]: pathId(req) });
  const url = await shareLinkUrl(parts, viewer.user, link.id, { isMailed: true });
  res.status(201).json({ ...link, url });
};
