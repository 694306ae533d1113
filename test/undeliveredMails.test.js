import { selectUndeliveredMails } from "@tendbook/mobile/src/selectors/mail.js";
import { newEmail } from "./support/account.js";
import { openDevice } from "./support/device.js";
import { inviteToNewHome } from "./support/mail.js";
import { newFilterPlan, tick } from "./support/reminders.js";
import { useServer } from "./support/server.js";

// The failed mails that a user's Home lists.

const server = useServer("memory");

const listUndelivered = async (account) => {
  await server.parts.worker.runBackgroundJobs();
  const device = await openDevice(server, account);
  await device.sync();
  return selectUndeliveredMails(device.view, account.user);
};

const failInvitation = async () => {
  server.parts.mailer.refusal = "550 No such user";
  const invitation = await inviteToNewHome(server);
  await server.parts.worker.runBackgroundJobs();
  server.parts.mailer.refusal = null;
  return { ...invitation, path: `/memberships/${invitation.membership.id}` };
};

test("a refused invitation is listed for its sender, and not for a co-owner", async () => {
  const { owner, inviteEmail, addCoOwner } = await failInvitation();
  expect(await listUndelivered(owner)).toMatchObject([{ to: inviteEmail }]);
  expect(await listUndelivered(await addCoOwner())).toEqual([]);
});

test.each([
  ["withdrawn", ({ owner, path }) => owner.delete(path)],
  ["resent", ({ owner, path }) => owner.create(`${path}/resend`)],
  ["corrected", ({ owner, path }) => owner.create(`${path}/correct`, { inviteEmail: newEmail() })],
  [
    "dismissed",
    async ({ owner, readMail }) => owner.create(`/mails/${(await readMail()).id}/dismiss`),
  ],
])("a refused invitation is no longer listed once it is %s", async (_, settle) => {
  const invitation = await failInvitation();
  await settle(invitation);
  expect(await listUndelivered(invitation.owner)).toEqual([]);
});

describe("after two refused digests", () => {
  const failTwoDigests = async () => {
    const { owner } = await newFilterPlan(server);
    server.parts.mailer.refusal = "552 Mailbox full";
    for (const day of ["03-31", "04-01"]) await tick(server, `2027-${day}T09:00Z`);
    return owner;
  };

  test("their recipient has one notice", async () => {
    expect(await listUndelivered(await failTwoDigests())).toMatchObject([{ kind: "digest" }]);
  });

  test("dismissing the notice does not bring up the earlier one", async () => {
    const owner = await failTwoDigests();
    const [mail] = await listUndelivered(owner);
    await owner.create(`/mails/${mail.id}/dismiss`);
    expect(await listUndelivered(owner)).toEqual([]);
  });
});
