import { newHousehold } from "../support/household.js";
import { day, expect, photoFile, test } from "./fixtures.js";

const createFurnaceWithTask = async (server) => {
  const { owner, home, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, {
    type: "furnace",
    room: "Basement",
    installDate: day(-28 * 366),
  });
  const task = await owner.create("/tasks", {
    itemId: item.id,
    title: "Replace filter",
    intervalDays: 90,
    nextDueDate: day(-2),
  });
  return { owner, home, item, task };
};

test("Home lists what needs attention, worst first, and each thing once", async ({
  server,
  person,
}) => {
  const { owner, home, item, task } = await createFurnaceWithTask(server);
  await owner.update(`/tasks/${task.id}`, { supplies: "16x25x1" });
  await owner.create("/warranties", { itemId: item.id, startDate: day(-300), endDate: day(9) });
  await owner.create("/items", { propertyId: home.id, name: "Dryer", type: "dryer" });
  await person.signIn(owner.user.email);
  await expect(person.page.locator("body")).toContainText(
    /Overdue.*Getting old.*28 years.*Warranties ending.*1 thing to buy.*1 item has no plan/,
  );
  await expect(person.text(/Replace filter/)).toHaveCount(1);
  await person.seesNo("Create business");
});

test("a business is added from the switcher", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.tap(new RegExp(`Switch.*${home.name}|${home.name}.*Switch`, "i"));
  await person.tap("Create business");
  await expect(person.page).toHaveURL(/edit\/business/);
});

test("a supply is added offline, read in two taps and ticked off", async ({ server, person }) => {
  const { owner, item, task } = await createFurnaceWithTask(server);
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.isSynced();
  await person.setOffline(true);
  await person.tap("Add a supply or detail");
  await person.fill({ Name: "Filter", "Size or part number": "16x25x1" });
  await person.select("Used by the task", "Replace filter");
  await person.tap("Save");
  await person.sees("Supplies");

  await person.visit();
  await person.openTab("Equipment");
  await person.tap(/^Furnace/);
  await expect(person.text("16x25x1")).toBeInViewport();

  await person.visit();
  await person.tap(/^1 thing to buy/);
  await person.byRole("checkbox", /^Filter 16x25x1/).click();
  await person.setOffline(false);
  await expect.poll(() => owner.read(`/tasks/${task.id}`)).toMatchObject({ stocked: true });
});

test("an item gets a cover photo", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.tap("Cover photo");
  await person.pickFile("Choose photo", await photoFile());
  await expect
    .poll(() => owner.read(`/items/${item.id}`))
    .toMatchObject({ coverKey: expect.any(String) });
});
