import { seedDemo } from "../../dev/demo/index.js";
import { AREAS } from "../areas/index.js";
import { openDevice } from "./device.js";

/** Every `[login, path]` that the areas list. */
export const STOPS = AREAS.flatMap(({ screens = {} }) =>
  Object.entries(screens).flatMap(([email, paths]) => paths.map((path) => [email, path])),
);

const fillIn = (path, view) =>
  path.replace(
    /\{(\w+)(?::([^|}]*))?(?:\|(\w+))?\}/g,
    (placeholder, table, text = "", field = "id") => {
      const row = view.find(table).find((candidate) => JSON.stringify(candidate).includes(text));
      if (!row) throw new Error(`The demo records have no ${placeholder}.`);
      return row[field];
    },
  );

/** Fills a server with the demo records. Gives a login's session, and its paths with real ids. */
export const prepareTour = async (server, email) => {
  await seedDemo(server.parts);
  await server.parts.worker.runBackgroundJobs();
  const { token, user } = await server.signIn({ email });
  const device = await openDevice(server, { token, user });
  await device.sync();
  const paths = STOPS.filter(([login]) => login === email).map(([, path]) => [
    path,
    fillIn(path, device.view),
  ]);
  return { session: { token, user }, paths };
};
