// An account has one of every record. A member of each role then tries every command on them.
import { readSnapshot } from "@tendbook/backend/database/reader.js";
import { writeRecords } from "@tendbook/backend/sync/unitOfWork.js";
import { ROLES } from "@tendbook/domain/access/roles.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { COMMANDS, runCommand } from "@tendbook/domain/commands/run.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { AREAS } from "../areas/index.js";
import { exportOf } from "../support/exports.js";
import { useServer } from "../support/server.js";
import { buildWorld, callRoute } from "../support/world.js";

ROLES.addedRole = { scopeType: "property" };

const MEMBERS = {
  ...Object.fromEntries(
    Object.keys(ROLES).map((role) => [
      role,
      { role, capabilities: ROLES[role].capabilities ?? [] },
    ]),
  ),
  seller: { role: "owner", readOnly: true, capabilities: ["readAll", "export", "printHandbook"] },
};

/** Where a rule about the row itself, not the command's capability, decides the outcome. */
const EXCEPTIONS = {
  // A maintainer changes only their own entries.
  editService: { maintainer: "denied" },
  addServicePhoto: { maintainer: "denied" },
  removeServicePhoto: { maintainer: "denied" },
  // Only its author undoes an entry.
  undoService: { owner: "denied", maintainer: "denied" },
  // A tenant does not act for the landlord.
  withdrawProblem: { tenant: "denied" },
  editInspection: { tenant: "denied" },
  signInspection: { tenant: "denied" },
  // A landlord does not act for the tenant.
  addTenantPhoto: { tenant: "done" },
  removeTenantPhoto: { tenant: "done" },
  // Only its reporter adds a photo to a problem.
  addProblemPhoto: { owner: "denied", tenant: "denied" },
  // A tenant does not see the landlord's own problem.
  replyToProblem: { tenant: "denied" },
  setProblemUrgency: { tenant: "denied" },
  reopenProblem: { tenant: "denied" },
  // Voiding an invoice takes "administer".
  reissueJob: { technician: "denied" },
  // A link is in its maker's scope, but any owner of its items may revoke it.
  revokeShareLink: { owner: "done" },
};

const DENIAL_CODES = ["not_found", "read_only", "admins_only", "id_taken", "not_sold"];

const ENDPOINTS = AREAS.flatMap(({ endpoints = [] }) => endpoints);

const server = useServer();
let world;
let worldRows;

beforeAll(async () => {
  world = await buildWorld(server);
  await server.parts.worker.runBackgroundJobs();
  const { feeds } = await world.account.create("/sync");
  worldRows = Object.values(feeds).flatMap(({ rows }) => Object.values(rows).flat());
});

const findRowsNamedIn = (value) => {
  const text = JSON.stringify(value);
  return worldRows.filter(({ id }) => text.includes(id));
};

/** Returns a new account that holds `role` wherever the world has a place for it, in `scopes`. */
const addMember = async ({ role, readOnly }) => {
  const account = await server.signIn();
  const { scopeType } = ROLES[role];
  const places = {
    property: [world.home, world.building, world.rentedHome],
    unit: [world.unit],
    business: [world.business],
  }[scopeType];
  const values = {
    userId: account.user.id,
    inviteEmail: account.user.email,
    status: "active",
    role,
    readOnly,
    scopeType,
    scopeName: "Place",
    tenancyId: scopeType === "unit" ? world.tenancy.id : null,
  };
  const memberships = places.map(({ id: scopeId, scope }) => ({
    ...values,
    id: newId(),
    scope,
    scopeId,
  }));
  await writeRecords(server.parts, [], (ctx) =>
    memberships.map((row) => insert(ctx, "memberships", row)),
  );
  return { ...account, scopes: places.map(({ scope }) => scope) };
};

/** Runs a command as the server does, and commits nothing. Returns "done", "denied" or a code. */
const tryCommand = ({ user }, name, input) =>
  readSnapshot(server.parts.store, async (db) => {
    const now = server.parts.clock.now();
    try {
      await runCommand(db, { name, input }, { user, now, receivedAt: now, onServer: true });
      return "done";
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return DENIAL_CODES.includes(error.code) ? "denied" : error.reason;
    }
  });

test.each(Object.keys(MEMBERS))(
  "a member who is %s meets every command as its capability says, apart from EXCEPTIONS",
  async (memberName) => {
    const member = await addMember(MEMBERS[memberName]);
    const mismatches = [];
    for (const [, name, buildInput] of ENDPOINTS.filter(([, command]) => command)) {
      const input = buildInput(world);
      const scopes = findRowsNamedIn(input).map(({ scope }) => scope);
      if (!scopes.length) continue;
      const isGranted =
        MEMBERS[memberName].capabilities.includes(COMMANDS.get(name).capability) &&
        scopes.every((scope) => member.scopes.includes(scope));
      const expected =
        EXCEPTIONS[name]?.[memberName] ??
        (isGranted ? await tryCommand(world.account, name, input) : "denied");
      const actual = await tryCommand(member, name, input);
      if (actual !== expected) mismatches.push(`${name}: expected ${expected}, got ${actual}`);
    }
    expect(mismatches).toEqual([]);
  },
);

/** Calls each route that runs no command and names a row, and returns the replies that succeed. */
const callOtherRoutes = async (account, filterRoute) => {
  const replies = [];
  for (const [route, command, buildInput] of ENDPOINTS) {
    const input = buildInput(world);
    if (command || !filterRoute(route) || !findRowsNamedIn(input).length) continue;
    const { ok, body } = await callRoute(account, route, input);
    if (ok) replies.push({ route, body });
  }
  return replies;
};

test.each(["viewer", "maintainer", "seller"])(
  "a member who is %s is refused every write that is no command",
  async (memberName) => {
    const member = await addMember(MEMBERS[memberName]);
    // A handbook's or an inventory's POST only prints.
    const isWrite = (route) => !route.startsWith("GET") && !/(handbook|inventory)$/.test(route);
    expect(await callOtherRoutes(member, isWrite)).toEqual([]);
  },
);

describe("a role that is added to ROLES with nothing else", () => {
  let member;

  beforeAll(async () => {
    member = await addMember(MEMBERS.addedRole);
  });

  test("syncs only its user and its memberships", async () => {
    const { feeds } = await member.create("/sync");
    expect(Object.keys(feeds)).toEqual([member.user.scope]);
    expect(Object.keys(feeds[member.user.scope].rows).sort()).toEqual(["memberships", "users"]);
  });

  test("gets nothing else from any route", async () => {
    const replies = await callOtherRoutes(member, (route) => route !== "GET /memberships");
    expect(replies.filter(({ body }) => body.rows?.length !== 0)).toEqual([]);
  });

  test("exports only its user and its memberships", async () => {
    const names = Object.keys((await exportOf(member)).entries).filter((name) =>
      name.startsWith("json/"),
    );
    expect(names.sort()).toEqual(["json/memberships.json", "json/users.json"]);
  });
});
