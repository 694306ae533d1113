import { sweepCodes } from "../../services/accounts/codes.js";
import { deleteFullMailBuckets } from "../../services/mail/limits.js";
import { deleteOldMails } from "../../services/mail/retention.js";
import { eraseReleasedFiles, sweepUploads } from "../../services/media/files.js";
import { sweepFragments } from "../../services/media/fragments.js";
import { extractTextBatch } from "../../services/media/textExtraction.js";
import { composeInvitation } from "../../services/members/invitations.js";
import { emptyOldTrash } from "../../services/trash/trash.js";
import { sweepFeedMarks } from "../../sync/cursors.js";

export default {
  listeners: { filesReleased: { eraseReleasedFiles }, textPending: { extractTextBatch } },
  periodicJobs: {
    emptyOldTrash,
    sweepUploads,
    sweepFragments,
    sweepFeedMarks,
    sweepCodes,
    deleteOldMails,
    deleteFullMailBuckets,
  },
  mails: { invitation: { compose: composeInvitation } },
};
