import { useUpgradedServer } from "./version1.js";

const DETAILS = { phone: "555 0100", email: "office@harbor.test" };

const server = useUpgradedServer(({ businesses }) => {
  for (const firm of businesses) Object.assign(firm, DETAILS);
});

test("a firm whose report was added in version 1 is a contact of that home", async () => {
  const [{ propertyId }] = await server.rows("deliveries", { status: "claimed" });
  const [{ name }] = await server.rows("businesses", {});
  expect(await server.rows("contacts", {})).toMatchObject([{ propertyId, name, ...DETAILS }]);
});
