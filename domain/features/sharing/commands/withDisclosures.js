import { pruneConsents } from "../../../access/disclosures.js";
import { isPermitted } from "../../../access/permissions.js";
import { ENTITIES } from "../../../schema/registry.js";
import { createDraft } from "../../../store/draft.js";
import { findAll } from "../../../store/queries.js";
import { disclosuresRule, saveDecisions } from "../decisions.js";
import { isRoot, loadDisclosures } from "../listDisclosures.js";
import { loadShares } from "../recipients.js";

/** Returns the query, by table, for the roots of the rows with disclosures that `draft` writes. */
const buildEditedRootQueries = async (draft) => {
  const changes = await draft.changes((table) => ENTITIES[table]?.disclosureFields.length > 0);
  const queries = {};
  for (const { table, after } of changes.filter((change) => change.after)) {
    const [rootTable, id] = isRoot(table, after) ? [table, after.id] : ["items", after.itemId];
    (queries[rootTable] ??= { id: [] }).id.push(id);
  }
  return queries;
};

const loadAllDisclosures = async (db, rootQueries, shares) => {
  const roots = await findAll(db, rootQueries);
  const disclosures = [];
  for (const share of shares) disclosures.push(...(await loadDisclosures(db, roots, share)));
  return disclosures;
};

const getIdentity = ({ row, field, value, recipient }) =>
  [row.id, field, recipient, value].join("/");

/** Applies `decisions`, or without any gives the default to the disclosures that `draft` adds. */
const decideDisclosures = async ({ db, now }, { draft, row, decisions }) => {
  const rootQueries = await buildEditedRootQueries(draft);
  const shares = await loadShares(draft, row.scope, now);
  const disclosures = await loadAllDisclosures(draft, rootQueries, shares);
  if (decisions) {
    return saveDecisions(
      draft,
      disclosures,
      decisions.map((decision) => ({ id: row.id, ...decision })),
    );
  }
  const existing = new Set((await loadAllDisclosures(db, rootQueries, shares)).map(getIdentity));
  return saveDecisions(
    draft,
    disclosures.filter((one) => !existing.has(getIdentity(one))),
  );
};

/**
 * Lets a `command` that writes typed text, or shares an item, take `disclosures`: the owner's
 * decisions about who reads what. Text that any other command or role writes waits for an owner.
 */
export const withDisclosures = (command) => ({
  ...command,
  input: command.input.extend({ disclosures: disclosuresRule }),
  run: async (ctx, { disclosures: decisions, ...input }) => {
    const draft = createDraft(ctx.db);
    const row = await command.run({ ...ctx, db: draft }, input);
    // Otherwise a text that was corrected would live on in its consent.
    if (row.consents) draft.put(command.table, pruneConsents(command.table, row));
    if (decisions?.length !== 0 && isPermitted(ctx.viewer, "share", row)) {
      await decideDisclosures(ctx, { draft, row, decisions });
    }
    ctx.db.adopt(draft);
    return ctx.db.get(command.table, row.id);
  },
});
