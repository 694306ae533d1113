import { createKeyPattern, toKey } from "./rows.js";

const MAX_NAME_LENGTH = 80;
const MAX_NAME_WORDS = 10;

/** A company's legal form. The longer ones are found even where OCR dropped the spaces. */
const LEGAL_FORM =
  /(?:sdn\.? ?bhd|berhad|(?:pt[ey]|pvt)\.? ?ltd|gmbh(?: & co\.? kg)?|l\.?l\.?c|ltd|\b(?:bhd|s\/b|inc(?!\.? (?:gst|vat|tax))|corp|corporation|limited(?! \p{L})|llp|plc|plt|ohg|sarl|sas|srl|[bn]\.v|s\.[al]|bv|ag)|(?<= )co\.(?! ?(?:no|reg)))(?!\p{L})\.?/giu;

export const TRADE_WORD = createKeyPattern(`enterprise, trading, company, store, shop, mart, market,
  hardware, supply, supplies, appliance, electric, electronic, plumbing, heating, cooling, hvac,
  roofing, gutter, chimney, services, repair, sons, brothers, furniture, centre, center, lumber, wholesale,
  pharmacy, restaurant, restoran, cafe, bakery, stationer, haustechnik, elektro, sanitar, plomberie`);

const NOT_A_NAME = createKeyPattern(`invoice, receipt, ^bill, bill$, cashsale, estimate, ^quot,
  statement, proposal, order$, ^order, orderdetail, ordersummary, confirmation, rechnung, quittung,
  kassenbon, factur, factuur, ^ticket, thank, welcome, copy$, duplicat, original$, ^page, ^date,
  date$, datum, ^tel$, ^telno, ^(?:tele)?phone, ^fax, ^email, ^gst, ^vat, ^tax, regno, ^cono,
  ^companyno, ^coreg, cashier, total, ^description, ^qty, ^quantity, ^amount, ^paid$, ^items?$,
  ^price$, ^customer, ^table, ^guestcheck, ^balance, ^due, ^terms, ^licen, returnable, refund,
  please, ^payment, ^shipp, ^account(?:no|number|name)?$, number$, address, ^adresse, details$,
  information$, summary$, ^status, ^salesrep, ^salesperson, ^(?:your|company)?logo, ^poweredby,
  ^signin$, ^gmail, ^outlook$, ^messages?$, ^unitedstates, ^unitedkingdom$, ^usa$, ^canada$, ^australia$, ^deutschland$`);

const STREET = String.raw`^(?:no|lot|unit|suite|level)\b[ .:]*\w?-?\d|^\d+[a-z]?[ ,-].*\b(?:st|street|rd|road|ave|avenue|blvd|boulevard|dr|drive|ln|lane|way|hwy|highway|pkwy|parkway|ct|court|pl|place|circle|crescent|terrace|close|rue|floor)\b|jalan|\bjln|\bp\.? ?o\.? ?box|stra(?:ß|ss)e|str\. ?\d|^calle\b`;

/** Five digits, or a British, Canadian, Dutch or Australian code. */
const POSTCODE = String.raw`(?<![\d(#-])\d{5}(?:-\d{4})?(?![\d)-])|\b[A-Z]{1,2}\d\d? \d[A-Z]{2}\b|\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b|^\d{4} [A-Z]{2} |\b(?:NSW|VIC|QLD|TAS|ACT|[SW]A),? \d{4}\b`;

export const ADDRESS = new RegExp(`${STREET}|${POSTCODE}`, "i");

export const CONTACT = /@|www\.|https?:|\d{3}[ ).-]+\d{3,4}[ .-]?\d{3,4}/i;

const REGISTRATION = /[(<[][^()]*\d{4}.*$|(?:store ?)?# ?\d+$|\b[A-Z]{0,3}\d{6,}-?\w?\)?$/i;

/** What follows a name on its line: an e-mail address, a remark in brackets, or a next part. */
const AFTER_NAME = / ?<\S+@| \(\p{Ll}| [|·•●–-] /u;

/** Malaysia's "SDN BHD" is no word, so OCR often gets a letter of it wrong. */
const MISREAD_LEGAL_FORM = /(?!sdn\.? bhd)[s5] ?[do0i]i? ?[nhm][., ]*[b8er] ?[hmn-] ?[do0]\b/i;

const mendLetters = (text) =>
  text
    .replace(MISREAD_LEGAL_FORM, "SDN BHD")
    .replace(/(?<=\p{L})0(?!\d)|(?<!\d)0(?=\p{L})/gu, "O")
    .replace(/(?<=\p{Lu})[1l](?=\p{Lu})|\b1(?=\p{Lu}{3})|(?<=\p{Lu}\.)1(?=\.\p{Lu})/gu, "I")
    .replace(/(?<=\p{Ll})[1I](?=\p{Ll}\b)/gu, "l");

/** Cuts off what follows a name: a registration number, a branch's number or an address. */
export const cleanName = (text) => {
  const [first] = text.split(AFTER_NAME);
  const name = mendLetters(first.replace(REGISTRATION, ""));
  const legalForm = [...name.matchAll(LEGAL_FORM)].at(-1);
  return name
    .slice(0, legalForm && legalForm.index + legalForm[0].length)
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}.)]+$/gu, "");
};

export const hasLegalForm = (text) => text.search(LEGAL_FORM) >= 0;

export const isPlausibleName = (name) => {
  const key = toKey(name.replace(LEGAL_FORM, ""));
  return (
    key.length >= (hasLegalForm(name) ? 1 : 2) &&
    toKey(name).length > 2 * name.replace(/\D/g, "").length &&
    name.length <= MAX_NAME_LENGTH &&
    name.split(" ").length <= MAX_NAME_WORDS &&
    !name.includes(":") &&
    !CONTACT.test(name) &&
    (hasLegalForm(name) || !(NOT_A_NAME.test(key) || ADDRESS.test(name)))
  );
};

/** True if `text` is the second line of a name, such as "& SONS LTD" or "PLUMBING". */
export const continuesName = (firstLine = "", text = "") => {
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

/** A name capitalizes its words, apart from short ones such as "of" and "and". */
export const isSentence = (name) => name.match(/(?<= )\p{Ll}\p{L}{3}/gu)?.length > 1;
