import { editJsonEntries, exportOf, restoreTo, zip } from "../../../test/support/exports.js";
import { makePdf } from "../../../test/support/files.js";
import { verdictOf } from "../../../test/support/firm.js";
import { offerHome, sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { openLink } from "../../../test/support/publicLinks.js";
import { useServer } from "../../../test/support/server.js";
import {
  mailRequest,
  newFirmWithFiledReport,
  submitWork,
} from "../../../test/support/serviceRequests.js";
import { sheetsOf } from "../../../test/support/sheets.js";

const ORIGINS = { "No heat": "firm", "Replaced the igniter": "contractor", Dusted: null };

const server = useServer();
let firm, owner, home, item, signed, submitted, typed;

beforeEach(async () => {
  firm = await newFirmWithFiledReport(server);
  ({ owner, home, ownItem: item } = firm);
  [signed] = await owner.list("/service-records");
  const { request, url } = await mailRequest(server, owner, { itemId: item.id });
  await submitWork(server, url, { date: "2026-02-01" })
    .attach("bill", makePdf("Bill"), "bill.pdf")
    .expect(200);
  const { serviceRecordId } = await owner.create(`/service-requests/${request.id}/approve`);
  submitted = await owner.read(`/service-records/${serviceRecordId}`);
  const entry = { itemId: item.id, date: "2026-01-01", summary: "Dusted" };
  typed = await owner.create("/service-records", { ...entry, origin: "firm" });
});

const readOrigins = async (account) =>
  Object.fromEntries(
    (await account.list("/service-records")).map((row) => [row.summary, row.origin]),
  );

const restoreAndReadOrigins = async (bytes) => {
  const account = await server.signIn();
  await restoreTo(account, bytes).expect(200);
  return readOrigins(account);
};

const rewordSigned = () => [
  { id: signed.id, field: "summary", shown: true, rewording: "New furnace" },
];

test("no input sets an origin", async () => {
  const reply = owner.patch(`/service-records/${typed.id}`, { origin: "firm" });
  expect(await verdictOf(reply)).toBe("400 invalid_input origin");
  expect(await readOrigins(owner)).toEqual(ORIGINS);
});

test("an edit clears the origin only if it changes something", async () => {
  const path = `/service-records/${submitted.id}`;
  expect(await owner.update(path, { summary: submitted.summary })).toMatchObject({
    origin: "contractor",
  });
  expect(await owner.update(path, { date: "2026-03-01" })).toMatchObject({ origin: null });
});

describe("a signed entry", () => {
  const addItem = (serial) =>
    owner.create("/items", { propertyId: home.id, name: "Boiler", serial });
  const moveEntry = (parent) => owner.create(`/service-records/${signed.id}/move`, parent);
  const readOrigin = async () => (await owner.read(`/service-records/${signed.id}`)).origin;

  test.each([
    ["77-123", "77123", "firm"],
    ["77-123", "88456", null],
    ["N/A", "N/A", null],
    [null, null, null],
  ])("moved from serial %s to serial %s has the origin %s", async (serial, otherSerial, origin) => {
    await owner.update(`/items/${item.id}`, { serial });
    await moveEntry({ itemId: (await addItem(otherSerial)).id });
    expect(await readOrigin()).toBe(origin);
  });

  test("keeps its origin on its home, but not from there to another item", async () => {
    expect((await moveEntry({ propertyId: home.id })).origin).toBe("firm");
    expect((await moveEntry({ itemId: (await addItem()).id })).origin).toBeNull();
  });

  test("that was moved gets no origin from a later edition of its report", async () => {
    await moveEntry({ itemId: (await addItem()).id });
    await firm.step(firm.firstJob, "report");
    expect(await readOrigin()).toBeNull();
  });

  test("keeps its origin when its item is merged", async () => {
    await owner.create(`/items/${item.id}/merge`, { intoId: (await addItem()).id });
    expect(await readOrigin()).toBe("firm");
  });

  test("loses its origin if an edited export gives it to another item", async () => {
    const otherItem = await addItem();
    const bytes = await editJsonEntries(await exportOf(owner), (text) =>
      text.replaceAll(`"itemId":"${item.id}"`, `"itemId":"${otherItem.id}"`),
    );
    expect(await restoreAndReadOrigins(bytes)).toMatchObject({ "No heat": null });
  });
});

test("a spreadsheet, even the export's own, imports entries with no origin", async () => {
  const { entries } = await exportOf(owner);
  const { owner: importer, home: otherHome } = await newHousehold(server);
  const { save } = sheetsOf(importer, { kind: "history", propertyId: otherHome.id });
  await save(entries["csv/serviceRecords.csv"]);
  expect(Object.values(await readOrigins(importer))).toEqual([null, null, null]);
});

test("a share page shows the origin, unless the entry is reworded for it", async () => {
  const readPage = async (disclosures) => {
    const { url } = await owner.create("/share-links", { itemIds: [item.id], disclosures });
    return (await openLink(server, url)).text;
  };
  expect(await readPage()).toContain("signed report");
  expect(await readPage(rewordSigned())).toMatch(/New furnace.*From the owner/s);
});

test("the handbook names each entry's origin", async () => {
  await owner.get(`/properties/${home.id}/handbook`).expect(200);
  expect(server.parts.printer.pages.at(-1)).toMatch(
    /signed report.*Submitted by a contractor.*From the owner/s,
  );
});

test("a buyer gets the origins, and sees them counted beforehand", async () => {
  const { buyer, path } = await offerHome(server, { owner, home, item });
  expect((await buyer.read(`${path}/preview`)).origins).toEqual({
    firm: 1,
    contractor: 1,
    owner: 1,
  });
  await buyer.create(`${path}/accept`);
  expect(await readOrigins(buyer)).toEqual(ORIGINS);
});

test("an entry that is reworded for a buyer arrives with no origin", async () => {
  const { buyer } = await sellHome(server, { owner, home, item }, { disclosures: rewordSigned() });
  expect(await readOrigins(buyer)).toMatchObject({ "New furnace": null });
});

test("an untouched export keeps the origins", async () => {
  expect(await restoreAndReadOrigins((await exportOf(owner)).bytes)).toEqual(ORIGINS);
});

test("an edited export gives no origin to a changed entry, or to one that had none", async () => {
  const bytes = await editJsonEntries(await exportOf(owner), (text) =>
    text.replaceAll("No heat", "New furnace").replaceAll('"origin":null', '"origin":"firm"'),
  );
  expect(await restoreAndReadOrigins(bytes)).toEqual({
    "New furnace": null,
    "Replaced the igniter": "contractor",
    Dusted: null,
  });
});

test("an entry whose bill was swapped in the export loses its origin", async () => {
  const { entries, rows } = await exportOf(owner);
  const { path } = rows("files").find(({ id }) => id === submitted.billKey);
  const bytes = await zip({ ...entries, [path]: makePdf("Another bill") });
  expect(await restoreAndReadOrigins(bytes)).toEqual({ ...ORIGINS, "Replaced the igniter": null });
});

describe("the mark of a signed entry", () => {
  const readPages = async () => {
    const { url } = await owner.create("/share-links", { itemIds: [item.id] });
    await owner.get(`/properties/${home.id}/handbook`).expect(200);
    return [(await openLink(server, url)).text, server.parts.printer.pages.at(-1)];
  };

  test("names the report's serial once the item has another", async () => {
    await owner.update(`/items/${item.id}`, { serial: "88456" });
    for (const page of await readPages())
      expect(page).toContain(`for serial number ${firm.item.serial}`);
  });

  test("names no serial while the item has the report's", async () => {
    await owner.update(`/items/${item.id}`, { serial: firm.item.serial.toLowerCase() });
    for (const page of await readPages()) expect(page).not.toContain("for serial number");
  });
});
