import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const createStockedTask = async () => {
  const { owner, item } = await newHousehold(server);
  const { id: taskId } = await owner.create("/tasks", {
    itemId: item.id,
    title: "Replace filter",
    intervalDays: 90,
  });
  const logWork = (date) =>
    owner.create("/service-records", { itemId: item.id, taskId, date, summary: "Done" });
  await logWork("2026-03-01");
  await owner.create(`/tasks/${taskId}/stock`, { stocked: true });
  return { owner, logWork, path: `/tasks/${taskId}` };
};

test("doing a task uses up its supplies", async () => {
  const { owner, logWork, path } = await createStockedTask();
  await logWork("2026-06-01");
  expect((await owner.read(path)).stocked).toBe(false);
});

test("logging earlier work leaves a task's supplies bought", async () => {
  const { owner, logWork, path } = await createStockedTask();
  await logWork("2025-12-01");
  expect((await owner.read(path)).stocked).toBe(true);
});

test("skipping a task leaves its supplies bought", async () => {
  const { owner, path } = await createStockedTask();
  expect((await owner.create(`${path}/skip`)).stocked).toBe(true);
});
