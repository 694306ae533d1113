import { z } from "zod";
import { loadAdministered, loadVisible } from "../access/rights.js";
import { invalid, refused } from "../errors/refusal.js";
import { text } from "../records/fields.js";
import { changing, noInput } from "./define.js";
import { dissolve, giveUp } from "./departure.js";

/** A seller deletes their read-only copy of a home. Any other seller keeps theirs. */
export const deleteSoldHome = changing(
  "properties",
  noInput,
  async (ctx, property) => {
    if (!property.soldAt) throw refused("not_sold");
    const isHere = ({ scope, status }) => scope === property.scope && status === "active";
    await giveUp(ctx, ctx.viewer.memberships.find(isHere));
  },
  loadVisible,
);

/** A phone's keyboard changes case, quotes and dashes, none of which make another name. */
const plain = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, "");

/** Deletes a business with all its records. Typing its `name` confirms that. */
export const closeBusiness = changing(
  "businesses",
  z.object({ name: text(80) }),
  async (ctx, business, { name }) => {
    if (plain(name) !== plain(business.name)) throw invalid("name_differs");
    await dissolve(ctx, business.scope);
  },
  loadAdministered,
);
