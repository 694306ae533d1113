import { plusDays } from "../../utils/dates.js";
import { isRenterInspection } from "./renterRecords.js";

export const INSPECTION_LINK_KIND = "inspectionSigning";
export const INSPECTION_LINK_DAYS = 30;

/** Returns the party who signs `inspection` by link: the one who did not record it. */
export const getLinkParty = (inspection) =>
  isRenterInspection(inspection) ? "landlord" : "tenant";

/** Returns the error code of why `inspection` cannot be signed by link now, or null. */
export const getObstacleToInspectionLink = (inspection) => {
  const { landlordSig, tenantSig, unsignedParty } = inspection;
  if (inspection[`${getLinkParty(inspection)}Sig`]) return "inspection_signed";
  if (unsignedParty === "tenant") return "inspection_closed";
  return landlordSig || tenantSig ? null : "inspection_unsigned";
};

/** Like a signature, a link counts only for the content that it was sent with. */
export const getInspectionLinkObstacle = ({ link, inspection }) =>
  link.params.contentDigest === inspection.contentDigest
    ? getObstacleToInspectionLink(inspection)
    : "inspection_changed";

/**
 * True if the signature that came by link may be a stranger's. A landlord must not be able to unlock
 * evidence, so theirs is doubted only for a while, and never if it came from a tenant's own address.
 */
export const isLinkSignatureRemovable = (inspection, { memberships, today }) => {
  const signing = inspection[`${getLinkParty(inspection)}Signing`];
  if (signing?.device !== "link") return false;
  if (isRenterInspection(inspection)) return true;
  const isSigner = ({ userId, inviteEmail }) => userId && inviteEmail === inspection.mailing?.email;
  return today <= plusDays(signing.date, INSPECTION_LINK_DAYS) && !memberships.some(isSigner);
};
