// A process that dies during a write, or loses the database, leaves files that no row names.
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { sweepTemporaryFolders } from "../../utils/temporaryFolder.js";

/** Time for the operator to find that a newer backup, which names more files, was the right one. */
export const RESTORE_GRACE_DAYS = 30;

/** A file is named by its row's `storedAs`, and its thumbnail by that and an extension. */
const STORED_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?=\.|$)/;

/** When each media folder is next due, in this process. */
const nextSweepTimes = new WeakMap();

const getStoredAs = (name) => STORED_NAME.exec(name)?.[0];

/** Returns the names of the files that no row names, and the number of all files. */
const findOrphans = async ({ store, media }) => {
  const orphans = [];
  let fileCount = 0;
  for await (const shardNames of media.listByShard()) {
    const names = shardNames.filter(getStoredAs);
    const rows = await store.read((tx) =>
      tx.find("media", { storedAs: names.map(getStoredAs) }, { columns: ["storedAs"] }),
    );
    const knownNames = new Set(rows.map(({ storedAs }) => storedAs));
    for (const name of names) if (!knownNames.has(getStoredAs(name))) orphans.push(name);
    fileCount += names.length;
  }
  return { orphans, fileCount };
};

const sweepOrphans = async ({ store, media, clock, logger }) => {
  const restoredAt = { gt: shiftInstant(clock.now(), -RESTORE_GRACE_DAYS * DAY) };
  const recentRestores = await store.read((tx) => tx.find("databaseRestores", { restoredAt }));
  if (recentRestores.length) return;

  const { orphans, fileCount } = await findOrphans({ store, media });
  // An empty or a wrong database must not cost anyone their files.
  if (orphans.length > fileCount / 2) {
    const counts = { orphanCount: orphans.length, fileCount };
    return logger.warn(counts, "the database names few of the files in MEDIA_DIR: none is swept");
  }
  for (const name of orphans) await media.removeIfStale(name);
};

/** Once a day, removes what failed writes left in the media and temporary directories. */
export const sweepFragments = async (dependencies) => {
  const { media, clock } = dependencies;
  if (clock.now() < nextSweepTimes.get(media)) return;
  nextSweepTimes.set(media, shiftInstant(clock.now(), DAY));
  await sweepTemporaryFolders();
  await media.journal.sweepFragments();
  await sweepOrphans(dependencies);
};
