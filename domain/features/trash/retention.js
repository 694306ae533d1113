import { DAY, shiftInstant } from "../../utils/dates.js";

export const TRASH_DAYS = 30;

/** Items deleted before this instant can no longer be restored. */
export const trashCutoff = (now) => shiftInstant(now, -TRASH_DAYS * DAY);
