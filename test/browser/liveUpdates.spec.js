import { deleteAccount } from "../support/deletion.js";
import { newHousehold } from "../support/household.js";
import { expect, test } from "./fixtures.js";
import { toPerson } from "./person.js";

test("tabs share one stream, and follow changes, the network and the session untouched", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  const rename = (name) => owner.update(`/items/${item.id}`, { name });
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.isSynced();
  const otherTab = toPerson(await person.page.context().newPage(), server);
  await otherTab.visit(`items/${item.id}`);
  await otherTab.isSynced();

  await rename("Boiler");
  await person.sees("Boiler");
  await otherTab.sees("Boiler");
  expect(server.parts.subscriptions.count()).toBe(1);

  await person.page.close();
  await rename("Heat pump");
  await otherTab.sees("Heat pump");

  await otherTab.setOffline(true);
  await expect(otherTab.byRole("button", /^Offline/)).toBeVisible();
  await rename("Stove");
  await otherTab.setOffline(false);
  await otherTab.sees("Stove");

  await deleteAccount(server, owner);
  await otherTab.sees("Your account has been deleted.");
});

test("a tab whose stream passed to another tab fetches what it missed", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.isSynced();
  const otherTab = toPerson(await person.page.context().newPage(), server);
  await otherTab.visit(`items/${item.id}`);
  await otherTab.isSynced();

  // The first tab loses its stream and waits to reconnect, while the other opens one at once.
  await server.database.cutConnections();
  await expect
    .poll(async () => (await owner.patch(`/items/${item.id}`, { name: "Boiler" })).status)
    .toBe(200);
  await otherTab.sees("Boiler");
  await person.sees("Boiler");
});
