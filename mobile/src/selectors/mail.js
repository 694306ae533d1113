import {
  getObstacleToSigningLink,
  SIGNING_LINK_KIND,
} from "@tendbook/domain/features/business/signingLinks.js";
import {
  findLatestMail,
  getRecordFilter,
  needsAttention,
} from "@tendbook/domain/features/mail/mails.js";
import {
  getObstacleToQuoting,
  QUOTE_LINK_KIND,
} from "@tendbook/domain/features/quotes/quoteState.js";
import {
  getObstacleToInspectionLink,
  INSPECTION_LINK_KIND,
} from "@tendbook/domain/features/rentals/inspectionLinks.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";

const sortOldestFirst = (mails) => sortedBy(mails, ({ createdAt }) => createdAt);

/** The newest mail of `kind` whose `field`, such as "jobId", is `recordId`. */
export const selectLatestMail = (view, kind, field, recordId) =>
  findLatestMail(view.find("mails", { [field]: recordId, kind }));

/** The newest mail of an open invitation. One mail stands for all the invitation's properties. */
export const selectInvitationMail = (view, membershipId) => {
  const membership = view.get("memberships", membershipId);
  if (membership?.status !== "invited") return null;
  const { invitationId, inviteEmail: to } = membership;
  const memberships = invitationId ? view.find("memberships", { invitationId }) : [membership];
  const where = { membershipId: memberships.map(({ id }) => id), kind: "invitation", to };
  return sortOldestFirst(view.find("mails", where)).at(-1) ?? null;
};

export const selectOfferMail = (view, handoverId) =>
  view.get("handovers", handoverId)?.status === "offered"
    ? selectLatestMail(view, "handoverOffer", "handoverId", handoverId)
    : null;

/** True for the mail of a link whose question has been answered another way, or dropped. */
const isLinkMailObsolete = (view, { kind, jobId, inspectionId }) => {
  const inspection = kind === INSPECTION_LINK_KIND && view.get("inspections", inspectionId);
  if (inspection) return Boolean(getObstacleToInspectionLink(inspection));
  const job = view.get("jobs", jobId);
  if (!job) return false;
  if (kind === SIGNING_LINK_KIND) return Boolean(getObstacleToSigningLink(job));
  if (kind !== QUOTE_LINK_KIND) return false;
  return (
    Boolean(getObstacleToQuoting(job)) || !view.find("quotes", { jobId, status: "open" }).length
  );
};

/** False once a newer mail has replaced `mail`, or what it asked for has been settled. */
const isCurrent = (view, mail) => {
  const { kind, recipientId = null } = mail;
  if (kind === "invitation") return selectInvitationMail(view, mail.membershipId)?.id === mail.id;
  if (kind === "handoverOffer") return selectOfferMail(view, mail.handoverId)?.id === mail.id;
  if (isLinkMailObsolete(view, mail)) return false;
  const similarMails = view.find("mails", { ...getRecordFilter(mail), kind, recipientId });
  return findLatestMail(sortOldestFirst(similarMails)).id === mail.id;
};

/** The failed mails that `user` sent, or that Tendbook sent them, which they have not dismissed. */
export const selectUndeliveredMails = (view, user) =>
  sortOldestFirst(view.find("mails", { status: "failed" })).filter(
    (mail) =>
      needsAttention(mail) &&
      (mail.senderId === user.id || mail.scope === user.scope) &&
      isCurrent(view, mail),
  );
