import { PDF } from "@tendbook/domain/features/media/files.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { inlinePictures } from "../media/printing.js";

const isItemPhoto = ({ itemId, type, mime }) => itemId && type === "photo" && mime !== PDF;

/** Returns each item's cover photo, or else its newest photo, as a data: URL by item id. */
export const loadItemPhotos = async (dependencies, { items, documents }) => {
  const photos = sortedBy(documents.filter(isItemPhoto), ({ createdAt }) => createdAt);
  const keys = new Map([
    ...photos.map(({ itemId, mediaKey }) => [itemId, mediaKey]),
    ...items.filter(({ coverKey }) => coverKey).map(({ id, coverKey }) => [id, coverKey]),
  ]);
  const pictures = await inlinePictures(dependencies, [...keys.values()]);
  return Object.fromEntries([...keys].map(([itemId, key]) => [itemId, pictures[key]]));
};
