import { userAudience } from "@tendbook/domain/access/audiences.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { chargeMail } from "@tendbook/domain/features/mail/limits.js";
import { removeWhere } from "../../sync/endedFeeds.js";
import { writeRecords } from "../../sync/unitOfWork.js";

/** Counts a `mail` that is not queued against the account's limits, or throws if it exceeds one. */
export const chargeUnqueuedMail = (dependencies, mail) =>
  writeRecords(dependencies, [userAudience(dependencies.accountId)], async (unitOfWork) => {
    const errorCode = await chargeMail(unitOfWork, mail);
    if (errorCode) throw new Refusal(429, errorCode);
  });

/** A full bucket is the same as none. */
export const deleteFullMailBuckets = ({ store, clock }) =>
  store.write(["mailBuckets"], (tx) =>
    removeWhere(tx, "mailBuckets", { refilledAt: { lt: clock.now() } }),
  );
