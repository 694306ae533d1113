import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { notFound, refused } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import {
  handbookPage,
  MAX_HANDBOOK_ITEMS,
} from "@tendbook/domain/features/outlook/templates/handbook.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { inlinePictures } from "../media/printing.js";
import { readAs } from "../records/lists.js";

const loadHome = async (ctx, propertyId) => {
  const { db, viewer } = ctx;
  const property = await loadVisible(ctx, "properties", propertyId);
  // A tenant sees the property, but not everything in it.
  if (!viewer.audiences.includes(property.scope)) throw notFound();
  const items = await db.find("items", { propertyId, deletedAt: null });
  if (items.length > MAX_HANDBOOK_ITEMS) throw refused(`handbook_too_large:${MAX_HANDBOOK_ITEMS}`);
  const itemId = items.map(({ id }) => id);
  return {
    property,
    items,
    units: await db.find("units", { propertyId }),
    warranties: await db.find("warranties", { itemId }),
    serviceRecords: await db.find("serviceRecords", { itemId }),
    documents: await db.find("documents", { itemId, type: "photo", mime: { not: PDF } }),
  };
};

/** Each item's newest photo as a data: URL, by the item's id. */
const newestPhotos = async (parts, documents) => {
  const oldestFirst = sortedBy(documents, ({ createdAt }) => createdAt);
  const keys = new Map(oldestFirst.map(({ itemId, mediaKey }) => [itemId, mediaKey]));
  const pictures = await inlinePictures(parts, [...keys.values()]);
  return Object.fromEntries([...keys].map(([itemId, key]) => [itemId, pictures[key]]));
};

/** A property's handbook as `{ html, name }`. */
export const composeHandbook = async (parts, user, propertyId, { costs, language }) => {
  const { documents, ...home } = await readAs(parts, user, (ctx) => loadHome(ctx, propertyId));
  const photos = await newestPhotos(parts, documents);
  const today = dateIn(parts.clock.now(), user.timeZone);
  return {
    html: handbookPage({ ...home, photos }, { costs, language, today }),
    name: `${home.property.name}.pdf`,
  };
};
