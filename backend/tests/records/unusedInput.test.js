import { verdictOf } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

test("a change to a field that cannot change is refused by name", async () => {
  const { owner, item } = await newHousehold(server);
  const cabin = await owner.create("/properties", { name: "Cabin" });
  expect(await verdictOf(owner.patch(`/items/${item.id}`, { propertyId: cabin.id }))).toBe(
    "400 invalid_input propertyId",
  );
});

test("an unknown field is refused by name, and nothing is saved", async () => {
  const { owner, home } = await newHousehold(server);
  const result = await owner.push("addItem", { propertyId: home.id, name: "Dryer", colour: "Red" });
  expect(result).toMatchObject({ reason: "field_unknown", fields: { colour: expect.any(String) } });
  expect(await owner.list("/items")).toHaveLength(1);
});

test("a record may be sent back whole, with one field changed", async () => {
  const { owner, item } = await newHousehold(server);
  expect(await owner.update(`/items/${item.id}`, { ...item, room: "Attic" })).toEqual({
    ...item,
    room: "Attic",
  });
});
