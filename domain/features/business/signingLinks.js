import { isSigned, obstacleTo } from "./jobStatus.js";

export const SIGNING_LINK_KIND = "jobSigning";
export const SIGNING_LINK_DAYS = 14;

/** Returns the error code of why `job` cannot be sent out for signing, or null. */
export const getObstacleToSigningLink = (job) =>
  obstacleTo("sign", job) ?? (isSigned(job) ? "job_signed" : null);

/** Like a signature, a link counts only while the job has the charges that it was sent with. */
export const getSigningLinkObstacle = ({ link, job }) =>
  getObstacleToSigningLink(job) ??
  (link.params.contentDigest === job.contentDigest ? null : "link_outdated");
