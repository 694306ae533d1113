import { newEmail } from "../support/account.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { changeEmail, deleteAccount, signInAgain } from "./steps.js";

export const ACCOUNT_SCENARIOS = {
  async *"every session has ended"(server) {
    const account = await server.signIn();
    yield;
    yield;
    await account.get("/account").expect(401);
  },

  async *"a user is told the backup's date, before and after signing in"(server) {
    const account = await server.signIn();
    yield;
    const afterBackup = new Date().toISOString();
    yield;
    const status = await fetch(`${server.url}/public/accounts/${account.user.id}`);
    const { restoredBackupAt } = await status.json();
    expect(account.user.createdAt <= restoredBackupAt && restoredBackupAt < afterBackup).toBe(true);
    expect((await signInAgain(server, account)).user).toMatchObject({ restoredBackupAt });
  },

  async *"the digest stays off"(server) {
    const account = await server.signIn();
    yield;
    await account.update("/reminder-settings", { byEmail: false });
    yield;
    const settings = await (await signInAgain(server, account)).read("/reminder-settings");
    expect(settings).toMatchObject({ byEmail: false });
  },

  async *"a recreated account has its address before its user signs in"(server) {
    yield;
    const { id, email } = (await server.signIn()).user;
    yield;
    expect(await server.rows("users", { id })).toMatchObject([{ email }]);
  },

  async *"an address that passed to another account opens that account"(server) {
    const [first, second] = [await server.signIn(), await server.signIn()];
    yield;
    await changeEmail(server, second, newEmail());
    await changeEmail(server, first, second.user.email);
    yield;
    expect((await signInAgain(server, second)).user.id).toBe(first.user.id);
  },

  async *"a closed firm stays closed"(server) {
    const { admin, business } = await newFirm(server);
    yield;
    await admin.create(`/businesses/${business.id}/close`, { name: business.name });
    yield;
    expect(await server.rows("customers", { businessId: business.id })).toEqual([]);
  },

  async *"a deleted account stays deleted, with its home"(server) {
    const { owner, home } = await newHousehold(server);
    yield;
    await deleteAccount(server, owner);
    yield;
    expect(await server.rows("users", { id: owner.user.id })).toEqual([]);
    expect(await server.rows("items", { propertyId: home.id })).toEqual([]);
  },

  async *"a co-owner who signed up after the backup keeps the home of a deleted account"(server) {
    const { owner, item, addCoOwner } = await newHousehold(server);
    yield;
    const partner = await addCoOwner();
    await deleteAccount(server, owner);
    yield;
    const account = await signInAgain(server, partner);
    expect(account.user).toMatchObject({ id: partner.user.id, email: partner.user.email });
    expect(await account.list("/items")).toMatchObject([{ id: item.id }]);
  },

  async *"an account opens with its new address, and not with its old one"(server) {
    const [account, email] = [await server.signIn(), newEmail()];
    yield;
    await changeEmail(server, account, email);
    yield;
    expect((await signInAgain(server, account)).user.id).not.toBe(account.user.id);
    expect((await server.signIn({ email })).user.id).toBe(account.user.id);
  },
};
