import { posix } from "node:path";
import { Writable } from "node:stream";
import { newId } from "@tendbook/domain/utils/ids.js";
import Papa from "papaparse";
import { download, exportOf } from "../../../test/support/exports.js";
import { makePdf } from "../../../test/support/files.js";
import { newFirm } from "../../../test/support/firm.js";
import { lockedCheckIn, newFurnishedHome } from "../../../test/support/furnished.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { exportAccount } from "../../services/exports/exportAccount.js";

const csvOf = ({ entries }, table) =>
  Papa.parse(String(entries[`csv/${table}.csv`]), { header: true, skipEmptyLines: true }).data;

const filesIn = ({ entries }) =>
  Object.keys(entries)
    .filter((name) => name.startsWith("files/"))
    .sort();

const attach = async (account, { id: itemId }, { type = "manual", name, bytes = makePdf(name) }) =>
  account.create("/documents", { itemId, type, name, mediaKey: await account.upload(bytes) });

describe.each(STORES)("an export, on %s", (store) => {
  const server = useServer(store);

  test("holds versioned JSON, a CSV of each kind, and each file under a readable name", async () => {
    const { owner, home, item, manual } = await newFurnishedHome(server);
    const exported = await exportOf(owner);
    const manifest = JSON.parse(exported.entries["tendbook.json"]);

    expect(manifest).toMatchObject({ version: 1, ownProperties: [home.id], counts: { items: 3 } });
    for (const [table, count] of Object.entries(manifest.counts)) {
      expect(exported.rows(table)).toHaveLength(count);
      expect(csvOf(exported, table)).toHaveLength(count);
    }
    const { scope, ...fields } = item;
    expect(exported.rows("items")).toContainEqual(fields);
    expect(csvOf(exported, "items")).toContainEqual(
      expect.objectContaining({ id: item.id, installDate: "2020-10-07", price: "3200.00" }),
    );
    expect(String(exported.entries["csv/items.csv"])).toMatch(/^\ufeffid,propertyId,/);
    expect(filesIn(exported)).toEqual([
      "files/Alder Street/Furnace/2026-03-01 New filter/filter.jpg",
      "files/Alder Street/Furnace/Receipt.pdf",
      "files/Alder Street/Furnace/Гарантия.pdf",
    ]);
    expect(exported.entries["files/Alder Street/Furnace/Гарантия.pdf"]).toEqual(
      await download(owner, `/media/${manual.mediaKey}`),
    );
    expect(await owner.read("/export/summary")).toMatchObject({ records: { items: 3 }, files: 3 });
  });

  test("keeps formulas as text, and gives awkward names safe paths of their own", async () => {
    const { owner, home } = await newHousehold(server);
    const notes = '=HYPERLINK("x")\nsecond, "quoted" line';
    const item = await owner.create("/items", { propertyId: home.id, name: "../..", notes });
    for (const name of ["Con", "a/b.pdf", "A:B.PDF", "€".repeat(255)]) {
      await attach(owner, item, { name });
    }
    const exported = await exportOf(owner);

    expect(csvOf(exported, "items").find(({ id }) => id === item.id).notes).toBe(`'${notes}`);
    expect(
      filesIn(exported)
        .map((path) => path.toLowerCase())
        .sort(),
    ).toEqual(
      ["_con", "a_b (2)", "a_b", "€".repeat(60)].map((stem) => `files/alder street/_/${stem}.pdf`),
    );
  });

  test("gives a tenant only what is shared, and their signed inspection", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, shared, unshared } = rental;
    await attach(landlord, shared, { name: "Manual" });
    await attach(landlord, shared, { name: "Secret bill", type: "receipt" });
    await attach(landlord, unshared, { name: "Secret manual" });
    await lockedCheckIn(rental);
    const exported = await exportOf(tenant);

    expect(exported.rows("items").map(({ name }) => name)).toEqual(["Dishwasher"]);
    expect(exported.rows("inspections")).toHaveLength(1);
    expect(filesIn(exported)).toHaveLength(4);
    expect(Object.entries(exported.entries).join()).not.toMatch(/Secret|Water heater|649\.00/);
  });

  test("includes a firm's records for its admin", async () => {
    const { admin, jobAt } = await newFirm(server);
    await jobAt("invoiced");
    expect(csvOf(await exportOf(admin), "jobs")).toMatchObject([{ total: "33.00" }]);
  });

  test("excludes a firm's records, and notices about them, for a technician", async () => {
    const { jobAt, addTechnician } = await newFirm(server);
    const technician = await addTechnician();
    await jobAt("scheduled", { technicianId: technician.user.id });
    await server.parts.worker.runBackgroundJobs();
    expect(await server.rows("notices", { scope: technician.user.scope })).not.toEqual([]);

    const { entries } = await exportOf(technician);
    expect(JSON.parse(entries["tendbook.json"]).counts).toEqual({ users: 1, memberships: 1 });
  });

  test("writes the referenced record's name beside its id in a CSV", async () => {
    const { landlord, shared } = await newRental(server);
    await landlord.create("/tasks", { itemId: shared.id, title: "Clean filter", intervalDays: 30 });
    const exported = await exportOf(landlord);

    expect(csvOf(exported, "tasks")).toMatchObject([{ itemName: "Dishwasher" }]);
    expect(csvOf(exported, "items")[0]).toMatchObject({
      propertyName: "Maple Court",
      unitLabel: "101",
    });
  });

  test("puts an inspection's files under its building and unit", async () => {
    const rental = await newRental(server);
    const { date } = await lockedCheckIn(rental);
    const directories = filesIn(await exportOf(rental.landlord)).map(posix.dirname);
    expect(new Set(directories)).toEqual(new Set([`files/Maple Court/101/${date} Check-in`]));
  });

  test("puts a job's files under its customer, date and problem", async () => {
    const { admin, business, customer, jobAt } = await newFirm(server);
    const job = await jobAt("invoiced", { problem: "No heat" });
    expect(filesIn(await exportOf(admin)).map(posix.dirname)).toEqual([
      `files/${business.name}/${customer.name}/${job.completedDate} No heat/INV-0001`,
    ]);
  });

  test("includes the PDF of a service report that is not yet filed in a home", async () => {
    const { business, customer, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced");
    await step(job, "report");
    const exported = await exportOf(await server.signIn({ email: customer.email }));
    expect(filesIn(exported).map(posix.dirname)).toEqual([
      `files/Service reports/${job.completedDate} ${business.name}`,
    ]);
  });

  test("holds every row of a table that takes several pages", async () => {
    const { owner, home } = await newHousehold(server);
    const add = () => ({
      id: newId(),
      name: "addItem",
      input: { id: newId(), propertyId: home.id, name: "Lamp" },
      editedAt: 0,
    });
    await owner.create("/sync", { operations: Array.from({ length: 1000 }, add) });
    const exported = await exportOf(owner);
    expect(new Set(exported.rows("items").map(({ id }) => id)).size).toBe(1001);
    expect(csvOf(exported, "items")).toHaveLength(1001);
  });

  test("opens one file at a time, and closes it when the download is dropped", async () => {
    const { owner, item } = await newHousehold(server);
    const bytes = Buffer.concat([makePdf("Big"), Buffer.alloc(8e6)]);
    for (const name of ["A", "B", "C"]) await attach(owner, item, { name, bytes });
    const opened = [];
    const stream = async (name) => {
      expect(opened.filter(({ destroyed }) => !destroyed)).toEqual([]);
      opened.push(await server.parts.media.stream(name));
      return opened.at(-1);
    };
    const output = new Writable({
      write: (chunk, encoding, done) => done(opened.length > 1 ? new Error("Hung up") : null),
    });

    const exporting = exportAccount({ ...server.parts, media: { stream } }, owner.user, output);
    await expect(exporting).rejects.toThrow("Hung up");
    expect(opened.map(({ destroyed }) => destroyed)).toEqual([true, true]);
  });
});
