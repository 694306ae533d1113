import { listTables } from "@tendbook/domain/schema/registry.js";
import { exportOf, restoreTo, zip } from "../../../test/support/exports.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
import { STORES, useServer } from "../../../test/support/server.js";

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const sortKeys = (key, value) =>
  value?.constructor === Object ? Object.entries(value).sort() : value;

/** A table's exported rows without their ids, and without the fields that name a user. */
const describeRows = ({ rows }, table) =>
  rows(table)
    .map(({ createdBy, technicianId, ...row }) => JSON.stringify(row, sortKeys).replace(ID, "id"))
    .sort();

describe.each(STORES)("restoring a firm's export, on %s", (store) => {
  const server = useServer(store);

  /** A firm with a job that completed a task, and was invoiced and sent. */
  const exportFirm = async () => {
    const firm = await newFirm(server);
    const { admin, item, step } = firm;
    const task = await admin.create("/tasks", {
      itemId: item.id,
      title: "Filter",
      intervalDays: 90,
    });
    await admin.create("/warranties", { itemId: item.id, startDate: "2020-01-01", lifetime: true });
    const job = await firm.jobAt("in_progress");
    await admin.push("recordWork", {
      id: job.id,
      itemId: item.id,
      summary: "Fixed",
      taskIds: [task.id],
    });
    await admin.create("/job-notes", { jobId: job.id, text: "Runs well" });
    await admin.push("addJobPhoto", {
      id: job.id,
      mediaKey: await admin.upload(await makePhoto()),
    });
    await firm.sign(job);
    for (const name of ["complete", "invoice", "report"]) await step(job, name);
    return { ...firm, job, exported: await exportOf(admin) };
  };

  const restoreToNewAccount = async (bytes) => {
    const admin = await server.signIn();
    const { body } = await restoreTo(admin, bytes).expect(200);
    const [job] = await admin.list("/jobs");
    return { admin, job, businessId: body.businessIds[0] };
  };

  test("brings back every row of the firm", async () => {
    const { exported } = await exportFirm();
    const restored = await exportOf((await restoreToNewAccount(exported.bytes)).admin);

    const accountTables = ["users", "memberships", "mails"];
    for (const table of listTables().filter((name) => !accountTables.includes(name))) {
      expect([table, describeRows(restored, table)]).toEqual([
        table,
        describeRows(exported, table),
      ]);
    }
  });

  test("continues the invoice numbers", async () => {
    const { admin, businessId } = await restoreToNewAccount((await exportFirm()).exported.bytes);
    const { jobAt } = await newFirm(server, { admin, business: { id: businessId } });
    expect((await jobAt("invoiced")).invoiceNumber).toBe("INV-0002");
  });

  test("a restored job can be reissued without doubling its work, history or prices", async () => {
    const { admin, job } = await restoreToNewAccount((await exportFirm()).exported.bytes);
    await admin.create(`/jobs/${job.id}/reissue`);
    await admin.push("recordWork", { id: job.id, itemId: job.itemIds[0], summary: "Fixed again" });
    await admin.create(`/jobs/${job.id}/complete`);
    const nextJob = await admin.create("/jobs", { customerId: job.customerId });
    await admin.create("/job-lines", { jobId: nextJob.id, ...IGNITER });

    const { scope } = job;
    expect(await server.rows("jobWork", { scope })).toHaveLength(1);
    expect(await server.rows("serviceRecords", { scope })).toMatchObject([
      { summary: "Fixed again" },
    ]);
    expect(await server.rows("linePrices", { scope })).toMatchObject([{ uses: 2 }]);
  });

  test("cancelling a restored job changes its own history, and not the customer's copy", async () => {
    const original = await exportFirm();
    const { admin, job } = await restoreToNewAccount(original.exported.bytes);
    const findDeliveries = () => server.rows("deliveries", { jobId: original.job.id });
    const expectedDeliveries = await findDeliveries();

    await admin.create(`/jobs/${job.id}/cancel`);
    await server.parts.worker.runBackgroundJobs();

    expect(await admin.list("/service-records")).toMatchObject([{ jobId: job.id, cost: null }]);
    expect(await findDeliveries()).toEqual(expectedDeliveries);
  });

  test("adds nothing to an account that has the firm or a copy of it", async () => {
    const { admin, exported } = await exportFirm();
    for (const account of [admin, (await restoreToNewAccount(exported.bytes)).admin]) {
      const { body } = await restoreTo(account, exported.bytes);
      expect(body).toEqual({
        propertyIds: [],
        businessIds: [],
        alreadyHere: 1,
        offeredIds: [],
        reinstatedIds: [],
      });
    }
  });

  test("an invoiced job whose signature file was lost still takes a note", async () => {
    const { admin, jobAt } = await newFirm(server);
    const [file] = await server.rows("media", { id: (await jobAt("invoiced")).signatureKey });
    await server.parts.media.remove(file.storedAs);

    const restored = await restoreToNewAccount((await exportOf(admin)).bytes);

    await restored.admin.create("/job-notes", { jobId: restored.job.id, text: "Paid" });
    expect(await restored.admin.list("/jobs")).toMatchObject([
      { status: "invoiced", notes: "Paid" },
    ]);
  });

  describe("that was tampered with", () => {
    let source;
    let victim;

    beforeAll(async () => {
      [source, victim] = [await exportFirm(), await exportFirm()];
    });

    const withRows = (table, editRows) =>
      zip({
        ...source.exported.entries,
        [`json/${table}.json`]: JSON.stringify(editRows(source.exported.rows(table))),
      });
    const withFields = (table, fields) => withRows(table, ([row]) => [{ ...row, ...fields }]);
    const withContent = (editContent) =>
      withRows("invoices", ([row]) => [
        { ...row, content: { ...row.content, ...editContent(row.content) } },
      ]);
    const getVictimRow = (table) => victim.exported.rows(table)[0];

    test.each([
      ["another firm's customer", () => withFields("jobs", { customerId: victim.customer.id })],
      [
        "another firm's invoice",
        () => withFields("jobs", { invoiceId: getVictimRow("invoices").id }),
      ],
      [
        "another firm's signature",
        () => withFields("jobSignatures", { signatureKey: getVictimRow("jobs").signatureKey }),
      ],
      [
        "another firm's photo",
        () => withContent(() => ({ photoKeys: getVictimRow("jobs").photoKeys })),
      ],
      ["an invoice with no signature", () => withRows("jobSignatures", () => [])],
      [
        "one number twice",
        () => withRows("invoices", ([row]) => [row, { ...row, id: victim.job.id }]),
      ],
      ["a number of another form", () => withFields("invoices", { number: "7" })],
      ["a malformed report", () => withContent(() => ({ equipment: [{ name: 1 }] }))],
    ])("is refused for %s", async (_, makeExport) => {
      const { body } = await restoreTo(await server.signIn(), await makeExport());
      expect(body.code).toBe("export_damaged");
    });

    test("keeps no id of another firm", async () => {
      const { item, site, job, admin } = victim;
      const addForeignIds = ({ equipment: [piece] }) => ({
        equipment: [
          { ...piece, itemId: item.id, warranty: { ...piece.warranty, documentId: item.id } },
        ],
      });
      for (const bytes of [
        await withFields("jobs", {
          itemIds: [item.id],
          propertyId: site.id,
          technicianId: admin.user.id,
        }),
        await withFields("serviceRecords", { jobId: job.id }),
        await withFields("jobNotes", { createdBy: admin.user.id }),
        await withContent(addForeignIds),
      ]) {
        const synced = JSON.stringify(
          await (await restoreToNewAccount(bytes)).admin.create("/sync"),
        );
        expect([item, site, job, admin.user].filter(({ id }) => synced.includes(id))).toEqual([]);
      }
    });
  });
});
