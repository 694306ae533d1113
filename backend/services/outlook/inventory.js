import { isPermitted, loadVisible } from "@tendbook/domain/access/permissions.js";
import { invalidField, notFound, refused } from "@tendbook/domain/errors/refusal.js";
import { byItem } from "@tendbook/domain/features/equipment/itemRecords.js";
import { groupByRoom } from "@tendbook/domain/features/outlook/rooms.js";
import { MAX_HANDBOOK_ITEMS } from "@tendbook/domain/features/outlook/templates/handbook.js";
import { renderInventoryPage } from "@tendbook/domain/features/outlook/templates/inventory.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { mapInSlices } from "../../utils/timeSlices.js";
import { listAppendedPdfs, loadPrintedReceipts } from "../media/printedReceipts.js";
import { readAs } from "../records/lists.js";
import { loadCoverPhotos } from "./coverPhotos.js";

const loadInventoryRecords = async (ctx, propertyId, itemIds) => {
  const { db, viewer } = ctx;
  const property = await loadVisible(ctx, "properties", propertyId);
  if (!isPermitted(viewer, "printHandbook", property)) throw notFound();
  const selection = itemIds ? { id: itemIds } : { retiredDate: null };
  const items = await db.find("items", { ...selection, propertyId, deletedAt: null });
  if (itemIds && !items.length) throw invalidField("itemIds", "not_found");
  if (items.length > MAX_HANDBOOK_ITEMS) throw refused(`handbook_too_large:${MAX_HANDBOOK_ITEMS}`);
  return {
    property,
    items,
    units: await db.find("units", { propertyId }),
    documents: await db.find("documents", { itemId: items.map(({ id }) => id) }),
  };
};

/** Returns the receipts among `documents`, in the order in which `rooms` list their items. */
const listReceipts = (rooms, documents) => {
  const receipts = documents.filter(({ type }) => type === "receipt");
  const getReceipts = byItem(sortedBy(receipts, ({ createdAt, id }) => createdAt + id));
  return rooms.flatMap(({ items }) => items.flatMap(getReceipts));
};

/** Returns the inventory of `itemIds`, or of all items in service, as `sendPdf` takes it. */
export const composeInventory = async (dependencies, user, propertyId, { itemIds, language }) => {
  const records = await readAs(dependencies, user, (ctx) =>
    loadInventoryRecords(ctx, propertyId, itemIds),
  );
  const { property } = records;
  const rooms = groupByRoom(records, language);
  const receipts = await loadPrintedReceipts(dependencies, listReceipts(rooms, records.documents));
  const photos = await loadCoverPhotos(dependencies, records);
  const today = dateIn(dependencies.clock.now(), user.timeZone);
  return {
    html: await renderInventoryPage(
      { property, rooms, photos, receipts },
      { language, today, mapInSlices },
    ),
    name: `${property.name}.pdf`,
    appendedPdfs: listAppendedPdfs(receipts),
  };
};
