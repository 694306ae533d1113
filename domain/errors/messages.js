import accounts from "../features/accounts/errors.js";
import billing from "../features/billing/errors.js";
import business from "../features/business/errors.js";
import checklists from "../features/checklists/errors.js";
import claims from "../features/claims/errors.js";
import dictation from "../features/dictation/errors.js";
import equipment from "../features/equipment/errors.js";
import exportsArea from "../features/exports/errors.js";
import handovers from "../features/handovers/errors.js";
import imports from "../features/imports/errors.js";
import links from "../features/links/errors.js";
import mail from "../features/mail/errors.js";
import media from "../features/media/errors.js";
import members from "../features/members/errors.js";
import outlook from "../features/outlook/errors.js";
import papers from "../features/papers/errors.js";
import phones from "../features/phones/errors.js";
import properties from "../features/properties/errors.js";
import quotes from "../features/quotes/errors.js";
import rentals from "../features/rentals/errors.js";
import reports from "../features/reports/errors.js";
import serviceRequests from "../features/serviceRequests/errors.js";
import sharing from "../features/sharing/errors.js";
import sync from "../features/sync/errors.js";
import trash from "../features/trash/errors.js";
import visits from "../features/visits/errors.js";
import general from "./general.js";

export const MESSAGES = {
  ...general,
  ...accounts,
  ...billing,
  ...business,
  ...checklists,
  ...claims,
  ...dictation,
  ...equipment,
  ...exportsArea,
  ...handovers,
  ...imports,
  ...links,
  ...mail,
  ...media,
  ...members,
  ...outlook,
  ...papers,
  ...phones,
  ...properties,
  ...quotes,
  ...rentals,
  ...reports,
  ...serviceRequests,
  ...sharing,
  ...sync,
  ...trash,
  ...visits,
};

/** A code may carry a limit after a colon, as in `too_long:80`. */
export const splitCode = (code) => {
  const [key, limit] = code.split(":");
  return { key, limit };
};

export const describe = (code) => {
  const { key, limit } = splitCode(code);
  return MESSAGES[key].replace("{{limit}}", limit);
};
