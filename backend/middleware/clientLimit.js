import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { rateLimit } from "express-rate-limit";

/** Loose enough for a whole office behind one router. Each address has its own, tighter limit. */
export const clientLimit = (options) =>
  rateLimit({
    windowMs: 15 * MINUTE,
    limit: 1000,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (req, res, next) => next(new Refusal(429, "too_many_requests")),
    ...options,
  });
