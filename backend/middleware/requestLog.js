/** Logs the route's pattern, never its address or headers: those hold tokens. */
export const requestLog = (req, res, next) => {
  const started = performance.now();
  res.on("finish", () => {
    const ms = Math.round(performance.now() - started);
    req.parts.logger.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms,
    });
  });
  next();
};
