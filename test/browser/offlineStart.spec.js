import { newHousehold } from "../support/household.js";
import { test } from "./fixtures.js";

for (const path of ["/app", "/app/", "/app/equipment"]) {
  test(`the built app opens and reloads at ${path} with no connection`, async ({
    server,
    person,
  }) => {
    const { owner } = await newHousehold(server);
    await person.signIn(owner.user.email);
    await person.isSynced();
    await person.setOffline(true);

    await person.page.goto(server.url + path);
    await person.page.reload();

    await person.openTab("Equipment");
    await person.sees("Furnace");
  });
}
