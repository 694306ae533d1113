import { dateIn } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "./account.js";
import { findLinkUrl, postToLink } from "./publicLinks.js";
import { newFirmWithHomeowner } from "./reports.js";

export const getToday = (server) => dateIn(server.parts.clock.now(), "UTC");

/** Mails a request to a new address, and returns the `request` and the `url` in its mail. */
export const mailRequest = async (server, owner, input) => {
  const defaults = { email: newEmail(), description: "No heat" };
  const request = await owner.create("/service-requests", { ...defaults, ...input });
  await server.parts.worker.runBackgroundJobs();
  return { request, url: findLinkUrl(server.parts.mailer.to(request.email).at(-1)) };
};

/** Starts the POST of a contractor's form, to which files can be attached. */
export const submitWork = (server, url, fields) =>
  postToLink(server, url).field({
    provider: "Rosa Delgado",
    date: getToday(server),
    summary: "Replaced the igniter",
    ...fields,
  });

/** Like `newFirmWithHomeowner`, with one report of the firm filed on the owner's `ownItem`. */
export const newFirmWithFiledReport = async (server, given) => {
  const firm = await newFirmWithHomeowner(server, given);
  const { admin, owner, business, item, ownItem, jobAt, step, closeJob, claimReport } = firm;
  const firstJob = await jobAt("in_progress");
  await closeJob(firstJob);
  await claimReport(firstJob, { choices: { [item.id]: ownItem.id } });

  /** Asks the firm for service, and returns the `request`, its `path` and the firm's `job`. */
  const askFirm = async (input, sender = owner) => {
    const defaults = { itemId: ownItem.id, businessId: business.id, description: "It rattles" };
    const request = await sender.create("/service-requests", { ...defaults, ...input });
    const job = await admin.read(`/jobs/${request.jobId}`);
    return { request, path: `/service-requests/${request.id}`, job };
  };

  const finishJob = async (job) => {
    await step(job, "start");
    await closeJob(job);
  };

  return { ...firm, firstJob, askFirm, finishJob };
};
