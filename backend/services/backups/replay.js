import { writeRecords } from "../../sync/unitOfWork.js";
import { saveOptOut } from "../visits/optOuts.js";
import { readAccessChanges } from "./accessJournal.js";
import { loadJournalKey } from "./journalKey.js";
import { replayAccount, replayAccountDeletion, replayDigest } from "./replayAccount.js";
import { replayMembership } from "./replayMembership.js";
import * as sharing from "./replaySharing.js";
import { replayWorkspaceDeletion } from "./replayWorkspace.js";

/** By kind, in the order in which they run. Each does nothing where the backup has the change. */
const REPLAYERS = {
  account: replayAccount,
  digest: replayDigest,
  reminderOptOut: saveOptOut,
  membership: replayMembership,
  revokedShareLink: sharing.revokeShareLink,
  publicLink: sharing.replayPublicLink,
  revokedCalendarLink: sharing.revokeCalendarLink,
  offer: sharing.replayOffer,
  consents: sharing.replayConsents,
  documentType: sharing.replayDocumentType,
  itemSharing: sharing.replayItemSharing,
  itemMove: sharing.replayItemMove,
  recordTrash: sharing.replayRecordTrash,
  deletedWorkspace: replayWorkspaceDeletion,
  deletedAccount: replayAccountDeletion,
};

/** No user is acting, and everybody was notified when the change first happened. */
const createReplayContext = (unitOfWork, { changedAt }) => ({
  ...unitOfWork,
  viewer: { user: {}, capabilities: new Map() },
  receivedAt: unitOfWork.now,
  onServer: true,
  getToday: () => changedAt.slice(0, 10),
  emit: (event, payload) => {
    if (["filesReleased", "accessChanged"].includes(event)) unitOfWork.emit(event, payload);
    if (event === "mailQueued") unitOfWork.db.remove("mails", payload.mailId);
  },
});

/** Applies the journal to a restored database, and returns the number of entries. */
export const replayAccessChanges = async (dependencies) => {
  const { journal } = dependencies.media;
  const journalKey = await dependencies.store.read(loadJournalKey);
  const entries = await readAccessChanges(journal);
  for (const [kind, replay] of Object.entries(REPLAYERS)) {
    for (const entry of entries.filter((candidate) => candidate.kind === kind)) {
      await writeRecords(dependencies, [], (unitOfWork) =>
        replay({ ...createReplayContext(unitOfWork, entry), journal, journalKey, entries }, entry),
      );
    }
  }
  return entries.length;
};
