import { normalizeSerial } from "../equipment/serials.js";
import { findLinkedItems, parseShareUrl } from "../sharing/shareUrl.js";
import { suggestFromCodes } from "./suggestions.js";

/** A barcode holds either the bare serial, or the serial among prefixes and other values. */
const findSerialItems = (view, code) => {
  const serials = [code.text, ...suggestFromCodes([code]).serial]
    .map(normalizeSerial)
    .filter(Boolean);
  return view
    .find("items")
    .filter((item) => !item.deletedAt && serials.includes(normalizeSerial(item.serial)));
};

/** Returns the items that a scanned `{ text, format }` stands for, as a sticker or a serial. */
export const findScannedItems = (view, code) => {
  const shareUrl = parseShareUrl(code.text);
  return shareUrl ? findLinkedItems(view, shareUrl.tokenHash) : findSerialItems(view, code);
};
