import { fillTuneUp, HEAT_EXCHANGER } from "../../../test/support/checklists.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { addPaper } from "../../../test/support/papers.js";
import { newRental } from "../../../test/support/rental.js";
import { addReadManual, search } from "../../../test/support/search.js";
import { useServer } from "../../../test/support/server.js";
import { buildTextPdf } from "../../../test/support/textFiles.js";

const server = useServer();

const findTables = async (...request) => (await search(...request)).map(({ table }) => table);

describe("GET /search for an owner", () => {
  let owner, home, item, manual;

  beforeAll(async () => {
    ({ owner, home, item } = await newHousehold(server));
    const itemId = item.id;
    manual = await addReadManual(server, owner, item);
    await owner.update(`/items/${itemId}`, { notes: "The closet takes BR30 bulbs." });
    await owner.create("/item-details", {
      itemId,
      kind: "supply",
      label: "Filter",
      value: "16x25x1",
    });
    await owner.create("/tasks", { itemId, title: "Oil the motor", intervalDays: 90 });
    await owner.create("/contacts", { propertyId: home.id, name: "Dana", trade: "plumber" });
    await owner.create("/warranties", {
      itemId,
      startDate: "2026-01-01",
      lifetime: true,
      policyNumber: "P-778",
    });
    await owner.create("/service-records", { itemId, date: "2026-03-01", summary: "Fixed a leak" });
    await owner.create("/service-requests", {
      itemId,
      description: "It rattles",
      email: "dana@example.test",
    });
  });

  test("gives the page of a manual, with its words", async () =>
    expect(await search(owner, "E24")).toEqual([
      {
        table: "documents",
        id: manual.id,
        itemId: item.id,
        page: 10,
        snippet: expect.stringMatching(/^E:24 is lit/),
      },
    ]));

  test("puts a troubleshooting page before the table of contents", async () =>
    expect((await search(owner, "not draining")).map(({ page }) => page)).toEqual([10, 2]));

  test.each([
    ["BR30", "items"],
    ["16x25", "itemDetails"],
    ["furnace filter size", "itemDetails"],
    ["motor", "tasks"],
    ["plumber", "contacts"],
    ["p778", "warranties"],
    ["leaking", "serviceRecords"],
    ["manual", "documents"],
    ["rattle", "serviceRequests"],
  ])("finds %p in %s", async (q, table) => expect(await findTables(owner, q)).toEqual([table]));

  test("finds a home by its name", async () =>
    expect(await findTables(owner, home.name)).toEqual(["properties"]));

  test("with itemId, leaves out other items", async () => {
    const { id: itemId } = await owner.create("/items", { propertyId: home.id, name: "Oven" });
    expect(await search(owner, "E24", { itemId })).toEqual([]);
  });

  test("with itemId, finds a repair by one word of a question", async () =>
    expect(await findTables(owner, "leaking onto the floor", { itemId: item.id })).toEqual([
      "serviceRecords",
    ]));

  test("refuses a query over the limit", async () =>
    expect(await verdictOf(owner.get(`/search?q=${"a".repeat(201)}`))).toMatch(/^400 .* q$/));
});

test("a firm finds its customers, jobs and parts", async () => {
  const { admin, jobAt } = await newFirm(server);
  await jobAt("in_progress", { notes: "Cracked exchanger" });
  const found = await Promise.all(
    ["dvorak", "exchanger", "igniter"].map((q) => findTables(admin, q)),
  );
  expect(found).toEqual([["customers"], ["jobs"], ["jobLines", "linePrices"]]);
});

describe("a firm's admin", () => {
  let admin;

  beforeAll(async () => {
    const firm = await newFirm(server);
    admin = firm.admin;
    const [job, quotedJob] = [await firm.jobAt("in_progress"), await firm.jobAt("scheduled")];
    await admin.create("/job-lines", { jobId: quotedJob.id, ...IGNITER });
    await admin.create("/quotes", { jobId: quotedJob.id, note: "Includes scaffolding" });
    const points = [{ label: "Flue draught", kind: "check" }];
    await admin.create("/checklists", { businessId: job.businessId, name: "Stove", points });
    await fillTuneUp(admin, job, [{ ...HEAT_EXCHANGER, result: "fail", note: "Rusted through" }]);
  });

  test.each([
    ["scaffolding", "quotes"],
    ["draught", "checklists"],
    ["rusted", "jobChecklists"],
  ])("finds %p in %s", async (q, table) => expect(await findTables(admin, q)).toEqual([table]));
});

test("an unfiled paper is found by its text, and only by its user", async () => {
  const { owner, addCoOwner } = await newHousehold(server);
  await addPaper(owner, await buildTextPdf(["Trampoline 90.00"]));
  await server.parts.worker.readPapers();
  expect(await findTables(owner, "trampoline")).toEqual(["papers"]);
  expect(await findTables(await addCoOwner(), "trampoline")).toEqual([]);
});

test("equal matches are listed newest first", async () => {
  const { owner, item } = await newHousehold(server);
  for (const year of [2024, 2026, 2025]) {
    await owner.create("/service-records", {
      itemId: item.id,
      date: `${year}-01-01`,
      summary: `Flushed ${year}`,
    });
  }
  const snippets = (await search(owner, "flush")).map(({ snippet }) => snippet);
  expect(snippets).toEqual(["Flushed 2026", "Flushed 2025", "Flushed 2024"]);
});

test("nothing of an item in the trash is found", async () => {
  const { owner, item } = await newHousehold(server);
  await addReadManual(server, owner, item);
  await owner.delete(`/items/${item.id}`);
  expect([await search(owner, "E24"), await search(owner, "furnace")]).toEqual([[], []]);
});

test("a file under the key of an erased one is not found by that one's text", async () => {
  const { owner, home, item } = await newHousehold(server);
  const { mediaKey } = await addReadManual(server, owner, item);
  await search(owner, "E24");
  await owner.delete(`/items/${item.id}`);
  await owner.create(`/items/${item.id}/purge`);
  await server.parts.worker.runBackgroundJobs();

  await owner.sendFile("/media", await buildTextPdf(["Deed"])).field("id", mediaKey);
  await owner.create("/documents", { propertyId: home.id, type: "other", mediaKey });
  expect(await search(owner, "E24")).toEqual([]);
});

test("a buyer finds a page of a manual that was handed over", async () => {
  const seller = await newHousehold(server);
  await addReadManual(server, seller.owner, seller.item);
  const { buyer } = await sellHome(server, seller);
  expect(await search(buyer, "E24")).toMatchObject([{ page: 10 }]);
});

describe("in a rental", () => {
  let rental, neighbour;

  beforeAll(async () => {
    rental = await newRental(server);
    neighbour = await rental.addTenant(await rental.addUnit("202"));
    const rooms = [{ room: "Hall", note: "Scratched floor" }];
    await rental.landlord.create("/inspections", {
      unitId: rental.unit.id,
      kind: "check_in",
      rooms,
    });
    const { tenancyId } = rental.tenant.membership;
    await rental.landlord.update(`/tenancies/${tenancyId}`, { name: "Okonkwo family" });
    const report = { unitId: rental.unit.id, description: "Dripping tap" };
    const problem = await rental.tenant.create("/problems", report);
    await rental.landlord.create("/problem-steps", {
      problemId: problem.id,
      text: "Gasket ordered",
    });
  });

  test.each([
    ["unit 101", "units"],
    ["hall scratches", "inspections"],
    ["gasket", "problemSteps"],
  ])("%p finds %s, but not for another unit's tenant", async (q, table) => {
    expect(await findTables(rental.landlord, q)).toEqual([table]);
    expect(await findTables(rental.tenant, q)).toEqual([table]);
    expect(await findTables(neighbour, q)).toEqual([]);
  });

  test.each([
    ["tenancies", () => "okonkwo"],
    ["memberships", () => rental.tenant.user.email],
  ])("a tenant's name is found in %s, but not by another unit's tenant", async (table, getName) => {
    expect(await findTables(rental.landlord, getName())).toContain(table);
    expect(await findTables(neighbour, getName())).toEqual([]);
  });
});

describe.each(["tenant", "maintainer"])("a %s", (role) => {
  let landlord, guest;

  beforeAll(async () => {
    const rental = await newRental(server);
    const { building, shared } = rental;
    landlord = rental.landlord;
    guest = role === "tenant" ? rental.tenant : await server.signIn();
    if (role === "maintainer")
      await landlord.admit(guest, { scopeType: "property", scopeId: building.id, role });
    const mediaKey = await landlord.upload(await buildTextPdf(["Paid by Visa"]), "Bill.pdf");
    await landlord.create("/documents", { itemId: shared.id, type: "receipt", mediaKey });
    await landlord.update(`/items/${shared.id}`, { notes: "Bought at auction" });
    await addReadManual(server, landlord, shared, "Guide, paid $450.pdf");
  });

  test("finds a page of a manual that they may open", async () =>
    expect(await search(guest, "E24")).toMatchObject([{ page: 10 }]));

  test.each(["visa", "auction", "450"])("does not find %p, which the owner does", async (q) => {
    expect(await search(landlord, q)).toHaveLength(1);
    expect(await search(guest, q)).toEqual([]);
  });
});
