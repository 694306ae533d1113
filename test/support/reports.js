import { newFirm } from "./firm.js";
import { newHousehold } from "./household.js";

/** Returns the words of a job's report, as `useServer` keeps them, with single spaces between. */
export const readReportText = async (server, account, job) => {
  await account.read(`/jobs/${job.id}/report`);
  const [, body] = server.parts.printer.pages.at(-1).split("<body>");
  return body.replace(/<\/?(bdi|b)\b[^>]*>/g, "").replace(/(<[^>]*>|\s)+/g, " ");
};

/** A firm whose customer, `owner`, has a `home` of their own. `given` is as for `newFirm`. */
export const newFirmWithHomeowner = async (server, given) => {
  const firm = await newFirm(server, given);
  const { owner, home, item: ownItem } = await newHousehold(server, { email: firm.customer.email });

  /** Signs, completes, invoices and sends a started job. */
  const closeJob = async (job) => {
    await firm.sign(job);
    for (const step of ["complete", "invoice", "report"]) await firm.step(job, step);
    await server.parts.worker.runBackgroundJobs();
  };

  const claimReport = async (job, input) => {
    const [{ id }] = await owner.list(`/deliveries?jobId=${job.id}`);
    await owner.create(`/deliveries/${id}/claim`, { propertyId: home.id, ...input });
  };

  return { ...firm, owner, home, ownItem, closeJob, claimReport };
};
