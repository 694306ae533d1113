import { derivedId } from "../../utils/ids.js";

export const deriveWorkId = (jobId, itemId) => derivedId("jobWork", jobId, itemId);

/** The id of the service record at `index` among those that a job writes on one item. */
export const deriveJobRecordId = (jobId, itemId, index) =>
  derivedId("jobRecord", jobId, itemId, index);

/** A job writes one service record on an item for each of its tasks, and completes at most 50. */
const RECORD_INDEXES = Array.from({ length: 50 }, (_, index) => index);

/** The inverse of `deriveJobRecordId`. Returns -1 for an `id` that it does not give. */
export const findJobRecordIndex = ({ id, jobId, itemId }) =>
  RECORD_INDEXES.findIndex((index) => deriveJobRecordId(jobId, itemId, index) === id);

export const deriveLinePriceId = (businessId, { kind, description }) =>
  derivedId("linePrice", businessId, kind, description.toLowerCase());
