import { ADDRESS, CONTACT, isPlausibleName } from "./names.js";
import { createKeyPattern, listCellsBelow, toKey } from "./rows.js";

// A caption such as "Bill to" or "From" heads the block of one party: its name, address and contacts.

const MAX_BLOCK_ROWS = 6;

const CAPTIONS = {
  buyer:
    createKeyPattern(`^(?:bill|billed|billing|ship|shipped|shipping|sold|invoice|invoiced|issued|
    deliver|delivered|submitted)to(?!tal), ^to$, ^delivery, ^buyer, ^purchaser,
    ^(?:customer|client|guest|account)(?:name|details|info|information)?$, ^acct?name$, ^jobsite, ^preparedfor,
    ^servicelocation, ^recipient, ^receivedfrom$, ^kunde$, ^kaufer, ^factur[eo]a$,
    ^(?:bill|billing|shipping|invoice|service|customer|property|job|rechnungs|liefer|factuur|aflever)add?res`),
  seller: createKeyPattern(`^(?:invoice|bill|billed|receipt|sent)?from$, ^(?:sold|billed|issued)by$,
    ^(?:seller|vendor|supplier|dealer|merchant|contractor)(?:name|details|info|information)?$,
    ^(?:remit|remitpayment|pay|payable)to$, ^serviceprovider$, ^verkaufer$, ^verkauftvon$,
    ^vendupar$, ^vendidopor$`),
};

/** A caption ends at its colon. These need none. */
const CAPTION_END = /:|(?<=^(?:(?:sold|issued) by|acc(?:ount|t?\.)? name)) (?!:)/i;

/** Splits a cell such as "Vendor: Acme" into its caption's `key` and `party`, and its own `value`. */
const parseCaption = ({ text }) => {
  const [caption] = text.split(CAPTION_END);
  const key = toKey(caption);
  const party = Object.keys(CAPTIONS).find((name) => CAPTIONS[name].test(key));
  return party && { key, party, value: text.slice(caption.length + 1).trim() };
};

/** On a payment slip and among bank details, "To" and "Account name" are whom to pay. */
const PAYEE_CAPTION = createKeyPattern("^to$, ^acc(?:ount|t)?name$");
const PAYMENT_HEADING = createKeyPattern(
  "paymentadvice, remittance, howtopay, ^bank, directdeposit",
);

const namesPayee = (rows, { index }, { key }) =>
  PAYEE_CAPTION.test(key) &&
  rows
    .slice(Math.max(0, index - MAX_BLOCK_ROWS), index + 1)
    .some((row) => PAYMENT_HEADING.test(row.key));

const isLabel = ({ text }) => /^[^@]*:(?!\/)/.test(text);

/** The block ends at the next caption, or at the first line after its address that is no part of one. */
const listBlockCells = (rows, row, cell) => {
  const block = [];
  let hasAddress = false;
  for (const below of listCellsBelow(rows, row, cell, MAX_BLOCK_ROWS)) {
    const isAddress = ADDRESS.test(below.text) || CONTACT.test(below.text);
    if (parseCaption(below) || (hasAddress && !isAddress)) break;
    hasAddress ||= isAddress;
    block.push(below);
  }
  return block;
};

/** A caption's name is in its own cell, or else under it, or else to its right. */
const readBlock = (rows, row, cell, { party, value }) => {
  const below = listBlockCells(rows, row, cell);
  if (value) return { party, row, name: value, cells: [cell] };
  const right = row.cells[row.cells.indexOf(cell) + 1];
  const hasNameBelow = below[0] && !isLabel(below[0]) && isPlausibleName(below[0].text);
  const isBeside = !hasNameBelow && right && !isLabel(right) && !parseCaption(right);
  const cells = isBeside ? [right, ...listBlockCells(rows, row, right)] : below;
  return { party, row, name: cells[0]?.text ?? "", cells: [cell, ...cells] };
};

/** Returns each captioned block as `{ party, row, name, cells }`. Its first cell is the caption. */
export const listPartyBlocks = (rows) =>
  rows.flatMap((row) =>
    row.cells.flatMap((cell) => {
      const caption = parseCaption(cell);
      if (!caption) return [];
      const party = namesPayee(rows, row, caption) ? "seller" : caption.party;
      return readBlock(rows, row, cell, { ...caption, party });
    }),
  );
