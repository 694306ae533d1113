import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import { newEmail } from "../../../test/support/account.js";
import { download, exportOf, restoreTo } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { lockedCheckIn, newFurnishedHome } from "../../../test/support/furnished.js";
import { offerHome, sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const namesOf = (rows) => rows.map(({ name }) => name).sort();
const codeOf = async (request) => (await request).body.code;

describe.each(STORES)("handing a home over, on %s", (store) => {
  const server = useServer(store);

  const subjectsFor = async ({ user }) => {
    await server.parts.worker.runBackgroundJobs();
    return server.parts.mailer.to(user.email).map(({ subject }) => subject);
  };

  test("the buyer is mailed, and sees the seller's preview and nothing more", async () => {
    const seller = await newFurnishedHome(server);
    const { buyer, path } = await offerHome(server, seller);

    expect(await subjectsFor(buyer)).toContain(
      "Sam Seller is handing you the records of Alder Street",
    );
    const preview = await buyer.read(`${path}/preview`);
    expect(preview).toMatchObject({
      items: [{ name: "Furnace" }],
      counts: { documents: 1, warranties: 1, tasks: 1, serviceRecords: 1 },
    });
    expect(await seller.owner.read(`${path}/preview`)).toEqual(preview);
    expect(await buyer.list("/items")).toEqual([]);
    await buyer.get(`/media/${seller.manual.mediaKey}`).expect(404);
    await seller.owner.post(`${path}/accept`).expect(404);
  });

  test("the buyer gets what stays, with no costs, receipts or notes", async () => {
    const seller = await newFurnishedHome(server);
    const { buyer, bought } = await sellHome(server, seller, {
      itemIds: [seller.item.id, seller.trashed.id],
    });

    expect(bought).toMatchObject({ name: "Alder Street", ownerId: buyer.user.id, soldAt: null });
    expect(await buyer.list("/items")).toMatchObject([{ model: "59SC5B060" }]);
    expect(await buyer.list("/warranties")).toMatchObject([{ documentId: null }]);
    const [task] = await buyer.list("/tasks");
    expect(await buyer.list("/service-records")).toMatchObject([{ taskId: task.id }]);
    const edited = await buyer.update(`/tasks/${task.id}`, { title: "Filter" });
    expect(edited).toMatchObject({ active: true, nextDueDate: "2026-04-15" });
    await buyer.get(`/media/${seller.manual.mediaKey}`).expect(200);
    await buyer.get(`/media/${seller.receipt.mediaKey}`).expect(404);
    expect(JSON.stringify(await buyer.create("/sync"))).not.toMatch(
      /"3200\.00"|"19\.99"|under the mat|in cash|Receipt|Washer|Old fan/,
    );
  });

  test("costs, receipts and notes go when they are chosen", async () => {
    const { buyer } = await sellHome(server, await newFurnishedHome(server), { extras: EXTRAS });
    const receipt = (await buyer.list("/documents")).find(({ type }) => type === "receipt");
    expect(await buyer.list("/items")).toMatchObject([{ price: "3200.00", currency: "USD" }]);
    expect(await buyer.list("/warranties")).toMatchObject([{ documentId: receipt.id }]);
    expect(await buyer.list("/service-records")).toMatchObject([
      { cost: "19.99", notes: "Paid in cash" },
    ]);
  });

  test.each([
    [["notes"], "Repair", null],
    [["notes", "costs"], "New igniter, $180", "Paid $180 in cash"],
  ])("with extras %j, a typed amount arrives as %j", async (extras, summary, notes) => {
    const seller = await newHousehold(server);
    await seller.owner.create("/service-records", {
      itemId: seller.item.id,
      date: "2026-03-01",
      summary: "New igniter, $180",
      notes: "Paid $180 in cash",
    });
    const { buyer } = await sellHome(server, seller, { extras });
    expect(await buyer.list("/service-records")).toMatchObject([{ summary, notes }]);
  });

  test("the seller's calendar feed loses the home's events", async () => {
    const seller = await newFurnishedHome(server);
    const { url } = await seller.owner.create("/calendar-link");
    expect(await (await fetch(url)).text()).toContain("Warranty ends");
    await sellHome(server, seller);
    expect(await (await fetch(url)).text()).not.toContain("Furnace");
  });

  test.each([
    ["receipts", /^Receipt/],
    ["jobReports", /INV-0001/],
  ])("choosing %s gives those, and not the other", async (extra, name) => {
    const seller = await newFurnishedHome(server);
    const { owner, home } = seller;
    const { jobAt, step } = await newFirm(server, { customer: { email: owner.user.email } });
    await step(await jobAt("invoiced"), "report");
    const [delivery] = await owner.list("/deliveries");
    await owner.create(`/deliveries/${delivery.id}/claim`, { propertyId: home.id });
    const itemIds = (await owner.list("/items")).map(({ id }) => id);

    const { buyer } = await sellHome(server, seller, { itemIds, extras: [extra, "costs"] });
    const bills = (await buyer.list("/documents")).filter(({ type }) => type !== "manual");
    expect(namesOf(bills)).toEqual([expect.stringMatching(name)]);
  });

  test("the seller's share links end", async () => {
    const seller = await newFurnishedHome(server);
    const { url } = await seller.owner.create("/share-links", { itemIds: [seller.item.id] });
    await sellHome(server, seller);
    expect(await (await fetch(url)).text()).toContain("no longer available");
  });

  test("every owner is told, and keeps all of it to read and export but not to change", async () => {
    const seller = await newFurnishedHome(server);
    const { owner, home, item } = seller;
    const partner = await seller.addCoOwner();
    const invitee = await server.signIn();
    const asOwner = { scopeType: "property", scopeId: home.id, role: "owner" };
    const invited = await owner.create("/memberships", {
      ...asOwner,
      inviteEmail: invitee.user.email,
    });
    const { bought } = await sellHome(server, seller);

    for (const one of [owner, partner]) {
      expect(await subjectsFor(one)).toContain("Alder Street has been handed over");
      expect(await one.read(`/items/${item.id}`)).toEqual({
        ...item,
        consents: expect.any(Object),
      });
      expect((await exportOf(one)).rows("files")).toHaveLength(3);
      expect(await one.list("/tasks")).toMatchObject([{ active: false }]);
      expect(await codeOf(one.patch(`/items/${item.id}`, { name: "Mine" }))).toBe("read_only");
      const inviting = one.post("/memberships", { ...asOwner, inviteEmail: newEmail() });
      expect(await codeOf(inviting)).toBe("read_only");
      await one.get(`/properties/${bought.id}`).expect(404);
    }
    expect(await codeOf(invitee.post(`/memberships/${invited.id}/accept`))).toBe(
      "invitation_closed",
    );
  });

  test("tenancies end, and neither they nor inspections reach the buyer", async () => {
    const rental = await newRental(server);
    const { landlord, building, shared, tenant } = rental;
    await lockedCheckIn(rental);
    const { buyer } = await sellHome(
      server,
      { owner: landlord, home: building, item: shared },
      { extras: EXTRAS },
    );

    const [unit] = await buyer.list("/units");
    expect(await buyer.list("/items")).toMatchObject([
      { unitId: unit.id, sharedWithTenant: false },
    ]);
    expect([...(await buyer.list("/tenancies")), ...(await buyer.list("/inspections"))]).toEqual(
      [],
    );
    expect(await tenant.list("/items")).toEqual([]);
    expect(await landlord.list("/inspections")).toHaveLength(1);
    await landlord.delete(`/properties/${building.id}/copy`).expect(204);
    expect(await tenant.list("/inspections")).toHaveLength(1);
  });

  test("each seller deletes only their own copy, and the buyer's files outlast them", async () => {
    const seller = await newFurnishedHome(server);
    const copy = `/properties/${seller.home.id}/copy`;
    const partner = await seller.addCoOwner();
    expect(await codeOf(partner.delete(copy))).toBe("not_sold");
    const { buyer } = await sellHome(server, seller);

    await seller.owner.delete(copy).expect(204);
    expect(namesOf(await partner.list("/items"))).toEqual(["Furnace", "Washer"]);
    await partner.delete(copy).expect(204);
    await server.parts.worker.runBackgroundJobs();
    expect(await server.rows("items", { scope: seller.home.scope })).toEqual([]);
    expect(await server.rows("media", { id: seller.receipt.mediaKey })).toEqual([]);
    expect(String(await download(buyer, `/media/${seller.manual.mediaKey}`))).toMatch(/^%PDF/);
  });

  test("a tenant is mailed when the sale ends their tenancy", async () => {
    const { landlord, building, shared, tenant } = await newRental(server);
    await sellHome(server, { owner: landlord, home: building, item: shared });
    expect(await subjectsFor(tenant)).toContain("Your tenancy at Maple Court · 101 has ended");
  });

  test("a sold home is still sold once restored", async () => {
    const seller = await newFurnishedHome(server);
    await sellHome(server, seller);
    const heir = await server.signIn();
    await restoreTo(heir, (await exportOf(seller.owner)).bytes).expect(200);
    const [item] = await heir.list("/items");
    expect(await codeOf(heir.patch(`/items/${item.id}`, { name: "Mine" }))).toBe("read_only");
  });

  test("accepting twice at once makes one home", async () => {
    const { buyer, path } = await offerHome(server, await newFurnishedHome(server));
    const [first, second] = await Promise.all([1, 2].map(() => buyer.create(`${path}/accept`)));
    expect(second).toEqual(first);
    expect(await buyer.list("/items")).toHaveLength(1);
  });

  test("an offer ends when it is declined or withdrawn, or its maker is removed", async () => {
    const seller = await newFurnishedHome(server);
    const partner = await seller.addCoOwner();
    for (const end of [
      ({ buyer, path }) => buyer.delete(path).expect(204),
      ({ path }) => seller.owner.delete(path).expect(200),
      () => seller.owner.delete(`/memberships/${partner.membership.id}`).expect(200),
    ]) {
      const made = await offerHome(server, { ...seller, owner: partner });
      await end(made);
      expect(await codeOf(made.buyer.post(`${made.path}/accept`))).toBe("handover_closed");
      expect((await made.buyer.get(`${made.path}/preview`)).body.items).toBeUndefined();
    }
  });

  test("refuses a second offer, one's own address, nothing, a rented home and a site", async () => {
    const seller = await newFurnishedHome(server);
    const { owner, home } = seller;
    const { terms } = await offerHome(server, seller);
    const reasonFor = async (fields) =>
      (await owner.push("offerHandover", { ...terms, ...fields })).reason;

    expect(await reasonFor({})).toBe("handover_waiting");
    expect(await reasonFor({ buyerEmail: owner.user.email.toUpperCase() })).toBe("own_address");
    expect(await reasonFor({ itemIds: [] })).toBe("nothing_chosen");
    const { site } = await newFirm(server, { admin: owner });
    expect(await reasonFor({ propertyId: site.id })).toBe("not_for_sale");
    await owner.update(`/properties/${home.id}`, { rented: true });
    expect(await reasonFor({})).toBe("not_for_sale");
  });
});
