import { PDFDocument } from "@cantoo/pdf-lib";
import { readPdf } from "../../../test/pdfText.js";
import { makePdf, makePhoto } from "../../../test/support/files.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const createEncryptedPdf = async (text, userPassword) => {
  const pdf = await PDFDocument.load(makePdf(text));
  pdf.encrypt({ ownerPassword: "owner", userPassword });
  return Buffer.from(await pdf.save());
};

const printClaim = async (receipt) => {
  const { owner, item } = await newHousehold(server);
  const itemId = item.id;
  await owner.update(`/items/${itemId}`, {
    model: "59SC5B",
    serial: "3821A47102",
    purchaseDate: "2024-10-07",
    notes: "Private",
  });
  const warranty = await owner.create("/warranties", {
    itemId,
    startDate: "2024-10-08",
    lifetime: true,
    policyNumber: "POL-77",
  });
  await owner.create("/documents", {
    itemId,
    type: "receipt",
    mediaKey: await owner.upload(receipt),
  });
  await owner.create("/service-records", {
    itemId,
    date: "2026-03-04",
    summary: "New igniter",
    cost: "185",
    notes: "Private",
  });
  const claim = await owner.create("/claims", {
    itemId,
    warrantyId: warranty.id,
    fault: "<b>No heat</b>",
    faultDate: "2027-01-02",
    notes: "Private",
    photoKeys: [await owner.upload(await makePhoto())],
  });
  const { body } = await owner.get(`/claims/${claim.id}/pdf`).expect(200);
  return { bytes: body, html: server.parts.printer.pages.at(-1) };
};

describe("a claim's page", () => {
  let html;
  beforeAll(async () => ({ html } = await printClaim(await makePhoto())));

  test.each(["59SC5B", "3821A47102", "Oct 7, 2024", "POL-77", "New igniter", "&lt;b&gt;No heat"])(
    "shows %s",
    (text) => expect(html).toContain(text),
  );

  test("shows the fault's photo and a pictured receipt", () =>
    expect(html.match(/<img/g)).toHaveLength(2));

  test("leaves out costs and notes", () => expect(html).not.toMatch(/185\.00|Private/));
});

test("a PDF receipt follows as pages", async () => {
  const { bytes } = await printClaim(makePdf("Shop receipt"));
  expect((await readPdf(bytes)).text).toMatch(/Printed page.*Shop receipt/);
});

test("a PDF receipt that is encrypted without a password follows as pages", async () => {
  const { bytes } = await printClaim(await createEncryptedPdf("Shop receipt"));
  expect((await readPdf(bytes)).text).toContain("Shop receipt");
});

test.each([
  ["needs a password", () => createEncryptedPdf("Shop receipt", "secret")],
  ["is damaged", () => Buffer.from("%PDF-1.4\nnot a document")],
])("a PDF receipt that %s is embedded unchanged", async (_, createReceipt) => {
  const receipt = await createReceipt();
  const pdf = await PDFDocument.load((await printClaim(receipt)).bytes);
  expect(pdf.getAttachments().map(({ data }) => Buffer.from(data))).toEqual([receipt]);
});
