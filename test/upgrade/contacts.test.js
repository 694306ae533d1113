import { useUpgradedServer } from "./version1.js";

const DETAILS = { phone: "555 0100", email: "office@harbor.test" };

const server = useUpgradedServer(({ businesses }) => {
  for (const firm of businesses) Object.assign(firm, DETAILS);
});

test("a firm whose report was added in version 1 is a contact of that home", async () => {
  const [{ propertyId }] = await server.rows("deliveries", { status: "claimed" });
  const [{ id: firmId, name }] = await server.rows("businesses", {});
  expect(await server.rows("contacts", {})).toMatchObject([
    { propertyId, name, firmId, ...DETAILS },
  ]);
});

test("the entries of that firm's signed jobs, and no others, have it as their origin", async () => {
  const entries = await server.rows("serviceRecords", {});
  const pairs = new Set(entries.map(({ jobId, origin }) => `${Boolean(jobId)} ${origin}`));
  expect(pairs).toEqual(new Set(["true firm", "false null"]));
});
