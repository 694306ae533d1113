import { openSession } from "@tendbook/backend/services/accounts/sessions.js";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { AREAS } from "./areas/index.js";
import { toAccount } from "./support/account.js";
import { useServer } from "./support/server.js";
import { buildWorld, callRoute } from "./support/world.js";

// Two accounts each get one of every record. The stranger then tries every route and command
// with the owner's ids: all at once, and one at a time among ids of their own.

const ENDPOINTS = AREAS.flatMap(({ endpoints = [] }) => endpoints);
const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const server = useServer();
let owner;
let stranger;

const idsIn = (value) => JSON.stringify(value).match(ID) ?? [];
const feedsOf = async ({ account }) => (await account.create("/sync")).feeds;

beforeAll(async () => {
  owner = await buildWorld(server);
  stranger = await buildWorld(server);
  await server.parts.worker.runBackgroundJobs();
});

const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );

const throughRoute = async (route, input) => {
  // A session of its own, since one of the routes signs out.
  const account = toAccount(server.url, await openSession(server.parts, stranger.account.user));
  const reply = await callRoute(account, route, input);
  return {
    ...(reply.type === "application/json" ? reply.body : { text: reply.text }),
    status: reply.status,
  };
};

const knock = async (route, command, input) =>
  [
    route && (await throughRoute(route, input)),
    command && (await stranger.account.push(command, input)),
  ].filter(Boolean);

/** The stranger's input with one of its ids swapped for the owner's, for each id. */
const mixtures = (inputOf) =>
  idsIn(inputOf(owner)).map((foreign, position) => {
    let index = -1;
    return JSON.parse(
      JSON.stringify(inputOf(stranger)).replace(ID, (own) =>
        (index += 1) === position ? foreign : own,
      ),
    );
  });

const findsNothing = ({ status, code, rows }) =>
  status === 404 || code === "id_taken" || rows?.length === 0;

test("the table names every route and every command", () => {
  const named = (column) =>
    unique(ENDPOINTS.map((endpoint) => endpoint[column]).filter(Boolean)).sort();
  expect(named(0)).toEqual(unique(routesOf(server.app.router)).sort());
  expect(named(1)).toEqual([...COMMANDS.keys()].sort());
});

test.each(ENDPOINTS)("%s (%s) gives a stranger nothing", async (route, command, inputOf) => {
  const before = await feedsOf(owner);
  const secrets = new Set([...idsIn(before), owner.looseKey]);
  const leaksIn = (value, given = []) =>
    idsIn(value).filter((id) => secrets.has(id) && !given.includes(id));

  const foreign = inputOf(owner);
  for (const input of [foreign, ...mixtures(inputOf)]) {
    const replies = await knock(route, command, input);
    expect(leaksIn(replies, idsIn(input))).toEqual([]);
    if (input === foreign && idsIn(input).length)
      expect(replies.filter((reply) => !findsNothing(reply))).toEqual([]);
  }

  await server.parts.worker.runBackgroundJobs();
  expect(await feedsOf(owner)).toEqual(before);
  expect(leaksIn(await feedsOf(stranger))).toEqual([]);
});

test("another account's cursors open none of its feeds", async () => {
  const cursors = Object.fromEntries(
    Object.entries(await feedsOf(owner)).map(([audience, { cursor }]) => [
      audience,
      cursor.replace(/^\d+/, "0"),
    ]),
  );
  const { feeds, lost } = await stranger.account.create("/sync", { cursors });
  expect(lost).toEqual(Object.keys(cursors));
  expect(feeds).toEqual(await feedsOf(stranger));
});
