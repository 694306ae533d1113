import { countReads, listReadRows } from "../../../test/support/countReads.js";
import { exportOf } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";

describe("a firm with a technician", () => {
  const server = useServer();

  const createFirm = async (invoiceCount) => {
    const firm = await newFirm(server);
    await firm.addTechnician();
    for (let count = 0; count < invoiceCount; count++) await firm.jobAt("invoiced");
    return firm;
  };

  test("is closed with one read of each invoice", async () => {
    const { admin, business } = await createFirm(2);
    const close = () => admin.create(`/businesses/${business.id}/close`, { name: business.name });
    expect(await listReadRows(server, "invoices", close)).toHaveLength(2);
  });

  test("is searched without a read of its valid invoices", async () => {
    const { admin } = await createFirm(2);
    expect(await listReadRows(server, "invoices", () => admin.list("/search?q=heat"))).toEqual([]);
  });

  test("has its export summarized from ids and file fields", async () => {
    const { admin } = await createFirm(1);
    const jobs = await listReadRows(server, "jobs", () => admin.read("/export/summary"));
    expect(jobs.map(Object.keys)).toEqual([["id", "photoKeys"]]);
  });

  test("gets a summary that counts its export's records and files", async () => {
    const { admin } = await createFirm(2);
    const { entries } = await exportOf(admin);
    const { files, ...records } = JSON.parse(entries["tendbook.json"]).counts;
    expect(await admin.read("/export/summary")).toMatchObject({ records, files: files + 2 });
  });

  test("is exported with as many queries for three invoices as for two", async () => {
    const countQueries = async ({ admin }) =>
      (await countReads(server, () => exportOf(admin))).queries;
    expect(await countQueries(await createFirm(3))).toBe(await countQueries(await createFirm(2)));
  });
});
