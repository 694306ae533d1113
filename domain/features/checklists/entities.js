import { z } from "zod";
import { id, optional, text } from "../../schema/fieldRules.js";
import { defineFirmEntity } from "../business/entities/defineFirmEntity.js";
import { JOB_CHILD } from "../business/entities/jobs.js";
import { TYPES } from "../equipment/catalog/equipment.js";
import { answeredPoint, pointsInput } from "./inputRules.js";
import { mapPointPhotos } from "./points.js";

const TYPE_KEYS = Object.keys(TYPES);

export const checklists = defineFirmEntity({
  restore: { isReinstated: () => true },
  parents: { businessId: "businesses" },
  fields: {
    businessId: { rule: id },
    name: { rule: text(80), input: true },
    // A checklist with no types suits any equipment.
    types: { rule: z.array(z.enum(TYPE_KEYS)).max(TYPE_KEYS.length), input: true, default: [] },
    points: { rule: pointsInput, input: true },
    // The starter that it was made from, and is offered in place of.
    starterKey: { rule: optional(text(40)), input: true },
  },
});

/** `quoteJobId` is the job that quotes the repair of a failed point. */
const jobPoint = answeredPoint.extend({ quoteJobId: optional(id) });

/** A checklist as it is filled in for one item. It has its own copy of the name and the points. */
export const jobChecklists = defineFirmEntity({
  ...JOB_CHILD,
  links: { itemId: "items" },
  fields: {
    jobId: { rule: id },
    itemId: { rule: optional(id) },
    name: { rule: text(80) },
    points: {
      rule: z.array(jobPoint),
      mapFiles: mapPointPhotos,
      mapIds: (points, mapId) =>
        points.map((point) => ({
          ...point,
          quoteJobId: point.quoteJobId && mapId("jobs", point.quoteJobId),
        })),
    },
    // It is kept, since another device may still be filling it in.
    removed: { rule: z.boolean(), default: false },
  },
  getExportPath: ({ name }) => [name],
});
