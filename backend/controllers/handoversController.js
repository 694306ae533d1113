import { previewHandover } from "../services/handovers/handovers.js";
import { pathId } from "../utils/pathId.js";

export const showHandoverPreview = async (req, res) =>
  res.json(await previewHandover(req.parts, req.viewer.user, pathId(req)));
