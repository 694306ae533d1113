import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { createPushLog, digestsTo, tick } from "../../../test/support/reminders.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { listenersOf } from "../../background/areas/index.js";

describe.each(STORES)("who is told, on %s", (store) => {
  const pushes = createPushLog();
  const server = useServer(store, pushes.given);
  beforeEach(() => server.parts.clock.set("2027-03-01T12:00Z"));

  /** Whether someone who accepts at once is first told of the invitation is down to timing. */
  const newsFor = async (account) => {
    await server.parts.worker.runBackgroundJobs();
    return pushes.to(account).filter((line) => !line.includes("invited you"));
  };
  const plan = async (account, { id: itemId }) => {
    await account.create("/tasks", {
      itemId,
      title: "Clean",
      intervalDays: 90,
      nextDueDate: "2027-04-07",
    });
    await account.create("/warranties", { itemId, startDate: "2026-04-20", endDate: "2027-04-20" });
  };

  test("a tenant is reminded only of shared tasks, and the landlord of everything", async () => {
    const { landlord, tenant, shared, unshared, addUnit, addTenant } = await newRental(server);
    const neighbour = await addTenant(await addUnit("102"));
    for (const item of [shared, unshared]) await plan(landlord, item);
    await tick(server, "2027-03-31T09:00Z");
    expect(await newsFor(tenant)).toEqual([
      "Clean (Due Apr 7, 2027 · Dishwasher · Maple Court · Unit 101)",
    ]);
    expect(await newsFor(neighbour)).toEqual([]);
    expect(await newsFor(landlord)).toHaveLength(4);
  });

  test("a firm's staff hear of their own jobs, and not of customers' tasks", async () => {
    const { admin, item, jobAt, addTechnician } = await newFirm(server);
    const technician = await addTechnician();
    await plan(admin, item);
    await jobAt("scheduled", { technicianId: technician.user.id });
    await tick(server, "2027-03-31T09:00Z");
    expect(await newsFor(technician)).toEqual(["New job: Dana Dvořák (No heat · House)"]);
    expect(await newsFor(admin)).toEqual([]);
  });

  /** Assigns a job to `first`, to another technician and to `first` again, a minute apart. */
  const reassignJob = async () => {
    const { admin, jobAt, addTechnician } = await newFirm(server);
    const [first, second] = [await addTechnician(), await addTechnician()];
    const job = await jobAt("scheduled");
    for (const [index, { user }] of [first, second, first].entries()) {
      server.parts.clock.set(`2027-03-01T13:0${index}Z`);
      await admin.update(`/jobs/${job.id}`, { technicianId: user.id });
      await server.parts.worker.runBackgroundJobs();
    }
    return { first, job };
  };

  test("a job that returns to a technician is a new notice", async () => {
    const { first, job } = await reassignJob();
    expect(await first.list(`/notices?recordId=${job.id}`)).toHaveLength(2);
  });

  test("a retried assignment event adds no notice", async () => {
    const { first, job } = await reassignJob();
    await listenersOf("jobAssigned").notifyTechnician(server.parts, { jobId: job.id });
    expect(await first.list(`/notices?recordId=${job.id}`)).toHaveLength(2);
  });

  test("a landlord hears of a problem, and its tenant of the repair", async () => {
    const { landlord, tenant, unit } = await newRental(server);
    const { id } = await tenant.create("/problems", { unitId: unit.id, description: "Tap\ndrips" });
    expect(await newsFor(landlord)).toEqual([
      "Problem reported: Tap drips (Maple Court · Unit 101)",
    ]);
    await landlord.create(`/problems/${id}/resolve`, { date: "2027-03-01", summary: "New washer" });
    expect(await newsFor(tenant)).toEqual(["Resolved: Tap drips (Maple Court · Unit 101)"]);
  });

  test("a buyer hears of the offer, and takes over the seller's reminders", async () => {
    const { owner, home, item } = await newHousehold(server);
    const buyer = await server.signIn();
    await plan(owner, item);
    const offer = { propertyId: home.id, buyerEmail: buyer.user.email, itemIds: [item.id] };
    const { id } = await owner.create("/handovers", offer);
    expect(await newsFor(buyer)).toEqual([expect.stringContaining("the records of Alder Street")]);
    await buyer.create(`/handovers/${id}/accept`);
    await tick(server, "2027-03-31T09:00Z");
    expect(await newsFor(buyer)).toHaveLength(3);
    expect(await newsFor(owner)).toEqual([]);
  });

  test("an invitation is a notice, but is not mailed again in the digest", async () => {
    const { owner, home } = await newHousehold(server);
    const friend = await server.signIn();
    const invitation = { scopeType: "property", scopeId: home.id, role: "owner" };
    await owner.create("/memberships", { ...invitation, inviteEmail: friend.user.email });
    await server.parts.worker.runBackgroundJobs();
    await tick(server, "2027-03-02T09:00Z");
    expect(pushes.to(friend)).toEqual([expect.stringContaining("invited you to Alder Street")]);
    expect(digestsTo(server, friend)).toEqual([]);
  });
});
