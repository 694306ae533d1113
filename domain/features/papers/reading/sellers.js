import { createKeyPattern, isInSameColumn, listCellsAbove, rankValues, toKey } from "./rows.js";

const HEADER_ROWS = 12;
const MAX_NAME_LENGTH = 80;
const MAX_NAME_WORDS = 10;
const MIN_SCORE = 2.5;

/** A company's legal form. The longer ones are found even where OCR dropped the spaces. */
const LEGAL_FORM =
  /(?:sdn\.? ?bhd|berhad|(?:pt[ey]|pvt)\.? ?ltd|gmbh(?: & co\.? kg)?|l\.?l\.?c|ltd|\b(?:bhd|s\/b|inc|corp|corporation|limited(?! \p{L})|llp|plc|plt|ohg|sarl|sas|srl|[bn]\.v|s\.[al]|bv|ag)|(?<= )co\.(?! ?(?:no|reg)))(?!\p{L})\.?/giu;

const TRADE_WORD = createKeyPattern(`enterprise, trading, company, store, shop, mart, market,
  hardware, supply, supplies, appliance, electric, electronic, plumbing, heating, cooling, hvac,
  roofing, gutter, chimney, services, repair, sons, brothers, furniture, centre, center, lumber, wholesale,
  pharmacy, restaurant, restoran, cafe, bakery, stationer, haustechnik, elektro, sanitar, plomberie`);

const NOT_A_NAME = createKeyPattern(`invoice, receipt, ^bill, cashbill, cashsale, estimate, ^quot,
  statement, workorder, ^order, rechnung, quittung, kassenbon, factur, factuur, ^ticket, thank,
  welcome, copy$, duplicate, original$, ^page, ^date, ^datum, ^tel$, ^telno, ^phone, ^fax, ^gst, ^vat,
  ^tax, regno, ^cono, ^companyno, ^coreg, cashier, total, ^description, ^qty, ^amount, ^paid$,
  ^customer, ^table, ^guestcheck, ^from$, ^balance, ^due, ^terms, ^licen, returnable, refund,
  please`);

const ADDRESS =
  /^(?:no|lot|unit|suite|level)\b[ .:]*\w?-?\d|^\d+[a-z]?[ ,-].*\b(?:st|street|rd|road|ave|avenue|blvd|dr|drive|ln|lane|way|hwy|pkwy|rue|floor)\b|jalan|\bjln|\bp\.? ?o\.? box|stra(?:ß|ss)e|str\. ?\d|^calle\b|(?<![\d(#-])\d{5}(?![\d)-])|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b/i;

const CONTACT = /@|www\.|https?:|\d{3}[ ).-]+\d{3,4}[ .-]?\d{3,4}/i;

const BUYER_CAPTION =
  createKeyPattern(`^bill(?:ed)?to(?!tal), ^ship(?:ped)?to, ^soldto, ^invoiceto(?!tal), ^to$,
  ^deliver(?:y|to), ^customer(?:name)?$, ^client, ^jobsite, ^serviceaddress, ^preparedfor,
  ^(?:billing|shipping|invoice|rechnungs|liefer|factuur|aflever)add?res, ^recipient, ^kunde$`);

const SELLER_CAPTION =
  /^(?:sold by|seller|from|vendor|supplier|dealer|verkauft von|vendu par|vendido por)\b ?(?::|$)/i;

const NAMING_PHRASE =
  /(?:(?:shopping|dining) ?(?:at|with)|for ?choosing|welcome ?to|payable ?to:?|sold ?by:?) ?(?!us\b)([^!,|·•]{3,50}?)(?:[!,|·•]|\.? ?$|\. )/i;

const REGISTRATION = /[(<[][^()]*\d{4}.*$|(?:store ?)?# ?\d+$|\b[A-Z]{0,3}\d{6,}-?\w?\)?$/i;

const DOMAIN = /(?:@|www\.|\b)([a-z\d-]{4,})\.(?:com|net|org|biz|co|de|fr|es|nl|ca|example)\b/gi;

/** Malaysia's "SDN BHD" is no word, so OCR often gets a letter of it wrong. */
const MISREAD_LEGAL_FORM = /(?!sdn\.? bhd)[s5] ?[do0i]i? ?[nhm][., ]*[b8er] ?[hmn-] ?[do0]\b/i;

const mendLetters = (text) =>
  text
    .replace(MISREAD_LEGAL_FORM, "SDN BHD")
    .replace(/(?<=\p{L})0(?!\d)|(?<!\d)0(?=\p{L})/gu, "O")
    .replace(/(?<=\p{Lu})[1l](?=\p{Lu})|\b1(?=\p{Lu}{3})|(?<=\p{Lu}\.)1(?=\.\p{Lu})/gu, "I")
    .replace(/(?<=\p{Ll})[1I](?=\p{Ll}\b)/gu, "l");

/** Cuts off what follows a name: a registration number, a branch's number or an address. */
const cleanName = (text) => {
  const [first] = text.replace(SELLER_CAPTION, "").split(/ [|·•–-] /);
  const name = mendLetters(first.replace(REGISTRATION, ""));
  const legalForm = [...name.matchAll(LEGAL_FORM)].at(-1);
  return name
    .slice(0, legalForm && legalForm.index + legalForm[0].length)
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}.)]+$/gu, "");
};

const hasLegalForm = (text) => text.search(LEGAL_FORM) >= 0;

const isPlausibleName = (name) => {
  const key = toKey(name.replace(LEGAL_FORM, ""));
  return (
    key.length >= 2 &&
    toKey(name).length > 2 * name.replace(/\D/g, "").length &&
    name.length <= MAX_NAME_LENGTH &&
    name.split(" ").length <= MAX_NAME_WORDS &&
    !name.includes(":") &&
    !CONTACT.test(name) &&
    !BUYER_CAPTION.test(key) &&
    (hasLegalForm(name) || !(NOT_A_NAME.test(key) || ADDRESS.test(name)))
  );
};

/** True if `text` is the second line of a name, such as "& SONS LTD" or "PLUMBING". */
const continuesName = (firstLine = "", text = "") => {
  const name = cleanName(text);
  const rest = toKey(name.replace(LEGAL_FORM, "")).replace(new RegExp(TRADE_WORD, "g"), "");
  const isGeneric = rest.length <= 1 || (hasLegalForm(name) && /^(?:\(|co\b)/i.test(text));
  return (
    toKey(name).length > 2 &&
    !text.includes(":") &&
    (isGeneric || firstLine.endsWith("&") || text.startsWith("&")) &&
    isPlausibleName(firstLine)
  );
};

const getMedianHeight = (rows) => {
  const heights = rows.flatMap(({ cells }) => cells.map(({ box }) => box.height));
  return heights.sort((a, b) => a - b)[heights.length >> 1];
};

const listCellsBelow = (rows, row, cell, count) =>
  rows
    .slice(row.index + 1, row.index + 1 + count)
    .flatMap(({ cells }) => cells.filter((other) => isInSameColumn(cell, other)));

const isOverAddress = (rows, row, cell) =>
  listCellsBelow(rows, row, cell, 4).some(({ text }) => ADDRESS.test(text) || CONTACT.test(text));

const hasSellerCaption = (...cells) => cells.some((cell) => cell && SELLER_CAPTION.test(cell.text));

/** Scores what stands around a cell, and where it stands. */
const scorePlacement = ({ rows, medianHeight }, row, cell) => {
  const cellsAbove = listCellsAbove(rows, row, cell, 2);
  return (
    4 * Math.max(0, 1 - row.index / HEADER_ROWS) +
    2 * Math.min(Math.max(cell.box.height / medianHeight - 1, 0), 1) +
    2 * isOverAddress(rows, row, cell) +
    7 * hasSellerCaption(cell, cellsAbove[0]) -
    12 * cellsAbove.some(({ key }) => BUYER_CAPTION.test(key)) -
    15 * Math.max(0, 0.9 - cell.confidence)
  );
};

const scoreName = ({ domains }, name) => {
  const key = toKey(name);
  const isInDomain = (domain) => key.includes(domain) || (key.length > 3 && domain.includes(key));
  return (
    5 * hasLegalForm(name) +
    TRADE_WORD.test(key) +
    3 * domains.some(isInDomain) -
    3 * (key.length < 4) -
    3 * !/^[\p{Lu}\p{Lo}\d]/u.test(name)
  );
};

/** Returns the names of who may have issued the paper, best first. */
export const rankSellers = (rows) => {
  const domains = rows.flatMap(({ text }) => [...text.matchAll(DOMAIN)].map(([, d]) => toKey(d)));
  const paper = { rows, domains: domains.filter(Boolean), medianHeight: getMedianHeight(rows) };

  const listCandidates = (row, cell) => {
    const [, named] = NAMING_PHRASE.exec(cell.text) ?? [];
    if (named) return { value: cleanName(named), score: 5 };
    const [above] = listCellsAbove(rows, row, cell, 1);
    const [below] = listCellsBelow(rows, row, cell, 1);
    const text = continuesName(cell.text, below?.text) ? `${cell.text} ${below.text}` : cell.text;
    const isCandidate =
      row.index < HEADER_ROWS || hasSellerCaption(cell, above) || hasLegalForm(text);
    if (!isCandidate || continuesName(above?.text, cell.text)) return [];
    const score = scorePlacement(paper, row, cell) - 5 * (row.amounts.length > 0);
    return { value: cleanName(text), score };
  };

  return rankValues(
    rows
      .flatMap((row) => row.cells.flatMap((cell) => listCandidates(row, cell)))
      .filter(({ value }) => isPlausibleName(value))
      .map(({ value, score }) => ({ value, score: score + scoreName(paper, value) }))
      .filter(({ score }) => score >= MIN_SCORE),
  );
};
