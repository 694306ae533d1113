import { sweepCodes } from "../../services/accounts/codes.js";
import { deleteOldMails } from "../../services/mail/retention.js";
import { eraseReleasedFiles, sweepUploads } from "../../services/media/files.js";
import { composeInvitation } from "../../services/members/invitations.js";
import { emptyOldTrash } from "../../services/trash/trash.js";

export default {
  listeners: { filesReleased: { eraseReleasedFiles } },
  periodicJobs: { emptyOldTrash, sweepUploads, sweepCodes, deleteOldMails },
  mails: { invitation: { compose: composeInvitation } },
};
