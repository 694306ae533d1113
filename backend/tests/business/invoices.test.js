import { invoiceNumber } from "@tendbook/domain/features/business/invoice.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { toAccount } from "../../../test/support/account.js";
import { openDevice } from "../../../test/support/device.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { startServer, STORES, useServer } from "../../../test/support/server.js";
import { openPostgresStore } from "../../database/postgresStore.js";

describe.each(STORES)("an invoice, on %s", (store) => {
  const server = useServer(store);

  test("freezes its job, and stays as issued whatever changes around it", async () => {
    const { admin, business, customer, jobAt } = await newFirm(server);
    const mediaKey = await admin.upload(await makePhoto());
    const job = await jobAt("invoiced", { notes: "Cracked", photoKeys: [mediaKey] });
    const [note] = await admin.list(`/job-notes?jobId=${job.id}`);
    const issued = await admin.read(`/invoices/${job.invoiceId}`);
    const [line] = await admin.list(`/job-lines?jobId=${job.id}`);
    const attempts = [
      admin.patch(`/job-lines/${line.id}`, { quantity: 3 }),
      admin.delete(`/job-lines/${line.id}`),
      admin.post("/job-lines", { ...IGNITER, jobId: job.id }),
      admin.patch(`/jobs/${job.id}`, { taxRate: 0 }),
      admin.patch(`/jobs/${job.id}`, { itemIds: [] }),
      admin.delete(`/job-notes/${note.id}`),
      admin.post(`/jobs/${job.id}/remove-photo`, { mediaKey }),
    ];
    expect(await Promise.all(attempts.map(verdictOf))).toEqual(Array(7).fill("409 job_invoiced"));

    await admin.update(`/businesses/${business.id}`, { name: "New name", taxRate: "0.5" });
    await admin.update(`/customers/${customer.id}`, { name: "Someone else" });
    expect((await admin.update(`/jobs/${job.id}`, { notes: "Rang back" })).total).toBe("33.00");
    expect(await admin.read(`/invoices/${job.invoiceId}`)).toEqual(issued);
  });

  test.each([[["reissue"]], [["cancel", "reissue"]]])(
    "is voided by %j, and nothing is lost or doubled",
    async (steps) => {
      const { admin, item, jobAt, sign, step } = await newFirm(server);
      const kept = { notes: "Cracked igniter", photoKeys: [await admin.upload(await makePhoto())] };
      const job = await jobAt("invoiced", kept);
      for (const name of steps) await step(job, name);
      await admin.create("/job-lines", { ...IGNITER, jobId: job.id });
      await sign(job);

      expect(await step(job, "invoice")).toMatchObject({
        ...kept,
        invoiceNumber: "INV-0002",
        total: "66.00",
      });
      expect(await admin.read(`/invoices/${job.invoiceId}`)).toMatchObject({
        number: "INV-0001",
        voidedAt: expect.any(String),
        content: { totals: { total: "33.00" } },
      });
      expect(await admin.list(`/service-records?itemId=${item.id}`)).toMatchObject([
        { ...kept, cost: "66.00" },
      ]);
    },
  );

  test("is spared by a late request to void the one before it", async () => {
    const { jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    await step(job, "reissue", { invoiceNumber: "INV-0001" });
    const second = await step(job, "invoice");
    expect(await step(job, "reissue", { invoiceNumber: "INV-0001" })).toEqual(second);
  });

  test("takes its number from a counter that an operator can raise", async () => {
    const { business, jobAt } = await newFirm(server);
    const [row] = await server.rows("businesses", { id: business.id });
    await server.parts.store.write([], (tx) =>
      tx.put("businesses", [{ ...row, lastInvoice: 9999 }]),
    );
    expect((await jobAt("invoiced")).invoiceNumber).toBe("INV-10000");
  });

  test("that is paid leaves devices with its job after 90 days, and is still found online", async () => {
    const { admin, business, jobAt, step } = await newFirm(server);
    const [old, open] = [await jobAt("invoiced", { notes: "Old" }), await jobAt("requested")];
    await admin.create(`/invoices/${old.invoiceId}/mark-paid`, { date: "2027-01-07" });
    const phone = await openDevice(server, admin);
    const heldAfter = async (days) => {
      server.parts.clock.advance(days * DAY);
      await server.parts.worker.runPeriodicJobs();
      await phone.sync();
      const tables = ["jobs", "jobLines", "jobNotes", "jobSignatures", "invoices"];
      return tables.map((table) => phone.view.find(table).length);
    };
    await heldAfter(45);
    expect(await heldAfter(44)).toEqual([2, 1, 1, 1, 1]);
    expect(await heldAfter(2)).toEqual([1, 0, 0, 0, 0]);
    expect(phone.view.find("jobs")).toEqual([open]);
    expect(phone.view.find("serviceRecords")).toMatchObject([{ jobId: old.id }]);
    expect(phone.view.find("linePrices")).toMatchObject([{ unitPrice: "15.00" }]);

    expect((await admin.read(`/businesses/${business.id}/invoices/1`)).jobId).toBe(old.id);
    expect((await admin.read(`/jobs/${old.id}/file`)).jobLines).toMatchObject([IGNITER]);
    await step(old, "reissue");
    expect(await heldAfter(0)).toEqual([2, 1, 1, 1, 1]);
  });
});

describe("two servers on one database", () => {
  const server = useServer();

  test("number 50 invoices without a gap, and answer a repeat with its number", async () => {
    const { admin, jobAt } = await newFirm(server);
    const fifty = Array.from({ length: 50 }, (_, index) => invoiceNumber(index + 1));
    const jobs = [];
    while (jobs.length < 50) jobs.push(await jobAt("completed", { lines: [] }));
    const twin = await startServer("memory", {
      store: await openPostgresStore(server.database.url, server.parts.logger),
    });
    const invoiceAll = ({ create }) =>
      Promise.all(jobs.map(async ({ id }) => (await create(`/jobs/${id}/invoice`)).invoiceNumber));

    const [here, there] = await Promise.all(
      [admin, toAccount(twin.url, admin)].map(invoiceAll),
    ).finally(twin.close);
    expect(there).toEqual(here);
    expect(here.sort()).toEqual(fifty);
  }, 120_000);
});
