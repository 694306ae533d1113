import { derivedId } from "../../utils/ids.js";

export const deriveWorkId = (jobId, itemId) => derivedId("jobWork", jobId, itemId);

/** The id of the service record at `index` among those that a job writes on one item. */
export const deriveJobRecordId = (jobId, itemId, index) =>
  derivedId("jobRecord", jobId, itemId, index);

export const deriveLinePriceId = (businessId, { kind, description }) =>
  derivedId("linePrice", businessId, kind, description.toLowerCase());
