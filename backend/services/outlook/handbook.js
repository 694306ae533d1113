import { isPermitted, loadVisible } from "@tendbook/domain/access/permissions.js";
import { notFound, refused } from "@tendbook/domain/errors/refusal.js";
import {
  handbookPage,
  MAX_HANDBOOK_ITEMS,
} from "@tendbook/domain/features/outlook/templates/handbook.js";
import { saveDecisions } from "@tendbook/domain/features/sharing/decisions.js";
import { loadDisclosures } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { loadItemRecords, selectRecords } from "@tendbook/domain/schema/selectRecords.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { inlinePictures } from "../media/printing.js";
import { readAs } from "../records/lists.js";

/** Returns what the handbook shows. The owner's `decisions` count for this print only. */
const loadHandbookRecords = async (
  ctx,
  propertyId,
  { costs, language, disclosures: decisions },
) => {
  const property = await loadVisible(ctx, "properties", propertyId);
  // A tenant or a maintainer sees the property, but not everything in it.
  if (!isPermitted(ctx.viewer, "readAll", property)) throw notFound();
  const db = createDraft(ctx.db);
  const findItems = () => db.find("items", { propertyId, deletedAt: null });
  const items = await findItems();
  if (items.length > MAX_HANDBOOK_ITEMS) throw refused(`handbook_too_large:${MAX_HANDBOOK_ITEMS}`);

  const share = { recipient: "handbook", extras: costs ? ["costs"] : [] };
  await saveDecisions(db, await loadDisclosures(db, { items }, share), decisions);
  const records = {
    properties: [property],
    units: await db.find("units", { propertyId }),
    problems: await db.find("problems", { propertyId }),
    ...(await loadItemRecords(db, await findItems())),
  };
  return selectRecords(records, share.recipient, { ...share, language });
};

/** Each item's newest photo as a data: URL, by the item's id. */
const newestPhotos = async (parts, documents) => {
  const oldestFirst = sortedBy(documents, ({ createdAt }) => createdAt);
  const keys = new Map(oldestFirst.map(({ itemId, mediaKey }) => [itemId, mediaKey]));
  const pictures = await inlinePictures(parts, [...keys.values()]);
  return Object.fromEntries([...keys].map(([itemId, key]) => [itemId, pictures[key]]));
};

/** A property's handbook as `{ html, name }`. */
export const composeHandbook = async (parts, user, propertyId, options) => {
  const { costs, language } = options;
  const { documents, properties, ...records } = await readAs(parts, user, (ctx) =>
    loadHandbookRecords(ctx, propertyId, options),
  );
  const home = { ...records, property: properties[0] };
  const photos = await newestPhotos(parts, documents);
  const today = dateIn(parts.clock.now(), user.timeZone);
  return {
    html: handbookPage({ ...home, photos }, { costs, language, today }),
    name: `${home.property.name}.pdf`,
  };
};
