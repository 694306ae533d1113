import { findVisible, readAs } from "@tendbook/backend/services/records/lists.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { buildWorld } from "../support/world.js";

/** Returns the rows, by table, that a device of `user` should hold. They are read from the tables. */
export const loadServerRecords = (server, user) =>
  readAs(server.parts, user, async (ctx) => {
    const records = {};
    for (const table of listTables()) {
      records[table] = [];
      for (const row of await findVisible(ctx, table, {})) {
        if (!(await ENTITIES[table].isArchived?.(ctx.db, row))) records[table].push(row);
      }
    }
    return records;
  });

/** Returns the rows that a device shows, in the form of `loadServerRecords`. */
export const readDeviceRecords = ({ view }) =>
  Object.fromEntries(
    listTables().map((table) => [table, sortedBy(view.find(table), ({ id }) => id)]),
  );

/** Returns one of every record, with a failed mail, and a partner who shares every workspace. */
export const buildSharedWorld = async (server) => {
  const world = await buildWorld(server);
  const { account, home, building, business, membership } = world;
  const partner = await server.signIn();
  await account.admit(partner, {
    scopeType: "property",
    scopeIds: [home.id, building.id, world.rentedHome.id],
    role: "owner",
  });
  await account.admit(partner, { scopeType: "business", scopeId: business.id, role: "admin" });
  const { mailer, worker } = server.parts;
  await worker.runBackgroundJobs();
  mailer.refusal = "550 No such user";
  await account.create(`/memberships/${membership.id}/resend`);
  await worker.runBackgroundJobs();
  mailer.refusal = null;
  const [failedMail] = await server.rows("mails", { scope: home.scope, status: "failed" });
  return { ...world, partner, failedMail };
};
