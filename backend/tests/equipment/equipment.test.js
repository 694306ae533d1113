import { DAY } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { makePhoto } from "../../../test/support/files.js";
import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("household records on %s", (store) => {
  const server = useServer(store);
  let owner, home, item, addCoOwner;
  beforeEach(async () => {
    server.parts.clock.set("2027-01-07T12:00:00Z");
    ({ owner, home, item, addCoOwner } = await newHousehold(server));
  });

  const addItem = (fields) =>
    owner.post("/items", { propertyId: home.id, name: "Dryer", ...fields });
  const addTask = (fields) =>
    owner.create("/tasks", {
      itemId: item.id,
      title: "Replace filter",
      intervalDays: 90,
      ...fields,
    });
  const done = (task, date, { by = owner, id } = {}) =>
    by.create("/service-records", { id, itemId: item.id, taskId: task.id, date, summary: "Done" });
  const dueOf = async ({ id }) => (await owner.read(`/tasks/${id}`)).nextDueDate;

  test("an item comes back as it was meant", async () => {
    const { body } = await addItem({
      type: "dryer",
      model: " W1 ",
      serial: "",
      price: "1.000,45",
      installDate: "2020-10-07",
    });
    expect(body).toMatchObject({
      category: "appliance",
      model: "W1",
      serial: null,
      price: "1000.45",
      currency: "USD",
      installDate: "2020-10-07",
    });
    expect(await owner.read(`/items/${body.id}`)).toEqual(body);
  });

  test.each([
    { name: " " },
    { name: "x".repeat(81) },
    { name: "a\0b" },
    { name: "\ud83d" },
    { serial: "1".repeat(41) },
    { installDate: "2027-02-30" },
    { installDate: "0202-09-30" },
    { price: "free" },
    { category: "boat" },
    { propertyId: "1" },
  ])("%j is refused by the field's name", async (fields) => {
    const { status, body } = await addItem(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fields)]);
  });

  test.each([
    { intervalDays: 0 },
    { intervalDays: 3651 },
    { intervalDays: 1.5 },
    { intervalDays: null },
    { leadDays: 61 },
  ])("a task with %j is refused", (fields) =>
    expect(addTask(fields)).rejects.toThrow(new RegExp(`400.*"${Object.keys(fields)}"`)),
  );

  test("a warranty cannot end before it starts, by an edit either", async () => {
    const { id } = await owner.create("/warranties", {
      itemId: item.id,
      startDate: "2024-01-15",
      endDate: "2024-01-15",
    });
    expect((await owner.patch(`/warranties/${id}`, { startDate: "2025-01-01" })).status).toBe(400);
    expect(await owner.update(`/warranties/${id}`, { lifetime: true })).toMatchObject({
      endDate: null,
    });
  });

  test("a list comes in pages", async () => {
    await Promise.all([addItem(), addItem()]);
    const first = await owner.read(`/items?propertyId=${home.id}&limit=2`);
    const second = await owner.read(`/items?propertyId=${home.id}&limit=2&after=${first.next}`);
    expect([...first.rows, ...second.rows]).toEqual(await owner.list("/items"));
    expect([first.rows.length, second.rows.length, second.next]).toEqual([2, 1, null]);
  });

  test("a task done by two people has two records, and a replayed request makes one", async () => {
    const task = await addTask({ nextDueDate: "2027-04-01" });
    const [partner, id] = [await addCoOwner(), newId()];
    await Promise.all([
      done(task, "2027-01-07", { id }),
      done(task, "2027-01-07", { id }),
      done(task, "2027-01-07", { by: partner }),
    ]);
    expect(await owner.list(`/service-records?itemId=${item.id}`)).toHaveLength(2);
    expect(await dueOf(task)).toBe("2027-04-07");
  });

  test("the due date follows the log as entries are added, edited and deleted", async () => {
    const task = await addTask();
    const latest = await done(task, "2027-03-31");
    const earlier = await done(task, "2026-12-01");
    expect(await dueOf(task)).toBe("2027-06-29");
    await owner.delete(`/service-records/${latest.id}`);
    expect(await dueOf(task)).toBe("2027-03-01");
    await owner.update(`/service-records/${earlier.id}`, { date: "2026-12-02" });
    expect(await dueOf(task)).toBe("2027-03-02");
  });

  test("a task that is put on the calendar keeps its due date", async () => {
    const task = await addTask({ nextDueDate: "2026-04-01" });
    for (const date of ["2026-04-20", "2026-08-10", "2026-12-20"]) await done(task, date);
    await owner.update(`/tasks/${task.id}`, { intervalMonths: 12 });
    expect(await dueOf(task)).toBe("2027-03-20");
  });

  test("a task keeps one interval when an older edit of the other arrives", async () => {
    const { id } = await addTask();
    server.parts.clock.advance(DAY);
    await owner.update(`/tasks/${id}`, { intervalDays: 30 });
    const edit = { input: { id, intervalMonths: 12 }, seen: { intervalMonths: null } };
    const operations = [{ ...edit, id: newId(), name: "editTask", editedAt: 0 }];
    await owner.create("/sync", { operations, sentAt: DAY });

    const task = await owner.read(`/tasks/${id}`);
    expect(task).toMatchObject({ intervalDays: 30, intervalMonths: null });
  });

  test("a skip claims no work, and two skips of one turn are one", async () => {
    const task = await addTask({ intervalDays: 30, nextDueDate: "2026-10-01" });
    await owner.create(`/tasks/${task.id}/skip`, { dueDate: "2026-10-01" });
    await owner.create(`/tasks/${task.id}/skip`, { dueDate: "2026-10-01" });
    expect(await dueOf(task)).toBe("2027-02-06");
    expect(await owner.list("/service-records")).toEqual([]);
  });

  test("history outlives its task, and work on a task deleted meanwhile is kept", async () => {
    const task = await addTask();
    await done(task, "2027-01-01");
    await owner.delete(`/tasks/${task.id}`);
    await done(task, "2027-01-07");
    expect(await owner.list("/service-records")).toMatchObject([
      { taskId: null },
      { taskId: null },
    ]);
  });

  test("an amount keeps its currency when the property's changes", async () => {
    await owner.update(`/items/${item.id}`, { price: 10 });
    await owner.update(`/properties/${home.id}`, { currency: "eur" });
    expect((await owner.update(`/items/${item.id}`, { room: "Attic" })).currency).toBe("USD");
    expect((await addItem({ price: 10 })).body.currency).toBe("EUR");
  });

  test("a deleted item can be restored for 30 days, then goes for good with its files", async () => {
    const mediaKey = await owner.upload(await makePhoto());
    await owner.create("/documents", { itemId: item.id, type: "photo", mediaKey });
    const [file] = await server.rows("media", { id: mediaKey });
    const trashFor = async (days) => {
      await owner.delete(`/items/${item.id}`);
      expect(await owner.list("/items")).toEqual([]);
      server.parts.clock.advance(days * DAY);
      await server.parts.worker.runPeriodicJobs();
      return (await owner.post(`/items/${item.id}/restore`)).status;
    };

    expect(await trashFor(29)).toBe(200);
    expect((await owner.get(`/media/${mediaKey}`)).status).toBe(200);
    expect(await trashFor(31)).toBe(404);
    expect(await server.rows("documents", { itemId: item.id })).toEqual([]);
    await expect(server.parts.media.read(file.storedAs)).rejects.toMatchObject({ code: "ENOENT" });
    expect((await addItem({ id: item.id })).status).toBe(409);
  });

  test("a property is deleted only once it is empty", async () => {
    expect((await owner.delete(`/properties/${home.id}`)).body.code).toBe("property_not_empty");
    await owner.delete(`/items/${item.id}`);
    await owner.post(`/items/${item.id}/purge`);
    expect((await owner.delete(`/properties/${home.id}`)).status).toBe(204);
    expect(await owner.list("/properties")).toEqual([]);
  });

  test.each([
    ["editService", { cost: "1" }],
    ["addServicePhoto", { mediaKey: newId() }],
    ["removeServicePhoto", { mediaKey: newId() }],
  ])("%s rejects the service record of a job", async (command, input) => {
    const { admin, jobAt } = await newFirm(server);
    const job = await jobAt("invoiced");
    const [{ id }] = await admin.list(`/service-records?jobId=${job.id}`);
    expect(await admin.push(command, { id, ...input })).toMatchObject({
      reason: "read_only",
    });
  });
});
