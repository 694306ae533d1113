import { sortedBy } from "../../utils/lists.js";

/** Returns the latest of a job's `signatures` over `contentDigest` or, failing one, the latest. */
export const selectSignature = (signatures, contentDigest) => {
  const sorted = sortedBy(signatures, ({ createdAt, id }) => createdAt + id);
  return sorted.findLast((signature) => signature.contentDigest === contentDigest) ?? sorted.at(-1);
};

/** The date where it was signed. A signature from an older cache or export has only its instant. */
export const getSigningDate = ({ date, signedAt, createdAt }) =>
  date ?? (signedAt ?? createdAt).slice(0, 10);
