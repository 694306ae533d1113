import { newId } from "@tendbook/domain/utils/ids.js";

// An access change is the part of a committed change that a database restore must not undo, as
// `{ kind, id, ...state }`. `replay.js` has a function for each kind.

const hasChanged = ({ before, after }, fields) =>
  fields.some((field) => (before[field] ?? null) !== (after[field] ?? null));

const describeUser = ({ before, after }) => {
  if (!after) return { kind: "deletedAccount" };
  if (before?.email === after.email) return null;
  return { kind: "account", email: after.email, createdAt: after.createdAt };
};

const describeMembership = (change) => {
  const { before, after } = change;
  if (!before || (after && !hasChanged(change, ["status", "role", "readOnly"]))) return null;
  const { scope, userId, role, readOnly } = after ?? before;
  return { kind: "membership", scope, userId, role, readOnly, status: after?.status ?? "removed" };
};

/** A customer's site is a property too, but its scope is its firm's. */
const describeWorkspace = ({ before, after }) =>
  after || before.businessId ? null : { kind: "deletedWorkspace", scope: before.scope };

const describeShareLink = ({ before, after }) =>
  !before?.revokedAt && (!after || after.revokedAt) ? { kind: "revokedShareLink" } : null;

const describeCalendarLink = ({ after }) => (after ? null : { kind: "revokedCalendarLink" });

const describeHandover = ({ before, after }) => {
  const status = after?.status ?? "withdrawn";
  const isEnded = before?.status === "offered" && ["withdrawn", "declined"].includes(status);
  return isEnded ? { kind: "endedOffer", status } : null;
};

const DESCRIBERS = {
  users: describeUser,
  memberships: describeMembership,
  properties: describeWorkspace,
  businesses: describeWorkspace,
  shareLinks: describeShareLink,
  calendarLinks: describeCalendarLink,
  handovers: describeHandover,
};

/** Queues the access changes among `changes` for the journal, in the same transaction. */
export const emitAccessChanges = (changes, { emit, now }) => {
  const accessChanges = changes.flatMap((change) => {
    const description = (change.before || change.after) && DESCRIBERS[change.table]?.(change);
    return description
      ? { table: change.table, id: change.id, changedAt: now, ...description }
      : [];
  });
  // Ids are time-ordered, and the audiences' locks are held, so keys sort in commit order.
  if (accessChanges.length) emit("accessChanged", { key: newId(), accessChanges });
};
