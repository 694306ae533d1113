import { openDevice } from "../../../test/support/device.js";
import { verdictOf } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { everythingSyncedTo, uploadPhoto } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const DATE = "2026-03-01";

const server = useServer();

const describeRole = (property, role) => ({ scopeType: "property", scopeId: property.id, role });

const addMember = async (owner, property, role) => {
  const account = await server.signIn();
  return { ...account, membership: await owner.admit(account, describeRole(property, role)) };
};

describe("a maintainer", () => {
  const setUp = async () => {
    const { owner, home, item } = await newHousehold(server);
    const maintainer = await addMember(owner, home, "maintainer");
    const logWork = (account, fields) =>
      account.create("/service-records", {
        itemId: item.id,
        date: DATE,
        summary: "Tuned",
        ...fields,
      });
    return { owner, home, item, maintainer, logWork };
  };

  test("sees all that they entered", async () => {
    const { maintainer, logWork } = await setUp();
    const entered = {
      summary: "2 new belts",
      cost: "80.00",
      notes: "Worn",
      photoKeys: [await uploadPhoto(maintainer)],
    };
    await logWork(maintainer, entered);
    expect(await maintainer.list("/service-records")).toMatchObject([
      { ...entered, currency: "USD" },
    ]);
  });

  test("does not see a cost that an owner has corrected", async () => {
    const { owner, maintainer, logWork } = await setUp();
    const { id } = await logWork(maintainer, { cost: "80.00" });
    await owner.update(`/service-records/${id}`, { cost: "7654.32" });
    expect(await maintainer.update(`/service-records/${id}`, { notes: "Done" })).not.toHaveProperty(
      "cost",
    );
    expect(await everythingSyncedTo(maintainer)).not.toContain("7654.32");
  });

  test("does not see another maintainer's cost", async () => {
    const { owner, home, maintainer, logWork } = await setUp();
    const { id } = await logWork(await addMember(owner, home, "maintainer"), { cost: "80.00" });
    expect(await maintainer.read(`/service-records/${id}`)).not.toHaveProperty("cost");
  });

  test("does not see an amount that an owner typed into a summary", async () => {
    const { owner, maintainer, logWork } = await setUp();
    await logWork(owner, { summary: "Repair came to 450" });
    expect(await maintainer.list("/service-records")).toMatchObject([{ summary: "Repair" }]);
  });

  test("cannot edit an owner's entry", async () => {
    const { owner, maintainer, logWork } = await setUp();
    const { id } = await logWork(owner);
    expect(await verdictOf(maintainer.patch(`/service-records/${id}`, { cost: "1" }))).toBe(
      "409 read_only",
    );
  });

  test("marks a task done offline, and sees the next due date at once", async () => {
    const { owner, item, maintainer } = await setUp();
    const task = await owner.create("/tasks", { itemId: item.id, title: "Oil", intervalDays: 10 });
    const device = await openDevice(server, maintainer);
    await device.sync();
    await device.run("logService", {
      itemId: item.id,
      taskId: task.id,
      date: DATE,
      summary: "Oil",
    });
    expect(device.view.get("tasks", task.id).nextDueDate).toBe("2026-03-11");
    await device.sync();
    expect((await owner.read(`/tasks/${task.id}`)).nextDueDate).toBe("2026-03-11");
  });

  test("who was a viewer loses the prices on their device", async () => {
    const { owner, home, item } = await newHousehold(server);
    await owner.update(`/items/${item.id}`, { price: "900" });
    const member = await addMember(owner, home, "viewer");
    const device = await openDevice(server, member);
    await device.sync();
    await owner.update(`/memberships/${member.membership.id}`, { role: "maintainer" });
    await device.sync();
    expect(device.view.get("items", item.id)).toMatchObject({ name: item.name });
    expect(device.view.get("items", item.id)).not.toHaveProperty("price");
  });
});

describe("an invitation to several buildings", () => {
  const inviteToTwo = async () => {
    const [owner, invitee] = [await server.signIn(), await server.signIn()];
    const scopeIds = [];
    for (const name of ["Elm House", "Oak House"])
      scopeIds.push((await owner.create("/properties", { name })).id);
    const { id } = await owner.create("/memberships", {
      scopeType: "property",
      scopeIds,
      role: "maintainer",
      inviteEmail: invitee.user.email,
    });
    return { owner, invitee, path: `/memberships/${id}` };
  };

  test("is one mail that names them all", async () => {
    const { invitee } = await inviteToTwo();
    await server.parts.worker.runBackgroundJobs();
    expect(server.parts.mailer.to(invitee.user.email)).toMatchObject([
      { subject: expect.stringContaining("Elm House and Oak House") },
    ]);
  });

  test("is accepted at once", async () => {
    const { invitee, path } = await inviteToTwo();
    await invitee.create(`${path}/accept`);
    expect(await invitee.list("/properties")).toHaveLength(2);
  });

  test("is declined at once", async () => {
    const { invitee, path } = await inviteToTwo();
    await invitee.delete(path);
    expect(await invitee.list("/memberships")).toEqual([]);
  });

  test("is withdrawn one building at a time", async () => {
    const { owner, invitee, path } = await inviteToTwo();
    await owner.delete(path);
    expect(await invitee.list("/memberships")).toMatchObject([{ scopeName: "Oak House" }]);
  });
});

test.each([
  ["removed", (owner, path) => owner.delete(path)],
  ["made a viewer", (owner, path) => owner.update(path, { role: "viewer" })],
])("the invitations of a co-owner who is %s end", async (_, demote) => {
  const { owner, home } = await newHousehold(server);
  const coOwner = await addMember(owner, home, "owner");
  const secondAccount = await server.signIn();
  const { id } = await coOwner.create("/memberships", {
    ...describeRole(home, "owner"),
    inviteEmail: secondAccount.user.email,
  });
  await demote(owner, `/memberships/${coOwner.membership.id}`);
  expect(await verdictOf(secondAccount.post(`/memberships/${id}/accept`))).toBe(
    "409 invitation_closed",
  );
});

test("the last owner cannot become a viewer", async () => {
  const { owner } = await newHousehold(server);
  const [{ id }] = await owner.list("/memberships");
  expect(await verdictOf(owner.patch(`/memberships/${id}`, { role: "viewer" }))).toBe(
    "409 last_owner",
  );
});
