import { newEmail } from "../support/account.js";
import { inviteToNewHome } from "../support/mail.js";
import { expect, test } from "./fixtures.js";

test("a refused invitation shows on Home, where its address is corrected", async ({
  server,
  person,
}) => {
  server.parts.mailer.refusal = "550 5.1.1 No such user";
  const { owner, home, inviteEmail } = await inviteToNewHome(server);
  await server.parts.worker.runBackgroundJobs();
  server.parts.mailer.refusal = null;

  await person.signIn(owner.user.email);
  await person.sees(`Could not be delivered: your invitation to ${inviteEmail}`);
  await person.sees(/550 5\.1\.1 No such user/);
  await person.tap("Correct address");
  const correctedEmail = newEmail();
  await person.fill({ "E-mail address": correctedEmail });
  await person.tap("Send");

  await person.seesNo(/Could not be delivered/);
  await person.visit(`people/${home.id}`);
  await person.sees(/^E-mailed /);
  expect(server.parts.mailer.to(correctedEmail)).toHaveLength(1);
});
