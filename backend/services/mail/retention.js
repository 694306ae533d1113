import { needsAttention, RECORD_TABLES } from "@tendbook/domain/features/mail/mails.js";
import { DAY, shiftInstant } from "@tendbook/domain/utils/dates.js";

const RETENTION_DAYS = 30;

const WITHOUT_RECORD = Object.fromEntries(Object.keys(RECORD_TABLES).map((name) => [name, null]));

/**
 * A mail about a record lasts as long as the record. This deletes the others, such as codes and
 * digests, once they are old, unless a user has yet to learn of their failure. No feed holds them.
 */
export const deleteOldMails = ({ store, clock }) =>
  store.write(["mails"], async (tx) => {
    const oldMails = await tx.find("mails", {
      ...WITHOUT_RECORD,
      status: { not: "queued" },
      createdAt: { lt: shiftInstant(clock.now(), -RETENTION_DAYS * DAY) },
    });
    const ids = oldMails.filter((mail) => !needsAttention(mail)).map(({ id }) => id);
    await tx.remove("mails", ids);
  });
