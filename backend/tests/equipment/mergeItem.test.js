import { compareWork } from "@tendbook/domain/features/business/workSnapshot.js";
import { makePhoto } from "../../../test/support/files.js";
import { newFirm } from "../../../test/support/firm.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { newHousehold } from "../../../test/support/household.js";
import { listItemRecords } from "../../../test/support/itemRecords.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

/** A furnished furnace as the duplicate, and a second one with `values` that is kept. */
const createDuplicates = async (values) => {
  const furnished = await newFurnishedHome(server);
  const { owner, home, item } = furnished;
  const kept = await owner.create("/items", { propertyId: home.id, name: "Heater", ...values });
  return {
    ...furnished,
    kept,
    merge: () => owner.create(`/items/${item.id}/merge`, { intoId: kept.id }),
  };
};

test("the kept item gets all the duplicate's records, and the duplicate is gone", async () => {
  const { owner, item, kept, manual, merge } = await createDuplicates();
  await owner.delete(`/documents/${manual.id}`);
  const before = await listItemRecords(owner);
  await merge();
  expect(await listItemRecords(owner)).toEqual(before.map((row) => ({ ...row, itemId: kept.id })));
  await owner.get(`/items/${item.id}`).expect(404);
});

test("the duplicate's values fill the kept item's blank fields", async () => {
  const { merge } = await createDuplicates();
  expect(await merge()).toMatchObject({
    name: "Heater",
    category: "hvac",
    model: "59SC5B060",
    installDate: "2020-10-07",
    price: "3200.00",
    currency: "USD",
  });
});

test("conflicting values go into the notes", async () => {
  const { merge } = await createDuplicates({ model: "59SC5", price: "3000", notes: "Loud" });
  expect(await merge()).toMatchObject({
    model: "59SC5",
    price: "3000.00",
    notes: [
      "Loud",
      "",
      "Merged with “Furnace”",
      "Model: 59SC5B060",
      "Price: 3200.00 USD",
      "The key is under the mat",
    ].join("\n"),
  });
});

test("a task that both had remains once, with the entries of both", async () => {
  const { owner, kept, task, merge } = await createDuplicates();
  const { id } = await owner.create("/tasks", {
    itemId: kept.id,
    title: task.title,
    intervalDays: 90,
  });
  await merge();
  expect(await owner.list("/tasks")).toMatchObject([{ id, lastDoneDate: "2026-03-01" }]);
  expect(await owner.list("/trashed-records")).toMatchObject([{ id: task.id }]);
});

test("a link to the duplicate shows the kept item, without its typed name", async () => {
  const { owner, item, merge } = await createDuplicates({ name: "Bought from Uncle Joe" });
  const { url } = await owner.create("/share-links", { itemIds: [item.id] });
  await merge();
  const { text } = await server.anonymous.get(new URL(url).pathname);
  expect(text).toContain("59SC5B060");
  expect(text).not.toContain("Uncle Joe");
});

test("a second cover photo leaves no media key in the notes", async () => {
  const { owner, home } = await newHousehold(server);
  const addItem = async () =>
    owner.create("/items", {
      propertyId: home.id,
      name: "Boiler",
      coverKey: await owner.upload(await makePhoto()),
    });
  const [duplicate, kept] = [await addItem(), await addItem()];
  const merged = await owner.create(`/items/${duplicate.id}/merge`, { intoId: kept.id });
  expect(merged).toMatchObject({ coverKey: kept.coverKey, notes: null });
});

test("a problem with the duplicate names the kept item", async () => {
  const { landlord, tenant, unit, shared, unshared } = await newRental(server);
  await tenant.create("/problems", { unitId: unit.id, itemId: shared.id, description: "Leak" });
  await landlord.create(`/items/${shared.id}/merge`, { intoId: unshared.id });
  expect(await landlord.list("/problems")).toMatchObject([{ itemId: unshared.id }]);
});

describe("a firm's duplicates that both have jobs", () => {
  /** Merges the furnace, on which `job` completed a task, into its like. */
  const mergeWorkedItems = async () => {
    const firm = await newFirm(server);
    const { admin, site, item, jobAt, step } = firm;
    const kept = await admin.create("/items", { propertyId: site.id, name: "Furnace" });
    const addTask = ({ id }) =>
      admin.create("/tasks", { itemId: id, title: "Filter", intervalDays: 90 });
    const [task, keptTask] = [await addTask(item), await addTask(kept)];
    await jobAt("invoiced", { itemIds: [kept.id] });
    const job = await jobAt("in_progress");
    await step(job, "work", { itemId: item.id, summary: "New igniter", taskIds: [task.id] });
    await firm.sign(job);
    for (const name of ["complete", "invoice"]) await step(job, name);
    const invoices = await admin.list("/invoices");
    await admin.create(`/items/${item.id}/merge`, { intoId: kept.id });
    const listEntries = () => admin.list(`/service-records?jobId=${job.id}`);
    return { ...firm, kept, keptTask, job, invoices, listEntries };
  };

  test("merge without a change to their invoices", async () => {
    const { admin, kept, invoices } = await mergeWorkedItems();
    expect(await admin.list("/invoices")).toEqual(invoices);
    expect(await admin.list("/jobs")).toMatchObject(Array(2).fill({ itemIds: [kept.id] }));
  });

  test("keep the duplicate's work in the history when its job is reissued", async () => {
    const { kept, keptTask, job, step, listEntries } = await mergeWorkedItems();
    await step(job, "reissue");
    expect(await listEntries()).toMatchObject([
      { itemId: kept.id, taskId: keptTask.id, summary: "New igniter", cost: "33.00" },
    ]);
  });

  test("show no change after signing on a reissued invoice", async () => {
    const { admin, job, step } = await mergeWorkedItems();
    await step(job, "reissue");
    const { content } = await admin.read(`/invoices/${(await step(job, "invoice")).invoiceId}`);
    expect(compareWork(content.signature.work, content)).toEqual({ added: [], removed: [] });
  });

  test("lose the cost of the duplicate's job when that is cancelled", async () => {
    const { job, step, listEntries } = await mergeWorkedItems();
    await step(job, "cancel");
    expect(await listEntries()).toMatchObject([{ cost: null }]);
  });
});

describe("a merge is refused", () => {
  test("into the item itself", async () => {
    const { owner, item } = await newHousehold(server);
    await owner.post(`/items/${item.id}/merge`, { intoId: item.id }).expect(400, /intoId/);
  });

  test("if the notes would exceed their limit", async () => {
    const { merge } = await createDuplicates({ notes: "x".repeat(10_000) });
    await expect(merge()).rejects.toThrow("merged_notes_too_long");
  });

  test("if one job names both items", async () => {
    const { admin, site, item, jobAt } = await newFirm(server);
    const kept = await admin.create("/items", { propertyId: site.id, name: "Furnace" });
    await jobAt("scheduled", { itemIds: [item.id, kept.id] });
    await admin
      .post(`/items/${item.id}/merge`, { intoId: kept.id })
      .expect(409, /duplicate_on_job/);
  });
});
