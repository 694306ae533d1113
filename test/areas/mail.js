import { selectId } from "../support/endpointInputs.js";

const build = async ({ account, membership }) => {
  const [mail] = await account.list(`/mails?membershipId=${membership.id}`);
  return { mail };
};

const endpoints = [
  ["GET /mails", null, ({ membership }) => ({ membershipId: membership.id })],
  ["GET /mails/:id", null, selectId("mail")],
  ["POST /mails/:id/retry", "retryMail", selectId("mail")],
  ["POST /mails/:id/dismiss", "dismissMail", selectId("mail")],
];

export default { build, endpoints };
