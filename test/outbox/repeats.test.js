import { openSyncedDevice } from "../support/device.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { useServer } from "../support/server.js";

const server = useServer();

test("a refused change leaves the outbox when a repeat of it succeeds", async () => {
  const firm = await newFirm(server);
  const { id } = await firm.jobAt("scheduled");
  const phone = await openSyncedDevice(server, firm.admin);
  await firm.admin.create(`/jobs/${id}/cancel`);
  for (const name of ["startJob", "cancelJob", "reissueJob", "startJob"])
    await phone.run(name, { id });
  await phone.sync();

  expect(phone.unsent()).toEqual([]);
  expect(await firm.admin.read(`/jobs/${id}`)).toMatchObject({ status: "in_progress" });
});

test("a refused invoice leaves the outbox when its repeat gets a number", async () => {
  const firm = await newFirm(server);
  const { id } = await firm.jobAt("completed");
  const phone = await openSyncedDevice(server, firm.admin);
  await firm.admin.create(`/jobs/${id}/cancel`);
  for (const name of ["invoiceJob", "reissueJob", "invoiceJob"]) await phone.run(name, { id });
  await phone.sync();

  expect(phone.unsent()).toEqual([]);
});

test("a refused change stays parked, in order, when its repeat is refused too", async () => {
  const { owner, item, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  const phone = await openSyncedDevice(server, partner);
  for (const room of ["Attic", "Hall", "Attic"]) await phone.run("editItem", { id: item.id, room });
  await owner.delete(`/memberships/${partner.membership.id}`);
  await phone.sync();

  expect(phone.unsent().map(({ input }) => input.room)).toEqual(["Attic", "Hall", "Attic"]);
});
