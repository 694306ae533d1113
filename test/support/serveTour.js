import { listen } from "@tendbook/backend/utils/listen.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import express from "express";
import { prepareTour, STOPS } from "./demoTour.js";
import { startServer } from "./server.js";

// The real server, in a process of its own, for the tests that run under React Native's presets.

/** What those tests need beyond the API. Its client is mobile/tests/remoteServer.js. */
const createControlApp = (server) =>
  express()
    .use(express.json())
    .post("/sessions", async (req, res) => res.json(await server.signIn(req.body)))
    .post("/background-jobs", async (req, res) => {
      await server.parts.worker.runBackgroundJobs();
      res.end();
    })
    .get("/codes/:email", (req, res) => res.json(server.parts.mailer.codeFor(req.params.email)));

const server = await startServer();
const control = await listen(createControlApp(server), { port: 0, host: "127.0.0.1" });
const closeServers = () => Promise.all([control.close(), server.close()]);
process.on("disconnect", closeServers);

try {
  const tours = [];
  for (const email of unique(STOPS.map(([login]) => login))) {
    tours.push(await prepareTour(server, email));
  }
  process.send({ apiUrl: server.url, controlUrl: `http://127.0.0.1:${control.port}`, tours });
} catch (error) {
  await closeServers();
  throw error;
}
