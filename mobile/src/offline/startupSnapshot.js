// A large cache takes seconds to load. The snapshot is a stored copy of the few rows that the first
// screen reads, which is shown while the rest loads. It never gives a partial answer: a read that
// it cannot answer in full throws `NotLoadedError`.
import { OPEN_STATUSES } from "@tendbook/domain/features/business/jobStatus.js";
import { listVisits } from "@tendbook/domain/features/visits/visits.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { createRowSet } from "@tendbook/domain/store/rowSet.js";
import { isComparison, listValues, matcher } from "@tendbook/domain/store/where.js";
import { dateIn, DAY, plusDays } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { listLineage } from "./entries.js";
import { FORMAT_VERSION } from "./formatVersion.js";
import { NotLoadedError } from "./notLoadedError.js";

/** A smaller cache loads about as fast as its snapshot would. */
export const MIN_CACHE_ROWS = 2000;
const MAX_WHOLE_TABLE_ROWS = 200;
const CHUNK_NAMES = [..."0123456789abcdef"];

/** The rows of large tables that the first screen reads. Their ancestors are included too. */
const buildStartupQueries = (now) => ({
  properties: [{ businessId: null }],
  memberships: [{}],
  // Yesterday in UTC can be today where the user is.
  jobs: [{ status: OPEN_STATUSES }, { completedDate: { gte: plusDays(dateIn(now, "UTC"), -1) } }],
});

/** Home shows the addresses of a week's visits, and the app may next be opened days later. */
const SITE_DAYS = 11;

const selectVisitedSites = (view, now) => {
  const end = new Date(now + SITE_DAYS * DAY).toISOString();
  const jobs = buildStartupQueries(now).jobs.flatMap((where) => view.find("jobs", where));
  const nearJobs = jobs.filter((job) => listVisits(job)[0]?.scheduledAt < end);
  return view.find("properties", { id: nearJobs.map(({ propertyId }) => propertyId) });
};

/** True if every row that matches `where` also matches `query`. */
const implies = (where, query) =>
  Object.entries(query).every(([field, condition]) => {
    if (where[field] === undefined || isComparison(where[field])) return false;
    const matches = matcher({ [field]: condition });
    return listValues(where[field]).every((value) => matches({ [field]: value }));
  });

/** `partialTables` maps each table that the snapshot lacks rows of to the queries that it holds. */
const createSnapshotView = (partialTables, entries) => {
  const rows = createRowSet();
  for (const [table, row] of entries) rows.set(table, row.id, row);

  const canAnswer = (table, where) =>
    !partialTables[table] ||
    partialTables[table].some((query) => implies(where, query)) ||
    ("id" in where && listValues(where.id).every((id) => !id || rows.get(table, id)));

  const checkLoaded = (table, where) => {
    if (!canAnswer(table, where)) throw new NotLoadedError(`The table ${table} is still loading.`);
  };

  return {
    get: (table, id) => {
      checkLoaded(table, { id });
      return rows.get(table, id);
    },
    find: (table, where) => {
      checkLoaded(table, where);
      return rows.find(table, where);
    },
  };
};

/** Returns the snapshot's rows as `[table, row]`, by chunk name. */
const selectChunks = (view, partialTables, now) => {
  const tablesByRow = new Map(selectVisitedSites(view, now).map((site) => [site, "properties"]));
  for (const name of listTables()) {
    const rows = (partialTables[name] ?? [{}]).flatMap((where) => view.find(name, where));
    const lineages = rows.flatMap((row) => listLineage(view.get, name, row));
    for (const { table, row } of lineages) tablesByRow.set(row, table);
  }
  const entries = [...tablesByRow].map(([row, table]) => [table, row]);
  return groupBy(entries, ([, row]) => row.id.at(-1));
};

const haveSameRows = (entries = [], others = []) =>
  entries.length === others.length && entries.every(([, row], index) => row === others[index][1]);

/** Identifies a state of the view: the feeds' `cursors` and the `waiting` outbox entries. */
export const getStateKey = (cursors, waiting) =>
  JSON.stringify([FORMAT_VERSION, Object.entries(cursors).sort(), waiting.map(({ id }) => id)]);

export const createStartupSnapshot = (storage, records) => {
  let saved = {};

  const readManifest = async () => (await storage.read(["manifest"]))[0];

  const erase = () => {
    saved = {};
    return storage.remove(["manifest", ...CHUNK_NAMES]);
  };

  const write = async (stateKey, now) => {
    const queries = buildStartupQueries(now);
    const largeTables = listTables().filter(
      (table) => records.sizeOf(table) > MAX_WHOLE_TABLE_ROWS,
    );
    const partialTables = Object.fromEntries(
      largeTables.map((table) => [table, queries[table] ?? []]),
    );
    const chunks = selectChunks(records.view, partialTables, now);
    // Another tab may have written its own since.
    const isOurs = saved.chunks && (await readManifest())?.stateKey === saved.stateKey;
    const isStored = (name) => isOurs && haveSameRows(chunks.get(name), saved.chunks.get(name));
    const changedNames = CHUNK_NAMES.filter((name) => !isStored(name));
    await storage.remove(["manifest"]);
    await storage.write(changedNames.map((name) => [name, chunks.get(name) ?? []]));
    await storage.write([["manifest", { stateKey, partialTables }]]);
    return chunks;
  };

  return {
    erase,
    isCurrent: (stateKey) => saved.stateKey === stateKey,

    /** Returns a view of the stored snapshot, or null unless it was made at `stateKey`. */
    load: async (stateKey) => {
      const manifest = await readManifest();
      if (manifest?.stateKey !== stateKey) return null;
      saved = { stateKey };
      return createSnapshotView(manifest.partialTables, (await storage.read(CHUNK_NAMES)).flat());
    },

    save: async (stateKey, now) => {
      const rowCount = listTables().reduce((sum, table) => sum + records.sizeOf(table), 0);
      const chunks = rowCount >= MIN_CACHE_ROWS ? await write(stateKey, now) : null;
      if (!chunks && saved.chunks !== null) await erase();
      saved = { stateKey, chunks };
    },
  };
};
