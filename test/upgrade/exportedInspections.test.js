import { editJsonEntries, restoreTo, unzip } from "../support/exports.js";
import { useServer } from "../support/server.js";
import { readFixture } from "./version1.js";

const server = useServer("postgres");

test("a version 1 check-in and check-out of a tenant who was never invited get one ended tenancy", async () => {
  const entries = await unzip(readFixture("export.zip"));
  const bytes = await editJsonEntries({ entries }, (text, name) =>
    name === "json/inspections.json"
      ? text.replace(/"tenancyId":"[^"]+"/g, '"tenancyId":null')
      : text,
  );
  const account = await server.signIn();

  await restoreTo(account, bytes).expect(200);

  const inspections = await account.list("/inspections");
  const { tenancyId, tenantSigning } = inspections.find(({ kind }) => kind === "check_in");
  expect(inspections).toMatchObject([{ tenancyId }, { tenancyId }]);
  expect(await account.read(`/tenancies/${tenancyId}`)).toMatchObject({
    name: tenantSigning.name,
    endDate: expect.any(String),
  });
});
