import { refused } from "../../errors/refusal.js";
import { DAY, shiftInstant } from "../../utils/dates.js";

export const TRASH_DAYS = 30;

/** Rows deleted before this instant can no longer be restored. */
export const trashCutoff = (now) => shiftInstant(now, -TRASH_DAYS * DAY);

/** Only the server checks, because a device's clock may be wrong. */
export const checkRestorable = ({ now, onServer }, { deletedAt }) => {
  if (onServer && deletedAt && deletedAt < trashCutoff(now)) throw refused("trash_expired");
};
