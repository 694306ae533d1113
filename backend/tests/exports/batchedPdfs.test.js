import { PDFDict, PDFDocument, PDFName, PDFStream } from "@cantoo/pdf-lib";
import { getDocumentProxy } from "unpdf";
import { readPdf } from "../../../test/pdfText.js";
import { download, exportOf } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { lockedCheckIn } from "../../../test/support/furnished.js";
import { newRental } from "../../../test/support/rental.js";
import { usePrintingServer } from "../../../test/support/server.js";

const server = usePrintingServer("postgres");

afterEach(() => jest.restoreAllMocks());

const getInvoicePath = ({ invoiceNumber }) => `invoices/Harbor Heating/${invoiceNumber}.pdf`;

const addInvoices = async ({ jobAt }, count) => {
  const jobs = [];
  while (jobs.length < count) jobs.push(await jobAt("invoiced"));
  return jobs;
};

const listTagRoles = ({ role, children = [] }) => [role, ...children.flatMap(listTagRoles)];

/** Returns each page's size, its texts with their places, and its tags for screen readers. */
const describePages = async (bytes) => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const texts = items
      .filter(({ str }) => str.trim())
      .map(({ str, transform }) => `${str} at ${transform.slice(4).map(Math.round)}`);
    const roles = listTagRoles(await page.getStructTree()).filter((role) => /^(H|T|P)/.test(role));
    pages.push({ size: page.view, texts: texts.sort(), roles });
  }
  const { Title, Language } = (await pdf.getMetadata()).info;
  return { Title, Language, pages };
};

const expectSameAsDownload = async (account, path, bytes) =>
  expect(await describePages(bytes)).toEqual(await describePages(await download(account, path)));

const countObjects = async (bytes, key, value) => {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => (object instanceof PDFStream ? object.dict : object))
    .filter((dict) => dict instanceof PDFDict && dict.get(PDFName.of(key)) === PDFName.of(value))
    .length;
};

test("an export prints several invoices at once", async () => {
  const firm = await newFirm(server);
  await addInvoices(firm, 3);
  const print = jest.spyOn(server.parts.printer, "print");
  const printBatch = jest.spyOn(server.parts.printer, "printBatch");

  await exportOf(firm.admin);

  expect([printBatch.mock.calls.length, print.mock.calls.length]).toEqual([1, 0]);
});

test.each([
  ["en", "US"],
  ["ar", "JO"],
])("in %s, an exported invoice of any length equals its own PDF", async (language, country) => {
  const admin = await server.signIn({ language });
  const { jobAt } = await newFirm(server, { admin, business: { country } });
  const jobs = [];
  for (const lineBreakCount of [50, 0, 300, 100, 0]) {
    const problem = `No heat${"\nStill".repeat(lineBreakCount)}`;
    jobs.push(await jobAt("invoiced", { problem }));
  }

  const { entries } = await exportOf(admin);

  const pdfs = await Promise.all(jobs.map((job) => readPdf(entries[getInvoicePath(job)])));
  expect(pdfs.map(({ pages }) => Math.min(pages, 5))).toEqual([2, 1, 5, 3, 1]);
  for (const job of jobs) {
    const path = `/invoices/${job.invoiceId}/pdf`;
    await expectSameAsDownload(admin, path, entries[getInvoicePath(job)]);
  }
});

test("a void invoice's stamp is on no other invoice", async () => {
  const firm = await newFirm(server);
  const jobs = await addInvoices(firm, 3);
  await firm.step(jobs[1], "reissue");

  const { entries } = await exportOf(firm.admin);

  const pdfs = await Promise.all(jobs.map((job) => readPdf(entries[getInvoicePath(job)])));
  expect(pdfs.map(({ text }) => /void/i.test(text))).toEqual([false, true, false]);
});

test("two firms' invoices each have their country's paper", async () => {
  const admin = await server.signIn();
  for (const country of ["US", "GB"]) {
    await addInvoices(await newFirm(server, { admin, business: { name: country, country } }), 2);
  }

  const { entries } = await exportOf(admin);

  const readWidth = async (name) =>
    Math.round((await describePages(entries[`invoices/${name}/INV-0002.pdf`])).pages[0].size[2]);
  expect([await readWidth("US"), await readWidth("GB")]).toEqual([612, 595]);
});

test("an invoice's file holds no page, picture or tag of another invoice", async () => {
  const firm = await newFirm(server);
  const [, job] = await addInvoices(firm, 3);

  const bytes = (await exportOf(firm.admin)).entries[getInvoicePath(job)];

  expect(await countObjects(bytes, "Type", "Page")).toBe(1);
  expect(await countObjects(bytes, "Subtype", "Image")).toBe(1);
  expect(await countObjects(bytes, "S", "H1")).toBe(1);
});

test("an invoice that cannot be printed does not cost the others of its batch", async () => {
  const firm = await newFirm(server);
  const jobs = await addInvoices(firm, 3);
  const [signature] = await server.rows("media", { id: jobs[1].signatureKey });
  await server.parts.media.remove(signature.storedAs);

  const { entries } = await exportOf(firm.admin);

  expect(jobs.map((job) => getInvoicePath(job) in entries)).toEqual([true, false, true]);
  expect(JSON.parse(entries["tendbook.json"]).missingPdfs).toEqual([getInvoicePath(jobs[1])]);
});

test("an inspection that shares a batch equals its own PDF", async () => {
  const rental = await newRental(server);
  const { landlord } = rental;
  const { id, date } = await lockedCheckIn(rental);
  const unit = await rental.addUnit("102");
  await lockedCheckIn({ ...rental, unit, tenant: await rental.addTenant(unit) });
  const printBatch = jest.spyOn(server.parts.printer, "printBatch");

  const { entries } = await exportOf(landlord);

  expect(printBatch).toHaveBeenCalledTimes(1);
  const bytes = entries[`inspections/Maple Court/101/${date} Check-in.pdf`];
  await expectSameAsDownload(landlord, `/inspections/${id}/pdf`, bytes);
});
