import { sweepCodes } from "../../services/codes.js";
import { eraseReleasedFiles, sweepUploads } from "../../services/files.js";
import { mailInvitation } from "../../services/invitations.js";
import { emptyOldTrash } from "../../services/trash.js";

export default {
  listeners: { invited: { mailInvitation }, filesReleased: { eraseReleasedFiles } },
  chores: { emptyOldTrash, sweepUploads, sweepCodes },
};
