import { findLatestMail } from "@tendbook/domain/features/mail/mails.js";

/** The newest mail of `kind` whose `field`, such as "jobId", is `recordId`. */
export const selectLatestMail = (view, kind, field, recordId) =>
  findLatestMail(view.find("mails", { [field]: recordId, kind }));
