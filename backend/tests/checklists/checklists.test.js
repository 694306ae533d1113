import { deriveJobChecklistId } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import {
  BURNERS,
  fillTuneUp,
  HEAT_EXCHANGER,
  TEMPERATURE_RISE,
  TUNE_UP,
} from "../../../test/support/checklists.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { makePhoto, pickedPhoto } from "../../../test/support/files.js";
import { verdictOf } from "../../../test/support/firm.js";
import { newFirmWithHomeowner, readReportText } from "../../../test/support/reports.js";
import { useServer } from "../../../test/support/server.js";
import { archiveOldJobs } from "../../services/business/jobArchive.js";

const server = useServer();

const CRACKED = { ...HEAT_EXCHANGER, result: "fail", note: "Replace it" };
const NORMAL_RISE = { ...TEMPERATURE_RISE, value: "48" };
const RECORDED_RISE = { ...NORMAL_RISE, min: "35", max: "65" };

/** A job in progress with the tune-up checklist, given `answers`. */
const startTuneUp = async (answers) => {
  const firm = await newFirmWithHomeowner(server);
  const job = await firm.jobAt("in_progress");
  const checklist = await fillTuneUp(firm.admin, job, answers);
  const path = `/job-checklists/${checklist.id}`;
  const readReport = () => readReportText(server, firm.admin, job);
  return { ...firm, job, checklist, path, readReport };
};

describe("a firm's checklist", () => {
  test("is changed only by an admin", async () => {
    const { business, addTechnician } = await newFirmWithHomeowner(server);
    const request = (await addTechnician()).post("/checklists", {
      ...TUNE_UP,
      businessId: business.id,
    });
    expect(await verdictOf(request)).toBe("409 admins_only");
  });

  test("can be edited and deleted without a change to a job that has it", async () => {
    const { admin, business, readReport } = await startTuneUp([NORMAL_RISE]);
    const { id } = await admin.create("/checklists", { ...TUNE_UP, businessId: business.id });
    const before = await readReport();
    await admin.update(`/checklists/${id}`, { points: [{ ...TUNE_UP.points[1], max: "40" }] });
    await admin.delete(`/checklists/${id}`).expect(204);
    expect(await readReport()).toBe(before);
  });
});

describe("two offline devices", () => {
  /** Each starts its own version of the checklist on one job. */
  const startOnTwoDevices = async (otherPoints = TUNE_UP.points) => {
    const { admin, item, jobAt, addTechnician } = await newFirmWithHomeowner(server);
    const start = { ...TUNE_UP, jobId: (await jobAt("in_progress")).id, itemId: item.id };
    const id = deriveJobChecklistId(start);
    const first = await openSyncedDevice(server, admin);
    const second = await openSyncedDevice(server, await addTechnician());
    first.link.online = second.link.online = false;
    await first.run("startChecklist", { ...start, id });
    await second.run("startChecklist", { ...start, id, points: otherPoints });
    const reconnect = async (...devices) => {
      for (const device of devices) {
        device.link.online = true;
        await device.retry();
        expect(device.unsent()).toEqual([]);
      }
      return admin.list(`/job-checklists?jobId=${start.jobId}`);
    };
    return { id, first, second, reconnect };
  };

  test("that fill in different points both keep theirs", async () => {
    const { id, first, second, reconnect } = await startOnTwoDevices();
    const photo = await pickedPhoto();
    await first.run("answerPoint", { id, ...CRACKED });
    await second.run("answerPoint", { id, ...NORMAL_RISE });
    await second.run("addPointPhoto", { id, ...BURNERS, mediaKey: photo.key }, { files: [photo] });
    expect(await reconnect(first, second)).toMatchObject([
      { points: [CRACKED, NORMAL_RISE, { photoKeys: [photo.key] }] },
    ]);
  });

  test("keep each reading under the unit that it was taken in", async () => {
    const metric = { ...TEMPERATURE_RISE, unit: "°C" };
    const { id, first, second, reconnect } = await startOnTwoDevices([
      { ...metric, kind: "reading" },
    ]);
    await first.run("answerPoint", { id, ...NORMAL_RISE });
    await second.run("answerPoint", { id, ...metric, value: "27" });
    const [{ points }] = await reconnect(first, second);
    expect(points.filter(({ value }) => value)).toMatchObject([
      { ...metric, value: "27" },
      NORMAL_RISE,
    ]);
  });

  test("keep an answer to a checklist that the other took off the job", async () => {
    const { id, first, second, reconnect } = await startOnTwoDevices();
    await reconnect(second);
    second.link.online = false;
    await first.run("removeJobChecklist", { id });
    await second.run("answerPoint", { id, ...CRACKED });
    const [{ removed, points }] = await reconnect(first, second);
    expect([removed, points[0]]).toMatchObject([false, CRACKED]);
  });
});

describe("an answer", () => {
  test.each([
    [{ label: "Flue", result: "pass" }, "400 invalid_input label"],
    [{ ...TEMPERATURE_RISE, unit: "°C", value: "27" }, "400 invalid_input label"],
    [{ ...HEAT_EXCHANGER, value: "27" }, "400 invalid_input value"],
  ])("of %j is refused", async (answer, verdict) => {
    const { admin, path } = await startTuneUp();
    expect(await verdictOf(admin.post(`${path}/answer`, answer))).toBe(verdict);
  });

  test("is refused once the job is invoiced", async () => {
    const { admin, job, path, closeJob } = await startTuneUp();
    await closeJob(job);
    expect(await verdictOf(admin.post(`${path}/answer`, CRACKED))).toBe("409 job_invoiced");
  });

  test("that accepted one value does not accept the next", async () => {
    const { readReport } = await startTuneUp([
      { ...TEMPERATURE_RISE, value: "68", result: "pass" },
      { ...TEMPERATURE_RISE, value: "95" },
    ]);
    expect(await readReport()).toContain("95 °F Fail");
  });

  test("returns with a checklist that is taken off and added again", async () => {
    const { admin, job, path, readReport } = await startTuneUp([NORMAL_RISE]);
    await admin.delete(path).expect(200);
    expect(await readReport()).not.toContain("48 °F");
    await fillTuneUp(admin, job);
    expect(await readReport()).toContain("48 °F");
  });

  test("follows its item into the one that it is merged with, still signed", async () => {
    const { admin, job, site, item, sign, readReport } = await startTuneUp([NORMAL_RISE]);
    await sign(job);
    const { id: intoId } = await admin.create("/items", { propertyId: site.id, name: "Furnace" });
    await admin.create(`/items/${item.id}/merge`, { intoId });
    const text = await readReport();
    expect(text).toContain("48 °F Pass");
    expect(text).not.toContain("after signing");
  });
});

describe("the report", () => {
  test("has the answered points, and the failed ones as recommendations", async () => {
    const { readReport } = await startTuneUp([CRACKED, { ...TEMPERATURE_RISE, value: "72" }]);
    const text = await readReport();
    expect(text).toContain(
      "Tune-up Heat exchanger Fail Temperature rise Normal: 35 to 65 72 °F Fail",
    );
    expect(text).toContain("Recommendations Heat exchanger · Furnace Replace it");
    expect(text).toContain("Temperature rise · 72 °F · Furnace Above the normal range");
    expect(text).not.toContain(BURNERS.label);
  });

  test("of an invoice has a point's photo, as signed", async () => {
    const { admin, job, path, closeJob, readReport } = await startTuneUp();
    const mediaKey = await admin.upload(await makePhoto());
    await admin.create(`${path}/add-photo`, { ...BURNERS, mediaKey });
    await closeJob(job);
    expect(await readReport()).not.toContain("after signing");
    expect(server.parts.printer.pages.at(-1)).toMatch(
      /Burners<\/bdi>\s*<div class="photos">\s*<img/,
    );
  });

  test("marks an answer that changed after signing, and says what was signed", async () => {
    const { admin, job, path, sign, readReport } = await startTuneUp([CRACKED, NORMAL_RISE]);
    await sign(job);
    await admin.create(`${path}/answer`, { ...TEMPERATURE_RISE, value: "50" });
    const text = await readReport();
    expect(text).toContain("Heat exchanger Fail Temperature rise Added after signing");
    expect(text).toContain(
      "Removed or replaced after signing Furnace: Temperature rise: 48 °F · Pass",
    );
  });
});

describe("a reading", () => {
  test("stays on the item once its job has left devices", async () => {
    const { admin, job, item, closeJob } = await startTuneUp([NORMAL_RISE]);
    await closeJob(job);
    const { invoiceId } = await admin.read(`/jobs/${job.id}`);
    await admin.create(`/invoices/${invoiceId}/mark-paid`, {
      date: server.parts.clock.now().slice(0, 10),
    });
    server.parts.clock.advance(91 * DAY);
    await archiveOldJobs(server.parts);
    const { view } = await openSyncedDevice(
      server,
      await server.signIn({ email: admin.user.email }),
    );
    expect(view.find("jobChecklists")).toEqual([]);
    expect(view.find("serviceRecords", { itemId: item.id })).toMatchObject([
      { readings: [RECORDED_RISE] },
    ]);
  });

  test("reaches the customer's copy, and follows a reissue there", async () => {
    const { admin, owner, job, path, step, closeJob, claimReport } = await startTuneUp([
      NORMAL_RISE,
    ]);
    const listEntries = () => owner.list(`/service-records?jobId=${job.id}`);
    await closeJob(job);
    await claimReport(job);
    expect(await listEntries()).toMatchObject([{ readings: [RECORDED_RISE] }]);

    await step(job, "reissue");
    await admin.create(`${path}/answer`, { ...TEMPERATURE_RISE, value: null });
    await closeJob(job);
    expect(await listEntries()).toMatchObject([{ readings: null }]);
  });
});

test("a checklist whose job the office deleted can be sent to another job", async () => {
  const { admin, item, jobAt, addTechnician } = await newFirmWithHomeowner(server);
  const [deletedJob, otherJob] = [await jobAt("scheduled"), await jobAt("scheduled")];
  const device = await openSyncedDevice(server, await addTechnician());
  const start = { ...TUNE_UP, jobId: deletedJob.id, itemId: item.id };
  const { id } = await device.run("startChecklist", { ...start, id: deriveJobChecklistId(start) });
  await device.run("answerPoint", { id, ...NORMAL_RISE });
  await admin.delete(`/jobs/${deletedJob.id}`).expect(204);
  await device.sync();

  await device.retargetEntry(device.unsent()[0], otherJob.id);
  await device.sync();
  const [{ points }] = await admin.list(`/job-checklists?jobId=${otherJob.id}`);
  expect(points[1]).toMatchObject(NORMAL_RISE);
});

test("a restored job's checklist that is added again has its answers", async () => {
  const { admin, path } = await startTuneUp([CRACKED]);
  await admin.delete(path);
  const other = await server.signIn();
  await restoreTo(other, (await exportOf(admin)).bytes).expect(200);
  const [job] = await other.list("/jobs");
  expect((await fillTuneUp(other, job)).points[0]).toMatchObject(CRACKED);
});
