import { addressAudience } from "@tendbook/domain/access/audiences.js";
import { refused } from "@tendbook/domain/errors/refusal.js";
import { changeAddress } from "@tendbook/domain/features/accounts/commands/changeAddress.js";
import { checkNewAddress } from "@tendbook/domain/features/accounts/signIn.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { chargeUnqueuedMail } from "../mail/limits.js";
import { spendCodes } from "./codes.js";
import { sendCode } from "./sendCode.js";

/** Mails one code to the user's address and another to `email`. */
export const startEmailChange = async (dependencies, user, { email }) => {
  checkNewAddress(user, email);
  await chargeUnqueuedMail(dependencies, { kind: "code", to: email });
  const { language } = user;
  await sendCode(dependencies, { email, language, purpose: "newAddress" });
  await sendCode(dependencies, {
    email: user.email,
    language,
    purpose: "oldAddress",
    newEmail: email,
  });
};

/** Moves the account to `email`, and returns the changed user. */
export const finishEmailChange = async (dependencies, viewer, { email, oldCode, newCode }) => {
  const { user, audiences } = viewer;
  checkNewAddress(user, email);
  await spendCodes(dependencies, [
    { email: user.email, code: oldCode, errorCode: "wrong_old_code" },
    { email, code: newCode, errorCode: "wrong_new_code" },
  ]);
  return writeRecords(dependencies, [...audiences, addressAudience(email)], async (unitOfWork) => {
    const { db } = unitOfWork;
    // Only after the proof, so that nobody learns whether another's address has an account.
    if ((await db.find("users", { email })).length) throw refused("address_taken");
    return changeAddress({ ...unitOfWork, viewer }, await db.get("users", user.id), email);
  });
};
