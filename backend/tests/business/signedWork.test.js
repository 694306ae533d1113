import { createWorkSnapshot } from "@tendbook/domain/features/business/workSnapshot.js";
import { reportPage } from "@tendbook/domain/features/reports/templates/index.js";
import { DAY, plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import sharp from "sharp";
import { deleteAccount } from "../../../test/support/deletion.js";
import { makePhoto } from "../../../test/support/files.js";
import { IGNITER, newFirm, verdictOf } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";
import { readJobSheet } from "../../services/reports/reportSheets.js";

const server = useServer();

const readSheet = ({ user }, job) => readJobSheet(server.parts, user, job.id);

/** The text of the job's report, with "[photo]" for each of its photos. */
const readReportText = async (account, job) => {
  const sheet = await readSheet(account, job);
  const pictures = Object.fromEntries(sheet.photoKeys.map((key) => [key, "data:,"]));
  return reportPage(sheet, { language: "en", pictures })
    .replace(/<img[^>]*>/g, "[photo]")
    .replace(/(\s|<[^>]*>)+/g, " ");
};

const uploadPhoto = async ({ upload }) => upload(await makePhoto());

const closeJob = async ({ step }, job) => {
  await step(job, "complete");
  return step(job, "invoice");
};

describe("a job's dates", () => {
  test("count from the signing, when the office closes it days later", async () => {
    const firm = await newFirm(server);
    const { admin, item } = firm;
    const task = await admin.create("/tasks", { itemId: item.id, title: "Tune", intervalDays: 90 });
    const job = await firm.jobAt("in_progress");
    await firm.step(job, "work", { itemId: item.id, taskIds: [task.id] });
    const date = (await firm.sign(job)).signedAt.slice(0, 10);
    server.parts.clock.advance(3 * DAY);
    await closeJob(firm, job);

    expect(await readSheet(admin, job)).toMatchObject({ date, issueDate: plusDays(date, 3) });
    expect(await admin.list("/service-records")).toMatchObject([{ date }]);
    expect(await admin.list("/tasks")).toMatchObject([{ nextDueDate: plusDays(date, 90) }]);
  });

  test("are those of the place of signing, wherever the invoice is printed", async () => {
    server.parts.clock.set("2027-01-07T03:00:00Z");
    const admin = await server.signIn({ timeZone: "America/Los_Angeles" });
    const firm = await newFirm(server, { admin });
    const job = await firm.jobAt("invoiced");

    expect(await readReportText(await firm.addTechnician(), job)).toContain("Dvořák · Jan 6, 2027");
  });
});

describe("work that changes after the signing", () => {
  const signSummary = async (summary) => {
    const firm = await newFirm(server);
    const job = await firm.jobAt("in_progress");
    const setSummary = (text) => firm.step(job, "work", { itemId: firm.item.id, summary: text });
    await setSummary(summary);
    await firm.sign(job);
    return { firm, job, setSummary };
  };

  test("is marked on the invoice, which also quotes what was signed", async () => {
    const { firm, job, setSummary } = await signSummary("Cleaned");
    await setSummary("Replaced the burner");
    const text = await readReportText(firm.admin, await closeJob(firm, job));

    expect(text).toContain("Replaced the burner Added after signing");
    expect(text).toMatch(/Removed or replaced after signing Furnace ?: Cleaned/);
    expect(text).toContain("The signature does not cover");
  });

  test("is not marked once it is signed again", async () => {
    const { firm, job, setSummary } = await signSummary("Cleaned");
    await setSummary("Replaced the burner");
    await firm.sign(job);
    expect(await readReportText(firm.admin, job)).not.toContain("after signing");
  });

  test("is not marked once it is changed back", async () => {
    const { firm, job, setSummary } = await signSummary("Cleaned");
    await setSummary("Replaced the burner");
    await setSummary("Cleaned");
    expect(await readReportText(firm.admin, job)).not.toContain("after signing");
  });

  test("includes what the office typed while the signer's device was offline", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("in_progress", { notes: "Seen" });
    const work = createWorkSnapshot(await readSheet(admin, job));
    await admin.create("/job-notes", { jobId: job.id, text: "Unseen" });
    await step(job, "sign", { signatureKey: await uploadPhoto(admin), work });

    expect(await readReportText(admin, job)).toContain("Notes Seen Unseen Added after signing");
  });

  test("includes a photo that arrives after the invoice", async () => {
    const { admin, jobAt, step } = await newFirm(server);
    const job = await jobAt("invoiced", { photoKeys: [await uploadPhoto(admin)] });
    await step(job, "add-photo", { mediaKey: await uploadPhoto(admin) });

    expect(await readReportText(admin, job)).toContain("[photo] Added after signing [photo]");
  });

  test("does not quote a note that was made internal", async () => {
    const firm = await newFirm(server);
    const job = await firm.jobAt("signed", { notes: "Gate code" });
    const [note] = await firm.admin.list("/job-notes");
    await firm.admin.update(`/job-notes/${note.id}`, { internal: true });
    await closeJob(firm, job);

    expect(await readReportText(firm.admin, job)).toContain("after signing Part of the notes");
    expect(JSON.stringify(await readSheet(firm.admin, job))).not.toContain("Gate code");
  });
});

test("a signature is kept although a photo that the signer saw never arrived", async () => {
  const { admin, jobAt, step } = await newFirm(server);
  const job = await jobAt("in_progress");
  const work = createWorkSnapshot({ ...(await readSheet(admin, job)), photoKeys: [newId()] });
  const signed = await step(job, "sign", { signatureKey: await uploadPhoto(admin), work });
  expect(signed.signedDigest).toBe(job.contentDigest);
});

test.each([
  ["white", '<rect width="100%" height="100%" fill="white"/>', "400 signature_blank"],
  ["transparent", "", "400 signature_blank"],
  ["one thin stroke", '<path d="M100 100L300 200" stroke="black" stroke-width="2"/>', "200"],
])("a signature that is %s", async (_, shapes, expectedVerdict) => {
  const { admin, jobAt } = await newFirm(server);
  const { id } = await jobAt("in_progress");
  const svg = Buffer.from(`<svg width="2000" height="800">${shapes}</svg>`);
  const signatureKey = await admin.upload(await sharp(svg).png().toBuffer());
  expect(await verdictOf(admin.post(`/jobs/${id}/sign`, { signatureKey }))).toBe(expectedVerdict);
});

describe("the terms of a signing", () => {
  const terms = { lines: [{ ...IGNITER, unitPrice: "25.00" }], taxRate: "0.1", currency: "USD" };

  /** Runs `change` at the office, then delivers a signature for 55.00 that was taken before it. */
  const signLate = async (change) => {
    const firm = await newFirm(server);
    const job = await firm.jobAt("in_progress", { lines: terms.lines });
    await change(firm, job);
    await firm.step(job, "sign", { signatureKey: await uploadPhoto(firm.admin), terms });
    return { firm, job };
  };

  test("outlast changes of the firm's rate and currency", async () => {
    const { firm, job } = await signLate(async ({ admin, business }) => {
      await admin.update(`/businesses/${business.id}`, { taxRate: "0.12" });
      await admin.update(`/businesses/${business.id}`, { currency: "CAD" });
    });
    expect(await closeJob(firm, job)).toMatchObject({ total: "55.00", currency: "USD" });
  });

  test("do not undo a rate that the office gave this job", async () => {
    const { firm, job } = await signLate(async ({ admin, business }, { id }) => {
      await admin.update(`/businesses/${business.id}`, { taxRate: "0.12" });
      await admin.update(`/jobs/${id}`, { taxRate: "0.2" });
    });
    const verdict = await verdictOf(firm.admin.post(`/jobs/${job.id}/complete`));
    expect(verdict).toBe("409 signature_outdated");
  });

  test("include the firm's invoice terms", async () => {
    const firm = await newFirm(server, { business: { invoiceTerms: "Pay in 30 days." } });
    const job = await firm.jobAt("signed");
    await firm.admin.update(`/businesses/${firm.business.id}`, { invoiceTerms: "Pay now." });
    expect(await readReportText(firm.admin, await closeJob(firm, job))).toContain("in 30 days");
  });
});

test("a photo that arrived after the invoice is removed without a reissue", async () => {
  const { admin, jobAt, step } = await newFirm(server);
  const job = await jobAt("invoiced", { photoKeys: [await uploadPhoto(admin)] });
  const mediaKey = await uploadPhoto(admin);
  await step(job, "add-photo", { mediaKey });
  expect(await step(job, "remove-photo", { mediaKey })).toEqual(job);
});

test("a report says when a warranty that is not in force yet starts", async () => {
  const { admin, item, jobAt } = await newFirm(server);
  const term = { startDate: "2098-03-01", endDate: "2099-03-01" };
  await admin.create("/warranties", { ...term, itemId: item.id, provider: "Carrier" });
  expect(await readReportText(admin, await jobAt("signed"))).toContain("Starts Mar 1, 2098");
});

describe("a technician's name", () => {
  const completeAsSam = async () => {
    const firm = await newFirm(server);
    const technician = await firm.addTechnician();
    await technician.update("/account", { displayName: "Sam Ortiz" });
    const job = await firm.jobAt("completed", { technicianId: technician.user.id });
    return { firm, technician, job };
  };

  test("stays on their finished job and its report after they delete their account", async () => {
    const { firm, technician, job } = await completeAsSam();
    await deleteAccount(server, technician);

    expect(await firm.step(job, "invoice")).toMatchObject({ technicianName: "Sam Ortiz" });
    expect(await readReportText(firm.admin, job)).toContain("Technician: Sam Ortiz");
  });

  test("leaves a job that is unassigned", async () => {
    const { firm, job } = await completeAsSam();
    const edited = await firm.admin.update(`/jobs/${job.id}`, { technicianId: null });
    expect(edited.technicianName).toBeNull();
  });
});
