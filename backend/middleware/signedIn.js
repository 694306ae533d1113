import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { viewerOfToken } from "../services/accounts/sessions.js";

/**
 * Sets `req.viewer` from the bearer token, or answers 401. `req.parts.accountId` then names the
 * account whose turn the request's work takes in every queue.
 */
export const signedIn = async (req, res, next) => {
  req.token = /^Bearer (\S+)$/i.exec(req.get("Authorization") ?? "")?.[1];
  req.viewer = req.token && (await viewerOfToken(req.parts, req.token));
  if (!req.viewer) throw new Refusal(401, "signed_out");
  const accountId = req.viewer.user.id;
  req.parts = { ...req.parts, accountId, store: req.parts.store.forClient(accountId) };
  next();
};
