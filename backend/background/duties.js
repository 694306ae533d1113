import { sweepCodes } from "../services/codes.js";
import { eraseReleasedFiles, sweepUploads } from "../services/files.js";
import { mailInvitation } from "../services/invitations.js";
import { emptyOldTrash } from "../services/trash.js";

/** Who hears each event, as `listener(parts, payload)`. One that throws is tried again later. */
export const LISTENERS = {
  invited: { mailInvitation },
  filesReleased: { eraseReleasedFiles },
};

/** Run as `chore(parts)` every minute, by every server process. */
export const CHORES = { emptyOldTrash, sweepUploads, sweepCodes };
