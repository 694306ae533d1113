import { ENTITIES } from "../../../schema/registry.js";
import { groupBy, sortedBy } from "../../../utils/lists.js";
import { checked, fitted, textOf } from "../cells.js";

const SITE_RULES = ENTITIES.properties.inputSchema.shape;

/** In the order in which an address is written. */
export const ADDRESS_FIELDS = ["address", "addressMore", "city", "region", "postcode", "country"];

const STREET_FIELDS = ["address", "addressMore"];

const HOUSE_NUMBER = /^\d+ ?\p{L}?$/u;

/** The concepts that tell one of a customer's addresses from another. */
const QUALIFIERS = ["billing", "site", "delivery", "service", "home", "work", "company", "other"];

const ANY = `${QUALIFIERS.join(" ")} to address account vendor current`;

/** "Address company" is the name of a company, so only its cells tell it from "Company address". */
const ANY_BUT_COMPANY = ANY.replace("company ", "");

export const ADDRESS_TITLES = {
  address: `street (line number name ${ANY}), 
    address (line full place ${ANY_BUT_COMPANY}) :text|code|number,
    address (line full place ${ANY}) :address,
    billing|site to, billing|site|place (${ANY}) :address, address|street (line notes) * :text,
    * :address`,
  addressMore: `apartment (unit number ${ANY}), unit (number) !equipment,
    home number !phone|digits`,
  city: `city (name region state postcode place ${ANY}), city * :text, place :text ?`,
  region: `region|state (name id ${ANY}) :text, region|state * :text`,
  postcode: `postcode (id ${ANY}) *`,
  country: `country (name id region ${ANY}) * :text`,
};

const getQualifier = ({ concepts, unknownWords }) =>
  QUALIFIERS.find((concept) => concepts.has(concept)) ?? unknownWords.join();

/**
 * Gives each address column the `addressKey` of the address that it is part of. "Address 2" is the
 * second line of an address, unless there is also a "City 2". A city with no street of its own
 * belongs to the street before it.
 */
export const addAddressKeys = (columns) => {
  const getOwnKey = (column) => `${getQualifier(column)} ${column.numbers[0] ?? 1}`;
  const isLocality = ({ field }) => ["city", "postcode"].includes(field);
  const localityKeys = new Set(columns.filter(isLocality).map(getOwnKey));
  const getStreetKey = (column) => {
    const isOwnAddress =
      localityKeys.has(getOwnKey(column)) ||
      column.numbers.length > 1 ||
      column.concepts.has("full");
    return isOwnAddress ? getOwnKey(column) : `${getQualifier(column)} 1`;
  };
  const streets = sortedBy(
    columns.filter(({ field }) => field === "address"),
    ({ index }) => index,
  );
  const streetKeys = new Set(streets.map(getStreetKey));
  const getKey = (column) => {
    if (column.field === "address") return getStreetKey(column);
    if (!streets.length || streetKeys.has(getOwnKey(column))) return getOwnKey(column);
    return getStreetKey(streets.findLast(({ index }) => index < column.index) ?? streets[0]);
  };
  return columns.map((column) =>
    ADDRESS_FIELDS.includes(column.field) ? { ...column, addressKey: getKey(column) } : column,
  );
};

const compareParts = (a, b) =>
  ADDRESS_FIELDS.indexOf(a.field) - ADDRESS_FIELDS.indexOf(b.field) ||
  b.concepts.has("full") - a.concepts.has("full") ||
  (a.numbers.at(-1) ?? 1) - (b.numbers.at(-1) ?? 1) ||
  a.index - b.index;

/** Returns the `{ field, text, isHouseNumber }` of each part, less those that a whole first line repeats. */
const listParts = (row, columns) => {
  const [first, ...others] = columns.sort(compareParts).map(({ field, index, numbers }) => {
    const lines = textOf(row.source.cells[index]).split("\n");
    const trimmed = lines.map((line) => line.replace(/\s+/g, " ").trim().replace(/ ?,$/, ""));
    const text = trimmed.filter(Boolean).join(", ");
    return {
      field,
      text,
      isHouseNumber: field === "address" && !numbers.length && HOUSE_NUMBER.test(text),
    };
  });
  const [street, ...rest] = first.text.split(", ");
  const isRepeated = ({ text }) =>
    rest.length > 0 && (text === street || ` ${rest.join(" ")} `.includes(` ${text} `));
  return [first, ...others.filter((part) => !isRepeated(part))];
};

/** "Province Code" beside "Province" says the same again, so it goes into the notes instead. */
const dropRegionCodes = (row, columns) => {
  const isCode = ({ field, concepts }) =>
    ["region", "country"].includes(field) && concepts.has("id");
  const hasName = ({ field }) =>
    columns.some((column) => column.field === field && !isCode(column));
  const codes = columns.filter((column) => isCode(column) && hasName(column));
  row.noteColumns(codes);
  return columns.filter((column) => !codes.includes(column));
};

/** Joins the lines of a street. A house number in a column of its own stands on the first. */
const joinStreet = (parts) => {
  const lines = parts.filter(({ field }) => STREET_FIELDS.includes(field));
  const firstLineLength = lines.slice(0, 2).some(({ isHouseNumber }) => isHouseNumber) ? 2 : 1;
  const texts = lines.map(({ text }) => text);
  return [texts.slice(0, firstLineLength).join(" "), ...texts.slice(firstLineLength)].join(", ");
};

/** Returns `{ name, address }`, or null for a bare region or country, where nobody can be sent. */
const toSite = (row, columns) => {
  const parts = listParts(row, dropRegionCodes(row, columns));
  const join = (fields, separator) =>
    parts.flatMap(({ field, text }) => (fields.includes(field) ? text : [])).join(separator);
  const [street, city] = [joinStreet(parts), join(["city"], ", ")];
  const lines = [street, city, join(["region", "postcode"], " "), join(["country"], ", ")];
  const { value: address, error } = checked(SITE_RULES.address, lines.filter(Boolean).join(", "));
  if (error) row.flag(columns[0].field, error, "noted");
  if (address && (street || city)) {
    return { name: fitted(SITE_RULES.name, street || city).value, address };
  }
  row.noteColumns(columns);
  return null;
};

/** Returns the row's `sites`. Its `billing` address is a site only if the row has no other. */
export const readAddresses = (row) => {
  // An accounting program begins an address with its addressee.
  const names = [row.values.name, row.values.companyName, row.join(["firstName", "lastName"], " ")];
  const isAddressee = (column) =>
    column.field === "address" && column.concepts.has("to") && names.includes(row.getText(column));
  const parts = row.listColumns(ADDRESS_FIELDS).filter((column) => !isAddressee(column));
  const groups = groupBy(parts, ({ addressKey }) => addressKey);
  const addresses = sortedBy([...groups], ([, columns]) => columns[0].index)
    .map(([key, columns]) => ({ key, columns, site: toSite(row, columns) }))
    .filter(({ site }) => site);
  const billing = addresses.length > 1 && addresses.find(({ key }) => key.startsWith("billing"));
  const others = addresses.filter((address) => address !== billing).map(({ site }) => site);
  const sitesByAddress = new Map(others.map((site) => [site.address, site]));
  const isSeparate = billing && !sitesByAddress.has(billing.site.address);
  return {
    sites: [...sitesByAddress.values()],
    billing: isSeparate && { address: billing.site.address, columns: billing.columns },
  };
};
