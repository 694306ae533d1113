import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("a firm, on %s", (store) => {
  const server = useServer(store);

  test("keeps a rate of 9.975% exactly, and its invoice counter to itself", async () => {
    const { admin, business } = await newFirm(server, { business: { taxRate: 0.09975 } });
    const shown = await admin.read(`/businesses/${business.id}`);
    expect(shown.taxRate).toBe("0.09975");
    expect(shown).not.toHaveProperty("lastInvoice");
  });

  test("a new rate reaches open jobs, but not signed ones or one with its own", async () => {
    const { admin, business, jobAt } = await newFirm(server);
    const jobs = [
      await jobAt("in_progress"),
      await jobAt("in_progress", { taxRate: 0 }),
      await jobAt("signed"),
      await jobAt("invoiced"),
    ];
    await admin.update(`/businesses/${business.id}`, { taxRate: "0.2" });
    const after = await Promise.all(jobs.map(({ id }) => admin.read(`/jobs/${id}`)));
    expect(after.map(({ total }) => total)).toEqual(["36.00", "30.00", "33.00", "33.00"]);
  });

  test("only an admin changes settings, roles and invoices", async () => {
    const { business, jobAt, addTechnician } = await newFirm(server);
    const { patch, post, membership } = await addTechnician();
    const { id } = await jobAt("invoiced");
    const attempts = [
      patch(`/businesses/${business.id}`, { taxRate: 0 }),
      patch(`/memberships/${membership.id}`, { role: "admin" }),
      post(`/jobs/${id}/reissue`),
      post(`/jobs/${id}/cancel`),
    ];
    expect(await Promise.all(attempts.map(verdictOf))).toEqual(Array(4).fill("409 admins_only"));
  });

  test("the last admin can step down or leave only after naming another", async () => {
    const { admin, addTechnician } = await newFirm(server);
    const { membership } = await addTechnician();
    const [own] = await admin.list(`/memberships?userId=${admin.user.id}`);
    expect(await verdictOf(admin.patch(`/memberships/${own.id}`, { role: "technician" }))).toBe(
      "409 last_admin",
    );
    expect(await verdictOf(admin.delete(`/memberships/${own.id}`))).toBe("409 last_admin");

    await admin.update(`/memberships/${membership.id}`, { role: "admin" });
    expect(await verdictOf(admin.delete(`/memberships/${own.id}`))).toBe("204");
  });

  test("a technician cannot erase a customer's equipment for good", async () => {
    const { item, addTechnician } = await newFirm(server);
    const technician = await addTechnician();
    await technician.delete(`/items/${item.id}`);
    expect(await verdictOf(technician.post(`/items/${item.id}/purge`))).toBe("409 admins_only");
  });

  test("a technician sees their own firm's jobs and customers, until removed", async () => {
    const [firm, rival] = [await newFirm(server), await newFirm(server)];
    const [job, foreign] = [await firm.jobAt("requested"), await rival.jobAt("requested")];
    const technician = await firm.addTechnician();
    expect(await technician.list("/jobs")).toEqual([job]);
    expect(await technician.list("/customers")).toEqual([firm.customer]);
    expect(await verdictOf(technician.get(`/jobs/${foreign.id}`))).toBe("404 not_found");

    await firm.admin.delete(`/memberships/${technician.membership.id}`);
    expect(await verdictOf(technician.get(`/jobs/${job.id}/file`))).toBe("403 membership_lost");
  });

  test("nothing with a history can be deleted, and a job outlives its site", async () => {
    const { admin, business, customer, site, item, jobAt } = await newFirm(server);
    const job = await jobAt("invoiced");
    expect(await verdictOf(admin.delete(`/jobs/${job.id}`))).toBe("409 job_has_work");
    expect(await verdictOf(admin.delete(`/customers/${customer.id}`))).toBe("409 customer_in_use");
    expect(await verdictOf(admin.delete(`/businesses/${business.id}`))).toBe("409 business_in_use");

    await admin.delete(`/items/${item.id}`);
    await admin.post(`/items/${item.id}/purge`);
    expect(await verdictOf(admin.delete(`/properties/${site.id}`))).toBe("204");
    const { content } = await admin.read(`/invoices/${job.invoiceId}`);
    expect(content).toMatchObject({ site: { name: "House" }, equipment: [{ name: "Furnace" }] });
  });

  test("a request, a customer and a business made by mistake can be deleted", async () => {
    const admin = await server.signIn();
    const business = await admin.create("/businesses", { name: "Oops" });
    const customer = await admin.create("/customers", { businessId: business.id, name: "Ada" });
    const job = await admin.create("/jobs", { customerId: customer.id, notes: "Rang twice" });
    for (const path of [
      `jobs/${job.id}`,
      `customers/${customer.id}`,
      `businesses/${business.id}`,
    ]) {
      expect(await verdictOf(admin.delete(`/${path}`))).toBe("204");
    }
  });
});
