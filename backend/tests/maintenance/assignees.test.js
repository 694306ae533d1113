import { createPushLog, newFilterPlan, tick } from "../../../test/support/reminders.js";
import { useServer } from "../../../test/support/server.js";

const pushes = createPushLog();
const server = useServer("postgres", pushes.given);

const DUE_DAY = "2027-04-07T12:00:00Z";

/** A household whose task is given to its maintainer. */
const createAssignedTask = async () => {
  const plan = await newFilterPlan(server);
  const maintainer = await server.signIn();
  const membership = await plan.owner.admit(maintainer, {
    scopeType: "property",
    scopeId: plan.home.id,
    role: "maintainer",
  });
  const path = `/tasks/${plan.task.id}`;
  await plan.owner.update(path, { assigneeId: maintainer.user.id });
  return { ...plan, maintainer, membership, path };
};

const countPushes = (...accounts) =>
  accounts.map(
    (account) => pushes.to(account).filter((line) => line.includes("Replace filter")).length,
  );

test("only the assignee is reminded", async () => {
  const { owner, maintainer } = await createAssignedTask();
  await tick(server, DUE_DAY);
  expect(countPushes(owner, maintainer)).toEqual([0, 1]);
});

test("the owners are reminded once the assignee has left", async () => {
  const { owner, maintainer, membership } = await createAssignedTask();
  await maintainer.push("endMembership", { id: membership.id });
  await tick(server, DUE_DAY);
  expect(countPushes(owner, maintainer)).toEqual([1, 0]);
});

test("an assignee who becomes a viewer loses the task", async () => {
  const { owner, membership, path } = await createAssignedTask();
  await owner.push("changeRole", { id: membership.id, role: "viewer" });
  expect(await owner.read(path)).toMatchObject({ assigneeId: null });
});

test("a task comes back from the trash without an assignee who left meanwhile", async () => {
  const { owner, task, membership, path } = await createAssignedTask();
  await owner.delete(path).expect(204);
  await owner.push("endMembership", { id: membership.id });
  await owner.create(`/trashed-records/${task.id}/restore`);
  expect(await owner.read(path)).toMatchObject({ assigneeId: null });
});

test("a task that moves to another home leaves its assignee behind", async () => {
  const { owner, item, path } = await createAssignedTask();
  const { id: propertyId } = await owner.create("/properties", { name: "Cabin" });
  await owner.create(`/items/${item.id}/move`, { propertyId });
  expect(await owner.read(path)).toMatchObject({ assigneeId: null });
});

test("a task cannot be given to a stranger", async () => {
  const { addTask } = await newFilterPlan(server);
  const { user } = await server.signIn();
  await expect(addTask({ assigneeId: user.id })).rejects.toThrow(/400.*assigneeId/);
});

test("the reminder of a property's task names the property", async () => {
  const { owner, home, addTask } = await newFilterPlan(server);
  await addTask({ itemId: null, propertyId: home.id, title: "Clear the gutters" });
  await tick(server, DUE_DAY);
  expect(pushes.to(owner)).toContainEqual(expect.stringMatching(/Clear the gutters.*Alder Street/));
});

test("a maintainer's calendar has only the tasks that were given to them", async () => {
  const { home, maintainer, addTask } = await createAssignedTask();
  const parent = { itemId: null, propertyId: home.id };
  await addTask({ ...parent, title: "Clear the gutters", assigneeId: maintainer.user.id });
  await addTask({ ...parent, title: "Sweep the yard" });
  const { url } = await maintainer.create("/calendar-link");
  const { text } = await server.anonymous.get(new URL(url).pathname).expect(200);
  expect(text.match(/(?<=SUMMARY:).*/g).sort()).toEqual([
    "Clear the gutters: Alder Street",
    "Replace filter: Furnace · Alder Street",
  ]);
});
