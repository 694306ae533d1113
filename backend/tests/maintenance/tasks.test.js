import { getSuggestionTitle } from "@tendbook/domain/features/equipment/catalog/taskTitles.js";
import { openDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo, zip } from "../../../test/support/exports.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

beforeEach(() => server.parts.clock.set("2027-01-09T12:00:00Z"));

describe("a 365-day task that was done on January 9 and then rescheduled", () => {
  const createTask = async () => {
    const { owner, item } = await newHousehold(server);
    const task = await owner.create("/tasks", {
      itemId: item.id,
      title: "Flush",
      intervalDays: 365,
    });
    const entry = await owner.create("/service-records", {
      itemId: item.id,
      taskId: task.id,
      date: "2027-01-09",
      summary: "Flushed",
    });
    const path = `/tasks/${task.id}`;
    await owner.update(path, { nextDueDate: "2028-02-01" });
    return { owner, path, entry };
  };

  test.each([
    [{ intervalDays: 30 }, "2027-02-08"],
    [{ intervalMonths: 1 }, "2027-02-09"],
    [{ intervalDays: 370 }, "2028-02-01"],
    [{ intervalDays: 730 }, "2029-01-08"],
    [{ intervalDays: 30, nextDueDate: "2027-03-01" }, "2027-03-01"],
    [{ intervalDays: 365, title: "Flush tank" }, "2028-02-01"],
  ])("edited with %j is due on %s", async (changes, nextDueDate) => {
    const { owner, path } = await createTask();
    expect(await owner.update(path, changes)).toMatchObject({ nextDueDate });
  });

  test("follows its entry again once the interval is shortened", async () => {
    const { owner, path, entry } = await createTask();
    await owner.update(path, { intervalDays: 30 });
    await owner.update(`/service-records/${entry.id}`, { date: "2027-01-02" });
    expect(await owner.read(path)).toMatchObject({ nextDueDate: "2027-02-01" });
  });
});

describe("a paused task stays paused", () => {
  const createPlan = async () => {
    const household = await newHousehold(server);
    const { owner, item } = household;
    const addTask = (title) => owner.create("/tasks", { itemId: item.id, title, intervalDays: 90 });
    await addTask("Running");
    await owner.update(`/tasks/${(await addTask("Paused")).id}`, { active: false });
    const listActiveTitles = async ({ id }) =>
      (await owner.list(`/tasks?itemId=${id}`))
        .filter(({ active }) => active)
        .map(({ title }) => title);
    return { ...household, listActiveTitles };
  };

  test("on the item's successor", async () => {
    const { owner, item, listActiveTitles } = await createPlan();
    const successor = await owner.create(`/items/${item.id}/replace`);
    expect(await listActiveTitles(successor)).toEqual(["Running"]);
  });

  test("when its item is replaced and reinstated", async () => {
    const { owner, item, listActiveTitles } = await createPlan();
    await owner.create(`/items/${item.id}/replace`);
    await owner.create(`/items/${item.id}/reinstate`);
    expect(await listActiveTitles(item)).toEqual(["Running"]);
  });

  test("for the home's buyer", async () => {
    const { buyer } = await sellHome(server, await createPlan(), { extras: ["costs"] });
    const activeTasks = (await buyer.list("/tasks")).filter(({ active }) => active);
    expect(activeTasks).toMatchObject([{ title: "Running" }]);
  });

  test("when it is restored from an export that has only `active`", async () => {
    const { entries, rows } = await exportOf((await createPlan()).owner);
    const tasks = rows("tasks").map(({ paused, ...task }) => task);
    const other = await server.signIn();
    await restoreTo(other, await zip({ ...entries, "json/tasks.json": JSON.stringify(tasks) }));
    const pausedTasks = (await other.list("/tasks")).filter(({ paused }) => paused);
    expect(pausedTasks).toMatchObject([{ title: "Paused" }]);
  });

  test("in a copy from a sold home", async () => {
    const seller = await createPlan();
    const { owner, item, listActiveTitles } = seller;
    await sellHome(server, seller);
    const newHome = await owner.create("/properties", { name: "Birch Lane" });
    const copy = await owner.create(`/items/${item.id}/copy`, { propertyId: newHome.id });
    expect(await listActiveTitles(copy)).toEqual(["Running"]);
  });
});

describe("a suggestion", () => {
  const createSuggestion = async () => {
    const { owner, item } = await newHousehold(server);
    const suggestion = { itemId: item.id, suggestionKey: "replaceFilter" };
    const accept = (values) =>
      owner.create("/tasks/accept-suggestion", { ...suggestion, ...values });
    return { owner, item, suggestion, accept };
  };

  test("becomes a task with the catalog's title and interval", async () => {
    const { accept } = await createSuggestion();
    expect(await accept()).toMatchObject({
      title: "Replace filter",
      leadDays: 7,
      nextDueDate: "2027-04-09",
    });
  });

  test("keeps its adjustments when it is accepted again", async () => {
    const { owner, accept } = await createSuggestion();
    await accept({ title: "Swap the MERV 11", intervalDays: 60 });
    await accept({ title: "Replace filter" });
    expect(await owner.list("/tasks")).toMatchObject([
      { title: "Swap the MERV 11", intervalDays: 60 },
    ]);
  });

  test("is recognized by its title in another language", async () => {
    const { owner, item, accept } = await createSuggestion();
    const title = getSuggestionTitle("replaceFilter", "ar");
    const task = await owner.create("/tasks", { itemId: item.id, title, intervalDays: 90 });
    expect(await accept()).toMatchObject({ id: task.id, title });
  });

  test("can be accepted again after its task was deleted", async () => {
    const { owner, accept } = await createSuggestion();
    await owner.delete(`/tasks/${(await accept()).id}`);
    await accept();
    expect(await owner.list("/tasks")).toHaveLength(1);
  });

  test("that two offline devices accept is one task, with the work of both", async () => {
    const { owner, item, suggestion } = await createSuggestion();
    const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
    for (const device of [phone, tablet]) await device.sync();
    await phone.run("acceptSuggestion", suggestion);
    await tablet.run("acceptSuggestion", { ...suggestion, intervalDays: 60 });
    const [{ id: taskId }] = tablet.view.find("tasks");
    await tablet.run("logService", {
      itemId: item.id,
      taskId,
      date: "2027-01-09",
      summary: "Done",
    });
    for (const device of [phone, tablet]) await device.sync();
    expect(await owner.list("/tasks")).toMatchObject([
      { intervalDays: 60, lastDoneDate: "2027-01-09", nextDueDate: "2027-03-10" },
    ]);
  });
});
