import { makePdf, makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("a job, on %s", (store) => {
  const server = useServer(store);

  test("is completed only once it is signed, at 33.00", async () => {
    const { admin, jobAt, sign, step } = await newFirm(server);
    const job = await jobAt("in_progress");
    expect(await verdictOf(admin.post(`/jobs/${job.id}/complete`))).toBe("409 signature_needed");
    await sign(job);
    const completed = await step(job, "complete");
    expect(completed).toMatchObject({ status: "completed", total: "33.00" });
    expect(await step(job, "complete")).toEqual(completed);
  });

  test("follows its booking, and takes no derived field from outside", async () => {
    const { admin, jobAt, addTechnician, step } = await newFirm(server);
    const { user } = await addTechnician();
    const job = await jobAt("requested", { status: "invoiced", total: "5", invoiceNumber: "X" });
    expect(job).toMatchObject({ status: "requested", total: "0.00", invoiceNumber: null });

    const booking = { scheduledAt: "2027-03-01T09:00:00+01:00", technicianId: user.id };
    expect(await step(job, "schedule", booking)).toMatchObject({
      status: "scheduled",
      scheduledAt: "2027-03-01T08:00:00.000Z",
      technicianId: user.id,
    });
    expect((await admin.update(`/jobs/${job.id}`, { scheduledAt: null })).status).toBe("requested");
  });

  test("takes only its customer's site, that site's equipment and the firm's people", async () => {
    const { admin, business, customer, site, item } = await newFirm(server);
    const other = await admin.create("/customers", { businessId: business.id, name: "Ada" });
    const cabin = await admin.create("/properties", { customerId: customer.id, name: "Cabin" });
    const add = (fields) => verdictOf(admin.post("/jobs", { customerId: customer.id, ...fields }));
    expect(await add({ customerId: other.id, propertyId: site.id })).toBe(
      "400 invalid_input propertyId",
    );
    expect(await add({ propertyId: cabin.id, itemIds: [item.id] })).toBe(
      "400 invalid_input itemIds",
    );
    expect(await add({ technicianId: (await server.signIn()).user.id })).toBe(
      "400 invalid_input technicianId",
    );
  });

  test("keeps the whole text of a note that starts with an earlier note's words", async () => {
    const { admin, jobAt } = await newFirm(server);
    const job = await jobAt("requested", { notes: "No leak" });
    const { notes } = await admin.update(`/jobs/${job.id}`, { notes: "No leak found upstairs" });
    expect(notes).toBe("No leak\n\nNo leak found upstairs");
  });

  test("is reassigned to the user who starts it if its technician was removed", async () => {
    const { admin, addTechnician, jobAt, step } = await newFirm(server);
    const technician = await addTechnician();
    const job = await jobAt("scheduled", { technicianId: technician.user.id });
    await admin.delete(`/memberships/${technician.membership.id}`);
    expect(await step(job, "start")).toMatchObject({ technicianId: admin.user.id });
  });

  test("loses and doubles none of the notes and photos that clients send whole", async () => {
    const { admin, jobAt } = await newFirm(server);
    const [first, second] = [
      await admin.upload(await makePhoto()),
      await admin.upload(await makePhoto()),
    ];
    const job = await jobAt("requested", { notes: "Leak", photoKeys: [first] });
    await admin.create("/job-notes", { jobId: job.id, text: "Pays late", internal: true });
    for (const notes of [
      "Leak\nunder the sink",
      "Leak\nShut off",
      "Leaking valve",
      "Leaking valve",
      "",
    ]) {
      await admin.update(`/jobs/${job.id}`, { notes, photoKeys: [second] });
    }
    const edited = await admin.read(`/jobs/${job.id}`);
    expect(edited.notes.split("\n\n")).toEqual([
      "Leak",
      "under the sink",
      "Shut off",
      "Leaking valve",
    ]);
    expect(edited.photoKeys).toEqual([first, second]);
    expect(await admin.update(`/jobs/${job.id}`, edited)).toEqual(edited);
  });

  test.each([
    [{ quantity: 0 }, "400 invalid_input quantity"],
    [{ quantity: "0.00" }, "400 invalid_input quantity"],
    [{ quantity: -1 }, "400 invalid_input quantity"],
    [{ quantity: "1:75" }, "400 invalid_input quantity"],
    [{ quantity: "0:00" }, "400 invalid_input quantity"],
    [{ unitPrice: "free" }, "400 invalid_input unitPrice"],
    [{ kind: "tip" }, "400 invalid_input kind"],
    [{ quantity: 1000, unitPrice: 999_999_999 }, "409 total_too_big"],
  ])("refuses a line with %j", async (fields, verdict) => {
    const { admin, jobAt } = await newFirm(server);
    const { id: jobId } = await jobAt("requested");
    expect(await verdictOf(admin.post("/job-lines", { ...IGNITER, jobId, ...fields }))).toBe(
      verdict,
    );
  });

  test("refuses a signature with a blank name, or one that is not a picture", async () => {
    const { admin, jobAt } = await newFirm(server);
    const { id } = await jobAt("in_progress");
    const sign = async (bytes, signerName) =>
      verdictOf(
        admin.post(`/jobs/${id}/sign`, { signatureKey: await admin.upload(bytes), signerName }),
      );
    expect(await sign(await makePhoto(), " ")).toBe("400 invalid_input signerName");
    expect(await sign(makePdf("Me"), "Dana")).toBe("400 photo_needed");
  });

  test.each([
    ["line", ({ create }, jobId) => create("/job-lines", { ...IGNITER, jobId })],
    ["tax rate", ({ update }, id) => update(`/jobs/${id}`, { taxRate: "0.2" })],
    ["currency", ({ update }, id) => update(`/jobs/${id}`, { currency: "CAD" })],
  ])("needs a new signature after a new %s", async (_, change) => {
    const { admin, jobAt, sign, step } = await newFirm(server);
    const job = await jobAt("completed");
    await change(admin, job.id);
    expect(await verdictOf(admin.post(`/jobs/${job.id}/invoice`))).toBe("409 signature_outdated");
    await sign(job);
    expect((await step(job, "invoice")).invoiceNumber).toBe("INV-0001");
  });

  test("keeps a signature that counts when an outdated one arrives after it", async () => {
    const { admin, jobAt, sign, step } = await newFirm(server);
    const job = await jobAt("in_progress");
    await admin.create("/job-lines", { ...IGNITER, jobId: job.id });
    const signed = await sign(job);
    const late = {
      signatureKey: await admin.upload(await makePhoto()),
      contentDigest: job.contentDigest,
    };
    expect(await step(job, "sign", late)).toEqual(signed);
    expect((await admin.read(`/jobs/${job.id}/file`)).jobSignatures).toHaveLength(2);
  });
});
