import { newEmail } from "./support/account.js";
import { startRestorableServer } from "./support/databaseRestore.js";
import { openDevice } from "./support/device.js";
import { lastCodeIn } from "./support/fakeMailer.js";
import { makePhoto } from "./support/files.js";
import { newFirm } from "./support/firm.js";
import { offerHome, sellHome } from "./support/handover.js";
import { newHousehold } from "./support/household.js";
import { inviteToNewHome } from "./support/mail.js";
import { newRental } from "./support/rental.js";
import { createVacantUnit } from "./support/tenancy.js";

// A restore takes seconds, so all scenarios share one. Each has its own accounts, and is a
// generator whose first `yield` stands for the backup and whose second stands for the restore.

let server;

const readCode = (email) => lastCodeIn(server.smtp.to(email));
const signInAgain = (account) => server.signIn({ email: account.user.email });
const fetchPage = (url) => fetch(server.url + new URL(url).pathname);
const fetchStatus = async (url) => (await fetchPage(url)).status;
const fetchText = async (url) => (await fetchPage(url)).text();
const endMembership = (account, { id }) => account.push("endMembership", { id });

const deleteAccount = async (account) => {
  await account.create("/account/deletion-code");
  await account.delete("/account", { code: readCode(account.user.email) }).expect(204);
};

const changeEmail = async (account, email) => {
  await account.create("/account/email/codes", { email });
  const codes = { oldCode: readCode(account.user.email), newCode: readCode(email) };
  await account.create("/account/email", { email, ...codes });
};

const shareNewItem = async () => {
  const { owner, home, item } = await newHousehold(server);
  const work = { itemId: item.id, kind: "repair", date: "2024-05-01" };
  const entry = await owner.create("/service-records", { ...work, summary: "Key under the mat" });
  const link = await owner.create("/share-links", { itemIds: [item.id] });
  return { owner, home, item, entry, link, url: link.url };
};

const SCENARIOS = {
  async *"every session has ended"() {
    const account = await server.signIn();
    yield;
    yield;
    await account.get("/account").expect(401);
  },

  async *"a user is told the backup's date, before and after signing in"() {
    const account = await server.signIn();
    yield;
    const afterBackup = new Date().toISOString();
    yield;
    const status = await fetch(`${server.url}/public/accounts/${account.user.id}`);
    const { restoredBackupAt } = await status.json();
    expect(account.user.createdAt <= restoredBackupAt && restoredBackupAt < afterBackup).toBe(true);
    expect((await signInAgain(account)).user).toMatchObject({ restoredBackupAt });
  },

  async *"a revoked share link stays revoked, and another stays open"() {
    const { owner, item } = await newHousehold(server);
    const createLink = () => owner.create("/share-links", { itemIds: [item.id] });
    const [revokedLink, openLink] = [await createLink(), await createLink()];
    yield;
    await owner.push("revokeShareLink", { id: revokedLink.id });
    yield;
    expect([await fetchStatus(revokedLink.url), await fetchStatus(openLink.url)]).toEqual([
      404, 200,
    ]);
  },

  async *"a replaced calendar link stays closed"() {
    const { owner } = await newHousehold(server);
    const { url } = await owner.create("/calendar-link");
    yield;
    await owner.create("/calendar-link");
    yield;
    expect(await fetchStatus(url)).toBe(404);
  },

  async *"a removed co-owner stays removed"() {
    const { owner, addCoOwner } = await newHousehold(server);
    const partner = await addCoOwner();
    yield;
    await endMembership(owner, partner.membership);
    yield;
    expect(await (await signInAgain(partner)).list("/items")).toEqual([]);
  },

  async *"a tenant who left stays out, and gets no mail about it"() {
    const { tenant, unit } = await newRental(server);
    yield;
    await endMembership(tenant, tenant.membership);
    const mailCount = server.smtp.to(tenant.user.email).length;
    yield;
    expect(server.smtp.to(tenant.user.email)).toHaveLength(mailCount);
    expect(await (await signInAgain(tenant)).list("/items")).toEqual([]);
    expect(await server.rows("tenancies", { unitId: unit.id, endDate: null })).toEqual([]);
  },

  async *"a replayed promotion does not undo a later demotion"() {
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

  async *"a withdrawn offer cannot be accepted"() {
    const { owner, home, item } = await newHousehold(server);
    const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail: newEmail() };
    const { id } = await owner.create("/handovers", offer);
    yield;
    await owner.push("endHandover", { id });
    yield;
    const buyer = await server.signIn({ email: offer.buyerEmail });
    await buyer.post(`/handovers/${id}/accept`).expect(409);
  },

  async *"a seller's link stays closed"() {
    const household = await newHousehold(server);
    const { url } = await household.owner.create("/share-links", { itemIds: [household.item.id] });
    yield;
    await sellHome(server, household);
    yield;
    expect(await fetchStatus(url)).toBe(404);
  },

  async *"the address that an offer was corrected from cannot accept it"() {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    await household.owner.create(`${path}/correct`, { buyerEmail: newEmail() });
    yield;
    await (await signInAgain(buyer)).post(`${path}/accept`).expect(409);
  },

  async *"the address that an invitation was corrected from cannot accept it"() {
    const { owner, membership, inviteEmail } = await inviteToNewHome(server);
    yield;
    await owner.create(`/memberships/${membership.id}/correct`, { inviteEmail: newEmail() });
    yield;
    const stranger = await server.signIn({ email: inviteEmail });
    await stranger.post(`/memberships/${membership.id}/accept`).expect(409);
  },

  async *"a resend goes out, although an earlier resend was lost with the database"() {
    const { owner, membership, inviteEmail } = await inviteToNewHome(server);
    const resend = (account) => account.create(`/memberships/${membership.id}/resend`);
    yield;
    await resend(owner);
    yield;
    await resend(await signInAgain(owner));
    await server.finishBackgroundJobs();
    expect(server.smtp.to(inviteEmail)).toHaveLength(3);
  },

  async *"an item that was taken from a tenant stays hidden, and one shared again shows"() {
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
    expect(await (await signInAgain(tenant)).list("/items")).toMatchObject([{ name: "Lift" }]);
  },

  async *"a trashed item stays off its link"() {
    const { owner, item, url } = await shareNewItem();
    yield;
    await owner.delete(`/items/${item.id}`);
    yield;
    expect(await fetchStatus(url)).toBe(404);
  },

  async *"an item that moved to another home stays off its link"() {
    const { owner, item, url } = await shareNewItem();
    yield;
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
    yield;
    expect(await fetchStatus(url)).toBe(404);
  },

  async *"an unticked text stays off its link, and a ticked one shows"() {
    const { owner, home, entry, link, url } = await shareNewItem();
    yield;
    const decision = { id: entry.id, field: "summary", recipient: `link:${link.id}`, shown: false };
    await owner.create(`/properties/${home.id}/disclosures`, { disclosures: [decision] });
    yield;
    const page = await fetchText(url);
    expect(page).toContain("Furnace");
    expect(page).not.toContain(entry.summary);
  },

  async *"a text that was edited away stays off its link"() {
    const { owner, entry, url } = await shareNewItem();
    expect(await fetchText(url)).toContain(entry.summary);
    yield;
    await owner.update(`/service-records/${entry.id}`, { summary: "Serviced" });
    yield;
    expect(await fetchText(url)).not.toContain(entry.summary);
  },

  async *"a trashed entry stays in the trash, and its replayed deletion is accepted"() {
    const { owner, entry } = await shareNewItem();
    yield;
    await owner.delete(`/service-records/${entry.id}`);
    yield;
    const account = await signInAgain(owner);
    expect(await account.list("/trashed-records")).toMatchObject([{ id: entry.id }]);
    await account.delete(`/service-records/${entry.id}`).expect(204);
  },

  async *"a receipt that was first filed as a manual stays a receipt"() {
    const { owner, item } = await newHousehold(server);
    const mediaKey = await owner.upload(await makePhoto());
    const { id } = await owner.create("/documents", { itemId: item.id, type: "manual", mediaKey });
    yield;
    await owner.update(`/documents/${id}`, { type: "receipt" });
    yield;
    expect(await server.rows("documents", { id })).toMatchObject([{ type: "receipt" }]);
  },

  async *"the digest stays off"() {
    const account = await server.signIn();
    yield;
    await account.update("/reminder-settings", { byEmail: false });
    yield;
    const settings = await (await signInAgain(account)).read("/reminder-settings");
    expect(settings).toMatchObject({ byEmail: false });
  },

  async *"a recreated account has its address before its user signs in"() {
    yield;
    const { id, email } = (await server.signIn()).user;
    yield;
    expect(await server.rows("users", { id })).toMatchObject([{ email }]);
  },

  async *"an address that passed to another account opens that account"() {
    const [first, second] = [await server.signIn(), await server.signIn()];
    yield;
    await changeEmail(second, newEmail());
    await changeEmail(first, second.user.email);
    yield;
    expect((await signInAgain(second)).user.id).toBe(first.user.id);
  },

  async *"an item that was moved out of a home outlasts that home's deletion"() {
    const { owner, home, item } = await newHousehold(server);
    yield;
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
    await owner.delete(`/properties/${home.id}`).expect(204);
    yield;
    expect(await (await signInAgain(owner)).list("/items")).toMatchObject([{ id: item.id }]);
  },

  async *"a buyer can accept again, although the seller has deleted their copy"() {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    await buyer.create(`${path}/accept`);
    await household.owner.delete(`/properties/${household.home.id}/copy`).expect(204);
    yield;
    const account = await signInAgain(buyer);
    await account.create(`${path}/accept`);
    expect(await account.list("/items")).toHaveLength(1);
  },

  async *"a buyer keeps the home of a seller who has deleted their account"() {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    const { id: propertyId } = await buyer.create(`${path}/accept`);
    await deleteAccount(household.owner);
    yield;
    expect(await (await signInAgain(buyer)).list("/items")).toMatchObject([{ propertyId }]);
  },

  async *"a closed firm stays closed"() {
    const { admin, business } = await newFirm(server);
    yield;
    await admin.create(`/businesses/${business.id}/close`, { name: business.name });
    yield;
    expect(await server.rows("customers", { businessId: business.id })).toEqual([]);
  },

  async *"a deleted account stays deleted, with its home"() {
    const { owner, home } = await newHousehold(server);
    yield;
    await deleteAccount(owner);
    yield;
    expect(await server.rows("users", { id: owner.user.id })).toEqual([]);
    expect(await server.rows("items", { propertyId: home.id })).toEqual([]);
  },

  async *"a co-owner who signed up after the backup keeps the home of a deleted account"() {
    const { owner, item, addCoOwner } = await newHousehold(server);
    yield;
    const partner = await addCoOwner();
    await deleteAccount(owner);
    yield;
    const account = await signInAgain(partner);
    expect(account.user).toMatchObject({ id: partner.user.id, email: partner.user.email });
    expect(await account.list("/items")).toMatchObject([{ id: item.id }]);
  },

  async *"an account opens with its new address, and not with its old one"() {
    const [account, email] = [await server.signIn(), newEmail()];
    yield;
    await changeEmail(account, email);
    yield;
    expect((await signInAgain(account)).user.id).not.toBe(account.user.id);
    expect((await server.signIn({ email })).user.id).toBe(account.user.id);
  },
};

const runs = Object.entries(SCENARIOS).map(([name, scenario]) => [name, scenario()]);
const advanceRuns = () => Promise.all(runs.map(([, run]) => run.next()));

beforeAll(async () => {
  server = await startRestorableServer();
  await advanceRuns();
  await server.backUp();
  await advanceRuns();
  await server.restore();
});

afterAll(() => server.close());

test.each(runs)("after a restore, %s", async (name, run) => {
  expect(await run.next()).toMatchObject({ done: true });
});
