import { loadPermitted } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds/index.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { applyOperation } from "../../sync/operations.js";
import { prefetchNamedRows } from "../../sync/prefetch.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { readBatches } from "../../utils/batchFile.js";
import { readAs } from "../records/lists.js";
import { storeAttachments } from "./attachments.js";

/** Has the worker process write `output` beside the uploaded file. Resolves to its `path` and `counts`. */
const planSheet = async (parts, user, { file, choices, output }) => {
  const { place } = KINDS[choices.kind];
  const placeId = choices[place.field];
  const now = parts.clock.now();
  const viewer = await readAs(parts, user, async (ctx) => {
    if (placeId) await loadPermitted({ ...ctx, now }, place.table, placeId, place.capability);
    return ctx.viewer;
  });
  const today = dateIn(now, user.timeZone);
  const options = { ...choices, placeId, today, language: user.language };
  const outputPath = `${file.path}.${output}`;
  const input = { file, options, viewer, now, output, outputPath };
  const { accountId, store } = parts;
  return { path: outputPath, counts: await parts.sheetReader.read(input, { accountId, store }) };
};

/** Resolves to the path of the preview's JSON. */
export const previewSheet = async (dependencies, { user }, file, choices) =>
  (await planSheet(dependencies, user, { file, choices, output: "preview" })).path;

const applyAll = (parts, { user, audiences }, operations) =>
  writeRecords(parts, audiences, async (ledger) => {
    await prefetchNamedRows(ledger.prefetch, operations);
    const viewer = await loadViewer(ledger.db, user);
    for (const operation of operations) {
      await applyOperation(ledger, user, withoutDefaultConsent(operation), { viewer });
    }
  });

/**
 * Saves what a preview with the same choices shows. Returns the `counts` of rows by status, and
 * `problems` if an attachment turned out to be unreadable.
 */
export const importSheet = async (parts, viewer, file, choices) => {
  const { user } = viewer;
  const { field } = KINDS[choices.kind].place;
  if (!choices[field]) throw invalidField(field, "required");
  const { path, counts } = await planSheet(parts, user, { file, choices, output: "operations" });
  const problems = [];
  for await (const batch of readBatches(path)) {
    const stored = await storeAttachments(parts, user, file.path, batch);
    await applyAll(parts, viewer, stored.operations);
    problems.push(...stored.problems);
  }
  return problems.length ? { counts, problems } : { counts };
};
