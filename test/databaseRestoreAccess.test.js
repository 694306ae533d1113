import { newEmail } from "./support/account.js";
import { startRestorableServer } from "./support/databaseRestore.js";
import { openDevice } from "./support/device.js";
import { lastCodeIn } from "./support/fakeMailer.js";
import { newFirm } from "./support/firm.js";
import { newHousehold } from "./support/household.js";
import { newRental } from "./support/rental.js";

// A restore takes seconds, so all scenarios share one. Each has its own accounts, and is a
// generator whose first `yield` stands for the backup and whose second stands for the restore.

let server;

const readCode = (email) => lastCodeIn(server.smtp.to(email));
const signInAgain = (account) => server.signIn({ email: account.user.email });
const fetchStatus = async (url) => (await fetch(server.url + new URL(url).pathname)).status;
const endMembership = (account, { id }) => account.push("endMembership", { id });

const deleteAccount = async (account) => {
  await account.create("/account/deletion-code");
  await account.delete("/account", { code: readCode(account.user.email) }).expect(204);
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
    await account.create("/account/email/codes", { email });
    const codes = { oldCode: readCode(account.user.email), newCode: readCode(email) };
    await account.create("/account/email", { email, ...codes });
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
