import { dateIn, daysBetween, later } from "../../utils/dates.js";
import { sortedBy, unique } from "../../utils/lists.js";

/** For this long after its end, a tenancy that has a successor can still be checked out. */
const CHECK_OUT_WINDOW_DAYS = 90;

/** For this long, a tenancy counts as one whose tenant is moving in. */
const MOVE_IN_WINDOW_DAYS = 30;

const isCurrent = ({ status }) => status !== "removed";

export const hasTenantInput = ({ tenantSig, tenantComments, tenantPhotos }) =>
  Boolean(tenantSig || tenantComments || tenantPhotos?.length);

/** Returns the signed one of `inspections` with this `kind`, or else the latest draft. */
export const selectInspection = (inspections, kind) =>
  sortedBy(
    inspections.filter((inspection) => inspection.kind === kind),
    ({ lockedAt, createdAt, id }) => `${lockedAt ? 1 : 0}${createdAt}${id}`,
  ).at(-1);

/** Returns those of a tenancy's `members` who were in it at `instant`, or else its last ones. */
export const selectTenantsAt = (members, instant) => {
  const unwithdrawn = members.filter((member) => member.userId || isCurrent(member));
  const getEnd = ({ endedAt }) => (endedAt && endedAt < instant ? endedAt : instant);
  const lastEnd = unwithdrawn.map(getEnd).reduce(later, "");
  return unwithdrawn.filter((member) => getEnd(member) === lastEnd);
};

/** Names each of `tenants`. With none, the name is the tenancy's or else that of its signer. */
export const listTenantNames = (tenancy, tenants, signerName) => {
  const names = tenants.length
    ? tenants.map(({ displayName, inviteEmail }) => displayName ?? tenancy?.name ?? inviteEmail)
    : [tenancy?.name ?? signerName];
  return unique(names).filter(Boolean).sort();
};

/** Returns the query, by table, for the records that `summarizeTenancies` needs. */
export const buildTenancyQueries = (tenancies) => {
  const where = { tenancyId: tenancies.map(({ id }) => id) };
  return { memberships: where, inspections: where };
};

/**
 * Returns a unit's tenancies, oldest first. Each has its `checkIn` and `checkOut`, all its
 * `members`, and as `people` the members who are in it or invited to it now.
 */
export const summarizeTenancies = (tenancies, { memberships, inspections }) =>
  sortedBy(tenancies, ({ createdAt }) => createdAt).map((tenancy) => {
    const belongs = ({ tenancyId }) => tenancyId === tenancy.id;
    const members = sortedBy(memberships.filter(belongs), ({ createdAt }) => createdAt);
    return {
      ...tenancy,
      members,
      people: members.filter(isCurrent),
      checkIn: selectInspection(inspections.filter(belongs), "check_in"),
      checkOut: selectInspection(inspections.filter(belongs), "check_out"),
    };
  });

export const isCheckedOut = ({ checkOut }) => Boolean(checkOut?.lockedAt);

/** False for a tenancy that has had nothing but invitations that were withdrawn. */
export const isUsed = ({ checkIn, checkOut, people, members }) =>
  Boolean(checkIn || checkOut) || people.length > 0 || members.some(({ userId }) => userId);

export const isMovingIn = ({ createdAt, startDate }, today) =>
  [dateIn(createdAt, "UTC"), startDate].every(
    (date) => daysBetween(date, today) <= MOVE_IN_WINDOW_DAYS,
  );

/** Returns the tenancies, as summarized, that can take a check-in or an invitation. */
export const listOngoingTenancies = (tenancies) =>
  tenancies.filter((tenancy) => !tenancy.endDate && !isCheckedOut(tenancy));

/** Returns the tenancies, as summarized, whose check-out could be held `today`. */
export const listCheckOutCandidates = (tenancies, today) => {
  const currentUserIds = tenancies.flatMap(({ people }) => people).map(({ userId }) => userId);
  const hasMovedOut = ({ userId }) => userId && !currentUserIds.includes(userId);
  const occupied = tenancies.filter(
    ({ endDate, checkIn, checkOut, members }) =>
      !endDate || checkIn || checkOut || members.some(hasMovedOut),
  );
  const isInWindow = ({ endDate }) =>
    !endDate || daysBetween(endDate, today) <= CHECK_OUT_WINDOW_DAYS;
  return occupied.filter(
    (tenancy) => !isCheckedOut(tenancy) && (isInWindow(tenancy) || tenancy === occupied.at(-1)),
  );
};

/**
 * Returns the tenancy whose check-in could be `target`'s instead. That is the unit's latest
 * check-in, if it has no check-out and everyone who has had it is one of `target`'s people.
 */
export const findCheckInSource = (tenancies, target) => {
  const checkedIn = tenancies.filter(({ checkIn }) => checkIn);
  const source = sortedBy(checkedIn, ({ checkIn }) => checkIn.createdAt).at(-1);
  if (!source || source.checkOut || source.people.length) return null;
  if (target.endDate || target.checkIn || isCheckedOut(target)) return null;
  const isInTarget = (member) =>
    target.people.some(
      ({ userId, inviteEmail }) => userId === member.userId || inviteEmail === member.inviteEmail,
    );
  const formerTenants = source.members.filter(({ userId }) => userId);
  // A keeper without a membership has deleted their account.
  const hasUnknownKeeper = source.checkIn.keeperIds.some(
    (keeperId) => !formerTenants.some(({ userId }) => userId === keeperId),
  );
  return formerTenants.every(isInTarget) && !hasUnknownKeeper ? source : null;
};
