import { newEmail } from "../../../test/support/account.js";
import { openDevice } from "../../../test/support/device.js";
import { changeEmail, requestEmailChange } from "../../../test/support/emailChange.js";
import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("changing the e-mail address, on %s", (store) => {
  const server = useServer(store);

  const invite = ({ owner, home }, inviteEmail) =>
    owner.create("/memberships", {
      scopeType: "property",
      scopeId: home.id,
      role: "owner",
      inviteEmail,
    });

  const sendReport = async (firm) => {
    const job = await firm.jobAt("invoiced");
    await firm.step(job, "report");
    return job;
  };

  test("the new address opens the account, and the old one does not", async () => {
    const { owner } = await newHousehold(server);
    const { email } = await changeEmail(server, owner);

    expect((await server.signIn({ email })).user.id).toBe(owner.user.id);
    const successor = await server.signIn({ email: owner.user.email });
    expect(await successor.list("/memberships")).toEqual([]);
  });

  test.each([
    ["oldCode", "wrong_old_code"],
    ["newCode", "wrong_new_code"],
  ])("a wrong %s is refused, and uses up neither code", async (field, expectedCode) => {
    const account = await server.signIn();
    const answer = await requestEmailChange(server, account);

    const reply = await account.post("/account/email", { ...answer, [field]: "1" });

    expect(reply.body.code).toBe(expectedCode);
    await account.post("/account/email", answer).expect(200);
  });

  test("the mail to the old address names the new one", async () => {
    const account = await server.signIn();
    const { email } = await requestEmailChange(server, account);
    expect(server.parts.mailer.to(account.user.email).at(-1).text).toContain(email);
  });

  test("the address of another account is refused, only after both proofs", async () => {
    const [account, other] = [await server.signIn(), await server.signIn()];
    const answer = await requestEmailChange(server, account, other.user.email);
    expect((await account.post("/account/email", answer)).body.code).toBe("address_taken");
  });

  test("a membership follows, so its member can still leave", async () => {
    const partner = await (await newHousehold(server)).addCoOwner();
    const { email } = await changeEmail(server, partner);

    expect(await partner.read(`/memberships/${partner.membership.id}`)).toMatchObject({
      inviteEmail: email,
    });
    expect(await partner.push("endMembership", { id: partner.membership.id })).toMatchObject({
      status: 200,
    });
  });

  test("invitations to either address can be accepted", async () => {
    const [account, email] = [await server.signIn(), newEmail()];
    const invitations = [
      await invite(await newHousehold(server), account.user.email),
      await invite(await newHousehold(server), email),
    ];
    await changeEmail(server, account, email);

    for (const { id } of invitations) await account.create(`/memberships/${id}/accept`);

    expect(await account.list("/properties")).toHaveLength(2);
  });

  test("an invitation of the new address to the user's own home ends", async () => {
    const [household, email] = [await newHousehold(server), newEmail()];
    const { id } = await invite(household, email);
    await changeEmail(server, household.owner, email);
    expect(await server.rows("memberships", { id })).toMatchObject([{ status: "removed" }]);
  });

  test("an offer to the old address can be accepted", async () => {
    const { owner, home, item } = await newHousehold(server);
    const buyer = await server.signIn();
    const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail: buyer.user.email };
    const { id } = await owner.create("/handovers", offer);
    await changeEmail(server, buyer);

    await buyer.create(`/handovers/${id}/accept`);

    expect(await buyer.list("/items")).toHaveLength(1);
  });

  test("a waiting report follows on every device, and the firm's record stays", async () => {
    const firm = await newFirm(server);
    const customer = await server.signIn({ email: firm.customer.email });
    const job = await sendReport(firm);
    const device = await openDevice(server, customer);
    await device.sync();

    await changeEmail(server, customer);
    await device.sync();

    expect(device.view.find("deliveries")).toMatchObject([{ jobId: job.id }]);
    expect(await firm.admin.list("/customers")).toEqual([firm.customer]);
  });

  test("a report that is filed in a home still follows its invoice", async () => {
    const firm = await newFirm(server);
    const { owner, home } = await newHousehold(server, { email: firm.customer.email });
    const job = await sendReport(firm);
    const [delivery] = await owner.list("/deliveries");
    await owner.push("claimDelivery", { id: delivery.id, propertyId: home.id });
    await changeEmail(server, owner);

    await firm.step(job, "cancel");
    await server.parts.worker.runBackgroundJobs();

    expect(await owner.list("/service-records")).toMatchObject([{ cost: null }]);
  });

  test("no feed is left under the old address", async () => {
    const account = await server.signIn();
    await invite(await newHousehold(server), account.user.email);
    await changeEmail(server, account);
    expect(await server.rows("feedHeads", { id: `address:${account.user.email}` })).toEqual([]);
  });
});
