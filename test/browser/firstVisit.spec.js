import { newHousehold } from "../support/household.js";
import { expect, test } from "./fixtures.js";
import { countSignInBytes, SIGNED_IN_SCRIPT } from "./transferredBytes.js";

const MAX_BYTES = 800_000;

// A response that passes through a service worker has no transfer size.
test.use({ serviceWorkers: "block" });

test("sign-in works within 0.8 MB", async ({ person }) => {
  await person.page.route(SIGNED_IN_SCRIPT, (route) => route.abort());
  await person.visit();
  await person.fill({ "E-mail address": "first-visit@example.com" });
  await person.tap("Send code");
  await person.sees("Check your e-mail");

  const byteCount = await countSignInBytes(person.page);
  expect(byteCount).toBeGreaterThan(100_000);
  expect(byteCount).toBeLessThan(MAX_BYTES);
});

test("a public page leads its owner through sign-in to the item", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  const { url } = await owner.create("/share-links", { itemIds: [item.id] });
  await person.page.goto(server.url + new URL(url).pathname);

  const href = await person.page
    .getByRole("link", { name: "Open in Tendbook" })
    .getAttribute("href");
  await person.signInWithCode(owner.user.email, href.replace("/app/", ""));

  await expect(person.page).toHaveURL(`${server.url}/app/items/${item.id}`);
});
