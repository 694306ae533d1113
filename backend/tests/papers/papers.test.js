import { PDFDocument } from "@cantoo/pdf-lib";
import { deriveFiledId } from "@tendbook/domain/features/papers/filedIds.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf } from "../../../test/support/exports.js";
import { makePhoto, pickedPhoto } from "../../../test/support/files.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { addPaper, printSample } from "../../../test/support/papers.js";
import { useServer } from "../../../test/support/server.js";
import { buildTextPdf, renderTextPhoto } from "../../../test/support/textFiles.js";

const server = useServer();

let owner, home, item, addCoOwner;
beforeEach(async () => void ({ owner, home, item, addCoOwner } = await newHousehold(server)));

const addPhotoPaper = async (...size) => addPaper(owner, await makePhoto(...size));
const joinPapers = (first, second) =>
  owner.create(`/papers/${first.id}/join`, { paperId: second.id });
const buildFiling = ({ id }, values) => ({
  paperId: id,
  itemId: item.id,
  type: "receipt",
  ...values,
});
const filePaper = (paper, values) => owner.create("/papers/file", buildFiling(paper, values));
const buildLockedPdf = () => buildTextPdf(["Total 5.00"], { userPassword: "secret" });

const loadReading = async ({ id }) => {
  await server.parts.worker.readPapers();
  return (await owner.read(`/papers/${id}`)).reading;
};

describe("POST /receipts/read", () => {
  test("reads a sideways photo", async () => {
    const lines = ["Cedar Hardware", "Date 11/28/2026", "Total 27.03"];
    const { body } = await owner.sendFile(
      "/receipts/read",
      await renderTextPhoto(lines, { degrees: 90 }),
    );
    expect(body).toEqual({ seller: ["Cedar Hardware"], date: ["2026-11-28"], total: ["27.03"] });
  });

  test("offers both readings of an ambiguous date, unless it gets a dateOrder", async () => {
    const pdf = await printSample("usSingle");
    const send = () => owner.sendFile("/receipts/read", pdf);
    expect((await send()).body.date).toEqual(["2026-03-04", "2026-04-03"]);
    expect((await send().field("dateOrder", "dmy")).body.date).toEqual(["2026-04-03"]);
    await send().field("dateOrder", "ymd").expect(400);
  });

  test("says that a PDF is locked", async () => {
    const { body } = await owner.sendFile("/receipts/read", await buildLockedPdf()).expect(400);
    expect(body.code).toBe("receipt_encrypted");
  });
});

describe("an unfiled paper", () => {
  test("is read, and changes no record", async () => {
    const paper = await addPaper(owner, await printSample("usHvac"));
    expect(await loadReading(paper)).toMatchObject({ kind: "bill", serial: "4108A21345" });
    expect(await owner.list("/items")).toEqual([item]);
    expect(await owner.list("/documents")).toEqual([]);
  });

  test("is kept if it cannot be read", async () => {
    const paper = await addPaper(owner, await buildLockedPdf());
    expect(await loadReading(paper)).toMatchObject({ kind: null, problem: "encrypted" });
  });

  test("is read as one after its photos are joined", async () => {
    const first = await addPaper(owner, await renderTextPhoto(["Cedar Hardware", "Nails 7.00"]));
    await loadReading(first);
    await joinPapers(
      first,
      await addPaper(owner, await renderTextPhoto(["Glue 2.00", "Total 9.00"])),
    );
    expect(await loadReading(first)).toMatchObject({ seller: ["Cedar Hardware"], total: ["9.00"] });
  });

  test("can be split where it was joined", async () => {
    const papers = [await addPhotoPaper(), await addPhotoPaper()];
    const { id: paperId, files } = await joinPapers(...papers);
    const second = await owner.create("/papers/split", { paperId, mediaKey: files[1].key });
    expect((await owner.read(`/papers/${paperId}`)).files).toEqual(papers[0].files);
    expect(second.files).toEqual(papers[1].files);
  });

  test("is hidden even from a co-owner", async () => {
    const partner = await addCoOwner();
    const { id, files } = await addPhotoPaper();
    expect(JSON.stringify(await partner.create("/sync"))).not.toContain(id);
    await partner.get(`/media/${files[0].key}`).expect(404);
  });

  test("cannot be made of another user's file", async () => {
    const { files } = await addPhotoPaper();
    const stranger = await server.signIn();
    const { body } = await stranger.post("/papers", { mediaKey: files[0].key });
    expect(body.code).toBe("media_missing");
  });

  test("goes with an export into another account, once", async () => {
    await addPhotoPaper();
    const { bytes } = await exportOf(owner);
    const other = await server.signIn();
    for (const account of [other, other, owner]) {
      await account.sendFile("/restore", bytes).expect(200);
      const papers = await account.list("/papers");
      expect(papers).toHaveLength(1);
      await account.get(`/media/${papers[0].files[0].key}`).expect(200);
    }
  });
});

describe("filing", () => {
  const BILL = { date: "2026-10-22", seller: "Harbor Heating", amount: "412.50" };

  test("adds only a document, unless more is confirmed", async () => {
    await filePaper(await addPhotoPaper(), BILL);
    expect(await owner.list("/documents")).toMatchObject([{ ...BILL, currency: "USD" }]);
    expect(await owner.list("/items")).toEqual([item]);
    expect(await owner.list("/papers")).toEqual([]);
  });

  test("adds a new item with its purchase and warranty, in the paper's currency", async () => {
    const purchase = { purchaseDate: BILL.date, price: "399.00", currency: "EUR" };
    const place = { itemId: null, propertyId: home.id, newItem: { name: "Dishwasher" } };
    const values = { ...BILL, ...purchase, ...place, warrantyMonths: 24 };
    const { id: documentId, itemId } = await filePaper(await addPhotoPaper(), values);
    expect(await owner.read(`/items/${itemId}`)).toMatchObject({ ...purchase, type: "dishwasher" });
    expect(await owner.list("/warranties")).toMatchObject([
      { itemId, documentId, startDate: BILL.date, endDate: "2028-10-22" },
    ]);
  });

  test("logs a bill's work on the property itself", async () => {
    const paper = await addPaper(owner, await printSample("usHandyman"));
    const values = { ...BILL, itemId: null, propertyId: home.id, work: { summary: "Gutters" } };
    const { mediaKey: billKey } = await filePaper(paper, values);
    expect(await owner.list("/service-records")).toMatchObject([
      { propertyId: home.id, summary: "Gutters", provider: BILL.seller, cost: "412.50", billKey },
    ]);
  });

  const REPAIR = { ...BILL, work: { summary: "New igniter" } };

  test("gives an entry its photographed bill as a PDF", async () => {
    await filePaper(await addPhotoPaper(), REPAIR);
    await server.parts.worker.runBackgroundJobs();
    const [{ billKey }] = await owner.list("/service-records");
    await owner.get(`/media/${billKey}`).expect("Content-Type", /pdf/);
  });

  test("keeps a photographed bill from a buyer who gets no receipts", async () => {
    await filePaper(await addPhotoPaper(), REPAIR);
    await server.parts.worker.runBackgroundJobs();
    const { buyer } = await sellHome(server, { owner, home, item }, { extras: ["costs"] });
    expect(await buyer.list("/service-records")).toMatchObject([{ billKey: null, photoKeys: [] }]);
  });

  test("puts a repair's warranty on the work, and not on the item", async () => {
    await filePaper(await addPhotoPaper(), { ...REPAIR, warrantyMonths: 12 });
    expect(await owner.list("/warranties")).toMatchObject([{ coversWork: true }]);
  });

  const FULL_FILING = { ...REPAIR, name: "Igniter", price: "5", warrantyMonths: 12 };

  const fileTwice = async (first, second) => {
    const paper = await addPhotoPaper();
    const id = deriveFiledId(paper.id, "documents");
    await filePaper(paper, { ...first, id });
    return owner.post("/papers/file", buildFiling(paper, { ...second, id }));
  };

  test.each([FULL_FILING, {}])("accepts a repeat with nothing new: %j", async (repeat) =>
    expect((await fileTwice(FULL_FILING, repeat)).status).toBe(201),
  );

  test("refuses a repeat that adds more", async () =>
    expect((await fileTwice(BILL, FULL_FILING)).body.code).toBe("paper_filed"));

  test.each([
    { type: "warranty" },
    { name: "Burner" },
    { seller: "Harbour Heating" },
    { date: "2026-10-21" },
    { amount: "412.00" },
    { currency: "EUR" },
    { price: "6" },
    { warrantyMonths: 24 },
    { work: { summary: "New burner" } },
  ])("refuses a repeat with %j", async (changes) => {
    const { body } = await fileTwice(FULL_FILING, { ...FULL_FILING, ...changes });
    expect(body.code).toBe("paper_filed");
  });

  test("saves nothing if a part of it is refused", async () => {
    const paper = await addPhotoPaper();
    const undated = buildFiling(paper, { price: "5", warrantyMonths: 12 });
    await owner.post("/papers/file", undated).expect(400);
    expect(await owner.list("/papers")).toEqual([paper]);
    expect(await owner.list("/items")).toEqual([item]);
  });

  test("on two offline devices makes one document", async () => {
    const paper = await addPhotoPaper();
    const devices = [await openSyncedDevice(server, owner), await openSyncedDevice(server, owner)];
    for (const device of devices) await device.run("filePaper", buildFiling(paper));
    for (const device of devices) await device.sync();
    expect(await owner.list("/documents")).toHaveLength(1);
  });
});

describe("several photos, joined and filed offline,", () => {
  const fileTwoPhotos = async () => {
    const device = await openSyncedDevice(server, owner);
    const papers = [];
    for (const photo of [await pickedPhoto(), await pickedPhoto()]) {
      papers.push(await device.run("addPaper", { mediaKey: photo.key }, { files: [photo] }));
    }
    await device.run("joinPapers", { id: papers[0].id, paperId: papers[1].id });
    return { device, document: await device.run("filePaper", buildFiling(papers[0])) };
  };

  const countPdfPages = async ({ id }, account = owner) => {
    await server.parts.worker.runBackgroundJobs();
    const { mediaKey } = await account.read(`/documents/${id}`);
    const { body } = await account.get(`/media/${mediaKey}`).responseType("blob");
    return (await PDFDocument.load(new Uint8Array(body))).getPageCount();
  };

  test("become one PDF", async () => {
    const { device, document } = await fileTwoPhotos();
    await device.sync();
    expect(await countPdfPages(document)).toBe(2);
  });

  test("become one PDF in a copy that was made before the join", async () => {
    const { device } = await fileTwoPhotos();
    await device.sync();
    const { buyer } = await sellHome(server, { owner, home, item }, { extras: ["receipts"] });
    const [copy] = await buyer.list("/documents");
    expect(await countPdfPages(copy, buyer)).toBe(2);
  });

  test("become one PDF after a stay in the trash", async () => {
    const { device, document } = await fileTwoPhotos();
    await device.run("deleteDocument", { id: document.id });
    await device.sync();
    await server.parts.worker.runBackgroundJobs();
    await owner.push("restoreRecord", { id: document.id });
    expect(await countPdfPages(document)).toBe(2);
  });
});
