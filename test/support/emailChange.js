import { newEmail } from "./account.js";

/** Requests both codes, and returns the body for `POST /account/email`. */
export const requestEmailChange = async (server, account, email = newEmail()) => {
  const { codeFor } = server.parts.mailer;
  const { email: oldEmail } = await account.read("/account");
  await account.create("/account/email/codes", { email });
  return { email, oldCode: codeFor(oldEmail), newCode: codeFor(email) };
};

/** Moves `account` to `email`, and returns the changed user. */
export const changeEmail = async (server, account, email) =>
  account.create("/account/email", await requestEmailChange(server, account, email));
