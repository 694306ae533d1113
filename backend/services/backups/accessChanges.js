import { listGrants } from "@tendbook/domain/access/disclosures.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { yieldIfDue } from "../../utils/timeSlices.js";

// An access change is the part of a committed change that a database restore must not undo, as
// `{ kind, table, id, ...state }`. `replay.js` applies them. Only a row's last
// change of a kind is replayed, so a change that gives access back is described too.

const hasChanged = ({ before, after }, fields) =>
  Boolean(before && after) &&
  fields.some((field) => (before[field] ?? null) !== (after[field] ?? null));

const describeUser = ({ before, after }) => {
  if (before?.email === after?.email) return null;
  const accountEmails = [before?.email, after?.email].filter(Boolean);
  if (!after) return { kind: "deletedAccount", accountEmails };
  const { email, createdAt, language, timeZone } = after;
  return { kind: "account", accountEmails, email, profile: { createdAt, language, timeZone } };
};

const describeMembership = (change, changes) => {
  const { before, after } = change;
  const deletesWorkspace = (other) => other.id === before.scopeId && !other.after;
  // The workspace's deletion stands for its memberships.
  if (!after && before.scopeType !== "unit" && changes.some(deletesWorkspace)) return null;
  if (after && !hasChanged(change, ["status", "role", "readOnly", "inviteEmail"])) return null;
  const { scope, userId, invitedBy, role, readOnly, inviteEmail: email } = after ?? before;
  const status = after?.status ?? "removed";
  return { kind: "membership", scope, userId, invitedBy, role, readOnly, email, status };
};

/** A customer's site is a property too, but its scope is its firm's. */
const describeWorkspace = ({ before, after }) =>
  !after &&
  !before.businessId && {
    kind: "deletedWorkspace",
    scope: before.scope,
    lastInvoice: before.lastInvoice,
  };

const describeShareLink = ({ before, after }) =>
  !before?.revokedAt && (!after || after.revokedAt) && { kind: "revokedShareLink" };

/** A new link is described too, so that a device does not make it again without its tokens. */
const describePublicLink = (change) => {
  const { before, after } = change;
  if (!before) return after.membershipId && { kind: "publicLink", isEnded: false };
  const isEnded = !after || hasChanged(change, ["revokedAt", "usedAt"]);
  return isEnded && { kind: "publicLink", isEnded };
};

const describeCalendarLink = ({ after }) => !after && { kind: "revokedCalendarLink" };

/** What a restore needs to repeat a sale whose offer the backup lacks. */
const describeSale = ({ itemIds, documentIds, extras }, changes) => {
  const isBuyerHome = ({ table, before, after }) =>
    table === "properties" && !before && after && !after.rented;
  return { buyerId: changes.find(isBuyerHome)?.after.ownerId, itemIds, documentIds, extras };
};

const describeOffer = (change, changes) => {
  const { before, after } = change;
  if (before?.status !== "offered") return null;
  if (!after) return { kind: "offer", status: "withdrawn" };
  if (!hasChanged(change, ["status", "buyerEmail"])) return null;
  const { scope, status, buyerEmail: email } = after;
  const sale = status === "accepted" ? describeSale(after, changes) : undefined;
  return { kind: "offer", scope, status, email, sale };
};

const describeItemSharing = (change) =>
  hasChanged(change, ["sharedWithTenant", "deletedAt"]) && {
    kind: "itemSharing",
    sharedWithTenant: change.after.sharedWithTenant,
    isTrashed: Boolean(change.after.deletedAt),
  };

const describeItemMove = (change) =>
  hasChanged(change, ["propertyId", "unitId"]) && {
    kind: "itemMove",
    scope: change.after.scope,
    unitId: change.after.unitId ?? null,
  };

const describeRecordMove = (change) =>
  hasChanged(change, ["itemId", "propertyId"]) && {
    kind: "recordMove",
    scope: change.after.scope,
    itemId: change.after.itemId ?? null,
  };

/** A record that leaves the trash without being restored is purged, and stays described as trashed. */
const describeTrashedRecord = ({ id, before, after }, changes) => {
  if (!before) return { kind: "recordTrash", table: after.table, isTrashed: true };
  const isRestored =
    !after && changes.some((other) => other.id === id && other.table === before.table);
  return isRestored && { kind: "recordTrash", table: before.table, isTrashed: false };
};

/** Its type decides who gets a document: a tenant sees a manual, but no receipt. */
const describeDocumentType = (change) =>
  hasChanged(change, ["type"]) && { kind: "documentType", type: change.after.type };

const describeDigest = ({ before, after }) =>
  after &&
  before?.byEmail !== after.byEmail && {
    kind: "digest",
    scope: after.scope,
    byEmail: after.byEmail,
  };

const describeReminderOptOut = ({ after }) =>
  after && { kind: "reminderOptOut", businessId: after.businessId, emailDigest: after.emailDigest };

const describeConsents = ({ table, before, after }) => {
  if (!before || !after || !(before.consents || after.consents)) return null;
  const grants = listGrants(table, after);
  return grants.join() !== listGrants(table, before).join() && { kind: "consents", grants };
};

const DESCRIBERS = {
  users: [describeUser],
  memberships: [describeMembership],
  properties: [describeWorkspace],
  businesses: [describeWorkspace],
  shareLinks: [describeShareLink],
  publicLinks: [describePublicLink],
  calendarLinks: [describeCalendarLink],
  handovers: [describeOffer],
  items: [describeItemSharing, describeItemMove],
  trashedRecords: [describeTrashedRecord],
  documents: [describeDocumentType, describeRecordMove],
  serviceRecords: [describeRecordMove],
  reminderSettings: [describeDigest],
  reminderOptOuts: [describeReminderOptOut],
};

const describeChange = (change, changes) =>
  [describeConsents, ...(DESCRIBERS[change.table] ?? [])]
    .map((describe) => describe(change, changes))
    .filter(Boolean)
    .map((description) => ({ table: change.table, id: change.id, ...description }));

/** Ids are time-ordered, and the audiences' locks are held, so keys sort in commit order. */
export const queueAccessChanges = (emit, accessChanges) =>
  emit("accessChanged", { key: newId(), accessChanges });

/** Queues the access changes among `changes` for the journal, in the same transaction. */
export const emitAccessChanges = async (changes, { emit, now }) => {
  const accessChanges = [];
  for (const change of changes) {
    if (!change.before && !change.after) continue;
    for (const description of describeChange(change, changes)) {
      accessChanges.push({ ...description, changedAt: now });
    }
    await yieldIfDue();
  }
  if (accessChanges.length) queueAccessChanges(emit, accessChanges);
};
