import { newId } from "@tendbook/domain/utils/ids.js";
import { createLocalPush } from "../../dev/standIns/localPush.js";
import { newHousehold } from "./household.js";

/** Parts that hand a server the local PushChannel, and a way to read what it logged for a user. */
export const createPushLog = () => {
  const lines = [];
  return {
    given: { createPush: (parts) => createLocalPush(parts, (line) => lines.push(line)) },
    to: ({ user }) => {
      const start = `Push to ${user.scope}: `;
      return lines.filter((line) => line.startsWith(start)).map((line) => line.slice(start.length));
    },
  };
};

/** On 2027-03-01, a household whose filter is due on 2027-04-07, with a week's lead. */
export const newFilterPlan = async (server, who) => {
  server.parts.clock.set("2027-03-01T12:00:00Z");
  const household = await newHousehold(server, who);
  const addTask = (values) =>
    household.owner.create("/tasks", {
      itemId: household.item.id,
      title: "Replace filter",
      intervalDays: 90,
      leadDays: 7,
      nextDueDate: "2027-04-07",
      ...values,
    });
  return { ...household, addTask, task: await addTask() };
};

/** Stores `count` copies of the account `user`, with its home `scope` and that home's tasks. */
export const cloneHousehold = (store, { user, scope }, count) =>
  store.write([], async (tx) => {
    const original = { users: await tx.find("users", { id: user.id }) };
    for (const table of ["properties", "memberships", "items", "tasks"]) {
      original[table] = await tx.find(table, { scope });
    }
    const ids = Object.values(original).flatMap((rows) => rows.map(({ id }) => id));
    const clones = Array.from({ length: count }, () => {
      let json = JSON.stringify(original).replaceAll(user.email, `${newId()}@example.test`);
      for (const id of ids) json = json.replaceAll(id, newId());
      return JSON.parse(json);
    });
    for (const table of Object.keys(original)) {
      const rows = clones.flatMap((clone) => clone[table]);
      await tx.put(table, rows);
    }
  });

/** Sets the server's clock, and runs what it would run in that minute. */
export const tick = ({ parts }, instant) => {
  parts.clock.set(instant);
  return parts.worker.runPeriodicJobs();
};

export const digestsTo = ({ parts }, { user }) =>
  parts.mailer.to(user.email).filter(({ headers }) => headers?.["List-Unsubscribe"]);
