import { isPermitted, loadVisible } from "@tendbook/domain/access/permissions.js";
import { notFound, refused } from "@tendbook/domain/errors/refusal.js";
import {
  handbookPage,
  MAX_HANDBOOK_ITEMS,
} from "@tendbook/domain/features/outlook/templates/handbook.js";
import { saveDecisions } from "@tendbook/domain/features/sharing/decisions.js";
import {
  buildRootQueries,
  loadDisclosures,
} from "@tendbook/domain/features/sharing/listDisclosures.js";
import { buildItemQueries, selectRecordsInSlices } from "@tendbook/domain/schema/selectRecords.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { findAll, mergeRecords } from "@tendbook/domain/store/queries.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { mapInSlices } from "../../utils/timeSlices.js";
import { readAs } from "../records/lists.js";
import { loadCoverPhotos } from "./coverPhotos.js";

/** Returns what the handbook shows. The owner's `decisions` count for this print only. */
const loadHandbookRecords = async (
  ctx,
  propertyId,
  { costs, language, disclosures: decisions },
) => {
  const property = await loadVisible(ctx, "properties", propertyId);
  if (!isPermitted(ctx.viewer, "printHandbook", property)) throw notFound();
  const db = createDraft(ctx.db);
  const loadRoots = () =>
    findAll(db, { ...buildRootQueries(propertyId), items: { propertyId, deletedAt: null } });
  const undecidedRoots = await loadRoots();
  if (undecidedRoots.items.length > MAX_HANDBOOK_ITEMS)
    throw refused(`handbook_too_large:${MAX_HANDBOOK_ITEMS}`);

  const share = { recipient: "handbook", extras: costs ? ["costs"] : [] };
  await saveDecisions(db, await loadDisclosures(db, undecidedRoots, share), decisions);
  const roots = await loadRoots();
  const records = {
    properties: [property],
    units: await db.find("units", { propertyId }),
    ...mergeRecords(roots, await findAll(db, buildItemQueries(roots.items))),
  };
  return selectRecordsInSlices(db, records, share.recipient, { ...share, language });
};

/** A property's handbook as `{ html, name }`. */
export const composeHandbook = async (parts, user, propertyId, options) => {
  const { costs, language } = options;
  const { properties, ...records } = await readAs(parts, user, (ctx) =>
    loadHandbookRecords(ctx, propertyId, options),
  );
  const home = { ...records, property: properties[0] };
  const photos = await loadCoverPhotos(parts, home);
  const today = dateIn(parts.clock.now(), user.timeZone);
  return {
    html: await handbookPage({ ...home, photos }, { costs, language, today, mapInSlices }),
    name: `${home.property.name}.pdf`,
  };
};
