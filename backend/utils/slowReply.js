import { Refusal } from "@tendbook/domain/errors/refusal.js";

const QUIET_SECONDS = 20;

/**
 * Replies with the JSON that `work` resolves to, or with 204 if there is none. Phones and proxies
 * hang up on a minute's silence, so slow work answers 202 and sends spaces until it has its result,
 * which is then at least `{}`, or its refusal.
 */
export const replyWhenDone = async (res, work, quietMs = QUIET_SECONDS * 1000) => {
  const pulse = setInterval(() => {
    // A compressor would hold the spaces back.
    if (!res.headersSent) res.status(202).type("json").append("Cache-Control", "no-transform");
    res.write(" ");
  }, quietMs);
  const body = await work
    .finally(() => clearInterval(pulse))
    .catch((error) => {
      if (res.headersSent && error instanceof Refusal) return error;
      throw error;
    });
  if (res.headersSent) res.end(JSON.stringify(body ?? {}));
  else if (body) res.json(body);
  else res.status(204).end();
};
