import { removeJobsAbout } from "../../background/removeJobs.js";
import { removeWhere } from "../../sync/endedFeeds.js";
import { endSessions } from "./sessions.js";

/** Stands as the uploader of a deleted user's files that other people's records still hold. */
const NOBODY = "00000000-0000-0000-0000-000000000000";

/** The files that others keep are still to be read, as the server's own work. */
const disownReadingJobs = async (tx, user) => {
  const jobs = await tx.find("errands", { queue: ["texts", "papers"], accountId: user.id });
  await tx.put(
    "errands",
    jobs.map((job) => ({ ...job, accountId: null })),
  );
};

const disownFiles = async (tx, user) => {
  const files = await tx.find("media", { uploaderId: user.id });
  await tx.put(
    "media",
    files.map((file) => ({ ...file, uploaderId: NOBODY })),
  );
  await tx.remove("storageUse", [user.id]);
};

/** Erases what the server itself kept about a user, and about the rows purged with them. */
export const eraseTraces = async (tx, user, changes) => {
  const purgedIds = changes.filter(({ after }) => !after).map(({ id }) => id);
  // Only this user's devices could have brought these rows back.
  await tx.remove("tombstones", purgedIds);
  await tx.remove("signInCodes", [user.email]);
  await endSessions(tx, { userId: user.id });
  await removeWhere(tx, "receipts", { userId: user.id });
  await removeWhere(tx, "outboxes", { userId: user.id });
  await removeWhere(tx, "mailBuckets", { accountId: user.id });
  await removeJobsAbout(tx, purgedIds);
  await disownReadingJobs(tx, user);
  await disownFiles(tx, user);
};
