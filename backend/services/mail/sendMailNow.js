import { addressAudience } from "@tendbook/domain/access/audiences.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { toRowValues, transmitMail } from "./transmit.js";

/**
 * Sends a `message` that cannot be queued because it holds a secret, such as a sign-in code. There
 * is one attempt. Resolves to the mail's row, whose `failure` the caller reports to the user.
 */
export const sendMailNow = async (
  dependencies,
  { kind, to, scope = addressAudience(to) },
  message,
) => {
  const mail = { id: newId(), scope, kind, to, sequence: 1, params: {} };
  const outcome = await transmitMail(dependencies, mail, message);
  return writeRecords(dependencies, [scope], (unitOfWork) => {
    const { now } = unitOfWork;
    const dismissedAt = outcome.failure && now;
    return insert(unitOfWork, "mails", { ...mail, ...toRowValues(outcome, now), dismissedAt });
  });
};
