import { createWorkSnapshot } from "@tendbook/domain/features/business/workSnapshot.js";
import { DAY, plusMonths } from "@tendbook/domain/utils/dates.js";
import { makePhoto } from "../../../test/support/files.js";
import { newFirmWithHomeowner, readReportText } from "../../../test/support/reports.js";
import { useServer } from "../../../test/support/server.js";
import { readJobSheet } from "../../services/reports/reportSheets.js";

const server = useServer();

const getToday = () => server.parts.clock.now().slice(0, 10);

const buildTerm = (months) => ({ startDate: getToday(), endDate: plusMonths(getToday(), months) });

/** A job in progress that installs a furnace with 10 years' warranty, at a firm that gives a year. */
const startInstallation = async () => {
  const firm = await newFirmWithHomeowner(server, { business: { workWarrantyMonths: 12 } });
  const job = await firm.jobAt("in_progress");
  const work = { itemId: firm.item.id, summary: "Installed it", equipmentWarrantyMonths: 120 };
  await firm.step(job, "work", work);
  return { ...firm, job };
};

const fileInstallation = async () => {
  const firm = await startInstallation();
  await firm.closeJob(firm.job);
  await firm.claimReport(firm.job);
  return firm;
};

/** Those on the work come first. */
const listWarranties = async (account) =>
  (await account.list("/warranties")).toSorted((a, b) => b.coversWork - a.coversWork);

const buildBothWarranties = () => [
  { ...buildTerm(12), coversWork: true, provider: "Harbor Heating", coverage: "Installed it" },
  { ...buildTerm(120), coversWork: false, provider: "Harbor Heating" },
];

test("the firm's record has both warranties from the day of the signature, not of completion", async () => {
  const { admin, job, sign, step } = await startInstallation();
  const expected = buildBothWarranties();
  await sign(job);
  expect(await listWarranties(admin)).toEqual([]);
  server.parts.clock.advance(3 * DAY);
  await step(job, "complete");
  expect(await listWarranties(admin)).toMatchObject(expected);
});

test("the report gives each warranty, and marks a change after signing", async () => {
  const { admin, job, sign } = await startInstallation();
  await sign(job);
  await admin.update(`/jobs/${job.id}`, { workWarrantyMonths: 3 });
  const text = await readReportText(server, admin, job);
  expect(text).toMatch(/The work: 3 months, until [\w ,]+ Added after signing Furnace: 10 years/);
  expect(text).toContain("Removed or replaced after signing Warranty: 1 year");
});

test("a job keeps the firm's length that its signer saw, even if the signature arrives later", async () => {
  const { admin, business, job, step } = await startInstallation();
  const work = createWorkSnapshot(await readJobSheet(server.parts, admin.user, job.id));
  await admin.update(`/businesses/${business.id}`, { workWarrantyMonths: 3 });
  await step(job, "sign", { signatureKey: await admin.upload(await makePhoto()), work });
  await step(job, "complete");
  expect(await listWarranties(admin)).toMatchObject(buildBothWarranties());
});

test("a job with a length of 0 has no warranty on its work", async () => {
  const { admin, job, closeJob } = await startInstallation();
  await admin.update(`/jobs/${job.id}`, { workWarrantyMonths: 0 });
  await closeJob(job);
  expect(await listWarranties(admin)).toMatchObject([{ coversWork: false }]);
});

describe("the customer's copy", () => {
  test("has each warranty once, however often the report is sent", async () => {
    const { owner, job, step } = await fileInstallation();
    await step(job, "report");
    expect(await listWarranties(owner)).toMatchObject(buildBothWarranties());
  });

  test.each(["reissue", "cancel"])(
    "keeps them after %s, as the firm's record does",
    async (name) => {
      const { admin, owner, job, step } = await fileInstallation();
      await step(job, name);
      await server.parts.worker.runBackgroundJobs();
      expect(await listWarranties(owner)).toMatchObject(buildBothWarranties());
      expect(await listWarranties(admin)).toMatchObject(buildBothWarranties());
    },
  );

  test("follows a reissue, and keeps what the customer added", async () => {
    const { admin, owner, job, item, step, closeJob } = await fileInstallation();
    const [onWork, onEquipment] = await listWarranties(owner);
    await owner.update(`/warranties/${onEquipment.id}`, { policyNumber: "R-17" });
    const claim = {
      itemId: onWork.itemId,
      warrantyId: onWork.id,
      fault: "Leak",
      faultDate: getToday(),
    };
    await owner.create("/claims", claim);

    await step(job, "reissue");
    await admin.update(`/jobs/${job.id}`, { workWarrantyMonths: 0 });
    await step(job, "work", { itemId: item.id, equipmentWarrantyMonths: 60 });
    await closeJob(job);
    expect(await listWarranties(owner)).toMatchObject([{ ...buildTerm(60), policyNumber: "R-17" }]);
    expect(await owner.list("/claims")).toMatchObject([{ fault: "Leak", warrantyId: null }]);
    expect(await listWarranties(admin)).toMatchObject([buildTerm(60)]);
  });

  test("does not undo the customer's own edit or deletion", async () => {
    const { owner, job, step } = await fileInstallation();
    const [onWork, onEquipment] = await listWarranties(owner);
    await owner.delete(`/warranties/${onWork.id}`);
    await owner.update(`/warranties/${onEquipment.id}`, { lifetime: true });
    await step(job, "report");
    expect(await listWarranties(owner)).toMatchObject([{ lifetime: true, endDate: null }]);
  });

  test("does not repeat a warranty that the customer had entered", async () => {
    const { owner, ownItem, job, item, closeJob, claimReport } = await startInstallation();
    await owner.create("/warranties", {
      itemId: ownItem.id,
      provider: "Carrier",
      ...buildTerm(120),
    });
    await closeJob(job);
    await claimReport(job, { choices: { [item.id]: ownItem.id } });
    expect(await listWarranties(owner)).toMatchObject([
      { coversWork: true },
      { provider: "Carrier" },
    ]);
  });

  test("takes them along when the entry is moved to another item", async () => {
    const { owner, ownItem, job } = await fileInstallation();
    const [entry] = await owner.list(`/service-records?jobId=${job.id}`);
    await owner.create(`/service-records/${entry.id}/move`, { itemId: ownItem.id });
    expect(await listWarranties(owner)).toMatchObject([
      { itemId: ownItem.id },
      { itemId: ownItem.id },
    ]);
  });

  test("of work on no equipment has the warranty on the work", async () => {
    const { owner, jobAt, closeJob, claimReport } = await newFirmWithHomeowner(server);
    const job = await jobAt("in_progress", { itemIds: [], workWarrantyMonths: 6 });
    await closeJob(job);
    await claimReport(job);
    expect(await listWarranties(owner)).toMatchObject([{ ...buildTerm(6), coversWork: true }]);
  });
});
