import { newEmail } from "./account.js";
import { makePhoto } from "./files.js";

export const STAGES = ["requested", "scheduled", "in_progress", "signed", "completed", "invoiced"];

/** With the firm's 10% tax, this comes to 33.00. */
export const IGNITER = { kind: "part", description: "Igniter", quantity: "2", unitPrice: "15.00" };

/** Adds a customer, who has a site with a furnace, to `business`. Returns what `newFirm` does. */
export const populateFirm = async (server, admin, business, customerFields) => {
  const { create, upload } = admin;
  const customer = await create("/customers", {
    businessId: business.id,
    name: "Dana Dvořák",
    email: newEmail(),
    ...customerFields,
  });
  const site = await create("/properties", {
    customerId: customer.id,
    name: "House",
    address: "12 Quay Road",
  });
  const item = await create("/items", {
    propertyId: site.id,
    name: "Furnace",
    category: "hvac",
    model: "59SC5B060",
    serial: "4519A12345",
  });

  const step = (job, name, body) => create(`/jobs/${job.id}/${name}`, body);

  /** Signs the job as it stands. */
  const sign = async (job) =>
    step(job, "sign", { signatureKey: await upload(await makePhoto()), signerName: customer.name });

  /** A new job on the furnace, taken to one of `STAGES`. It gets its `lines` once started. */
  const jobAt = async (stage, { lines = [IGNITER], ...fields } = {}) => {
    const place = { customerId: customer.id, propertyId: site.id, itemIds: [item.id] };
    const job = await create("/jobs", { ...place, problem: "No heat", ...fields });
    const steps = [
      () => step(job, "schedule", { scheduledAt: fields.scheduledAt ?? new Date().toISOString() }),
      async () => {
        await step(job, "start");
        for (const line of lines) await create("/job-lines", { jobId: job.id, ...line });
      },
      () => sign(job),
      () => step(job, "complete"),
      () => step(job, "invoice"),
    ];
    for (const take of steps.slice(0, STAGES.indexOf(stage))) await take();
    return admin.read(`/jobs/${job.id}`);
  };

  const addTechnician = async () => {
    const technician = await server.signIn();
    const invitation = { scopeType: "business", scopeId: business.id, role: "technician" };
    return { ...technician, membership: await admin.admit(technician, invitation) };
  };

  return { admin, business, customer, site, item, jobAt, step, sign, addTechnician };
};

/**
 * A new firm with an admin and one customer, who has a site with a furnace. Pass `admin` to use
 * an account that exists, and `business` or `customer` to change their fields.
 */
export const newFirm = async (server, given = {}) => {
  const admin = given.admin ?? (await server.signIn());
  const fields = { name: "Harbor Heating", taxRate: "0.10", ...given.business };
  return populateFirm(server, admin, await admin.create("/businesses", fields), given.customer);
};

/** A reply as "409 job_invoiced", with the names of any fields that it finds fault with. */
export const verdictOf = async (request) => {
  const { status, body } = await request;
  return [status, body.code, ...Object.keys(body.fields ?? {})].filter(Boolean).join(" ");
};
