import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const printHandbookText = async ({ owner, home }, { costs = true, disclosures } = {}) => {
  await owner.post(`/properties/${home.id}/handbook?costs=${costs}`, { disclosures }).expect(200);
  return server.parts.printer.pages
    .at(-1)
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ");
};

test("the plan lists the active tasks of the items and the property, soonest first", async () => {
  const household = await newHousehold(server);
  const { owner, home, item } = household;
  await owner.create("/tasks", {
    itemId: item.id,
    title: "Oil",
    intervalDays: 90,
    nextDueDate: "2099-05-01",
  });
  await owner.create("/tasks", {
    itemId: item.id,
    title: "Paused",
    intervalDays: 90,
    active: false,
  });
  await owner.create("/tasks", {
    propertyId: home.id,
    title: "Paint",
    oneOff: true,
    nextDueDate: "2099-04-01",
  });
  expect(await printHandbookText(household)).toContain(
    "How often Apr 1, 2099 Paint The property Once May 1, 2099 Oil Furnace Every 90 days Equipment",
  );
});

test("without costs, a typed task title is printed only by consent", async () => {
  const household = await newHousehold(server);
  const addTask = (title) =>
    household.owner.create("/tasks", { propertyId: household.home.id, title, intervalDays: 90 });
  const { id } = await addTask("Rake the moss");
  await addTask("Pay Joe $40");
  const text = await printHandbookText(household, {
    costs: false,
    disclosures: [{ id, field: "title", shown: true }],
  });
  expect(text).toContain("Rake the moss");
  expect(text).not.toContain("Joe");
});

test("work on the property itself is listed, and counts as upkeep", async () => {
  const household = await newHousehold(server);
  await household.owner.create("/service-records", {
    propertyId: household.home.id,
    date: "2026-03-04",
    summary: "Cleared the gutters",
    cost: "150",
  });
  expect(await printHandbookText(household)).toMatch(
    /Upkeep \$150\.00.*The property.*Cleared the gutters From the owner&#39;s records \$150\.00/,
  );
});
