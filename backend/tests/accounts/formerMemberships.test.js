import { deleteAccount } from "../../../test/support/deletion.js";
import { changeEmail } from "../../../test/support/emailChange.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres");

/** A co-owner leaves a home, and then changes their address. */
const leaveAndChangeEmail = async () => {
  const { owner, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  const { email: oldEmail } = partner.user;
  await partner.delete(`/memberships/${partner.membership.id}`);
  await changeEmail(server, partner);
  const user = await partner.read("/account");
  return {
    owner,
    oldEmail,
    partner: { ...partner, user },
    path: `/memberships/${partner.membership.id}`,
  };
};

test("a former co-owner's new address does not reach the home that they left", async () => {
  const { owner, oldEmail, path } = await leaveAndChangeEmail();
  expect(await owner.read(path)).toMatchObject({ inviteEmail: oldEmail });
});

test("a membership that ended under an earlier address is deleted with its account", async () => {
  const { owner, partner, path } = await leaveAndChangeEmail();
  await deleteAccount(server, partner);
  await owner.get(path).expect(404);
});

test("it is not deleted with the account of that address's next user", async () => {
  const { owner, oldEmail, path } = await leaveAndChangeEmail();
  await deleteAccount(server, await server.signIn({ email: oldEmail }));
  await owner.get(path).expect(200);
});
