import { startRestorableServer } from "../support/databaseRestore.js";
import { ACCOUNT_SCENARIOS } from "./accountScenarios.js";
import { LINK_SCENARIOS } from "./linkScenarios.js";
import { REMINDER_SCENARIOS } from "./reminderScenarios.js";
import { SHARING_SCENARIOS } from "./sharingScenarios.js";
import { TRANSFER_SCENARIOS } from "./transferScenarios.js";

// A restore takes seconds, so all scenarios share one. Each has its own accounts, and is a
// generator whose first `yield` stands for the backup and whose second stands for the restore.
const SCENARIOS = {
  ...ACCOUNT_SCENARIOS,
  ...LINK_SCENARIOS,
  ...REMINDER_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...TRANSFER_SCENARIOS,
};

let server;
const runs = new Map();

const advanceRuns = () => Promise.all([...runs.values()].map((run) => run.next()));

beforeAll(async () => {
  server = await startRestorableServer();
  for (const [name, scenario] of Object.entries(SCENARIOS)) runs.set(name, scenario(server));
  await advanceRuns();
  await server.backUp();
  await advanceRuns();
  await server.restore();
});

afterAll(() => server.close());

test.each(Object.keys(SCENARIOS))("after a restore, %s", async (name) => {
  expect(await runs.get(name).next()).toMatchObject({ done: true });
});
