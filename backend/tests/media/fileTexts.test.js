import { EventEmitter } from "node:events";
import { readFileSync } from "node:fs";
import { MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { buildTextPdf } from "../../../test/support/textFiles.js";
import { WorkerExitError } from "../../adapters/childProcess.js";
import { createWorker } from "../../background/worker.js";

describe.each(STORES)("document text on the %s store", (storeKind) => {
  const server = useServer(storeKind);
  const extractTexts = () => server.parts.worker.extractTexts();
  const spyOnBatches = () => jest.spyOn(server.parts.textReader, "readPageBatch");
  afterEach(() => jest.restoreAllMocks());

  const addDocument = async (account, item, bytes, type = "manual") => {
    const mediaKey = await account.upload(bytes, "file.pdf");
    const document = await account.create("/documents", { itemId: item.id, type, mediaKey });
    return {
      ...document,
      readDocument: () => account.read(`/documents/${document.id}`),
      readText: () => account.read(`/media/${mediaKey}/text`),
    };
  };

  const addManual = async (bytes) => {
    const { owner, item } = await newHousehold(server);
    const purgeItem = async () => {
      await owner.delete(`/items/${item.id}`);
      await owner.create(`/items/${item.id}/purge`);
      await server.parts.worker.runBackgroundJobs();
    };
    return { owner, item, purgeItem, ...(await addDocument(owner, item, bytes)) };
  };

  test("is pending until it is extracted, and then served by page", async () => {
    const manual = await addManual(await buildTextPdf(["Contents", "", "E:24 No drain"]));
    expect(await manual.readDocument()).toMatchObject({ textStatus: "pending" });
    await extractTexts();
    expect(await manual.readDocument()).toMatchObject({ textStatus: "ready", textProblem: null });
    expect(await manual.readText()).toMatchObject({ pages: ["Contents", "", "E:24 No drain"] });
  });

  test("is ready at once for a copy of a document", async () => {
    const { owner, item, mediaKey } = await addManual(await buildTextPdf(["Contents"]));
    await extractTexts();
    const copy = await owner.create("/documents", { itemId: item.id, type: "other", mediaKey });
    expect(await owner.read(`/documents/${copy.id}`)).toMatchObject({ textStatus: "ready" });
  });

  test.each([
    ["encrypted", () => buildTextPdf(["Secret"], { userPassword: "secret" })],
    ["damaged", () => Buffer.from("%PDF-1.4\nThe download was cut short")],
  ])("of a PDF that is %s is none, with that reason", async (textProblem, buildFile) => {
    const manual = await addManual(await buildFile());
    await extractTexts();
    expect(await manual.readDocument()).toMatchObject({ textStatus: "none", textProblem });
    await manual.owner.get(`/media/${manual.mediaKey}`).expect(200);
  });

  test("of a 2,000-page PDF ends at the page limit", async () => {
    const pages = Array.from({ length: 2000 }, (_, index) => `Page ${index + 1}`);
    const manual = await addManual(await buildTextPdf(pages));
    await extractTexts();
    expect(await manual.readText()).toMatchObject({
      textStatus: "ready",
      textProblem: "page_limit",
      pageCount: 2000,
      pages: pages.slice(0, MAX_TEXT_PAGES),
    });
  });

  test("is extracted for each uploader in turn", async () => {
    const [bulkPdf, otherPdf] = [await buildTextPdf(["Bulk"]), await buildTextPdf(["Other"])];
    const { owner, item } = await newHousehold(server);
    for (let count = 0; count < 3; count++) await addDocument(owner, item, bulkPdf);
    await addManual(otherPdf);
    const batchSpy = spyOnBatches();
    await extractTexts();
    const isOtherPdf = batchSpy.mock.calls.map(([path]) => otherPdf.equals(readFileSync(path)));
    expect(isOtherPdf).toEqual([false, true, false, false]);
  });

  test("is extracted once by two server processes", async () => {
    const manual = await addManual(await buildTextPdf(["Contents"]));
    const batchSpy = spyOnBatches();
    const otherWorker = createWorker({ ...server.parts, signals: new EventEmitter() });
    await Promise.all([extractTexts(), otherWorker.extractTexts()]);
    expect(batchSpy).toHaveBeenCalledTimes(1);
    expect(await manual.readDocument()).toMatchObject({ textStatus: "ready" });
  });

  test.each([
    ["crashes", new WorkerExitError("SIGKILL"), { textStatus: "none", textProblem: "damaged" }],
    ["server faults", new Error("EIO"), { textStatus: "ready", textProblem: null }],
  ])("after three %s", async (_, error, expectedStatus) => {
    const manual = await addManual(await buildTextPdf(["Contents"]));
    const batchSpy = spyOnBatches();
    for (let attempt = 0; attempt < 3; attempt++) {
      batchSpy.mockRejectedValueOnce(error);
      await extractTexts();
      server.parts.clock.advance(DAY);
    }
    await extractTexts();
    expect(await manual.readDocument()).toMatchObject(expectedStatus);
  });

  test("is served to a tenant only for the manual of a shared item", async () => {
    const { landlord, tenant, shared, unshared } = await newRental(server);
    const pdf = await buildTextPdf(["Contents"]);
    const documents = [
      await addDocument(landlord, shared, pdf),
      await addDocument(landlord, shared, pdf, "receipt"),
      await addDocument(landlord, unshared, pdf),
    ];
    await extractTexts();
    const mediaKeys = documents.map(({ mediaKey }) => mediaKey);
    const { rows } = await tenant.create("/media/texts", { mediaKeys });
    expect(rows).toMatchObject([{ mediaKey: mediaKeys[0], pages: ["Contents"] }]);
    await tenant.get(`/media/${mediaKeys[1]}/text`).expect(404);
  });

  test("is deleted with its file", async () => {
    const manual = await addManual(await buildTextPdf(["Contents"]));
    await extractTexts();
    await manual.purgeItem();
    expect(await server.rows("fileTexts", { id: manual.mediaKey })).toEqual([]);
  });

  test("is not saved if its file is deleted during extraction", async () => {
    const manual = await addManual(await buildTextPdf(["Contents"]));
    spyOnBatches().mockImplementationOnce(async () => {
      await manual.purgeItem();
      return { pages: [{ lines: [{ text: "Contents" }] }], pageCount: 1, problem: null };
    });
    await extractTexts();
    expect(await server.rows("fileTexts", { id: manual.mediaKey })).toEqual([]);
  });
});
