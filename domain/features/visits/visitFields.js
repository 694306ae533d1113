import { z } from "zod";
import { id, instant, optional, wholeNumber } from "../../schema/fieldRules.js";
import { DEFAULT_DURATION_MINUTES, MAX_VISITS } from "./visits.js";

const durationMinutes = wholeNumber(1, 24 * 60);

const visit = z.object({ id, scheduledAt: instant, durationMinutes, technicianId: id.nullable() });

const mapTechnicianIds = (visits, mapId) =>
  visits.map((one) => ({ ...one, technicianId: mapId("users", one.technicianId) }));

/** A job's fields that, with its `scheduledAt` and `technicianId`, hold its visits. */
export const VISIT_FIELDS = {
  durationMinutes: { rule: durationMinutes, input: true, default: DEFAULT_DURATION_MINUTES },
  // While this is null, the first visit has the id of the job.
  firstVisitId: { rule: optional(id), isExternalId: true },
  furtherVisits: { rule: z.array(visit).max(MAX_VISITS), default: [], mapIds: mapTechnicianIds },
  confirmsVisits: { rule: z.boolean(), input: true, default: false },
};
