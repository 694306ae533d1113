import { sweepCodes } from "../../services/accounts/codes.js";
import { eraseReleasedFiles, sweepUploads } from "../../services/media/files.js";
import { mailInvitation } from "../../services/members/invitations.js";
import { emptyOldTrash } from "../../services/trash/trash.js";

export default {
  listeners: { invited: { mailInvitation }, filesReleased: { eraseReleasedFiles } },
  chores: { emptyOldTrash, sweepUploads, sweepCodes },
};
