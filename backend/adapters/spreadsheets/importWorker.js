// Runs in the worker process, since matching needs all of a sheet's rows and its place's at once.
// The server answers its queries, and takes the result from a file, a part at a time.
import { writeFile } from "node:fs/promises";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { KINDS } from "@tendbook/domain/features/imports/kinds/index.js";
import { listWrites, planImport } from "@tendbook/domain/features/imports/plan/plan.js";
import { groupBy, splitIntoBatches } from "@tendbook/domain/utils/lists.js";
import { createReader } from "../../database/reader.js";
import { appendBatch } from "../../utils/batchFile.js";
import { readSpreadsheet } from "./readSpreadsheet.js";

const ROWS_PER_QUERY = 500;

// A write ends at either, so that the server's memory for it is soon free again. Others wait for
// the workspace's lock only that long. Importing again finishes a broken run.
const OPERATIONS_PER_WRITE = 250;
const CHARACTERS_PER_WRITE = 60_000;

/** Finds ids first and then their rows in batches, so that the server never holds many rows. */
const createRemoteReader = (callServer) => {
  const reader = createReader({ find: (...query) => callServer(query) });
  const find = async (table, where) => {
    const ids = (await reader.find(table, where, { columns: ["id"] })).map(({ id }) => id);
    for (const batch of splitIntoBatches(ids, ROWS_PER_QUERY)) await reader.prefetch(table, batch);
    return ids.flatMap((id) => reader.get(table, id) ?? []);
  };
  return { get: reader.get, find };
};

/** A row's operations stay together, unless they are more than one batch. Each names its `row`. */
function* packOperations(writes) {
  const batch = [];
  let batchLength = 0;
  for (const { row, operations } of writes) {
    for (const part of splitIntoBatches(operations, OPERATIONS_PER_WRITE)) {
      const partLength = JSON.stringify(part).length;
      const isFull =
        batch.length + part.length > OPERATIONS_PER_WRITE ||
        batchLength + partLength > CHARACTERS_PER_WRITE;
      if (isFull) yield batch.splice(0);
      batchLength = (isFull ? 0 : batchLength) + partLength;
      batch.push(...part.map((operation) => ({ row, ...operation })));
    }
  }
  yield batch;
}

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

const writePreview = (ctx, { entries, steps, ...summary }, { outputPath }) => {
  const items = entries.map(({ record }) => record);
  const rows = entries.map(({ row }, index) => {
    const { status = "new", changes } = steps?.[index] ?? {};
    return { row, status, changes };
  });
  return writeFile(outputPath, JSON.stringify({ items, rows, ...summary }));
};

const writeOperations = async (ctx, { steps, questions }, { options, outputPath }) => {
  checkAnswered(questions);
  const writes = await listWrites(ctx, KINDS[options.kind], options.placeId, steps);
  for (const batch of packOperations(writes)) await appendBatch(outputPath, batch);
  return countByStatus(steps);
};

const OUTPUT_WRITERS = { preview: writePreview, operations: writeOperations };

/** Reads the file and, given a place, plans a step for each entry. */
export default async (input, { callServer }) => {
  const { output, file, viewer, now } = input;
  const { kind: kindName, placeId } = input.options;
  const kind = KINDS[kindName];
  const ctx = { db: createRemoteReader(callServer), viewer, now };
  const options = { ...input.options, ...(placeId && (await kind.loadPlace(ctx.db, placeId))) };
  const sheet = await readSpreadsheet(file, options);
  const steps = placeId && (await planImport(ctx, kind, options, sheet.entries));
  return OUTPUT_WRITERS[output](ctx, { ...sheet, steps }, input);
};
