import { getAlias, loadAliasKey } from "../accounts/addressAliases.js";

const ACCESS_CHANGES = "accessChanges";
/** An index by user id, since every device whose session has ended asks about its account. */
const DELETED_ACCOUNTS = "deletedAccounts";

/** Listener: writes one commit's access changes to the journal, with an alias for each address. */
export const journalAccessChanges = async ({ store, media }, { key, accessChanges }) => {
  const aliasKey = await store.read(loadAliasKey);
  const entries = accessChanges.map(({ email, ...entry }) =>
    email ? { ...entry, alias: getAlias(aliasKey, email), aliasKeyId: aliasKey.id } : entry,
  );
  await media.journal.write(ACCESS_CHANGES, key, entries);
  for (const { id, changedAt } of entries.filter(({ kind }) => kind === "deletedAccount")) {
    await media.journal.write(DELETED_ACCOUNTS, id, { deletedAt: changedAt });
  }
};

/** Returns the last access change of each row. */
export const readAccessChanges = async (journal) => {
  const latestEntries = new Map();
  for (const key of await journal.listKeys(ACCESS_CHANGES)) {
    for (const entry of await journal.read(ACCESS_CHANGES, key)) {
      latestEntries.set(`${entry.table}/${entry.id}`, entry);
    }
  }
  return [...latestEntries.values()];
};

/**
 * Tells a device why its session may have ended. A device erases its unsent work if `deleted` is
 * true, so only the journal decides that, never the absence of a row.
 */
export const readAccountStatus = async ({ store, media }, userId) => {
  const [user] = await store.read((tx) => tx.find("users", { id: userId }));
  const deleted = !user && Boolean(await media.journal.read(DELETED_ACCOUNTS, userId));
  return { deleted, restoredBackupAt: user?.restoredBackupAt ?? null };
};
