import { hasCapability } from "@tendbook/domain/access/roles.js";
import { quoteComposer } from "../../services/quotes/quoteLink.js";
import { createNoticeListener } from "../../services/reminders/notices.js";

/** The firm's admins and the quote's author, but not whoever recorded the answer. */
const matchOffice = async ({ row: { scope, createdBy }, payload, db }) => {
  const memberships = await db.find("memberships", { scope, status: "active" });
  const userIds = memberships
    .filter((member) => hasCapability(member, "administer") || member.userId === createdBy)
    .map(({ userId }) => userId);
  return { id: userIds.filter((userId) => userId !== payload.recorderId) };
};

export default {
  listeners: {
    quoteAnswered: { notifyOffice: createNoticeListener("quoteAnswered", "quoteId", matchOffice) },
  },
  mails: { quote: quoteComposer },
};
