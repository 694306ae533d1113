import { mergeGuestViews } from "@tendbook/domain/access/mergeGuestViews.js";
import { openDevice, openSyncedDevice } from "../support/device.js";
import { newRental } from "../support/rental.js";
import { useServer } from "../support/server.js";

const server = useServer();

test("a tenant who is also a maintainer sees the fields of both roles", async () => {
  const { landlord, tenant, building, shared } = await newRental(server);
  const maintainer = await server.signIn();
  const invitation = { scopeType: "property", scopeId: building.id, role: "maintainer" };
  await landlord.admit(maintainer, invitation);
  const entry = { itemId: shared.id, date: "2027-01-07", summary: "Descaled" };
  const path = `/service-records/${(await landlord.create("/service-records", entry)).id}`;
  const expected = { ...(await tenant.read(path)), ...(await maintainer.read(path)) };
  await landlord.admit(tenant, invitation);

  const device = await openSyncedDevice(server, tenant);
  const restarted = await openDevice(server, tenant, { disk: device.disk });
  for (const { view } of [device, restarted])
    expect(view.find("serviceRecords")).toEqual([expected]);
});

test("a text or photo that one role may see is not hidden by the other's view", () => {
  const disclosed = { kind: "repair", summary: "New pump", notes: "Noisy", photoKeys: ["a"] };
  const withheld = { kind: "repair", summary: "Repair", notes: null, photoKeys: [] };
  expect(mergeGuestViews("serviceRecords", [disclosed, withheld])).toEqual(disclosed);
  expect(mergeGuestViews("serviceRecords", [withheld, disclosed])).toEqual(disclosed);
});
