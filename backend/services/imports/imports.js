import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds.js";
import { planImport } from "@tendbook/domain/features/imports/plan.js";
import { currencyAt } from "@tendbook/domain/features/properties/commands/workspaces.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { applyOperation } from "../../sync/operations.js";
import { prefetchNamedRows } from "../../sync/prefetch.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { readAs } from "../records/lists.js";

/** Others wait for the workspace's lock only this long. Importing again finishes a broken run. */
const ROWS_PER_WRITE = 250;

const describePlace = async (ctx, { table }, id) => {
  await loadPermitted(ctx, table, id, "edit");
  if (table !== "properties") return {};
  const units = await ctx.db.find("units", { propertyId: id });
  return { units, currency: await currencyAt(ctx.db, id) };
};

/** Reads the file and, given a place, plans a step for each of its entries. */
const study = async (parts, user, bytes, choices) => {
  const kind = KINDS[choices.kind];
  const placeId = choices[kind.place.field];
  const now = parts.clock.now();
  const inPlace = (work) => placeId && readAs(parts, user, (ctx) => work({ ...ctx, now }));

  const place = await inPlace((ctx) => describePlace(ctx, kind.place, placeId));
  const options = { ...choices, ...place, placeId, today: dateIn(now, user.timeZone) };
  const read = await parts.sheetReader.read({ bytes, options });
  return { ...read, steps: await inPlace((ctx) => planImport(ctx, kind, options, read.entries)) };
};

export const previewSheet = async (parts, { user }, bytes, choices) => {
  const { entries, steps, ...read } = await study(parts, user, bytes, choices);
  return {
    items: entries.map(({ record }) => record),
    rows: entries.map(({ row }, index) => ({ row, status: steps?.[index].status ?? "new" })),
    ...read,
  };
};

const applyAll = (parts, { user, audiences }, operations) =>
  writeRecords(parts, audiences, async (ledger) => {
    await prefetchNamedRows(ledger.prefetch, operations);
    for (const operation of operations) {
      await applyOperation(ledger, user, withoutDefaultConsent(operation));
    }
  });

/** Saves what a preview with the same choices shows. Returns the `counts` of rows by status. */
export const importSheet = async (parts, viewer, bytes, choices) => {
  const { field } = KINDS[choices.kind].place;
  if (!choices[field]) throw invalidField(field, "required");
  const { steps, questions } = await study(parts, viewer.user, bytes, choices);
  const open = questions.filter(({ answer }) => !answer).map(({ key }) => [key, "required"]);
  if (open.length) throw invalid("import_unanswered", Object.fromEntries(open));

  const work = steps.filter(({ operations }) => operations.length);
  for (let start = 0; start < work.length; start += ROWS_PER_WRITE) {
    const batch = work.slice(start, start + ROWS_PER_WRITE).flatMap((step) => step.operations);
    await applyAll(parts, viewer, batch);
  }
  const byStatus = [...groupBy(steps, ({ status }) => status)];
  return { counts: Object.fromEntries(byStatus.map(([status, { length }]) => [status, length])) };
};
