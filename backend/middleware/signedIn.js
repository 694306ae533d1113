import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { viewerOfToken } from "../services/accounts/sessions.js";

/** Sets `req.viewer` from the bearer token, or answers 401. */
export const signedIn = async (req, res, next) => {
  req.token = /^Bearer (\S+)$/i.exec(req.get("Authorization") ?? "")?.[1];
  req.viewer = req.token && (await viewerOfToken(req.parts, req.token));
  if (!req.viewer) throw new Refusal(401, "signed_out");
  next();
};
