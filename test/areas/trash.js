import { selectId, selectItemId } from "../support/endpointInputs.js";

const build = async ({ account, item }) => {
  const task = await account.create("/tasks", { itemId: item.id, title: "Oil", intervalDays: 9 });
  await account.delete(`/tasks/${task.id}`);
  return { trashedTask: task };
};

const endpoints = [
  ["GET /trashed-records", null, selectItemId],
  ["GET /trashed-records/:id", null, selectId("trashedTask")],
  ["POST /trashed-records/:id/restore", "restoreRecord", selectId("trashedTask")],
  ["POST /trashed-records/:id/purge", "purgeRecord", selectId("trashedTask")],
  ["POST /items/:id/restore", "restoreItem", selectId("item")],
  ["POST /items/:id/purge", "purgeItem", selectId("item")],
];

const screens = { "owner@tendbook.test": ["trash"] };

export default { build, endpoints, screens };
