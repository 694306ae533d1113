import express from "express";
import serveCompressed from "express-static-gzip";

/** For files whose names hold a hash of their content. The build has compressed them. */
const HASHED_FILE_OPTIONS = {
  enableBrotli: true,
  index: false,
  serveStatic: { immutable: true, maxAge: "1y", fallthrough: false },
};

/** Serves the built web app under /app/. Any other address there is one of the app's screens. */
export const webAppRoutes = (root) => {
  const router = express.Router();

  router.get("/", (req, res) => res.redirect("/app/"));
  router.use("/app/_expo", serveCompressed(`${root}/_expo`, HASHED_FILE_OPTIONS));
  router.use("/app/assets", serveCompressed(`${root}/assets`, HASHED_FILE_OPTIONS));
  router.get("/app/serviceWorker.js", (req, res) =>
    res.set("Service-Worker-Allowed", "/app").sendFile("serviceWorker.js", { root }),
  );
  router.use("/app", express.static(root));
  router.get("/app/*screen", (req, res) => res.sendFile("index.html", { root }));
  return router;
};
