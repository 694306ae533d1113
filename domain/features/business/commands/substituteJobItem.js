import { overwrite } from "../../../commands/rows.js";
import { refused } from "../../../errors/refusal.js";
import { substituteValue } from "../../../utils/lists.js";
import { deriveJobRecordId, deriveWorkId, findJobRecordIndex } from "../derivedIds.js";
import { WORK_SNAPSHOT } from "../entities/signatures.js";

/** An invoice keeps its content as issued, and the report that sent it is compared with that. */
const updateSnapshots = async (db, jobId, mapId) => {
  const queries = { jobSignatures: { jobId }, reports: { jobId, invoiceId: null } };
  for (const [table, where] of Object.entries(queries)) {
    for (const row of await db.find(table, where)) {
      if (row.work) db.put(table, { ...row, work: WORK_SNAPSHOT.mapIds(row.work, mapId) });
    }
  }
};

/** A job finds its service records by ids that derive from the item's. */
const updateRecordIds = async (db, { id: jobId, scope }, { oldId, newId }) => {
  for (const record of await db.find("serviceRecords", { jobId, scope })) {
    const index = findJobRecordIndex({ ...record, itemId: oldId });
    if (index < 0) continue;
    db.remove("serviceRecords", record.id);
    db.put("serviceRecords", { ...record, id: deriveJobRecordId(jobId, newId, index) });
  }
};

/**
 * Makes the jobs that name `duplicate` name `item`, without a change to what was signed.
 * `mapId(table, id)` gives the id that a merged item or task now has.
 */
export const substituteJobItem = async (ctx, duplicate, item, mapId) => {
  const { db } = ctx;
  if (!(await db.get("properties", item.propertyId)).businessId) return;
  // A closed job still names an item that has moved to another of the firm's sites.
  const jobs = await db.find("jobs", { scope: item.scope });
  for (const job of jobs.filter(({ itemIds }) => itemIds.includes(duplicate.id))) {
    if (job.itemIds.includes(item.id)) throw refused("duplicate_on_job");
    const itemIds = substituteValue(job.itemIds, duplicate.id, [item.id]);
    db.put("jobs", overwrite(ctx, job, { itemIds }));
    await updateSnapshots(db, job.id, mapId);
    await updateRecordIds(db, job, { oldId: duplicate.id, newId: item.id });

    const work = await db.get("jobWork", deriveWorkId(job.id, duplicate.id));
    if (!work) continue;
    const taskIds = work.taskIds.map((taskId) => mapId("tasks", taskId));
    db.put("jobWork", { ...work, id: deriveWorkId(job.id, item.id), itemId: item.id, taskIds });
  }
};
