import { newEmail } from "../support/account.js";
import { openDevice } from "../support/device.js";
import { makePhoto } from "../support/files.js";
import { newFirm } from "../support/firm.js";
import { offerHome, sellHome } from "../support/handover.js";
import { newHousehold } from "../support/household.js";
import { inviteToNewHome } from "../support/mail.js";
import { newRental } from "../support/rental.js";
import { createVacantUnit } from "../support/tenancy.js";
import { endMembership, fetchStatus, fetchText, shareNewItem, signInAgain } from "./steps.js";

export const SHARING_SCENARIOS = {
  async *"a revoked share link stays revoked, and another stays open"(server) {
    const { owner, item } = await newHousehold(server);
    const createLink = () => owner.create("/share-links", { itemIds: [item.id] });
    const [revokedLink, openLink] = [await createLink(), await createLink()];
    yield;
    await owner.push("revokeShareLink", { id: revokedLink.id });
    yield;
    expect([
      await fetchStatus(server, revokedLink.url),
      await fetchStatus(server, openLink.url),
    ]).toEqual([404, 200]);
  },

  async *"a replaced calendar link stays closed"(server) {
    const { owner } = await newHousehold(server);
    const { url } = await owner.create("/calendar-link");
    yield;
    await owner.create("/calendar-link");
    yield;
    expect(await fetchStatus(server, url)).toBe(404);
  },

  async *"a removed co-owner stays removed"(server) {
    const { owner, addCoOwner } = await newHousehold(server);
    const partner = await addCoOwner();
    yield;
    await endMembership(owner, partner.membership);
    yield;
    expect(await (await signInAgain(server, partner)).list("/items")).toEqual([]);
  },

  async *"a tenant who left stays out, and gets no mail about it"(server) {
    const { tenant, unit } = await newRental(server);
    yield;
    await endMembership(tenant, tenant.membership);
    const mailCount = server.smtp.to(tenant.user.email).length;
    yield;
    expect(server.smtp.to(tenant.user.email)).toHaveLength(mailCount);
    expect(await (await signInAgain(server, tenant)).list("/items")).toEqual([]);
    expect(await server.rows("tenancies", { unitId: unit.id, endDate: null })).toEqual([]);
  },

  async *"a replayed promotion does not undo a later demotion"(server) {
    const { admin, addTechnician } = await newFirm(server);
    const { id } = (await addTechnician()).membership;
    const device = await openDevice(server, admin);
    yield;
    await device.sync();
    await device.run("changeRole", { id, role: "admin" });
    await device.sync();
    await admin.update(`/memberships/${id}`, { role: "technician" });
    yield;
    await (await server.signInAgain(device, admin)).sync();
    expect(await admin.read(`/memberships/${id}`)).toMatchObject({ role: "technician" });
  },

  async *"a withdrawn offer cannot be accepted"(server) {
    const { owner, home, item } = await newHousehold(server);
    const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail: newEmail() };
    const { id } = await owner.create("/handovers", offer);
    yield;
    await owner.push("endHandover", { id });
    yield;
    const buyer = await server.signIn({ email: offer.buyerEmail });
    await buyer.post(`/handovers/${id}/accept`).expect(409);
  },

  async *"a seller's link stays closed"(server) {
    const household = await newHousehold(server);
    const { url } = await household.owner.create("/share-links", { itemIds: [household.item.id] });
    yield;
    await sellHome(server, household);
    yield;
    expect(await fetchStatus(server, url)).toBe(404);
  },

  async *"the address that an offer was corrected from cannot accept it"(server) {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    await household.owner.create(`${path}/correct`, { buyerEmail: newEmail() });
    yield;
    await (await signInAgain(server, buyer)).post(`${path}/accept`).expect(409);
  },

  async *"the address that an invitation was corrected from cannot accept it"(server) {
    const { owner, membership, inviteEmail } = await inviteToNewHome(server);
    yield;
    await owner.create(`/memberships/${membership.id}/correct`, { inviteEmail: newEmail() });
    yield;
    const stranger = await server.signIn({ email: inviteEmail });
    await stranger.post(`/memberships/${membership.id}/accept`).expect(409);
  },

  async *"a resend goes out, although an earlier resend was lost with the database"(server) {
    const { owner, membership, inviteEmail } = await inviteToNewHome(server);
    const resend = (account) => account.create(`/memberships/${membership.id}/resend`);
    yield;
    await resend(owner);
    yield;
    await resend(await signInAgain(server, owner));
    await server.finishBackgroundJobs();
    expect(server.smtp.to(inviteEmail)).toHaveLength(3);
  },

  async *"an item that was taken from a tenant stays hidden, and one shared again shows"(server) {
    const { landlord, building, admitTenant } = await createVacantUnit(server);
    const tenant = await admitTenant();
    const addItem = (name) =>
      landlord.create("/items", { propertyId: building.id, name, sharedWithTenant: true });
    const [boiler, lift] = [await addItem("Boiler"), await addItem("Lift")];
    yield;
    for (const { id } of [boiler, lift]) {
      await landlord.update(`/items/${id}`, { sharedWithTenant: false });
    }
    await landlord.update(`/items/${lift.id}`, { sharedWithTenant: true });
    yield;
    expect(await (await signInAgain(server, tenant)).list("/items")).toMatchObject([
      { name: "Lift" },
    ]);
  },

  async *"a replayed share does not undo a later unshare"(server) {
    const { landlord, building, admitTenant } = await createVacantUnit(server);
    const tenant = await admitTenant();
    const { id } = await landlord.create("/items", { propertyId: building.id, name: "Boiler" });
    const device = await openDevice(server, landlord);
    yield;
    await device.sync();
    const seen = { sharedWithTenant: false };
    await device.run("editItem", { id, sharedWithTenant: true }, { seen });
    await device.sync();
    expect(await tenant.list("/items")).toHaveLength(1);
    await landlord.update(`/items/${id}`, { sharedWithTenant: false });
    yield;
    await (await server.signInAgain(device, landlord)).sync();
    expect(await (await signInAgain(server, tenant)).list("/items")).toEqual([]);
  },

  async *"a replayed entry gets no consent, since it may have been withdrawn"(server) {
    const { owner, item, url } = await shareNewItem(server);
    const device = await openDevice(server, owner);
    const work = { itemId: item.id, kind: "repair", date: "2024-06-01", summary: "Gate code 4821" };
    yield;
    await device.sync();
    await device.run("logService", { ...work, disclosures: [{ field: "summary", shown: true }] });
    await device.sync();
    expect(await fetchText(server, url)).toContain(work.summary);
    yield;
    await (await server.signInAgain(device, owner)).sync();
    expect(await owner.list("/service-records")).toContainEqual(expect.objectContaining(work));
    expect(await fetchText(server, url)).not.toContain(work.summary);
  },

  async *"a trashed item stays off its link"(server) {
    const { owner, item, url } = await shareNewItem(server);
    yield;
    await owner.delete(`/items/${item.id}`);
    yield;
    expect(await fetchStatus(server, url)).toBe(404);
  },

  async *"an item that moved to another home stays off its link"(server) {
    const { owner, item, url } = await shareNewItem(server);
    yield;
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
    yield;
    expect(await fetchStatus(server, url)).toBe(404);
  },

  async *"an unticked text stays off its link, and a ticked one shows"(server) {
    const { owner, home, entry, link, url } = await shareNewItem(server);
    yield;
    const decision = { id: entry.id, field: "summary", recipient: `link:${link.id}`, shown: false };
    await owner.create(`/properties/${home.id}/disclosures`, { disclosures: [decision] });
    yield;
    const page = await fetchText(server, url);
    expect(page).toContain("Furnace");
    expect(page).not.toContain(entry.summary);
  },

  async *"a text that was edited away stays off its link"(server) {
    const { owner, entry, url } = await shareNewItem(server);
    expect(await fetchText(server, url)).toContain(entry.summary);
    yield;
    await owner.update(`/service-records/${entry.id}`, { summary: "Serviced" });
    yield;
    expect(await fetchText(server, url)).not.toContain(entry.summary);
  },

  async *"a trashed entry stays in the trash, and its replayed deletion is accepted"(server) {
    const { owner, entry } = await shareNewItem(server);
    yield;
    await owner.delete(`/service-records/${entry.id}`);
    yield;
    const account = await signInAgain(server, owner);
    expect(await account.list("/trashed-records")).toMatchObject([{ id: entry.id }]);
    await account.delete(`/service-records/${entry.id}`).expect(204);
  },

  async *"a receipt that was first filed as a manual stays a receipt"(server) {
    const { owner, item } = await newHousehold(server);
    const mediaKey = await owner.upload(await makePhoto());
    const { id } = await owner.create("/documents", { itemId: item.id, type: "manual", mediaKey });
    yield;
    await owner.update(`/documents/${id}`, { type: "receipt" });
    yield;
    expect(await server.rows("documents", { id })).toMatchObject([{ type: "receipt" }]);
  },
};
