import pLimit from "p-limit";
import { toPrintPicture } from "../../adapters/printPicture.js";

const PICTURES_AT_ONCE = 4;

/** An object from each media key to a data: URL. The caller has checked the right to see them. */
export const inlinePictures = async ({ store, media }, keys) => {
  const files = await store.read((tx) => tx.find("media", { id: keys.filter(Boolean) }));
  const inTurn = pLimit(PICTURES_AT_ONCE);
  const inline = async ({ id, storedAs }) => [id, await toPrintPicture(await media.read(storedAs))];
  return Object.fromEntries(await Promise.all(files.map((file) => inTurn(inline, file))));
};
