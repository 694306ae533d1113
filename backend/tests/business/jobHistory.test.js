import { plusDays } from "@tendbook/domain/utils/dates.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("a completed job's service records, on %s", (store) => {
  const server = useServer(store);

  test("share its total between the equipment, to the cent", async () => {
    const { admin, site, item, jobAt } = await newFirm(server, {
      business: { taxRate: 0, currency: "EUR" },
    });
    const add = async (name) => (await admin.create("/items", { propertyId: site.id, name })).id;
    const itemIds = [item.id, await add("Boiler"), await add("Pump")];
    const job = await jobAt("invoiced", {
      itemIds,
      lines: [{ ...IGNITER, quantity: 1, unitPrice: 100 }],
    });
    const records = await admin.list(`/service-records?jobId=${job.id}`);
    expect(records.map(({ cost, currency }) => `${cost} ${currency}`).sort()).toEqual([
      "33.33 EUR",
      "33.33 EUR",
      "33.34 EUR",
    ]);
  });

  test("move on the tasks that were done, and back one that is unticked", async () => {
    const { admin, item, jobAt, step } = await newFirm(server);
    const plan = (title, intervalDays) =>
      admin.create("/tasks", { itemId: item.id, title, intervalDays, nextDueDate: "2020-01-01" });
    const [tune, filter] = [await plan("Tune-up", 365), await plan("Filter", 90)];
    const dueOf = async ({ id }) => (await admin.read(`/tasks/${id}`)).nextDueDate;
    const job = await jobAt("signed");
    await step(job, "work", {
      itemId: item.id,
      summary: "Serviced",
      taskIds: [tune.id, filter.id],
    });
    expect(await dueOf(tune)).toBe("2020-01-01");

    const { completedDate } = await step(job, "complete");
    expect(await dueOf(tune)).toBe(plusDays(completedDate, 365));
    expect(await dueOf(filter)).toBe(plusDays(completedDate, 90));

    await step(job, "work", { itemId: item.id, taskIds: [filter.id] });
    expect(await dueOf(tune)).toBe("2020-01-01");
    expect(await admin.list(`/service-records?itemId=${item.id}`)).toMatchObject([
      { summary: "Serviced", taskId: filter.id, cost: "33.00", provider: "Harbor Heating" },
    ]);
  });

  test("hold no internal note, and neither does the invoice", async () => {
    const { admin, item, jobAt, step } = await newFirm(server, {
      customer: { notes: "Secret gate code" },
    });
    const job = await jobAt("signed", { notes: "Cracked igniter" });
    await admin.create("/job-notes", { jobId: job.id, text: "Secret discount", internal: true });
    await step(job, "complete");
    const { invoiceId } = await step(job, "invoice");
    for (const path of [`/invoices/${invoiceId}`, `/service-records?itemId=${item.id}`]) {
      const text = JSON.stringify(await admin.read(path));
      expect(text).toContain("Cracked igniter");
      expect(text).not.toContain("Secret");
    }
  });

  test("take a note that arrives after the invoice", async () => {
    const { admin, item, jobAt } = await newFirm(server);
    await admin.create("/job-notes", { jobId: (await jobAt("invoiced")).id, text: "Dictated" });
    expect(await admin.list(`/service-records?itemId=${item.id}`)).toMatchObject([
      { notes: "Dictated", cost: "33.00" },
    ]);
  });

  test("stay when the job is cancelled, without their cost", async () => {
    const { admin, item, jobAt, step } = await newFirm(server);
    await step(await jobAt("invoiced"), "cancel");
    expect(await admin.list(`/service-records?itemId=${item.id}`)).toMatchObject([
      { summary: "No heat", cost: null },
    ]);
  });

  test("lose a note that is made internal after the job is cancelled", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("completed");
    const note = await admin.create("/job-notes", { jobId: job.id, text: "Gate code 1234" });
    await step(job, "cancel");
    await admin.update(`/job-notes/${note.id}`, { internal: true });
    expect(await admin.list("/service-records")).toMatchObject([{ notes: null }]);
  });

  test("can lose a note again that was made public after the invoice", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("completed");
    const note = await admin.create("/job-notes", { jobId: job.id, text: "Dog", internal: true });
    await step(job, "invoice");
    await admin.update(`/job-notes/${note.id}`, { internal: false });
    await admin.update(`/job-notes/${note.id}`, { internal: true });
    expect(await admin.list("/service-records")).toMatchObject([{ notes: null }]);
  });
});
