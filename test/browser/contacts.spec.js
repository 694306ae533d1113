import { day, expect, test } from "./fixtures.js";

test("a provider in one building gets a phone offline, and is offered in the landlord's other", async ({
  server,
  person,
}) => {
  const landlord = await server.signIn();
  const addBoiler = async (name) => {
    const { id: propertyId } = await landlord.create("/properties", { name, kind: "rental" });
    return landlord.create("/items", { propertyId, name: "Boiler" });
  };
  const first = await addBoiler("Maple Court");
  const second = await addBoiler("Oak House");
  await landlord.create("/service-records", {
    itemId: first.id,
    date: day(-30),
    summary: "New valve",
    provider: "Joe Diaz",
  });

  await person.signIn(landlord.user.email, "more");
  await person.tap(/^Contacts/);
  await person.tap(/^Joe Diaz/);
  await person.sees("New valve");
  await person.setOffline(true);
  await person.tap("Add phone or e-mail");
  await person.fill({ Phone: "555 0142" });
  await person.tap("Save");
  await person.sees("555 0142");
  await person.setOffline(false);

  await person.visit(`edit/entry?itemId=${second.id}`);
  await person.fill({ "What was done": "Bled the pump", Provider: "di" });
  await person.choose("Joe Diaz");
  await person.tap("Save");
  await expect
    .poll(() => landlord.list(`/service-records?itemId=${second.id}`))
    .toMatchObject([{ provider: "Joe Diaz" }]);

  await person.visit(`items/${second.id}`);
  await expect(person.byRole("button", "Call Joe Diaz")).toBeVisible();
});
