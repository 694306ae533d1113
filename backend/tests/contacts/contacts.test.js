import { countReads } from "../../../test/support/countReads.js";
import { newFirm } from "../../../test/support/firm.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { everythingSyncedTo, newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const PLUMBER = { name: "Joe Diaz", trade: "plumber", phone: "555 0142", email: "joe@diaz.test" };

describe.each(STORES)("contacts on %s", (store) => {
  const server = useServer(store);

  const createHomeWithContact = async () => {
    const household = await newHousehold(server);
    const { id } = await household.owner.create("/contacts", {
      ...PLUMBER,
      propertyId: household.home.id,
    });
    return { ...household, path: `/contacts/${id}` };
  };

  test("a rename keeps the former name", async () => {
    const { owner, path } = await createHomeWithContact();
    expect(await owner.update(path, { name: "Diaz Plumbing" })).toMatchObject({
      formerNames: ["Joe Diaz"],
    });
  });

  test("a deleted contact that did no work is purged", async () => {
    const { owner, path } = await createHomeWithContact();
    await owner.delete(path);
    expect(await owner.list("/contacts")).toEqual([]);
  });

  test("a deleted contact that an entry names keeps only its name", async () => {
    const { owner, item, path } = await createHomeWithContact();
    await owner.create("/service-records", {
      itemId: item.id,
      date: "2027-01-07",
      summary: "Valve",
      provider: "joe diaz",
    });
    await owner.delete(path);
    expect(await owner.read(path)).toMatchObject({
      trade: null,
      phone: null,
      email: null,
      removedAt: expect.any(String),
    });
  });

  test("one added at a customer's site belongs to the firm", async () => {
    const { admin, business, site } = await newFirm(server);
    expect(await admin.create("/contacts", { ...PLUMBER, propertyId: site.id })).toMatchObject({
      businessId: business.id,
      propertyId: null,
    });
  });

  test("a firm's deleted contact that an entry outside its jobs names is kept", async () => {
    const { admin, business, item } = await newFirm(server);
    const { id } = await admin.create("/contacts", { ...PLUMBER, businessId: business.id });
    const entry = { itemId: item.id, date: "2027-01-07", summary: "Valve", provider: "Joe Diaz" };
    await admin.create("/service-records", entry);
    await admin.delete(`/contacts/${id}`);
    expect((await admin.read(`/contacts/${id}`)).removedAt).not.toBeNull();
  });

  test("deleting one reads none of the entries of a firm's jobs", async () => {
    const { admin, business, jobAt } = await newFirm(server);
    const countDeletionReads = async () => {
      const { id } = await admin.create("/contacts", { ...PLUMBER, businessId: business.id });
      return countReads(server, async () => admin.delete(`/contacts/${id}`).expect(204));
    };
    const readsWithoutJobs = await countDeletionReads();
    await jobAt("invoiced");
    expect(await countDeletionReads()).toEqual(readsWithoutJobs);
  });

  test("a tenant gets none", async () => {
    const { landlord, building, tenant } = await newRental(server);
    await landlord.create("/contacts", { ...PLUMBER, propertyId: building.id });
    expect(await everythingSyncedTo(tenant)).not.toMatch(/diaz|555 0142/i);
  });

  test("a buyer gets none", async () => {
    const { buyer } = await sellHome(server, await createHomeWithContact(), {
      extras: ["costs", "notes"],
    });
    expect(await buyer.list("/contacts")).toEqual([]);
  });

  describe("a firm whose report is added", () => {
    const FIRM = { phone: "555 0100", email: "office@harbor.test" };

    const addReport = async ({ owner, home }) => {
      const firm = await newFirm(server, { business: FIRM, customer: { email: owner.user.email } });
      await firm.step(await firm.jobAt("invoiced"), "report");
      await server.parts.worker.runBackgroundJobs();
      const [{ id }] = await owner.list("/deliveries");
      await owner.create(`/deliveries/${id}/claim`, { propertyId: home.id });
      return owner.list("/contacts");
    };

    test("becomes a contact with its phone and e-mail", async () => {
      expect(await addReport(await newHousehold(server))).toMatchObject([
        { name: "Harbor Heating", ...FIRM },
      ]);
    });

    test("only fills in what an existing contact lacks", async () => {
      const { owner, home } = await newHousehold(server);
      await owner.create("/contacts", {
        propertyId: home.id,
        name: "harbor heating",
        phone: "555 0199",
      });
      expect(await addReport({ owner, home })).toMatchObject([
        { phone: "555 0199", email: FIRM.email },
      ]);
    });
  });

  describe("a landlord's other building takes over the contacts", () => {
    const createBuildings = async () => {
      const owner = await server.signIn();
      const first = await owner.create("/properties", { name: "First", kind: "rental" });
      const second = await owner.create("/properties", { name: "Second", kind: "rental" });
      await owner.create("/contacts", { ...PLUMBER, propertyId: first.id });
      return { owner, first, second };
    };

    test("of one that is deleted", async () => {
      const { owner, first, second } = await createBuildings();
      await owner.delete(`/properties/${first.id}`);
      expect(await owner.list(`/contacts?propertyId=${second.id}`)).toMatchObject([PLUMBER]);
    });

    test("unless someone reads it who could not read them", async () => {
      const { owner, first, second } = await createBuildings();
      const third = await owner.create("/properties", { name: "Third", kind: "rental" });
      const viewer = await server.signIn();
      const { id } = await owner.create("/memberships", {
        scopeType: "property",
        scopeId: second.id,
        role: "viewer",
        inviteEmail: viewer.user.email,
      });
      await viewer.create(`/memberships/${id}/accept`);
      await owner.delete(`/properties/${first.id}`);
      expect(await owner.list("/contacts")).toMatchObject([{ ...PLUMBER, propertyId: third.id }]);
    });

    test("of one that is sold", async () => {
      const { owner, first, second } = await createBuildings();
      const item = await owner.create("/items", { propertyId: first.id, name: "Boiler" });
      await sellHome(server, { owner, home: first, item });
      expect(await owner.list(`/contacts?propertyId=${second.id}`)).toMatchObject([PLUMBER]);
    });
  });
});
