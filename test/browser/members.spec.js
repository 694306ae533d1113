import { newEmail } from "../support/account.js";
import { newHousehold } from "../support/household.js";
import { newRental } from "../support/rental.js";
import { expect, test } from "./fixtures.js";

const inviteNeighbor = async (server) => {
  const { owner, home } = await newHousehold(server);
  const { owner: neighbor } = await newHousehold(server);
  const membership = await owner.create("/memberships", {
    scopeType: "property",
    scopeId: home.id,
    role: "owner",
    inviteEmail: neighbor.user.email,
  });
  return { owner, home, membership };
};

test("an invitation is resent", async ({ server, person }) => {
  const { owner, home, membership } = await inviteNeighbor(server);
  await person.signIn(owner.user.email, `people/${home.id}`);
  await person.tap(`Resend invitation to ${membership.inviteEmail}`);
  await expect.poll(() => server.parts.mailer.to(membership.inviteEmail)).toHaveLength(2);
});

test("an invitation is declined", async ({ server, person }) => {
  const { membership } = await inviteNeighbor(server);
  await person.signIn(membership.inviteEmail);
  await person.tap("Decline");
  await person.sees("Decline this invitation?");
  await person.tap("Decline");
  await expect
    .poll(() => server.rows("memberships", { id: membership.id }))
    .toMatchObject([{ status: "removed" }]);
});

test("a co-owner who leaves no longer has the home", async ({ server, person }) => {
  const { home, addCoOwner } = await newHousehold(server);
  const coOwner = await addCoOwner();
  await coOwner.push("editProfile", { displayName: "Sam" });
  await person.signIn(coOwner.user.email, `people/${home.id}`);
  await person.tap("Leave");
  await person.sees("Leave this place?");
  await person.tap("Leave");
  await person.sees("Add your first home");
});

test("a co-owner removed offline loses access on reconnect", async ({ server, person }) => {
  const { owner, home, addCoOwner } = await newHousehold(server);
  const coOwner = await addCoOwner();
  await person.signIn(owner.user.email, `people/${home.id}`);
  await person.isSynced();
  await person.setOffline(true);

  await person.tap(`Remove ${coOwner.user.email}`);
  await person.tap("Remove");
  await person.seesNo(coOwner.user.email);
  await person.setOffline(false);

  await expect.poll(() => coOwner.list("/properties")).toEqual([]);
});

test("a sole owner is not offered Leave", async ({ server, person }) => {
  const { owner, home } = await inviteNeighbor(server);
  await person.signIn(owner.user.email, `people/${home.id}`);
  await person.sees(/\(you\)$/);
  await expect(person.byRole("button", "Leave")).toHaveCount(0);
});

test("a maintainer is invited to two buildings, and logs work", async ({
  server,
  person,
  newPerson,
}) => {
  const { landlord, building, shared } = await newRental(server);
  await landlord.create("/properties", { name: "Oak House", kind: "rental" });
  await landlord.create("/tasks", {
    itemId: shared.id,
    title: "Descale",
    intervalDays: 10,
    supplies: "2 sachets",
  });
  const email = newEmail();
  await person.signIn(landlord.user.email, `people/${building.id}`);
  await person.tap("Invite");
  await person.fill({ "E-mail address": email });
  await person.choose("Maintainer");
  await person.byRole("checkbox", "Oak House").click();
  await person.byRole("checkbox", /^2 sachets/).click();
  await person.tap("Send invitation");
  await person.sees("Maintainer");
  await person.seesNo("Also invite to");

  const maintainer = await newPerson();
  await maintainer.signIn(email);
  await maintainer.fill({ "Your name": "Hal" });
  await maintainer.tap("Save");
  await maintainer.sees(/invited you to Maple Court, Oak House/);
  await maintainer.tap("Accept");
  await maintainer.tap("Mark done: Descale");
  await maintainer.sees("2 sachets");
  await maintainer.fill({ Cost: "12" });
  await maintainer.tap("Save");
  await expect.poll(() => landlord.list("/service-records")).toMatchObject([{ cost: "12.00" }]);
  await maintainer.visit(`items/${shared.id}`);
  await maintainer.sees("You maintain this");
  await maintainer.seesNo(/649/);
});
