import { invalidField } from "../../errors/refusal.js";
import { tenancy } from "../../records/rentals.js";
import { changing } from "../define.js";
import { merged } from "../rows.js";
import { closeTenancy, peopleOf } from "./occupancy.js";

const checkDates = ({ startDate, endDate }) => {
  if (endDate && endDate < startDate) throw invalidField("endDate", "ends_before_start");
};

/** Corrects the dates. It neither ends a tenancy nor opens one again. */
export const editTenancy = changing("tenancies", tenancy.partial(), (ctx, row, changes) => {
  const edited = merged(ctx, row, changes);
  if (row.endDate && !edited.endDate) throw invalidField("endDate", "required");
  if (!row.endDate && edited.endDate) throw invalidField("endDate", "tenancy_open");
  checkDates(edited);
  return ctx.db.put("tenancies", edited);
});

/** Removes all of a tenancy's people at once. */
export const endTenancy = changing(
  "tenancies",
  tenancy.pick({ endDate: true }),
  async (ctx, row, { endDate }) => {
    if (row.endDate) return row;
    checkDates({ ...row, endDate });
    for (const person of await peopleOf(ctx.db, row.id)) {
      ctx.db.put("memberships", { ...person, status: "removed", endedAt: ctx.now });
    }
    return closeTenancy(ctx, row, endDate ?? undefined);
  },
);
