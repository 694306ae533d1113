import { groupBy } from "../../../utils/lists.js";
import { createKeyPattern, listCellsAbove, rankValues, toKey } from "./rows.js";

const TAX = "(?:tax|gst|vat|hst|pst|sst|mwst|ust|tva|iva|btw)";

/** What an amount is, going by its caption. The first role whose phrases the caption has counts. */
const ROLES = Object.entries({
  other: `saving, saved, points, qty, quantity, totalitem, itemcount, previous, creditlimit,
    giftcard, deposit, anzahlung, acompte, rebate, month, suggested`,
  finalTotal: `grandtotal, ^.?otal.*inc, amountinc,
    totalwith${TAX}, totalafter, totalround, round.?dtotal, ^nett?total, totalnett, finaltotal,
    invoicetotal, invoiceamount, ordertotal, totalpayable, totalamountpayable, totalamtpayable, ttc, gesamtbetrag,
    rechnungsbetrag, endbetrag, gesamtsumme, totalapagar, importetotal, totalfactura, totaalincl`,
  subtotal: `subt, sbtl, excl, before${TAX}, totalex, totalnet, netamount, zwischensumme, netto,
    soustotal, totalparcial, totalht, baseimponible, taxable, imponibile`,
  change: "(?<!ex)change, chnge, ruckgeld, zuruck, rendu, cambio, wisselgeld, cashback",
  rounding: "(?<![ga])round, rnd, ^adj, adj$",
  discount: "^disc(?!over), discount, rabatt, remise, descuento, coupon, voucher, korting",
  tax: `^${TAX}, ${TAX}(?:total|amount|amt|payable|included|rm)?$, total${TAX}, steuer`,
  cash: "cash(?!ier), tender, tunai, gegeben, ^bar, especes, efectivo, contant",
  card: `visa, ^master$, amex, discover, debit, credit, card, paypal, karte, ^carte, tarjeta, eftpos,
    interac`,
  paid: "paid, payment, received, bezahlt",
  due: "due, balance, payable, topay, zuzahlen, apayer, apagar, tebetalen, adeudado, المستحق",
  total: "otal, totaal, tota$, ^to..l$, ^ttl, summe, gesamt, jumlah, المجموع, الاجمالي",
  amount: "amount, (?:^|net|gross|bill)amt, betrag, montant, importe, bedrag, fee$, ^nett",
}).map(([role, phrases]) => ({ role, pattern: createKeyPattern(phrases) }));

export const SUM_ROLES = ["subtotal", "total", "finalTotal", "due"];

const ROLE_SCORES = {
  finalTotal: 11,
  total: 9,
  due: 7,
  card: 6,
  amount: 5,
  paid: 4,
  subtotal: 3,
  cash: 2,
  rounding: 1,
};

/** A longer caption is a sentence or a product's name. */
const MAX_CAPTION_LETTERS = 36;

/** Amounts are compared in pairs. */
const MAX_AMOUNTS = 500;

/** Cash is rounded to the smallest coin. */
const MAX_ROUNDING_CENTS = 5;

const CURRENCY_ONLY = createKeyPattern("^(?:rm, myr, usd, eur, gbp, chf, cad, aud, ..?)?$");

const isRound = (cents) => cents % MAX_ROUNDING_CENTS === 0;

const findRole = (key) =>
  key.length <= MAX_CAPTION_LETTERS
    ? ROLES.find(({ pattern }) => pattern.test(key))?.role
    : undefined;

/** Returns the texts between an amount and the one before it in its row, nearest first. */
const listTextsBefore = (row, cell, amount) => {
  const previous = cell.amounts[cell.amounts.indexOf(amount) - 1];
  const texts = [cell.text.slice(previous?.end ?? 0, amount.start)];
  if (previous) return texts;
  for (const { text, amounts } of row.cells.slice(0, row.cells.indexOf(cell)).reverse()) {
    // "Qty: 1" is a caption with its own value.
    if (/: ?\d+$/.test(text)) break;
    texts.push(text.slice(amounts.at(-1)?.end ?? 0));
    if (amounts.length) break;
  }
  return texts;
};

/** On a curled receipt, an amount can stand most of a line higher than its caption. */
const isDisplacedCaption = (row, { box }) =>
  row?.amounts.length === 0 && Math.abs(row.cells[0].box.y - box.y) < 0.8 * box.height;

const findAmountRole = (rows, row, cell, amount) => {
  const keys = listTextsBefore(row, cell, amount)
    .map(toKey)
    .filter((key) => !CURRENCY_ONLY.test(key));
  // OCR may cut a caption in two, and an invoice may print its terms to the left of one.
  const role = findRole(keys.slice(0, 2).reverse().join("")) ?? findRole(keys[0] ?? "");
  if (role || row.amounts.length > 1) return role;
  const [above, below] = [rows[row.index - 1], rows[row.index + 1]];
  if (!keys.length && isDisplacedCaption(below, cell)) return findRole(below.key);
  if (!above || above.amounts.length) return undefined;
  const roleAbove = findRole((listCellsAbove(rows, row, cell, 1)[0] ?? above).key);
  // Over a row with words, "Total" or "Amount" is the heading of a table's column.
  return !keys.length || ["due", "finalTotal"].includes(roleAbove) ? roleAbove : undefined;
};

/** The last row of a tax table has one caption for its net amount, its tax and maybe their sum. */
const spreadTotalRole = (amounts) => {
  const [net, tax, ...others] = amounts;
  if (net?.role !== "total" || !tax || tax.role || tax.cents === net.cents) return amounts;
  // Some tables have no column for the net amount.
  if (tax.cents > net.cents)
    return others.length
      ? amounts
      : [
          { ...net, role: "tax" },
          { ...tax, role: "total" },
        ];
  const gross = others.map((amount) => ({ ...amount, role: amount.role ?? "total" }));
  return [{ ...net, role: "subtotal" }, { ...tax, role: "tax" }, ...gross];
};

/** Returns every amount of `rows`, with its `row` and, if its caption gives one, its `role`. */
export const listCaptionedAmounts = (rows) => {
  const listRowAmounts = (row) =>
    row.cells.flatMap((cell) =>
      cell.amounts.map((amount) => ({
        ...amount,
        row,
        role: findAmountRole(rows, row, cell, amount),
      })),
    );
  return rows.flatMap((row) => spreadTotalRole(listRowAmounts(row)));
};

const listCents = (amounts, ...roles) =>
  amounts
    .filter(({ role }) => roles.includes(role))
    .map(({ cents }) => cents)
    .slice(-10);

/** Returns what the paper's tax may be in cents: each amount of tax, and their sum. */
export const listTaxSums = (amounts) => {
  const taxes = listCents(amounts, "tax");
  return [...taxes, taxes.reduce((sum, cents) => sum + cents, 0)].filter(Boolean);
};

/** Returns a function that scores how well an amount in cents agrees with the paper's other sums. */
const createSumChecker = (amounts) => {
  const tendered = listCents(amounts, "cash", "paid");
  const changes = listCents(amounts, "change");
  const taxSums = listTaxSums(amounts);
  const nets = listCents(amounts, "subtotal", "total", "finalTotal");
  const payments = listCents(amounts, "card", "paid", "due");
  const roundings = listCents(amounts, "rounding").filter(Boolean);
  return (cents) =>
    5 * nets.some((net) => roundings.includes(Math.abs(cents - net)) && isRound(cents)) +
    8 * tendered.some((given) => changes.includes(given - cents)) +
    3 * nets.some((net) => taxSums.includes(cents - net)) +
    2 * payments.includes(cents);
};

const isRoundedTotal = (amounts, { cents, row }) =>
  isRound(cents) &&
  amounts.some(
    (other) =>
      ROLE_SCORES[other.role] >= ROLE_SCORES.total &&
      other.row.index < row.index &&
      other.cents !== cents &&
      Math.abs(other.cents - cents) < MAX_ROUNDING_CENTS,
  );

/** True for the total of one section. A far smaller amount after it is only the tax that it includes. */
const isSuperseded = (amounts, { cents, row, role }) =>
  role === "finalTotal" &&
  amounts.some(
    (other) =>
      other.role === role &&
      other.row.index > row.index &&
      other.cents !== cents &&
      other.cents > cents / 2,
  );

/** Returns the values among captioned `amounts` that may be the paper's total, best first. */
export const rankTotals = (amounts) => {
  const checkSums = createSumChecker(amounts);
  const positive = amounts
    .filter(({ cents, isNegative }) => cents > 0 && !isNegative)
    .slice(-MAX_AMOUNTS);
  const captioned = positive.filter(({ role }) => role in ROLE_SCORES);
  const largestCents = Math.max(1, ...listCents(positive, ...SUM_ROLES));
  const amountsByCents = groupBy(positive, ({ cents }) => cents);
  const scoreAmount = (amount) => {
    const { cents, role } = amount;
    const repeatCount = amountsByCents.get(cents).length - 1;
    return (
      (ROLE_SCORES[role] ?? 0) +
      checkSums(cents) +
      0.5 * Math.min(repeatCount, 3) +
      7 * isRoundedTotal(captioned, amount) -
      4 * isSuperseded(captioned, amount) +
      5 * Math.min(cents / largestCents, 1)
    );
  };
  // A card payment's receipt may show nothing but its amount.
  const isOnlyAmount = ({ role }) => !role && amountsByCents.size === 1;
  const candidates = positive.filter(
    (amount) => amount.role in ROLE_SCORES || checkSums(amount.cents) || isOnlyAmount(amount),
  );
  return rankValues(candidates.map((one) => ({ value: one.value, score: scoreAmount(one) })));
};
