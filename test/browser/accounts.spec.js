import { finishDatabaseRestore } from "@tendbook/backend/services/backups/databaseRestore.js";
import { removeWhere } from "@tendbook/backend/sync/endedFeeds.js";
import { newEmail } from "../support/account.js";
import { deleteAccount } from "../support/deletion.js";
import { newFirm } from "../support/firm.js";
import { newFurnishedHome } from "../support/furnished.js";
import { newHousehold } from "../support/household.js";
import { expect, test } from "./fixtures.js";
import { listStoredKeys } from "./storage.js";

const listUserKeys = async ({ page }, { user }) =>
  (await listStoredKeys(page)).filter((key) => key.includes(user.id));

// The worker's later tests share this server, and a restore makes older firms skip invoice numbers.
test.afterEach(({ server }) =>
  server.parts.store.write([], (tx) => removeWhere(tx, "databaseRestores", {})),
);

/** Leaves the device offline, with one unsent change. */
const renameOffline = async (person) => {
  await person.isSynced();
  await person.setOffline(true);
  await person.visit("settings");
  await person.tap(/^Add your name/);
  await person.fill({ "Your name": "Ada" });
  await person.tap("Save");
  await person.sees("Ada");
};

const signOut = async (person) => {
  await person.visit("more");
  await person.tap("Sign out");
  await person.sees("Sign out of this device?");
  await person.tap("Sign out");
  await person.sees("Send code");
};

test("a second device of a deleted account shows the sign-in screen, and stores nothing", async ({
  server,
  person,
}) => {
  const { owner, receipt } = await newFurnishedHome(server);
  await person.signIn(owner.user.email, `documents/${receipt.id}`);
  await expect
    .poll(async () => (await listUserKeys(person, owner)).join())
    .toContain(receipt.mediaKey);
  await person.page.goto("about:blank");

  await deleteAccount(server, owner);
  await person.visit();

  await person.sees("Your account has been deleted.");
  await person.sees("Send code");
  await expect.poll(() => listUserKeys(person, owner)).toEqual([]);
});

test("signing out offline ends the token on reconnecting", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  const countSessions = async () =>
    (await server.rows("sessions", { userId: owner.user.id })).length;
  await person.signIn(owner.user.email);
  await person.isSynced();
  await person.setOffline(true);
  await signOut(person);
  expect(await countSessions()).toBe(2);

  await person.setOffline(false);

  await expect.poll(countSessions).toBe(1);
});

test("unsent work on a signed-out device is erased once the account is deleted", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await renameOffline(person);
  await signOut(person);
  expect(await listUserKeys(person, owner)).not.toEqual([]);

  await deleteAccount(server, owner);
  await person.setOffline(false);

  await expect.poll(() => listUserKeys(person, owner)).toEqual([]);
});

test("after a database restore a user is told its date, and keeps unsent work", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await renameOffline(person);

  await finishDatabaseRestore(server.parts, { skipCount: 1 });
  await person.setOffline(false);
  await person.visit();
  await person.sees(/^The backup is from .*\d{4}.* Sign in again/);
  await person.tap("Sign in again");
  await person.sees("Send code");
  await person.signInWithCode(owner.user.email);

  await person.sees(/^The backup is from .*\d{4}.* Check anything newer/);
  await person.tap("Got it");
  await expect
    .poll(() => server.rows("users", { id: owner.user.id }))
    .toMatchObject([{ displayName: "Ada", restoredBackupAt: null }]);
});

test("a user changes their address with a code from each mailbox", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  const [oldEmail, email] = [owner.user.email, newEmail()];
  const { codeFor } = server.parts.mailer;
  await person.signIn(oldEmail, "settings");
  await person.tap(/^Change e-mail/);
  await person.fill({ "New e-mail address": email });
  await person.tap("Send codes");
  await person.sees("Enter both codes");

  await person.fill({
    [`Code sent to ${oldEmail}`]: codeFor(oldEmail),
    [`Code sent to ${email}`]: "1",
  });
  await person.tap("Change address");
  await person.sees(/^The code for the new address is wrong/);
  await person.fill({ [`Code sent to ${email}`]: codeFor(email) });
  await person.tap("Change address");

  await person.sees(email);
});

test("an account is deleted with a fresh code, once its firm is closed", async ({
  server,
  person,
}) => {
  const { owner, home, receipt } = await newFurnishedHome(server);
  const { email, id } = owner.user;
  await newFirm(server, { admin: owner });
  const [file] = await server.rows("media", { id: receipt.mediaKey });
  await person.signIn(email, `documents/${receipt.id}`);
  await expect.poll(async () => (await listStoredKeys(person.page)).join()).toContain(file.id);

  await person.visit("settings");
  await person.tap(/^Delete account/);
  await person.sees("Take your records first");
  await expect(person.byRole("button", "Delete my account")).toBeDisabled();
  await person.tap("Close business");
  await person.fill({ "Type its name to confirm": "Harbor Heating" });
  await person.tap("Close for good");
  await person.seesNo(/only admin/);

  await person.tap("Delete my account");
  await person.fill({ Code: "1" });
  await person.tap("Delete for good");
  await person.sees(/^That code is wrong/);
  await person.fill({ Code: server.parts.mailer.codeFor(email) });
  await person.tap("Delete for good");
  await person.sees("Your account has been deleted.");
  await person.sees("Send code");

  expect((await listStoredKeys(person.page)).filter((key) => key.includes(id))).toEqual([]);
  await server.parts.worker.runBackgroundJobs();
  expect(await server.rows("users", { email })).toEqual([]);
  expect(await server.rows("items", { scope: home.scope })).toEqual([]);
  await expect(server.parts.media.read(file.storedAs)).rejects.toThrow("ENOENT");
});
