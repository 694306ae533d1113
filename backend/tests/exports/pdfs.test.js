import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { exportOf } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { lockedCheckIn } from "../../../test/support/furnished.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const INVOICE_PATH = "invoices/Harbor Heating/INV-0001.pdf";

// This printer returns the page's HTML, which tells what a PDF would show.
const server = useServer("postgres", {
  printer: { print: async (html) => Buffer.from(String(html)) },
});

const listPaths = ({ entries }, folder) =>
  Object.keys(entries).filter((name) => name.startsWith(`${folder}/`));

test("an export prints every invoice, void ones too", async () => {
  const { admin, jobAt, step } = await newFirm(server);
  const job = await jobAt("invoiced");
  for (const name of ["reissue", "complete", "invoice"]) await step(job, name);

  const exported = await exportOf(admin);

  expect(listPaths(exported, "invoices")).toEqual([
    INVOICE_PATH,
    INVOICE_PATH.replace("0001", "0002"),
  ]);
  expect(String(exported.entries[INVOICE_PATH])).toContain("33.00");
});

test.each(["landlord", "tenant"])(
  "a %s's export prints signed inspections, and no draft",
  async (party) => {
    const rental = await newRental(server);
    const { date } = await lockedCheckIn(rental);
    await rental.landlord.create("/inspections", { unitId: rental.unit.id, kind: "check_out" });

    const exported = await exportOf(rental[party]);

    const expectedPath = `inspections/Maple Court/101/${date} Check-in.pdf`;
    expect(listPaths(exported, "inspections")).toEqual([expectedPath]);
    expect(String(exported.entries[expectedPath])).toContain("40 Maple Street");
  },
);

test("the manifest and a note name a PDF that could not be printed", async () => {
  const { admin, jobAt } = await newFirm(server);
  const [signature] = await server.rows("media", { id: (await jobAt("invoiced")).signatureKey });
  await server.parts.media.remove(signature.storedAs);

  const { entries } = await exportOf(admin);

  expect(JSON.parse(entries["tendbook.json"]).missingPdfs).toEqual([INVOICE_PATH]);
  expect(String(entries["MISSING FROM THIS EXPORT.txt"])).toContain(INVOICE_PATH);
});

test("a full print queue delays a PDF instead of leaving it out", async () => {
  const { admin, jobAt } = await newFirm(server);
  await jobAt("invoiced");
  await server.parts.worker.runBackgroundJobs();
  jest.spyOn(server.parts.printer, "print").mockRejectedValueOnce(new Refusal(503, "busy"));

  expect(listPaths(await exportOf(admin), "invoices")).toEqual([INVOICE_PATH]);
});
