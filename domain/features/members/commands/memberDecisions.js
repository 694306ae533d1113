import { getReader } from "../../../access/roles.js";
import { findAll } from "../../../store/queries.js";
import { saveDecisions } from "../../sharing/decisions.js";
import { buildRootQueries, loadDisclosures } from "../../sharing/listDisclosures.js";

/** Stores what the property's maintainers may read, if `membership` is about to make one. */
export const saveMemberDecisions = async (db, membership, decisions) => {
  if (getReader(membership) !== "maintainer") return;
  const roots = await findAll(db, buildRootQueries(membership.scopeId));
  await saveDecisions(db, await loadDisclosures(db, roots, { recipient: "maintainer" }), decisions);
};
