import { refused } from "../../errors/refusal.js";
import {
  hasTenantInput,
  isMovingIn,
  listCheckOutCandidates,
  listOngoingTenancies,
} from "./tenancies.js";

// Which tenancy a request means when it names only the unit. Each function takes the unit's
// tenancies, as summarized, and returns one of them or undefined for a new one.

const selectOnly = (candidates) => {
  if (candidates.length > 1) throw refused("tenancy_ambiguous");
  return candidates[0];
};

const isCheckedIn = ({ checkIn }) =>
  Boolean(checkIn && (checkIn.lockedAt || hasTenantInput(checkIn)));

export const inferCheckInTenancy = (tenancies) => {
  const ongoing = listOngoingTenancies(tenancies);
  const awaiting = ongoing.filter((tenancy) => !isCheckedIn(tenancy) && !tenancy.checkOut);
  if (awaiting.includes(ongoing.at(-1))) return selectOnly(awaiting);
  if (ongoing.every(({ people }) => !people.length)) return undefined;
  // A check-in during someone's check-out may well be the next tenant's.
  if (ongoing.some(({ checkOut }) => checkOut)) throw refused("tenancy_ambiguous");
  return selectOnly(ongoing);
};

/** Without invitations, tenants take turns, so a check-out follows the latest check-in. */
export const inferUninvitedTenancy = (tenancies, today) =>
  listCheckOutCandidates(tenancies, today).findLast(
    ({ members, checkIn }) => !members.length && checkIn,
  );

export const inferCheckOutTenancy = (tenancies, today) => {
  const candidates = listCheckOutCandidates(tenancies, today);
  if (!candidates.length) return selectOnly(tenancies.filter(({ people }) => people.length));
  if (candidates.every(({ members, name }) => !members.length && !name)) {
    return inferUninvitedTenancy(tenancies, today);
  }
  if (!candidates.some(({ checkIn }) => checkIn)) return selectOnly(candidates);
  // Someone who has only just been invited, and has not checked in, is not the one leaving.
  return selectOnly(candidates.filter((tenancy) => tenancy.checkIn || !isMovingIn(tenancy, today)));
};

/** A tenant who was never invited, and who has lived there for a while, may since have left. */
const mayHaveLeft = (tenancy, today) =>
  !tenancy.people.length &&
  (Boolean(tenancy.checkOut) || (isCheckedIn(tenancy) && !isMovingIn(tenancy, today)));

export const inferInvitationTenancy = (tenancies, today) => {
  const ongoing = selectOnly(listOngoingTenancies(tenancies));
  if (ongoing) return mayHaveLeft(ongoing, today) ? undefined : ongoing;
  if (tenancies.some(({ people }) => people.length)) throw refused("tenancy_checked_out");
  return undefined;
};
