import { z } from "zod";
import { defineUpdateCommand } from "../../../commands/define.js";
import { listTables } from "../../../schema/registry.js";
import { groupBy, unique } from "../../../utils/lists.js";
import { decisionRule, disclosuresRule, saveDecisions } from "../decisions.js";
import { listDisclosures } from "../listDisclosures.js";
import { loadShares } from "../recipients.js";

const DISCLOSURE_TABLES = listTables(({ disclosureFields }) => disclosureFields.length > 0);

const reviewInput = z.object({
  disclosures: disclosuresRule
    .unwrap()
    .pipe(z.array(decisionRule.required({ id: true, recipient: true }))),
});

/** Decides what existing recipients read of the texts and photos at the property `id`. */
export const reviewDisclosures = defineUpdateCommand({
  table: "properties",
  capability: "share",
  input: reviewInput,
  run: async ({ db, now }, property, { disclosures: decisions }) => {
    const { scope } = property;
    const decisionsByRecipient = groupBy(decisions, ({ recipient }) => recipient);
    for (const share of await loadShares(db, scope, now)) {
      const shareDecisions = decisionsByRecipient.get(share.recipient);
      if (!shareDecisions) continue;
      const where = { id: unique(shareDecisions.map(({ id }) => id)), scope };
      // One table at a time, because a row's item need not be among the rows.
      for (const table of DISCLOSURE_TABLES) {
        const records = { [table]: await db.find(table, where) };
        await saveDecisions(db, listDisclosures(records, share), shareDecisions);
      }
    }
    return property;
  },
});
