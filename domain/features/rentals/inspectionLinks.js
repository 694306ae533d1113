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
