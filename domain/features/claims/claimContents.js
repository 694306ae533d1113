import { sortedBy, unique } from "../../utils/lists.js";
import { newestFirst } from "../equipment/itemRecords.js";
import { PDF } from "../media/files.js";

/** Returns the query, by table, for the rows that `buildClaimContents` takes. */
export const buildClaimQueries = ({ itemId }) => ({
  items: { id: itemId },
  warranties: { itemId },
  documents: { itemId },
  serviceRecords: { itemId },
});

/** Returns what the PDF of `claim` holds. Its `attachments` are the receipts and the warranty's terms. */
export const buildClaimContents = (claim, records) => {
  const [item] = records.items;
  const warranty = records.warranties.find(({ id }) => id === claim.warrantyId) ?? null;
  const documents = sortedBy(records.documents, ({ createdAt, id }) => createdAt + id);
  const isAttached = ({ id, type }) => type === "receipt" || id === warranty?.documentId;
  const photos = documents.filter(
    (row) => row.type === "photo" && row.mime !== PDF && !isAttached(row),
  );
  const itemPhotoKeys = [item?.coverKey, ...photos.map(({ mediaKey }) => mediaKey)];
  return {
    item,
    warranty,
    attachments: documents.filter(isAttached),
    itemPhotoKeys: unique(itemPhotoKeys).filter((key) => key && !claim.photoKeys.includes(key)),
    history: newestFirst(records.serviceRecords),
  };
};
