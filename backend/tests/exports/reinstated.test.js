import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";
import { createVacantUnit } from "../../../test/support/tenancy.js";

const server = useServer();

const restore = async (account, { bytes }) => (await restoreTo(account, bytes).expect(200)).body;

/** Exports a firm, and then deletes its customer with their job, equipment and site. */
const exportAndDeleteCustomer = async () => {
  const { admin, customer, site, item, jobAt } = await newFirm(server);
  const job = await jobAt("requested");
  await admin.create("/job-lines", { jobId: job.id, ...IGNITER });
  const exported = await exportOf(admin);
  await admin.delete(`/jobs/${job.id}`).expect(204);
  await admin.delete(`/items/${item.id}`);
  await admin.create(`/items/${item.id}/purge`);
  await admin.delete(`/properties/${site.id}`).expect(204);
  await admin.delete(`/customers/${customer.id}`).expect(204);
  return { admin, exported };
};

describe("restoring into the same account", () => {
  test("brings back a deleted customer with their site and job, and offers their equipment", async () => {
    const { admin, exported } = await exportAndDeleteCustomer();

    const { offeredIds } = await restore(admin, exported);

    const [customer] = await admin.list("/customers");
    const [site] = await admin.list(`/properties?customerId=${customer.id}`);
    const [job] = await admin.list("/jobs");
    expect(job).toMatchObject({
      customerId: customer.id,
      propertyId: site.id,
      itemIds: offeredIds,
    });
    expect(await admin.list("/job-lines")).toMatchObject([{ jobId: job.id }]);
    expect(await admin.list("/items?trashed=true")).toMatchObject([{ propertyId: site.id }]);
  });

  test("brings a deleted customer back once", async () => {
    const { admin, exported } = await exportAndDeleteCustomer();
    await restore(admin, exported);
    expect(await restore(admin, exported)).toMatchObject({ offeredIds: [], reinstatedIds: [] });
  });

  test("leaves out a line that was deleted from a job which still exists", async () => {
    const { admin, jobAt } = await newFirm(server);
    await jobAt("in_progress");
    const exported = await exportOf(admin);
    await admin.delete(`/job-lines/${exported.rows("jobLines")[0].id}`).expect(204);
    await restore(admin, exported);
    expect(await admin.list("/job-lines")).toEqual([]);
  });

  test("brings back a deleted unit", async () => {
    const { landlord, unit } = await createVacantUnit(server);
    const exported = await exportOf(landlord);
    await landlord.delete(`/units/${unit.id}`).expect(204);
    await restore(landlord, exported);
    expect(await landlord.list("/units")).toMatchObject([{ label: unit.label }]);
  });

  test.each([
    ["no entry names", "Another firm"],
    ["an entry names", "Ace Plumbing"],
  ])("brings back, once, a deleted contact that %s", async (_, provider) => {
    const { owner, home, item } = await newHousehold(server);
    const details = { name: "Ace Plumbing", phone: "555 0100" };
    const { id } = await owner.create("/contacts", { propertyId: home.id, ...details });
    const entry = { itemId: item.id, date: "2024-05-01", summary: "Valve", provider };
    await owner.create("/service-records", entry);
    const exported = await exportOf(owner);
    await owner.delete(`/contacts/${id}`).expect(204);
    await restore(owner, exported);
    await restore(owner, exported);
    expect(await server.rows("contacts", { propertyId: home.id, removedAt: null })).toMatchObject([
      details,
    ]);
  });

  test("brings back the landlord's own problem, but not one that its tenant withdrew", async () => {
    const { landlord, tenant, unit } = await newRental(server);
    const report = (account, description) =>
      account.create("/problems", { unitId: unit.id, description });
    const [own, withdrawn] = [await report(landlord, "Loose tile"), await report(tenant, "Leak")];
    const exported = await exportOf(landlord);
    await landlord.delete(`/problems/${own.id}`).expect(204);
    await tenant.delete(`/problems/${withdrawn.id}`).expect(204);
    await restore(landlord, exported);
    expect(await landlord.list("/problems")).toMatchObject([{ description: "Loose tile" }]);
  });

  test("brings back a deleted draft inspection, which the next tenant does not get", async () => {
    const { landlord, unit, admitTenant } = await createVacantUnit(server);
    const draft = { unitId: unit.id, kind: "check_in", keys: "Two for the door" };
    const { id } = await landlord.create("/inspections", draft);
    const exported = await exportOf(landlord);
    await landlord.delete(`/inspections/${id}`).expect(204);
    await restore(landlord, exported);
    const nextTenant = await admitTenant();
    expect(await landlord.list("/inspections")).toMatchObject([draft]);
    expect(await nextTenant.list("/inspections")).toEqual([]);
  });
});
