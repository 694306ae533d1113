import { openSession } from "@tendbook/backend/services/accounts/sessions.js";
import equipment from "./areas/equipment.js";
import { AREAS } from "./areas/index.js";
import maintenance from "./areas/maintenance.js";
import media from "./areas/media.js";
import members from "./areas/members.js";
import properties from "./areas/properties.js";
import { toAccount } from "./support/account.js";
import { exportOf } from "./support/exports.js";
import { letBuilding, PRIVATE } from "./support/letBuilding.js";
import { everythingSyncedTo } from "./support/rental.js";
import { useServer } from "./support/server.js";
import { buildWorld, callRoute } from "./support/world.js";

// A landlord has one of every record. Everyone around one of their units then tries every route
// and command with the landlord's ids, and must learn of no record but those that are meant for them.

const ENDPOINTS = AREAS.flatMap(({ endpoints = [] }) => endpoints);
const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const ROLES = ["tenant", "neighbour", "former tenant", "invitee", "stranger"];
const WHOLE_TOUR_MS = 240_000;

const server = useServer();
let world;
let people;
let landlordsIds;

const idsIn = (value) => [...new Set(JSON.stringify(value).match(ID))].sort();
const landlordsAmong = (value) => idsIn(value).filter((id) => landlordsIds.includes(id));

/** These move on with any change that the account can see. */
const cursorsOf = async (account) =>
  Object.entries((await account.create("/sync")).feeds)
    .map(([audience, { cursor }]) => `${audience} ${cursor}`)
    .sort();

/** What an account gets at one endpoint: the route's reply, and the command's result through /sync. */
const knock = async (account, [route, command], input) => {
  const replies = command ? [await account.push(command, input)] : [];
  if (!route) return replies;
  // A session of its own, since one of the routes signs out.
  const session = toAccount(server.url, await openSession(server.parts, account.user));
  const { status, text } = await callRoute(session, route, input);
  return [...replies, { status, text }];
};

/** Gives `account` a home with one of each record, under the names that a world uses. */
const buildHome = async (account) => {
  const records = {};
  for (const { build } of [media, properties, members, equipment, maintenance]) {
    Object.assign(records, await build({ ...records, account }));
  }
  return records;
};

beforeAll(async () => {
  ({ world, people } = await letBuilding(server, await buildWorld(server)));
  await server.parts.worker.runBackgroundJobs();
  const visitors = Object.values(people).map(({ user }) => user.id);
  landlordsIds = idsIn(await everythingSyncedTo(world.account)).filter(
    (id) => !visitors.includes(id),
  );
}, WHOLE_TOUR_MS);

describe.each(ROLES)("the %s", (role) => {
  const meantFor = () => idsIn(people[role].sees);
  const leaksIn = (value, given) => [
    ...landlordsAmong(value).filter((id) => !idsIn([meantFor(), given]).includes(id)),
    ...(JSON.stringify(value).match(PRIVATE) ?? []),
  ];

  test("syncs exactly the records that are meant for them", async () => {
    const synced = await everythingSyncedTo(people[role]);
    expect(landlordsAmong(synced)).toEqual(meantFor());
    expect(synced).not.toMatch(PRIVATE);
  });

  test("downloads exactly the files that are meant for them", async () => {
    const keys = landlordsAmong((await server.rows("media")).map(({ id }) => id));
    const opened = [];
    for (const key of keys) if ((await people[role].get(`/media/${key}`)).ok) opened.push(key);
    expect(opened).toEqual(keys.filter((key) => meantFor().includes(key)));
  });

  test("exports nothing else", async () => {
    const { entries } = await exportOf(people[role]);
    expect(leaksIn(Object.entries(entries).flat().map(String))).toEqual([]);
  });

  test(
    "learns nothing else, and changes nothing, by any route or command",
    async () => {
      const before = await cursorsOf(world.account);
      const leaks = [];
      for (const endpoint of ENDPOINTS) {
        const input = endpoint[2](world);
        const replies = await knock(people[role], endpoint, input);
        const opened = input.id && replies.some(({ status }) => status < 300) ? input.id : null;
        const found = [
          ...leaksIn(replies, input),
          ...leaksIn(opened),
          ...replies.filter(({ status }) => status >= 500),
        ];
        if (found.length) leaks.push({ endpoint, found });
      }
      expect(leaks).toEqual([]);
      expect(await cursorsOf(world.account)).toEqual(before);
    },
    WHOLE_TOUR_MS,
  );
});

describe("the landlord", () => {
  test("can read each record of the building", async () => {
    const reads = ENDPOINTS.filter(([route]) =>
      /^GET \/(items|units|tenancies|problems|inspections)/.test(route),
    );
    for (const [route, , inputOf] of reads) {
      expect([route, (await callRoute(world.account, route, inputOf(world))).status]).toEqual([
        route,
        200,
      ]);
    }
  });

  test(
    "learns nothing of the tenant's own records, by any route, command, feed or export",
    async () => {
      const own = await buildHome(people.tenant);
      const secrets = idsIn(own).filter((id) => id !== people.tenant.user.id);
      const secretsIn = (value) => idsIn(value).filter((id) => secrets.includes(id));
      const before = await cursorsOf(people.tenant);

      for (const endpoint of ENDPOINTS) {
        const input = endpoint[2]({ ...world, ...own });
        if (!secretsIn(input).length) continue;
        expect([endpoint[0], secretsIn(await knock(world.account, endpoint, input))]).toEqual([
          endpoint[0],
          [],
        ]);
      }
      const { entries } = await exportOf(world.account);
      expect(
        secretsIn([await everythingSyncedTo(world.account), Object.values(entries).map(String)]),
      ).toEqual([]);
      expect(await cursorsOf(people.tenant)).toEqual(before);
    },
    WHOLE_TOUR_MS,
  );
});
