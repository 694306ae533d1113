import { listLikelyDates } from "./dateQuestion.js";
import { findProduct } from "./matching.js";

// A proposal is the flat values of a filing, as the inbox shows them and its form edits them.

export const EMPTY_READING = {
  kind: null,
  seller: [],
  date: [],
  total: [],
  currencies: [],
  products: [],
  types: [],
  text: "",
};

/** Returns the equipment that `reading` would add to a home which lacks it, or undefined. */
export const findNewEquipment = (reading) => {
  const { kind, products, types, brand, model, serial } = reading;
  const isAboutOneThing = ["manual", "warranty"].includes(kind) && types.length > 0;
  if (isAboutOneThing) return { type: types[0], brand, model, serial };
  // A bill for "Cleared gutters" sold no gutters.
  const isSold = (product) => kind !== "bill" || product.isInstalled || product.model;
  const equipment = products.filter((product) => product.type && isSold(product));
  const [dearest] = equipment;
  if (equipment.length !== 1) return dearest;
  // An invoice may state the numbers of its one appliance far from the charge.
  return { ...dearest, model: dearest.model ?? model, serial: dearest.serial ?? serial };
};

/** The warranty on a bill that sold no equipment covers the work, and not the item. */
export const isWorkOnlyBill = (reading) => reading.kind === "bill" && !findNewEquipment(reading);

/** A value that the item has is replaced only if the user ticks it. */
const proposePurchase = (reading, item, product) => {
  const isLaterThan = (date) => listLikelyDates(reading.date).every((one) => one > date);
  const isLaterPurchase =
    reading.date.length > 0 &&
    [item.purchaseDate, item.installDate].filter(Boolean).some(isLaterThan);
  const isItsPurchase = reading.kind === "receipt" && Boolean(product) && !isLaterPurchase;
  return {
    isItsPurchase,
    setsPurchaseDate: isItsPurchase && reading.date.length > 0 && !item.purchaseDate,
    setsPrice: isItsPurchase && Boolean(product.price) && !item.price,
    price: product?.price ?? "",
  };
};

/**
 * Returns what `reading` adds to `item`, or else to a property. `warranties` and `entries` are those
 * that the item or property has.
 */
export const proposeAdditions = (reading, { item, warranties = [], entries = [] }) => {
  const product = item ? findProduct(reading, item) : findNewEquipment(reading);
  const { isItsPurchase, ...purchase } = proposePurchase(reading, item ?? {}, product);
  const dates = listLikelyDates(reading.date);
  const addsEntry =
    Boolean(reading.work?.summary) &&
    dates.length > 0 &&
    !entries.some(({ date }) => dates.includes(date));
  const coversProduct =
    (isItsPurchase || reading.kind === "warranty") &&
    warranties.every(({ coversWork }) => coversWork);
  const hasStartDate = Boolean(dates[0] ?? item?.purchaseDate ?? item?.installDate);
  return {
    ...purchase,
    addsItem: !item && Boolean(product),
    addsWarranty: Boolean(reading.warrantyMonths) && hasStartDate && (coversProduct || addsEntry),
    addsEntry,
  };
};

/** Returns the values that do not depend on the parent. An ambiguous date is left for the user. */
export const proposeValues = (reading, localCurrency) => {
  const { kind, seller, total, currencies, warrantyMonths, work } = reading;
  const dates = listLikelyDates(reading.date);
  const { brand, model, serial } = findNewEquipment(reading) ?? {};
  return {
    type: kind === "bill" ? "receipt" : (kind ?? ""),
    name: "",
    date: dates.length === 1 ? dates[0] : "",
    seller: seller[0] ?? "",
    amount: total[0] ?? "",
    currency: currencies.includes(localCurrency) ? "" : (currencies[0] ?? ""),
    brand: brand ?? "",
    model: model ?? "",
    serial: serial ?? "",
    warrantyMonths: String(warrantyMonths ?? ""),
    summary: work?.summary ?? "",
  };
};

const buildNewItem = (reading, { itemName, brand, model, serial, date }) => ({
  name: itemName,
  brand,
  model,
  serial,
  installDate: reading.kind === "bill" && findNewEquipment(reading) ? date : null,
});

/** Returns the input of `filePaper` for a confirmed proposal. `parent` is `{ itemId }` or `{ propertyId }`. */
export const buildFilingInput = (reading, parent, values) => {
  const { type, name, date, seller, amount, currency, price, warrantyMonths, summary } = values;
  const addsItem = !parent.itemId && values.addsItem;
  const coverage = reading.kind === "bill" && { coversWork: isWorkOnlyBill(reading) };
  const itemAdditions = {
    ...(values.setsPurchaseDate && { purchaseDate: date }),
    ...(values.setsPrice && { price }),
    ...(values.addsWarranty && { warrantyMonths, ...coverage }),
  };
  return {
    ...parent,
    ...{ type, name, date, seller, amount },
    ...(currency && { currency }),
    ...(addsItem && { newItem: buildNewItem(reading, values) }),
    ...((addsItem || parent.itemId) && itemAdditions),
    ...(values.addsEntry && { work: { summary, kind: reading.work?.kind } }),
  };
};
