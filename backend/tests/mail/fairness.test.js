import { Refusal } from "@tendbook/domain/errors/refusal.js";
import {
  RECIPIENT_LIMIT,
  UNSOLICITED_LIMIT,
  chargeMail,
} from "@tendbook/domain/features/mail/limits.js";
import { DAY, MINUTE } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { newEmail } from "../../../test/support/account.js";
import { newFirm } from "../../../test/support/firm.js";
import { inviteToNewHome } from "../../../test/support/mail.js";
import { useServer } from "../../../test/support/server.js";
import { writeRecords } from "../../sync/unitOfWork.js";

const server = useServer("postgres");
const runJobs = () => server.parts.worker.runBackgroundJobs();
const countSentTo = (address) => server.parts.mailer.to(address).length;

afterEach(() => jest.restoreAllMocks());

/** Sends `commands` in one request, as made `ageMs` ago. */
const pushCommands = async (account, commands, ageMs = 0) => {
  const operations = commands.map((command) => ({ ...command, id: newId(), editedAt: 0 }));
  return (await account.create("/sync", { operations, sentAt: ageMs })).results;
};

const buildInvitation = (scopeId, inviteEmail) => ({
  id: newId(),
  scopeType: "property",
  scopeId,
  role: "owner",
  inviteEmail,
});

/** Returns the commands that invite each of `addresses` to a new home. */
const buildInvitationCommands = (addresses) =>
  addresses.flatMap((address) => {
    const id = newId();
    return [
      { name: "addProperty", input: { id, name: "Home" } },
      { name: "invite", input: buildInvitation(id, address) },
    ];
  });

const exhaustRecipientLimit = ({ user }, mail) =>
  writeRecords({ ...server.parts, accountId: user.id }, [user.scope], async (unitOfWork) => {
    for (let count = 0; count < RECIPIENT_LIMIT; count += 1) await chargeMail(unitOfWork, mail);
  });

test("one request's invitations to one address are refused past the limit", async () => {
  const address = newEmail();
  const commands = buildInvitationCommands(Array(UNSOLICITED_LIMIT + 2).fill(address));
  const results = await pushCommands(await server.signIn(), commands);
  await runJobs();
  expect(results.filter(({ status }) => status !== 200)).toMatchObject(
    Array(2).fill({ status: 429, code: "mail_cooldown" }),
  );
  expect(countSentTo(address)).toBe(UNSOLICITED_LIMIT);
});

describe("during an account's cooldown for an address", () => {
  let sender;
  let address;
  beforeEach(async () => {
    sender = await server.signIn();
    address = newEmail();
    await exhaustRecipientLimit(sender, { kind: "invitation", to: address });
    await exhaustRecipientLimit(sender, { kind: "code", to: address });
  });

  const inviteOffline = async () => {
    await pushCommands(sender, buildInvitationCommands([address]), MINUTE);
    await runJobs();
    return (await sender.list("/mails"))[0];
  };

  test("offline work is saved, and only its mail fails", async () => {
    expect(await inviteOffline()).toMatchObject({ status: "failed", failure: "mail_cooldown" });
    expect(await server.rows("memberships", { inviteEmail: address })).toHaveLength(1);
    expect(countSentTo(address)).toBe(0);
  });

  test("an invitation to a subaddress of it is refused", async () => {
    const commands = buildInvitationCommands([address.replace("@", "+1@")]);
    expect((await pushCommands(sender, commands)).at(-1)).toMatchObject({ code: "mail_cooldown" });
  });

  test("a retry is refused, and goes an hour later", async () => {
    const { id } = await inviteOffline();
    await sender.post(`/mails/${id}/retry`).expect(429);
    server.parts.clock.advance(60 * MINUTE);
    await sender.create(`/mails/${id}/retry`);
    await runJobs();
    expect(countSentTo(address)).toBe(1);
  });

  test("a change of e-mail address sends it no code", async () => {
    await sender.post("/account/email/codes", { email: address }).expect(429);
    expect(countSentTo(address)).toBe(0);
  });

  test("its owner still gets a sign-in code", async () => {
    await server.anonymous.post("/auth/code").send({ email: address }).expect(200);
    expect(countSentTo(address)).toBe(1);
  });

  test("another account can invite it", async () => {
    await inviteToNewHome(server, address);
    await runJobs();
    expect(countSentTo(address)).toBe(1);
  });

  test("the counts are deleted after a day", async () => {
    server.parts.clock.advance(DAY + MINUTE);
    await server.parts.worker.runPeriodicJobs();
    expect(await server.rows("mailBuckets", { accountId: sender.user.id })).toEqual([]);
  });
});

describe("a firm's report", () => {
  let firm;
  let job;
  beforeEach(async () => {
    firm = await newFirm(server);
    job = await firm.jobAt("invoiced");
  });

  test("that was queued offline past the limit shows as failed", async () => {
    await exhaustRecipientLimit(firm.admin, { kind: "report", to: firm.customer.email });
    await pushCommands(firm.admin, [{ name: "sendReport", input: { id: job.id } }], MINUTE);
    await runJobs();
    expect(await server.rows("reports", { jobId: job.id })).toMatchObject([
      { status: "failed", failure: "mail_cooldown" },
    ]);
  });

  test("goes while 45 deliveries of another account hang", async () => {
    const { mailer } = server.parts;
    const { send } = mailer;
    let release;
    const hungDelivery = new Promise((resolve) => (release = resolve));
    jest
      .spyOn(mailer, "send")
      .mockImplementation((mail) => (mail.to === firm.customer.email ? send(mail) : hungDelivery));
    const addresses = Array.from({ length: 45 }, () => newEmail());
    await pushCommands(await server.signIn(), buildInvitationCommands(addresses));

    await firm.admin.create(`/jobs/${job.id}/report`).finally(release);
    expect(countSentTo(firm.customer.email)).toBe(1);
    await runJobs();
  });

  test("is printed in its sender's turn, and again if the printer is busy", async () => {
    const print = jest.spyOn(server.parts.printer, "print");
    print.mockRejectedValueOnce(new Refusal(503, "busy"));
    await firm.admin.create(`/jobs/${job.id}/report`);
    expect(print).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ accountId: firm.admin.user.id }),
    );
    expect(countSentTo(firm.customer.email)).toBe(1);
  });
});
