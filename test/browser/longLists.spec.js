import { newHousehold } from "../support/household.js";
import { day, expect, test } from "./fixtures.js";

const ENTRY_COUNT = 100;

/** Turns the mouse wheel over the middle of the page until `locator` is in view. */
const scrollUntilVisible = async (page, locator) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
};

test("a long history scrolls to its oldest entry, and unmounts its newest", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  for (let age = 1; age <= ENTRY_COUNT; age += 1) {
    await owner.create("/service-records", {
      itemId: item.id,
      date: day(-age),
      summary: `Visit ${age}`,
    });
  }
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.openTab("History");
  await person.sees("Visit 2");
  await scrollUntilVisible(person.page, person.text(`Visit ${ENTRY_COUNT}`));
  await person.seesNo("Visit 2");
});

test("a picker scrolls to its last option without a search", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  await person.signIn(owner.user.email, `edit/property?id=${home.id}`);
  await person.tap(/^Currency: /);
  await scrollUntilVisible(person.page, person.text(/ZMW/));
});
