import { sortedBy } from "../../utils/lists.js";

/** On one of the firm's devices, or on the signer's own through a public link. */
export const SIGNING_METHODS = ["device", "link"];

/** Returns the latest of a job's `signatures` over `contentDigest` or, failing one, the latest. */
export const selectSignature = (signatures, contentDigest) => {
  const sorted = sortedBy(signatures, ({ createdAt, id }) => createdAt + id);
  return sorted.findLast((signature) => signature.contentDigest === contentDigest) ?? sorted.at(-1);
};

/** The date where it was signed. A signature from an older cache or export has only its instant. */
export const getSigningDate = ({ date, signedAt, createdAt }) =>
  date ?? (signedAt ?? createdAt).slice(0, 10);

/** The day of the work. That is the day of its signature, unless it was signed later by link. */
export const getVisitDate = (signature) => signature.visitDate ?? getSigningDate(signature);

/** Older signatures have no `method`, and all of them were made on a device. */
export const getSigningMethod = ({ method }) => method ?? "device";
