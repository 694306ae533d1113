import { listStarters } from "@tendbook/domain/features/checklists/starters/index.js";
import { alphabetical } from "../../selectors/equipment";

export const CHECKLIST_ICON = "format-list-checks";

/** A firm's `own` checklists, and the `starters` that it has not made its own. */
export const selectChecklists = (view, businessId, language) => {
  const own = alphabetical(view.find("checklists", { businessId }));
  const business = view.get("businesses", businessId);
  return { own, starters: business ? listStarters(business, own, language) : [] };
};
