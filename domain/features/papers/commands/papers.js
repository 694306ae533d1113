import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import {
  defineCommand,
  defineCreateCommand,
  defineUpdateCommand,
} from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { invalid, invalidField, refused } from "../../../errors/refusal.js";
import { id, ids } from "../../../schema/fieldRules.js";
import { derivedId } from "../../../utils/ids.js";
import { MAX_DOCUMENT_PHOTOS } from "../../equipment/entities/documents.js";
import { PDF } from "../../media/files.js";
import { takeFromTrash, trashRecord } from "../../trash/commands/trashRecord.js";

const TABLE = "papers";
const TRASH = "trashedRecords";

const OWN_PAPERS = { table: TABLE, capability: "manageOwnAccount" };

/** Saves a paper whose files are new or have changed, so that the server reads it. */
const saveUnread = (ctx, paper) => {
  ctx.emit("paperChanged", { paperId: paper.id });
  return insert(ctx, TABLE, { ...paper, reading: null });
};

export const addPaper = defineCreateCommand({
  ...OWN_PAPERS,
  input: z.object({ mediaKey: id }),
  run: async (ctx, input) => {
    const file = await ctx.db.get("media", input.mediaKey);
    if (!file) throw refused("media_missing");
    const { id: key, name, mime, sizeBytes } = file;
    const files = [{ key, name, mime, sizeBytes }];
    return saveUnread(ctx, { id: input.id, scope: ctx.viewer.user.scope, files });
  },
});

/** Appends the photos of the paper `paperId`, which then no longer exists. */
export const joinPapers = defineUpdateCommand({
  ...OWN_PAPERS,
  input: z.object({ paperId: id }),
  run: async (ctx, paper, { paperId }) => {
    if (paperId === paper.id) throw invalidField("paperId", "invalid_value");
    const appended = await loadPermitted(ctx, TABLE, paperId);
    const files = [...paper.files, ...appended.files];
    if (files.some(({ mime }) => mime === PDF)) throw invalid("photo_needed");
    if (files.length > MAX_DOCUMENT_PHOTOS) throw invalid(`too_many_pages:${MAX_DOCUMENT_PHOTOS}`);
    await purge(ctx, TABLE, [appended]);
    return saveUnread(ctx, { ...paper, files });
  },
});

/** Makes a new paper of the photo `mediaKey` of the paper `paperId`, and of those after it. */
export const splitPaper = defineCreateCommand({
  ...OWN_PAPERS,
  input: z.object({ paperId: id, mediaKey: id }),
  run: async (ctx, input) => {
    const paper = await loadPermitted(ctx, TABLE, input.paperId);
    const index = paper.files.findLastIndex(({ key }) => key === input.mediaKey);
    if (index < 1) throw invalidField("mediaKey", "invalid_value");
    saveUnread(ctx, { ...paper, files: paper.files.slice(0, index) });
    return saveUnread(ctx, { ...paper, id: input.id, files: paper.files.slice(index) });
  },
});

/**
 * Moves a paper to the trash. With the `mediaKeys` that the user saw, the photos that another device
 * has joined to it since stay in the inbox, as a new paper.
 */
export const discardPaper = defineCommand({
  ...OWN_PAPERS,
  input: z.object({ id, mediaKeys: ids(MAX_DOCUMENT_PHOTOS).optional() }),
  copiesFiles: true,
  run: async (ctx, { id: paperId, mediaKeys }) => {
    const isTrashed = (await ctx.db.get(TRASH, paperId))?.table === TABLE;
    const paper = await loadPermitted(ctx, isTrashed ? TRASH : TABLE, paperId);
    if (isTrashed) return;
    const keptFiles = paper.files.filter(({ key }) => mediaKeys && !mediaKeys.includes(key));
    const files = paper.files.filter((file) => !keptFiles.includes(file));
    if (!files.length) return;
    await trashRecord(ctx, TABLE, keptFiles.length ? { ...paper, files, reading: null } : paper);
    if (!keptFiles.length) return;
    saveUnread(ctx, {
      ...paper,
      id: derivedId("kept", paperId, keptFiles[0].key),
      files: keptFiles,
    });
  },
});

/** Returns a discarded paper to the inbox. It does nothing to one that is back already. */
export const restorePaper = defineCommand({
  ...OWN_PAPERS,
  input: z.object({ id }),
  copiesFiles: true,
  run: async (ctx, input) => {
    if (await ctx.db.get(TABLE, input.id)) return loadPermitted(ctx, TABLE, input.id);
    const paper = takeFromTrash(ctx, await loadPermitted(ctx, TRASH, input.id));
    return paper.reading ? insert(ctx, TABLE, paper) : saveUnread(ctx, paper);
  },
});

/** Only papers are in the trash of a user's own scope. */
export const purgePaper = defineUpdateCommand({
  ...OWN_PAPERS,
  table: TRASH,
  run: (ctx, trashed) => purge(ctx, TRASH, [trashed]),
});
