import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { deleteAccount } from "../../../test/support/deletion.js";
import { inviteToNewHome } from "../../../test/support/mail.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { deleteOldMails } from "../../services/mail/retention.js";
import { sendMailNow } from "../../services/mail/sendMailNow.js";

const UNKNOWN_USER = "550 5.1.1 No such user";
const GREYLISTED = "451 4.7.1 Greylisted";

describe.each(STORES)("an outgoing mail on %s", (store) => {
  const server = useServer(store);
  const listSentTo = (address) => server.parts.mailer.to(address);
  const runJobsAfter = (milliseconds) => {
    server.parts.clock.advance(milliseconds);
    return server.parts.worker.runBackgroundJobs();
  };
  /** Resolves once the mail server has answered a new invitation with `refusal`, or taken it. */
  const attemptInvitation = async (refusal = null) => {
    server.parts.mailer.refusal = refusal;
    const invitation = await inviteToNewHome(server);
    await runJobsAfter(0);
    server.parts.mailer.refusal = null;
    return { ...invitation, mail: await invitation.readMail() };
  };

  test("is sent under the id of its record", async () => {
    const { mail, inviteEmail } = await attemptInvitation();
    expect(mail).toMatchObject({ status: "sent", to: inviteEmail, sentAt: expect.any(String) });
    expect(listSentTo(inviteEmail)).toMatchObject([{ messageId: `<${mail.id}@127.0.0.1>` }]);
  });

  test("fails at once on a permanent refusal, and is not retried", async () => {
    const { mail, inviteEmail } = await attemptInvitation(UNKNOWN_USER);
    expect(mail).toMatchObject({ status: "failed", failure: "mail_refused", reason: UNKNOWN_USER });
    await runJobsAfter(DAY);
    expect(listSentTo(inviteEmail)).toEqual([]);
  });

  test("stays queued on a temporary refusal, and is sent later", async () => {
    const { mail, readMail } = await attemptInvitation(GREYLISTED);
    expect(mail).toMatchObject({ status: "queued", sentAt: null, reason: GREYLISTED });
    await runJobsAfter(2 * MINUTE);
    expect(await readMail()).toMatchObject({ id: mail.id, status: "sent", failure: null });
  });

  test("fails with the last reason when its retries run out", async () => {
    const { readMail } = await attemptInvitation(GREYLISTED);
    server.parts.mailer.refusal = GREYLISTED;
    for (let retry = 1; retry < 12; retry += 1) await runJobsAfter(DAY);
    expect(await readMail()).toMatchObject({ status: "failed", reason: GREYLISTED });
  });

  test("goes once if it is requested again while it is queued", async () => {
    const { owner, membership, inviteEmail } = await attemptInvitation(GREYLISTED);
    await owner.create(`/memberships/${membership.id}/resend`);
    await runJobsAfter(0);
    await runJobsAfter(DAY);
    expect(listSentTo(inviteEmail)).toHaveLength(1);
  });

  test("has a new Message-ID if it is requested again after it was sent", async () => {
    const { owner, membership, inviteEmail } = await attemptInvitation();
    await owner.create(`/memberships/${membership.id}/resend`);
    await runJobsAfter(0);
    expect(new Set(listSentTo(inviteEmail).map(({ messageId }) => messageId)).size).toBe(2);
  });

  test("goes once, under its first Message-ID, however often its sender retries it", async () => {
    const { owner, mail, inviteEmail } = await attemptInvitation(UNKNOWN_USER);
    await Promise.all([1, 2, 3].map(() => owner.create(`/mails/${mail.id}/retry`)));
    await runJobsAfter(0);
    expect(listSentTo(inviteEmail)).toMatchObject([{ messageId: `<${mail.id}@127.0.0.1>` }]);
  });

  test("is not sent again if a process died while sending it", async () => {
    const { mail, readMail, inviteEmail } = await attemptInvitation(GREYLISTED);
    const [row] = await server.rows("mails", { id: mail.id });
    const sendingSince = server.parts.clock.now();
    await server.parts.store.write([], (tx) => tx.put("mails", [{ ...row, sendingSince }]));
    await runJobsAfter(DAY);
    expect(await readMail()).toMatchObject({ status: "failed", failure: "mail_unconfirmed" });
    expect(listSentTo(inviteEmail)).toEqual([]);
  });

  test("is cancelled if its invitation is withdrawn while it is queued", async () => {
    const { owner, membership, readMail, inviteEmail } = await attemptInvitation(GREYLISTED);
    await owner.delete(`/memberships/${membership.id}`);
    await runJobsAfter(DAY);
    expect((await readMail()).status).toBe("cancelled");
    expect(listSentTo(inviteEmail)).toEqual([]);
  });

  test("that failed is kept as long as its record, even if dismissed", async () => {
    const { owner, mail, readMail } = await attemptInvitation(UNKNOWN_USER);
    await owner.create(`/mails/${mail.id}/dismiss`);
    server.parts.clock.advance(60 * DAY);
    await deleteOldMails(server.parts);
    expect(await readMail()).toMatchObject({ status: "failed", dismissedAt: expect.any(String) });
  });

  test("that failed cannot be dismissed by a co-owner who did not send it", async () => {
    const { mail, addCoOwner } = await attemptInvitation(UNKNOWN_USER);
    await (await addCoOwner()).post(`/mails/${mail.id}/dismiss`).expect(409);
  });

  describe("that holds a secret", () => {
    const sendSecret = (to) =>
      sendMailNow(server.parts, { kind: "code", to }, { subject: "hunter2", text: "hunter2" });

    test("is recorded without it", async () => {
      const { id } = await sendSecret(newEmail());
      const rows = await server.rows("mails", { id });
      expect(rows).toMatchObject([{ status: "sent" }]);
      expect(JSON.stringify(rows)).not.toContain("hunter2");
    });

    test("leaves nothing about its address after 30 days", async () => {
      server.parts.mailer.refusal = UNKNOWN_USER;
      const { to, scope } = await sendSecret(newEmail());
      server.parts.clock.advance(31 * DAY);
      await deleteOldMails(server.parts);
      expect(await server.rows("mails", { to })).toEqual([]);
      expect(await server.rows("feedHeads", { id: scope })).toEqual([]);
    });
  });

  test("is deleted with its recipient's account", async () => {
    const invitee = await server.signIn();
    await inviteToNewHome(server, invitee.user.email);
    await runJobsAfter(0);
    await deleteAccount(server, invitee);
    expect(await server.rows("mails", { to: invitee.user.email })).toEqual([]);
  });
});
