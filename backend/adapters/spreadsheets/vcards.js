import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_ROWS } from "@tendbook/domain/features/imports/limits.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import iconv from "iconv-lite";
import libqp from "libqp";
import VCard from "vcf";
import { tabulate } from "./tabulate.js";

const CARD_START = /(?<=^|END:VCARD)(?=BEGIN:VCARD)/im;
/** Version 2.1 continues a quoted-printable value after "=", with no indent. */
const SOFT_WRAPPED_VALUE = /^[^:\n]{0,200}QUOTED-PRINTABLE[^:\n]{0,200}:(?:.*=\n)+/gim;

const ADDRESS_PARTS = ["Street 3", "Street 2", "Street 1", "City", "Region", "Postcode", "Country"];
const NOTED_PROPERTIES = {
  nickname: "Nickname",
  title: "Position",
  role: "Role",
  url: "Website",
  bday: "Birthday",
  categories: "Groups",
  note: "Notes",
};

export const isVCardText = (text) => /^\s*BEGIN:VCARD/i.test(text);

const parseCard = (text, index) => {
  // The library requires a version, which hand-made cards leave out.
  const card = /^VERSION:/im.test(text) ? text : text.replace("\n", "\nVERSION:3.0\n");
  try {
    return new VCard().parse(card.trim().replace(/\n+/g, VCard.EOL));
  } catch {
    throw invalid(`import_damaged_card:${index + 1}`);
  }
};

const hasType = (property, name) =>
  [property.type, property.encoding].flat().some((type) => type?.toLowerCase() === name);

const decodeValue = (property) => {
  const value = property.valueOf() ?? "";
  if (!hasType(property, "quoted-printable")) return value;
  const charset = iconv.encodingExists(property.charset) ? property.charset : "UTF-8";
  return iconv.decode(libqp.decode(value), charset);
};

/** Returns the components of a property's value, which are separated by ";". */
const splitValue = (property) =>
  decodeValue(property)
    .split(/(?<!\\);/)
    .map((part) => part.replace(/\\(.)/g, (_, escaped) => (/n/i.test(escaped) ? "\n" : escaped)));

const getText = (property) => splitValue(property).join(";");

/** Returns the card's properties of one `name`, the preferred first. */
const listProperties = (card, name) =>
  sortedBy([card.get(name) ?? []].flat(), (one) => !hasType(one, "pref") && one.pref !== "1");

const numberValues = (title, values) =>
  values.map((value, index) => [`${title} ${index + 1}`, value]);

const toRecord = (card) => {
  const listTexts = (name) => listProperties(card, name).map(getText);
  const [[last, first, middle] = []] = listProperties(card, "n").map(splitValue);
  const [company = []] = listProperties(card, "org").map(splitValue);
  const listNumbers = (isFax) =>
    listProperties(card, "tel")
      .filter((phone) => hasType(phone, "fax") === isFax)
      .map((phone) => getText(phone).replace(/^tel:/, ""));
  const addressCells = listProperties(card, "adr").flatMap((address, index) => {
    const values = splitValue(address);
    return ADDRESS_PARTS.map((part, at) => [`Address ${index + 1} ${part}`, values[at]]);
  });
  return Object.fromEntries([
    ["Name", listTexts("fn")[0] || [first, middle, last].filter(Boolean).join(" ")],
    ["Company", company.filter(Boolean).join(", ")],
    ...numberValues("Email", listTexts("email")),
    ...numberValues("Phone", listNumbers(false)),
    ...numberValues("Fax", listNumbers(true)),
    ...(addressCells.length ? addressCells : numberValues("Full address", listTexts("label"))),
    ...Object.entries(NOTED_PROPERTIES).map(([name, title]) => [title, listTexts(name).join("\n")]),
  ]);
};

/** The `rows` of a file of vCards, one for each card. */
export const readVCards = (text) => {
  const unwrapped = text.replace(SOFT_WRAPPED_VALUE, (lines) => lines.replaceAll("=\n", ""));
  const cards = unwrapped.trim().split(CARD_START);
  if (cards.length > MAX_ROWS) throw invalid(`import_too_many_rows:${MAX_ROWS}`);
  return tabulate(cards.map(parseCard).map(toRecord));
};
