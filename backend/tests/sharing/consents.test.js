import { newEmail } from "../../../test/support/account.js";
import { openDevice } from "../../../test/support/device.js";
import { makePdf } from "../../../test/support/files.js";
import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental, uploadPhoto } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { composeHandbook } from "../../services/outlook/handbook.js";

const DATE = "2026-03-01";

const server = useServer();

const logWork = ({ owner, item }, summary, fields) =>
  owner.create("/service-records", { itemId: item.id, date: DATE, summary, ...fields });

const createLink = ({ owner, item }, fields) =>
  owner.create("/share-links", { itemIds: [item.id], ...fields });

const readLink = async ({ url }) =>
  (await (await fetch(url, { headers: { Accept: "application/json" } })).json()).items;

const readLastSummary = async (link) => (await readLink(link))[0].lastService.summary;

const tick = ({ id }, field, fields) => ({ id, field, shown: true, ...fields });

describe("a link", () => {
  test.each([
    "Repair came to 450",
    "New gas valve - 1,850 installed",
    "Serviced, 5 Elm Crescent",
    "Ask bob@example.com",
    "التكلفة ٤٥٠",
  ])("by default shows the kind of work in place of %j", async (summary) => {
    const household = await newHousehold(server);
    await logWork(household, summary);
    expect(await readLastSummary(await createLink(household))).toBe("Repair");
  });

  test("by default shows a text with no digit or at sign", async () => {
    const household = await newHousehold(server);
    await logWork(household, "New igniter");
    expect(await readLastSummary(await createLink(household))).toBe("New igniter");
  });

  test("shows a ticked text whole, and no other link does", async () => {
    const household = await newHousehold(server);
    const entry = await logWork(household, "Radon 2.70 pCi/L");
    const earlier = await createLink(household);
    const link = await createLink(household, { disclosures: [tick(entry, "summary")] });
    expect(await readLastSummary(link)).toBe("Radon 2.70 pCi/L");
    expect(await readLastSummary(earlier)).toBe("Repair");
  });

  test("shows a rewording, while the owner keeps the original", async () => {
    const household = await newHousehold(server);
    const entry = await logWork(household, "New valve, 450");
    const disclosures = [tick(entry, "summary", { rewording: "New valve" })];
    expect(await readLastSummary(await createLink(household, { disclosures }))).toBe("New valve");
    expect(await household.owner.list("/service-records")).toMatchObject([
      { summary: "New valve, 450" },
    ]);
  });

  test("withholds a text that changed after the owner saw it", async () => {
    const household = await newHousehold(server);
    const entry = await logWork(household, "Key under the mat");
    const disclosures = [tick(entry, "summary", { value: "New igniter" })];
    expect(await readLastSummary(await createLink(household, { disclosures }))).toBe("Repair");
  });

  test("withholds a ticked text once it is edited", async () => {
    const household = await newHousehold(server);
    const entry = await logWork(household, "Filter 16x25");
    const link = await createLink(household, { disclosures: [tick(entry, "summary")] });
    await household.owner.update(`/service-records/${entry.id}`, { summary: "Filter, 40 dollars" });
    expect(await readLastSummary(link)).toBe("Repair");
  });

  test("withholds what a device typed without knowing of the link", async () => {
    const household = await newHousehold(server);
    const device = await openDevice(server, household.owner);
    await device.sync();
    const link = await createLink(household);
    await device.run("logService", {
      itemId: household.item.id,
      date: DATE,
      summary: "Key under the mat",
    });
    await device.sync();
    expect(await readLastSummary(link)).toBe("Repair");
  });

  test("names each item's unit and room", async () => {
    const { landlord, addItem, addUnit } = await newRental(server);
    const heater = { name: "Water heater", room: "Closet" };
    const first = await addItem(heater);
    const second = await addItem({ ...heater, unitId: (await addUnit("102")).id });
    const { url } = await landlord.create("/share-links", { itemIds: [first.id, second.id] });
    expect(await (await fetch(url)).text()).toMatch(/Unit 101 · Closet[^]*Unit 102 · Closet/);
  });
});

describe("a firm's text that arrives after a link was made", () => {
  const PROBLEM = "Away for a week, key under the mat";

  const addReportAfterLink = async () => {
    const household = await newHousehold(server);
    const { owner, home, item } = household;
    const link = await createLink(household);
    const firm = await newFirm(server, { customer: { email: owner.user.email } });
    await firm.step(await firm.jobAt("invoiced", { problem: PROBLEM }), "report");
    const [{ id }] = await owner.list("/deliveries");
    await owner.create(`/deliveries/${id}/claim`, {
      propertyId: home.id,
      choices: { [firm.item.id]: item.id },
    });
    return { owner, link, path: `/properties/${home.id}/disclosures` };
  };

  test("is withheld, and listed as pending", async () => {
    const { owner, link, path } = await addReportAfterLink();
    expect(await readLastSummary(link)).toBe("Repair");
    const pending = (await owner.list(path)).filter((row) => row.pending);
    expect(pending).toMatchObject([{ value: PROBLEM, recipient: `link:${link.id}` }]);
  });

  test("is shown once an owner has ticked it", async () => {
    const { owner, link, path } = await addReportAfterLink();
    const disclosures = (await owner.list(path)).map(({ pending, ...row }) => ({
      ...row,
      shown: true,
    }));
    await owner.create(path, { disclosures });
    expect(await readLastSummary(link)).toBe(PROBLEM);
  });
});

test("a room that an import fills in waits for an owner", async () => {
  const household = await newHousehold(server);
  const { owner, home, item } = household;
  const link = await createLink(household);
  const csv = Buffer.from(`ID,Name,Room\n${item.id},${item.name},Behind the safe\n`);
  await owner.sendFile("/imports", csv, "items.csv").field({ propertyId: home.id }).expect(200);
  expect(await owner.list("/items")).toMatchObject([{ room: "Behind the safe" }]);
  expect(await readLink(link)).toMatchObject([{ room: null }]);
});

test("a corrected text does not live on in its consent", async () => {
  const household = await newHousehold(server);
  await createLink(household);
  const { id } = await logWork(household, "Key under the mat");
  const edited = await household.owner.update(`/service-records/${id}`, {
    summary: "Tuned",
    disclosures: [],
  });
  expect(JSON.stringify(edited)).not.toContain("Key under the mat");
});

describe("a tenant", () => {
  test("gets no price in the name of an item or its manual", async () => {
    const { landlord, tenant, addItem } = await newRental(server);
    const { id } = await addItem({ name: "Fridge $900", type: "refrigerator" });
    const mediaKey = await landlord.upload(await makePdf("Manual"), "Manual, paid $450.pdf");
    await landlord.create("/documents", { itemId: id, type: "manual", mediaKey });
    await landlord.update(`/items/${id}`, { sharedWithTenant: true });

    expect((await tenant.read(`/items/${id}`)).name).toBe("Refrigerator");
    expect(await tenant.list("/documents")).toMatchObject([{ name: "Manual.pdf" }]);
    await tenant
      .get(`/media/${mediaKey}`)
      .expect("Content-Disposition", "attachment; filename=Manual.pdf");
  });

  test("gets a ticked task title in the entry that completes the task", async () => {
    const { landlord, tenant, shared } = await newRental(server);
    const title = "Change the 2 seals";
    const task = await landlord.create("/tasks", {
      itemId: shared.id,
      title,
      intervalDays: 30,
      disclosures: [{ field: "title", shown: true }],
    });
    await logWork({ owner: landlord, item: shared }, title, { taskId: task.id });
    expect(await tenant.list("/service-records")).toMatchObject([{ summary: title }]);
  });

  test("gets a catalog task's title without any consent", async () => {
    const { landlord, tenant, shared } = await newRental(server);
    await landlord.create("/tasks", {
      itemId: shared.id,
      title: "Clean filter",
      intervalDays: 30,
      disclosures: [],
    });
    expect(await tenant.list("/tasks")).toMatchObject([{ title: "Clean filter" }]);
  });
});

describe("a buyer without costs", () => {
  test("gets each text whole or not at all, as the seller chose", async () => {
    const seller = await newHousehold(server);
    await logWork(seller, "Installed for 4,000");
    const ticked = [
      await logWork(seller, "Charged 2 batteries. Radon 2.70 pCi/L"),
      await logWork(seller, "Delta 9178-SR faucet"),
    ];
    const { buyer } = await sellHome(server, seller, {
      disclosures: ticked.map((entry) => tick(entry, "summary")),
    });
    const summaries = (await buyer.list("/service-records")).map(({ summary }) => summary);
    expect(summaries.sort()).toEqual([...ticked.map(({ summary }) => summary), "Repair"]);
  });

  test("gets only the history photos that the seller ticked", async () => {
    const seller = await newHousehold(server);
    const [invoiceKey, valveKey] = [
      await uploadPhoto(seller.owner),
      await uploadPhoto(seller.owner),
    ];
    const entry = await logWork(seller, "New valve", { photoKeys: [invoiceKey, valveKey] });
    const { buyer } = await sellHome(server, seller, {
      disclosures: [tick(entry, "photoKeys", { value: valveKey })],
    });
    expect(await buyer.list("/service-records")).toMatchObject([{ photoKeys: [valveKey] }]);
    await buyer.get(`/media/${invoiceKey}`).expect(404);
  });

  test("cannot be given a rewording that is too long for its field", async () => {
    const { owner, home, item } = await newHousehold(server);
    const reply = owner.post("/handovers", {
      propertyId: home.id,
      itemIds: [item.id],
      buyerEmail: newEmail(),
      disclosures: [tick(item, "name", { rewording: "x".repeat(81) })],
    });
    expect(await verdictOf(reply)).toBe("400 invalid_input rewording");
  });
});

test("a handbook without costs has a ticked text, and not an unticked one", async () => {
  const household = await newHousehold(server);
  await logWork(household, "Repair came to 450");
  const entry = await logWork(household, "Radon 2.70");
  const options = { costs: false, language: "en", disclosures: [tick(entry, "summary")] };
  const { html } = await composeHandbook(
    server.parts,
    household.owner.user,
    household.home.id,
    options,
  );
  expect(String(html)).toContain("Radon 2.70");
  expect(String(html)).not.toContain("came to");
});
