import { newId } from "@tendbook/domain/rules/ids.js";
import { newHousehold } from "../support/household.js";
import { day, expect, test } from "./fixtures.js";

// More than two of the list's pages.
const RECORD_COUNT = 450;

/** Opens Records for a home whose record "Repair n" is n days old. */
const openRecords = async (server, person) => {
  const { owner, item } = await newHousehold(server);
  const operations = Array.from({ length: RECORD_COUNT }, (_, index) => {
    // 7 is coprime to the count, so this is a permutation.
    const age = ((index * 7) % RECORD_COUNT) + 1;
    const input = { itemId: item.id, date: day(-age), summary: `Repair ${age}` };
    return { id: newId(), name: "logService", input, editedAt: 0 };
  });
  await owner.create("/sync", { operations });
  await person.signIn(owner.user.email);
  await person.openTab("Records");
};

test("Records starts with the newest record and scrolls to the oldest", async ({
  server,
  person,
}) => {
  await openRecords(server, person);
  await person.text("Repair 1").hover();
  await expect(person.text("Repair 2")).toBeInViewport();

  await expect(async () => {
    await person.page.mouse.wheel(0, 20_000);
    await expect(person.text(`Repair ${RECORD_COUNT}`)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a record search matches the summary together with the item's name", async ({
  server,
  person,
}) => {
  await openRecords(server, person);
  await person.fill({ "Search records": "Furnace 449" });

  await expect(person.text(/^Repair \d+$/)).toHaveText(["Repair 449"]);
});
