import { invalid, notFound, Refusal } from "@tendbook/domain/errors/refusal.js";

const toRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.type === "entity.too.large") return new Refusal(413, "request_too_large");
  if (error.type === "entity.parse.failed") return invalid("invalid_json");
  if (error.status === 404) return notFound();
  if (error.status >= 400 && error.status < 500) return invalid("bad_request");
  return new Refusal(500, "server_error");
};

export const unknownRoute = () => {
  throw notFound();
};

/** The one place where a failure becomes a reply. */
export const replyWithError = (error, req, res, _next) => {
  const refusal = toRefusal(error);
  const hungUp = error.code === "ERR_STREAM_PREMATURE_CLOSE";
  if (refusal.status === 500 && !hungUp) req.parts.logger.error({ err: error }, "request failed");
  if (res.headersSent) return res.destroy();
  res.removeHeader("Content-Disposition");
  res.status(refusal.status).type("json").json(refusal);
};
