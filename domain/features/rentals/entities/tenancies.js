import { tenancyAudience } from "../../../access/audiences.js";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, optional, text } from "../../../schema/fieldRules.js";
import { later } from "../../../utils/dates.js";

/** Whoever was invited to a restored open tenancy would see the last tenant's records. */
const endAtExport = ({ startDate, endDate }, { exportedAt }) => ({
  endDate: later(startDate, endDate ?? exportedAt.slice(0, 10)),
});

export const tenancyNameRule = optional(text(80));

const SHARED = { readers: ["tenant"], copies: ["restore"] };

/**
 * It starts with a check-in or an invitation, and is open until it has an `endDate`. Its people are
 * the memberships that name it. At a change of tenants, a unit may have two open tenancies.
 */
export const tenancies = defineEntity({
  parents: { propertyId: "properties", unitId: "units" },
  readers: { ...NO_READERS, tenant: true },
  copies: { ...NO_COPIES, restore: { override: endAtExport } },
  exported: true,
  fields: {
    propertyId: { rule: id, ...SHARED },
    unitId: { rule: id, ...SHARED },
    name: { rule: tenancyNameRule, input: true, ...SHARED },
    startDate: { rule: date, input: true, ...SHARED },
    endDate: { rule: optional(date), input: true, ...SHARED },
  },
  getTenancyFilter: (tenancy) => ({ id: tenancy.id }),
  listOwnAudiences: (tenancy) => [tenancyAudience(tenancy.id)],
});
