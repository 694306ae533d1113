import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("co-owners on %s", (store) => {
  const server = useServer(store);

  const invited = async () => {
    const household = await newHousehold(server);
    const invitation = {
      scopeType: "property",
      scopeId: household.home.id,
      role: "owner",
      inviteEmail: newEmail(),
    };
    const { id } = await household.owner.create("/memberships", invitation);
    return { ...household, invitation, path: `/memberships/${id}`, email: invitation.inviteEmail };
  };
  const invitationsTo = async (email) => {
    await server.parts.worker.runBackgroundJobs();
    return server.parts.mailer.to(email).filter(({ subject }) => subject.includes("Alder Street"));
  };

  test("an invitation waits for a new account, and opens nothing until it is accepted", async () => {
    const { item, path, email } = await invited();
    const partner = await server.signIn({ email });
    expect(await partner.list("/memberships")).toMatchObject([
      { status: "invited", scopeName: "Alder Street" },
    ]);
    expect((await partner.get(`/items/${item.id}`)).status).toBe(404);
    await partner.create(`${path}/accept`);
    expect((await partner.update(`/items/${item.id}`, { room: "Attic" })).room).toBe("Attic");
  });

  test("an invitation is mailed, again on request, and never made twice", async () => {
    const { owner, invitation, path, email } = await invited();
    expect(await invitationsTo(email)).toHaveLength(1);
    await owner.create(`${path}/resend`);
    expect(await invitationsTo(email)).toHaveLength(2);
    expect((await owner.post("/memberships", invitation)).body.code).toBe("already_member");
  });

  test("mail that was refused is tried again", async () => {
    const { owner, path, email } = await invited();
    await invitationsTo(email);
    server.parts.mailer.refusal = "451 Try later";
    await owner.create(`${path}/resend`);
    expect(await invitationsTo(email)).toHaveLength(1);
    server.parts.mailer.refusal = null;
    server.parts.clock.advance(2 * MINUTE);
    expect(await invitationsTo(email)).toHaveLength(2);
  });

  test("a declined invitation cannot be accepted", async () => {
    const { path, email } = await invited();
    const partner = await server.signIn({ email });
    await partner.delete(path);
    expect((await partner.post(`${path}/accept`)).status).toBe(409);
  });

  test("a removed member gets a 403", async () => {
    const { owner, home, item, addCoOwner } = await newHousehold(server);
    const partner = await addCoOwner();
    await owner.delete(`/memberships/${partner.membership.id}`);
    const replies = [
      partner.get(`/items/${item.id}`),
      partner.get(`/items?propertyId=${home.id}`),
      partner.delete(`/items/${item.id}`),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  test("when both owners leave at once, one stays and owns the home", async () => {
    const { owner, home, addCoOwner } = await newHousehold(server);
    const [own] = await owner.list("/memberships");
    const partner = await addCoOwner();
    const replies = await Promise.all([
      owner.delete(`/memberships/${own.id}`),
      partner.delete(`/memberships/${partner.membership.id}`),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
    const stayer = replies[0].status === 409 ? owner : partner;
    expect((await stayer.read(`/properties/${home.id}`)).ownerId).toBe(stayer.user.id);
  });
});
