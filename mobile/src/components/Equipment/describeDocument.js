import { isGeneratedFileName } from "@tendbook/domain/features/equipment/documentNames.js";
import { joinDetails } from "../../hooks/useFormat";

/** True for the name that the app gives a photo from its own camera, such as "Receipt, Jan 9, 2027". */
const isPhotoName = (t, format, { name, type, createdAt }) =>
  name ===
  t("document.photoName", { type: t(`document.types.${type}`), date: format.day(createdAt) });

/** Returns a document's name, or a title like "Dishwasher receipt" if nobody has named it. */
export const describeDocumentTitle = (t, format, document, parentName) => {
  const isUnnamed = isGeneratedFileName(document.name) || isPhotoName(t, format, document);
  // A property has many receipts, which only their sellers tell apart.
  const name = (document.propertyId && document.seller) || parentName;
  return isUnnamed && name ? t(`document.titles.${document.type}`, { name }) : document.name;
};

/** Returns the seller, date and amount of a purchase, or else the date, type and size of the file. */
export const describeDocumentFacts = (t, format, document) => {
  const { seller, amount, currency, type, sizeBytes } = document;
  const date = document.date ? format.date(document.date) : format.day(document.createdAt);
  return seller || amount
    ? joinDetails(seller, date, amount && format.money(amount, currency))
    : joinDetails(date, t(`document.types.${type}`), format.size(sizeBytes));
};
