import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { IGNITER, newFirm } from "../../../test/support/firm.js";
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
});
