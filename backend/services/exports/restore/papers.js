import { insert } from "@tendbook/domain/commands/rows.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { trashRecord } from "@tendbook/domain/features/trash/commands/trashRecord.js";
import { id } from "@tendbook/domain/schema/fieldRules.js";
import { mapRowFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { z } from "zod";
import { appendBatch } from "../../../utils/batchFile.js";
import { checked } from "./json.js";
import { damaged } from "./zipReader.js";

const paperRules = z.object({ id, files: ENTITIES.papers.fields.files.rule });

/** Writes an export's unfiled papers to `path`, under the ids that they have or get in the account. */
export const readPapers = async ({ readRows, readEntries, user, files }, path) => {
  let isExporter = false;
  for await (const rows of readRows("users")) isExporter ||= rows.some((row) => row.id === user.id);
  const toPaper = ({ row, isTrashed }) => {
    const paper = { ...mapRowFiles("papers", checked(paperRules, row), files.mapKey), isTrashed };
    return isExporter ? paper : { ...paper, id: derivedId("copy", user.id, paper.id) };
  };
  for await (const entries of readEntries("papers")) {
    const papers = entries.map(toPaper).filter((paper) => paper.files.length > 0);
    await appendBatch(path, papers);
  }
};

/** Leaves out the `papers` that wait in the account, and those that were filed or discarded. */
export const findMissingPapers = async (db, papers) => {
  const where = { id: papers.map((paper) => paper.id) };
  const knownRows = [...(await db.find("papers", where)), ...(await db.find("tombstones", where))];
  const knownIds = new Set(knownRows.map((row) => row.id));
  return papers.filter((paper) => !knownIds.has(paper.id));
};

/** Adds `papers` unread, since nothing in an export's `reading` is checked. */
export const restorePapers = async (ctx, papers, storedFiles) => {
  const describeFile = ({ key }) => {
    const { name, mime, sizeBytes } = storedFiles.get(key);
    return { key, name, mime, sizeBytes };
  };
  for (const paper of papers) {
    const files = paper.files.map(describeFile);
    if (files.length > 1 && files.some(({ mime }) => mime === PDF)) throw damaged();
    const row = insert(ctx, "papers", { id: paper.id, scope: ctx.viewer.user.scope, files });
    if (paper.isTrashed) await trashRecord({ ...ctx, receivedAt: ctx.now }, "papers", row);
    else ctx.emit("paperChanged", { paperId: paper.id });
  }
};
