import { DAY } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { newHousehold } from "../../../test/support/household.js";
import { inviteToNewHome } from "../../../test/support/mail.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("correcting an address on %s", (store) => {
  const server = useServer(store);
  const countSentTo = async (address) => {
    await server.parts.worker.runBackgroundJobs();
    return server.parts.mailer.to(address).length;
  };

  describe("an invitation", () => {
    const correct = ({ owner, membership }, inviteEmail) =>
      owner.post(`/memberships/${membership.id}/correct`, { inviteEmail });

    test("is mailed to the new address, which can accept it", async () => {
      const invitation = await inviteToNewHome(server);
      const invitee = await server.signIn();
      await correct(invitation, invitee.user.email).expect(200);
      expect(await countSentTo(invitee.user.email)).toBe(1);
      await invitee.post(`/memberships/${invitation.membership.id}/accept`).expect(200);
    });

    test("can no longer be seen or accepted by the previous address", async () => {
      const stranger = await server.signIn();
      const invitation = await inviteToNewHome(server, stranger.user.email);
      await correct(invitation, newEmail()).expect(200);
      expect(await stranger.list("/memberships")).toEqual([]);
      await stranger.post(`/memberships/${invitation.membership.id}/accept`).expect(404);
    });

    test("that was still queued never goes to the previous address", async () => {
      server.parts.mailer.refusal = "451 Greylisted";
      const invitation = await inviteToNewHome(server);
      await correct(invitation, newEmail()).expect(200);
      await server.parts.worker.runBackgroundJobs();
      server.parts.mailer.refusal = null;
      server.parts.clock.advance(DAY);
      expect(await countSentTo(invitation.inviteEmail)).toBe(0);
    });

    test("cannot be readdressed to a member", async () => {
      const invitation = await inviteToNewHome(server);
      const { body } = await correct(invitation, invitation.owner.user.email);
      expect(body.code).toBe("already_member");
    });

    test("cannot be readdressed once it is accepted", async () => {
      const { owner, addCoOwner } = await newHousehold(server);
      const { membership } = await addCoOwner();
      const { body } = await correct({ owner, membership }, newEmail());
      expect(body.code).toBe("invitation_closed");
    });
  });

  describe("an invitation to two homes", () => {
    const inviteToTwoHomes = async () => {
      const { owner, home } = await newHousehold(server);
      const cabin = await owner.create("/properties", { name: "Cabin" });
      const membership = await owner.create("/memberships", {
        scopeType: "property",
        scopeIds: [home.id, cabin.id],
        role: "viewer",
        inviteEmail: newEmail(),
      });
      return { owner, membership };
    };

    test("is corrected on both, with one mail", async () => {
      const { owner, membership } = await inviteToTwoHomes();
      const invitee = await server.signIn();
      const inviteEmail = invitee.user.email;
      await owner.create(`/memberships/${membership.id}/correct`, { inviteEmail });
      expect(await invitee.list("/memberships")).toHaveLength(2);
      expect(await countSentTo(inviteEmail)).toBe(1);
    });

    test("is still mailed if the first is withdrawn while it is queued", async () => {
      server.parts.mailer.refusal = "451 Greylisted";
      const { owner, membership } = await inviteToTwoHomes();
      await owner.delete(`/memberships/${membership.id}`);
      await server.parts.worker.runBackgroundJobs();
      server.parts.mailer.refusal = null;
      server.parts.clock.advance(DAY);
      expect(await countSentTo(membership.inviteEmail)).toBe(1);
    });
  });

  describe("an offer", () => {
    const offerHome = async (buyerEmail) => {
      const { owner, home, item } = await newHousehold(server);
      const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail };
      const { id } = await owner.create("/handovers", offer);
      await server.parts.worker.runBackgroundJobs();
      return { owner, id };
    };

    test("that the mail server refuses shows its seller why", async () => {
      server.parts.mailer.refusal = "550 No such user";
      const to = newEmail();
      const { owner, id } = await offerHome(to);
      expect(await owner.list(`/mails?handoverId=${id}`)).toContainEqual(
        expect.objectContaining({ to, status: "failed", reason: "550 No such user" }),
      );
    });

    test("moves from the previous address to the new one", async () => {
      const [stranger, buyer] = [await server.signIn(), await server.signIn()];
      const { owner, id } = await offerHome(stranger.user.email);
      await owner.create(`/handovers/${id}/correct`, { buyerEmail: buyer.user.email });
      expect(await countSentTo(buyer.user.email)).toBe(1);
      await stranger.post(`/handovers/${id}/accept`).expect(404);
      await buyer.post(`/handovers/${id}/accept`).expect(200);
    });
  });
});
