import { PDF } from "@tendbook/domain/features/media/files.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { loadPictureUrls } from "../media/printing.js";

const isPhoto = ({ type, mime }) => type === "photo" && mime !== PDF;

/** Returns the cover or else the newest photo of each item and the property, as URLs by id. */
export const loadCoverPhotos = async (dependencies, { property, items, documents }) => {
  const photos = sortedBy(documents.filter(isPhoto), ({ createdAt }) => createdAt);
  const keys = new Map([
    ...photos.map(({ itemId, mediaKey }) => [itemId ?? property.id, mediaKey]),
    ...items.filter(({ coverKey }) => coverKey).map(({ id, coverKey }) => [id, coverKey]),
  ]);
  const pictures = await loadPictureUrls(dependencies, [...keys.values()]);
  return Object.fromEntries([...keys].map(([id, key]) => [id, pictures[key]]));
};
