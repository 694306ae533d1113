import { isGeneratedFileName } from "@tendbook/domain/features/equipment/documentNames.js";
import { findNewEquipment } from "@tendbook/domain/features/papers/proposal.js";

export const describeNewItem = (t, reading) => {
  const type = findNewEquipment(reading)?.type;
  return type ? t(`types.${type}`) : "";
};

/** Returns a name such as "Dishwasher receipt", for `paper` filed on `parent` with `values`. */
export const describePaperName = (t, paper, parent, { type, seller, addsItem, itemName }) => {
  const [{ name: fileName }] = paper.files;
  // A shop names its PDF after an order number, but a manual's name tells its model.
  if (!type || (type !== "receipt" && !isGeneratedFileName(fileName))) return fileName;
  const name = parent?.item?.name || (addsItem && itemName.trim()) || seller.trim() || parent?.name;
  if (!name) return t(`document.types.${type}`);
  const isBill = type === "receipt" && paper.reading?.kind === "bill";
  return t(isBill ? "papers.billTitle" : `document.titles.${type}`, { name });
};
