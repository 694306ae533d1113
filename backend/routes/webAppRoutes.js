import express from "express";

/** Serves the built web app under /app/. Any other address there is one of the app's screens. */
export const webAppRoutes = (root) => {
  const router = express.Router();
  // These names hold a hash of their content.
  const forever = { immutable: true, maxAge: "1y", fallthrough: false };

  router.get("/", (req, res) => res.redirect("/app/"));
  router.use("/app/_expo", express.static(`${root}/_expo`, forever));
  router.use("/app/assets", express.static(`${root}/assets`, forever));
  router.get("/app/serviceWorker.js", (req, res) =>
    res.set("Service-Worker-Allowed", "/app").sendFile("serviceWorker.js", { root }),
  );
  router.use("/app", express.static(root));
  router.get("/app/*screen", (req, res) => res.sendFile("index.html", { root }));
  return router;
};
