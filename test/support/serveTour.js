import { unique } from "@tendbook/domain/utils/lists.js";
import { prepareTour, STOPS } from "./demoTour.js";
import { startServer } from "./server.js";

// The real server, in a process of its own, for the tests that run under React Native's presets.

const server = await startServer();
process.on("disconnect", server.close);

try {
  const tours = [];
  for (const email of unique(STOPS.map(([login]) => login))) {
    tours.push(await prepareTour(server, email));
  }
  process.send({ apiUrl: server.url, tours });
} catch (error) {
  await server.close();
  throw error;
}
