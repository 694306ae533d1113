import { optional, wholeNumber } from "../../schema/fieldRules.js";
import { plusMonths } from "../../utils/dates.js";

export const warrantyMonths = optional(wholeNumber(0, 600));

/**
 * Returns the months of a job's warranty on its work, or null. A job with no length of its own has
 * the firm's, as its `signature` shows it if it has one. A length of 0 means none.
 */
export const getWorkWarrantyMonths = (job, business, signature) =>
  (job.workWarrantyMonths ?? (signature ? signature.work : business)?.workWarrantyMonths) || null;

/** A warranty counts from the visit, which is dated by its signature. */
export const getWarrantyEndDate = ({ date }, months) => plusMonths(date, months);

/** The values of the warranties that a report's `content` puts on one `piece` of its equipment. */
export const listJobWarranties = (content, piece) =>
  [
    { coversWork: true, months: content.workWarrantyMonths, coverage: piece.summary ?? null },
    { coversWork: false, months: piece.equipmentWarrantyMonths, coverage: null },
  ]
    .filter(({ months }) => months)
    .map(({ months, ...warranty }) => ({
      ...warranty,
      provider: content.firm.name,
      startDate: content.date,
      endDate: getWarrantyEndDate(content, months),
      lifetime: false,
    }));
