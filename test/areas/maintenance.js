import { selectId, selectItemId } from "../support/endpointInputs.js";

const date = "2027-01-07";

const build = async ({ account: { create }, item: { id: itemId } }) => ({
  task: await create("/tasks", { itemId, title: "Replace filter", intervalDays: 90 }),
  entry: await create("/service-records", { itemId, date, summary: "New igniter" }),
});

const endpoints = [
  ["GET /tasks", null, selectItemId],
  ["GET /tasks/:id", null, selectId("task")],
  ["POST /tasks", "addTask", ({ item }) => ({ itemId: item.id, title: "Oil", intervalDays: 30 })],
  ["PATCH /tasks/:id", "editTask", selectId("task")],
  ["POST /tasks/:id/stock", "markTaskStocked", ({ task }) => ({ id: task.id, stocked: true })],
  ["POST /tasks/:id/skip", "skipTask", selectId("task")],
  [
    "POST /tasks/accept-suggestion",
    "acceptSuggestion",
    ({ item }) => ({ itemId: item.id, suggestionKey: "checkUp" }),
  ],
  ["DELETE /tasks/:id", "deleteTask", selectId("task")],
  ["GET /service-records", null, selectItemId],
  ["GET /service-records/:id", null, selectId("entry")],
  [
    "POST /service-records",
    "logService",
    ({ item, task, looseKey }) => ({
      itemId: item.id,
      taskId: task.id,
      photoKeys: [looseKey],
      date,
      summary: "Done",
    }),
  ],
  ["PATCH /service-records/:id", "editService", selectId("entry")],
  [
    "POST /service-records/:id/add-photo",
    "addServicePhoto",
    ({ entry, mediaKey }) => ({ id: entry.id, mediaKey }),
  ],
  [
    "POST /service-records/:id/remove-photo",
    "removeServicePhoto",
    ({ entry, mediaKey }) => ({ id: entry.id, mediaKey }),
  ],
  [
    "POST /service-records/:id/move",
    "moveService",
    ({ entry, wornItem }) => ({ id: entry.id, itemId: wornItem.id }),
  ],
  ["POST /service-records/:id/undo", "undoService", selectId("entry")],
  ["DELETE /service-records/:id", "deleteService", selectId("entry")],
];

const screens = {
  "owner@tendbook.test": [
    "tasks",
    "shopping-list",
    "year",
    "edit/task?propertyId={properties}",
    "edit/document?propertyId={properties}",
    "items/{items:Water heater}/plan",
    "tasks/{tasks}",
    "edit/task?id={tasks}",
    "history/{serviceRecords}",
    "edit/entry?taskId={tasks}",
  ],
};

export default { build, endpoints, screens };
