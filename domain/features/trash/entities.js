import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { id, instant, optional } from "../../schema/fieldRules.js";
import { mapFileKeys } from "../../schema/fieldTypes.js";
import { RECORD_PARENTS } from "../equipment/recordParent.js";

/**
 * A deleted record, such as a task, under that record's own id. The row has left its own table,
 * so no reader, copy or reminder needs a filter for it.
 */
export const trashedRecords = defineEntity({
  parents: RECORD_PARENTS,
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    // An unfiled paper has neither.
    itemId: { rule: optional(id) },
    propertyId: { rule: optional(id) },
    table: { rule: z.string() },
    // The row without its `id`, `scope` and parent, which therefore follow a move of the item.
    values: { rule: z.looseObject({}) },
    // The links to the row that its deletion cleared.
    referrers: { rule: z.array(z.object({ table: z.string(), field: z.string(), id })) },
    mediaKeys: { rule: z.array(id), mapFiles: mapFileKeys },
    deletedAt: { rule: instant },
  },
  holdsPdfs: true,
  getExportPath: () => ["Trash"],
});
