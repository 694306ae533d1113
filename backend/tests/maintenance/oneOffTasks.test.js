import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres");

const createTask = async (values = { oneOff: true, nextDueDate: "2026-11-01" }) => {
  const { owner, item } = await newHousehold(server);
  const task = await owner.create("/tasks", { itemId: item.id, title: "Seal the duct", ...values });
  const logWork = () =>
    owner.create("/service-records", {
      itemId: item.id,
      taskId: task.id,
      date: "2026-10-20",
      summary: "Sealed",
    });
  return { owner, item, path: `/tasks/${task.id}`, logWork };
};

test("a one-off task needs a due date", async () => {
  await expect(createTask({ oneOff: true })).rejects.toThrow(/400.*nextDueDate/);
});

test("a one-off task takes no interval", async () => {
  const values = { oneOff: true, intervalDays: 30, nextDueDate: "2026-11-01" };
  await expect(createTask(values)).rejects.toThrow(/400.*oneOff/);
});

test("logging its work completes it", async () => {
  const { owner, path, logWork } = await createTask();
  await logWork();
  expect(await owner.read(path)).toMatchObject({ active: false, lastDoneDate: "2026-10-20" });
});

test("deleting that entry opens it again", async () => {
  const { owner, path, logWork } = await createTask();
  await owner.delete(`/service-records/${(await logWork()).id}`).expect(204);
  expect(await owner.read(path)).toMatchObject({ active: true, nextDueDate: "2026-11-01" });
});

test("a new due date opens it again", async () => {
  const { owner, path, logWork } = await createTask();
  await logWork();
  expect(await owner.update(path, { nextDueDate: "2027-02-01" })).toMatchObject({
    active: true,
    nextDueDate: "2027-02-01",
  });
});

test("a new title leaves it completed", async () => {
  const { owner, path, logWork } = await createTask();
  await logWork();
  expect(await owner.update(path, { title: "Tape the duct" })).toMatchObject({ active: false });
});

test("with an interval, it repeats from the day that it was done", async () => {
  const { owner, path, logWork } = await createTask();
  await logWork();
  expect(await owner.update(path, { intervalDays: 30 })).toMatchObject({
    active: true,
    nextDueDate: "2026-11-19",
  });
});

test("a repeating task that is made one-off is due once more", async () => {
  const { owner, path, logWork } = await createTask({ intervalDays: 30 });
  await logWork();
  expect(await owner.update(path, { oneOff: true })).toMatchObject({
    active: true,
    intervalDays: null,
    nextDueDate: "2026-11-19",
  });
});

test("it cannot be skipped", async () => {
  const { owner, path } = await createTask();
  await expect(owner.create(`${path}/skip`)).rejects.toThrow("one_off_skipped");
});

test("an item's successor does not inherit it", async () => {
  const { owner, item } = await createTask();
  const successor = await owner.create(`/items/${item.id}/replace`, {});
  expect(await owner.list(`/tasks?itemId=${successor.id}`)).toEqual([]);
});
