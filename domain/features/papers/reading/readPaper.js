import { toCompactKey } from "../../search/search.js";
import { listCharges } from "./charges.js";
import { listCurrencies } from "./currencies.js";
import { rankDates } from "./dates.js";
import { findIdentifiers, listMentionedTypes, toProduct } from "./equipment.js";
import { findKind, listChargeTitles, summarizeWork } from "./kinds.js";
import { listRows } from "./rows.js";
import { rankSellers } from "./sellers.js";
import { listCaptionedAmounts, listTaxSums, rankTotals, SUM_ROLES } from "./totals.js";
import { findWarrantyMonths } from "./warrantyTerm.js";

const MAX_SUGGESTIONS = 5;

/** The text syncs to devices, which look for their items' serials and models in it. */
const MAX_TEXT_ROWS = 120;
const MAX_ROW_LENGTH = 120;

const KINDS_WITH_SELLER = ["receipt", "bill"];

const suggestValues = (rows, amounts, options) => ({
  seller: rankSellers(rows).slice(0, MAX_SUGGESTIONS),
  date: rankDates(rows, options).slice(0, MAX_SUGGESTIONS),
  total: rankTotals(amounts).slice(0, MAX_SUGGESTIONS),
});

/**
 * Returns the `{ seller, date, total }` of the receipt on `pages`, each a list with the best first.
 * `options` are `today`, and a `dateOrder` if it is known.
 */
export const readReceipt = (pages, options) => {
  const rows = listRows(pages);
  return suggestValues(rows, listCaptionedAmounts(rows), options);
};

/** The total is a product's price, with its tax, only if nothing else was bought. */
const listProducts = (charges, amounts, total) => {
  const [{ isSingle, price } = {}] = charges;
  // Any other difference is a line that could not be read.
  const extraCents = Math.round((total - price) * 100);
  const isExplained = extraCents <= 0 || listTaxSums(amounts).includes(extraCents);
  const isOnlyPurchase = charges.length === 1 && isSingle && isExplained;
  return charges
    .flatMap((charge) => toProduct(isOnlyPurchase ? { ...charge, price: total } : charge) ?? [])
    .sort((a, b) => b.price - a.price);
};

/** Returns all that filing needs to know of the paper on `pages`. See docs/papers.md. */
export const readPaper = (pages, options) => {
  const rows = listRows(pages);
  const amounts = listCaptionedAmounts(rows);
  const { seller, date, total } = suggestValues(rows, amounts, options);
  const charges = listCharges(rows, amounts);
  const hasTotal = amounts.some(({ role }) => SUM_ROLES.includes(role));
  // "Ace Furnace Repair" also installs water heaters.
  const isSellerRow = ({ text }) =>
    hasTotal && seller[0] && toCompactKey(text).includes(toCompactKey(seller[0]));
  const texts = rows
    .filter((row) => !isSellerRow(row))
    .slice(0, MAX_TEXT_ROWS)
    .map(({ text }) => text.slice(0, MAX_ROW_LENGTH));
  const titles = listChargeTitles(charges, texts);
  const kind = findKind(rows, { titles, hasTotal });
  const isCharged = KINDS_WITH_SELLER.includes(kind);
  const text = texts.join("\n");
  const chargedTypes = listMentionedTypes(
    charges.flatMap(({ title, details }) => [title, ...details]),
  );
  return {
    kind,
    seller: isCharged ? seller : [],
    date: kind === "manual" ? [] : date,
    total: isCharged ? total : [],
    currencies: listCurrencies(amounts, total[0]),
    products: isCharged ? listProducts(charges, amounts, total[0]) : [],
    work: kind === "bill" ? summarizeWork(titles) : null,
    warrantyMonths: isCharged || kind === "warranty" ? findWarrantyMonths(rows) : null,
    types: chargedTypes.length ? chargedTypes : listMentionedTypes(texts),
    ...findIdentifiers(text),
    text,
  };
};
