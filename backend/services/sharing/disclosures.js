import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import {
  buildRootQueries,
  loadDisclosures,
} from "@tendbook/domain/features/sharing/listDisclosures.js";
import { loadShares } from "@tendbook/domain/features/sharing/recipients.js";
import { findAll } from "@tendbook/domain/store/queries.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { readAs } from "../records/lists.js";

/** A row of the reply is also a valid decision, once its `pending` is left out. */
const serializeDisclosure = (disclosure) => {
  const { row, field, value, recipient, decision } = disclosure;
  return {
    id: row.id,
    field,
    value,
    recipient,
    shown: Boolean(decision),
    rewording: typeof decision === "string" ? decision : null,
    pending: decision === undefined,
  };
};

/** Returns each text and photo that the property's current recipients get, or would get. */
export const listPropertyDisclosures = (dependencies, user, propertyId) =>
  readAs(dependencies, user, async (ctx) => {
    const { db } = ctx;
    const now = dependencies.clock.now();
    const { scope } = await loadPermitted(ctx, "properties", propertyId, "share");
    const roots = await findAll(db, buildRootQueries(propertyId));
    const disclosures = [];
    for (const share of await loadShares(db, scope, now)) {
      disclosures.push(await loadDisclosures(db, roots, share, dateIn(now, user.timeZone)));
    }
    return disclosures.flat().map(serializeDisclosure);
  });
