import { mapInSlices } from "../../utils/timeSlices.js";
import { loadJournalKey } from "./journalKey.js";

const ACCESS_CHANGES = "accessChanges";
/** Each account's encrypted address, by its hash. It is removed once no account has the address. */
const ADDRESSES = "addresses";
/** An index by user id, since every device whose session has ended asks about its account. */
const DELETED_ACCOUNTS = "deletedAccounts";
/** The invoice counter of each deleted firm, by its id. */
const DELETED_FIRMS = "deletedFirms";

const updateAddress = async ({ store, media }, journalKey, email) => {
  const [user] = await store.read((tx) => tx.find("users", { email }));
  const { id: keyId, hash, encrypt } = journalKey;
  if (user) await media.journal.write(ADDRESSES, hash(email), { keyId, email: encrypt(email) });
  else await media.journal.remove(ADDRESSES, hash(email));
};

const toEntry = ({ hash }, { email, grants, accountEmails, ...values }) => ({
  ...values,
  emailHash: email && hash(email),
  grantHashes: grants?.map(hash),
});

/** Listener: writes one commit's access changes to the journal. */
export const journalAccessChanges = async (dependencies, { key, accessChanges }) => {
  const { journal } = dependencies.media;
  const journalKey = await dependencies.store.read(loadJournalKey);
  for (const { kind, table, id, changedAt, lastInvoice, accountEmails = [] } of accessChanges) {
    for (const email of accountEmails) await updateAddress(dependencies, journalKey, email);
    if (kind === "deletedAccount")
      await journal.write(DELETED_ACCOUNTS, id, { deletedAt: changedAt });
    if (table === "businesses") await journal.write(DELETED_FIRMS, id, { lastInvoice });
  }
  const entries = await mapInSlices(accessChanges, (change) => toEntry(journalKey, change));
  await journal.write(ACCESS_CHANGES, key, entries);
};

/** Returns the last access change of each kind to each row. */
export const readAccessChanges = async (journal) => {
  const latestEntries = new Map();
  for (const key of await journal.listKeys(ACCESS_CHANGES)) {
    for (const entry of await journal.read(ACCESS_CHANGES, key)) {
      latestEntries.set(`${entry.kind}/${entry.id}`, entry);
      if (entry.kind === "deletedAccount") latestEntries.delete(`account/${entry.id}`);
    }
  }
  return [...latestEntries.values()];
};

/** Returns the address that has `emailHash`, or null if the journal cannot give it. */
export const readAddress = async (journal, journalKey, emailHash) => {
  const address = await journal.read(ADDRESSES, emailHash);
  // A backup from before the key was made gets another key when it is migrated.
  return address && address.keyId === journalKey.id ? journalKey.decrypt(address.email) : null;
};

/** Returns the last invoice sequence of a firm that was deleted on this server, or undefined. */
export const readLastInvoice = async (journal, businessId) =>
  (await journal.read(DELETED_FIRMS, businessId))?.lastInvoice;

/**
 * Tells a device why its session may have ended. A device erases its unsent work if `deleted` is
 * true, so only the journal decides that, never the absence of a row.
 */
export const readAccountStatus = async ({ store, media }, userId) => {
  const [user] = await store.read((tx) => tx.find("users", { id: userId }));
  const deleted = !user && Boolean(await media.journal.read(DELETED_ACCOUNTS, userId));
  return { deleted, restoredBackupAt: user?.restoredBackupAt ?? null };
};
