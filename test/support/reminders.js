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

/** Sets the server's clock, and runs what it would run in that minute. */
export const tick = ({ parts }, instant) => {
  parts.clock.set(instant);
  return parts.worker.runPeriodicJobs();
};

export const digestsTo = ({ parts }, { user }) =>
  parts.mailer.to(user.email).filter(({ headers }) => headers?.["List-Unsubscribe"]);
