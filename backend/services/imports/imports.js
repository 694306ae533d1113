import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds/index.js";
import { listWrites, planImport } from "@tendbook/domain/features/imports/plan/plan.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { applyOperation } from "../../sync/operations.js";
import { prefetchNamedRows } from "../../sync/prefetch.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { readAs } from "../records/lists.js";
import { hasAttachments, storeAttachments } from "./attachments.js";

/** Others wait for the workspace's lock only this long. Importing again finishes a broken run. */
const ROWS_PER_WRITE = 500;

const describePlace = async (ctx, { place, loadPlace }, id) => {
  await loadPermitted(ctx, place.table, id, place.capability);
  return loadPlace(ctx.db, id);
};

/** Reads the file and, given a place, plans a step for each entry. Resolves to `handlePlan` of both. */
const study = async (parts, user, { file, choices }, handlePlan) => {
  const kind = KINDS[choices.kind];
  const placeId = choices[kind.place.field];
  const now = parts.clock.now();
  const inPlace = (work) => placeId && readAs(parts, user, (ctx) => work({ ...ctx, now }));

  const place = await inPlace((ctx) => describePlace(ctx, kind, placeId));
  const today = dateIn(now, user.timeZone);
  const options = { ...choices, ...place, placeId, today, language: user.language };
  const handleSheet = async (sheet) => {
    const steps = await inPlace((ctx) => planImport(ctx, kind, options, sheet.entries));
    return handlePlan({ ...sheet, steps });
  };
  return parts.sheetReader.read({ file, options }, { accountId: parts.accountId, handleSheet });
};

export const previewSheet = (dependencies, { user }, file, choices) =>
  study(dependencies, user, { file, choices }, ({ entries, steps, ...summary }) => ({
    items: entries.map(({ record }) => record),
    rows: entries.map(({ row }, index) => {
      const { status = "new", changes } = steps?.[index] ?? {};
      return { row, status, changes };
    }),
    ...summary,
  }));

const applyAll = (parts, { user, audiences }, operations) =>
  writeRecords(parts, audiences, async (ledger) => {
    await prefetchNamedRows(ledger.prefetch, operations);
    const viewer = await loadViewer(ledger.db, user);
    for (const operation of operations) {
      await applyOperation(ledger, user, withoutDefaultConsent(operation), { viewer });
    }
  });

/** Returns the problems of the attachments that could not be stored. */
const saveWrites = async (dependencies, viewer, file, writes) => {
  const problems = [];
  for (let start = 0; start < writes.length; start += ROWS_PER_WRITE) {
    const batch = writes.slice(start, start + ROWS_PER_WRITE);
    const stored = await storeAttachments(dependencies, viewer.user, file.path, batch);
    await applyAll(dependencies, viewer, stored.operations);
    problems.push(...stored.problems);
  }
  return problems;
};

const checkAnswered = (questions) => {
  const open = questions
    .filter(({ answer, suggestion }) => !answer && !suggestion)
    .map(({ key }) => [key, "required"]);
  if (open.length) throw invalid("import_unanswered", Object.fromEntries(open));
};

const countByStatus = (steps) =>
  Object.fromEntries(
    [...groupBy(steps, ({ status }) => status)].map(([status, { length }]) => [status, length]),
  );

/**
 * Saves what a preview with the same choices shows. Returns the `counts` of rows by status, and
 * `problems` if an attachment turned out to be unreadable.
 */
export const importSheet = async (parts, viewer, file, choices) => {
  const kind = KINDS[choices.kind];
  const { field } = kind.place;
  if (!choices[field]) throw invalidField(field, "required");
  const savePlan = async ({ steps, questions }) => {
    checkAnswered(questions);
    const writes = await readAs(parts, viewer.user, (ctx) =>
      listWrites(ctx, kind, choices[field], steps),
    );
    const counts = countByStatus(steps);
    // An attachment may need a turn of its own in the worker process, so it waits for this to end.
    if (writes.some(hasAttachments)) return { counts, deferredWrites: writes };
    await saveWrites(parts, viewer, file, writes);
    return { counts, deferredWrites: [] };
  };
  const { counts, deferredWrites } = await study(parts, viewer.user, { file, choices }, savePlan);
  const problems = await saveWrites(parts, viewer, file, deferredWrites);
  return problems.length ? { counts, problems } : { counts };
};
