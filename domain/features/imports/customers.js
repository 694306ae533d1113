import { ENTITIES } from "../../schema/registry.js";
import { squash } from "../search/search.js";
import { anyText, checked, codeBy, fitted, lineOf } from "./cells.js";

const ADDRESS_FIELDS = ["address", "addressMore", "city", "region", "postcode", "country"];

/** What other apps and people call each column, the most telling first. */
const TITLES = {
  name: `customer name, client name, name, full name, display name, customer, client, contact name,
    contact, kunde, kundenname, nom complet, nom, cliente, nombre, اسم العميل, الاسم, العميل`,
  firstName: "first name, given name, first, vorname, prénom, الاسم الأول",
  lastName: `last name, family name, surname, last, nachname, nom de famille, apellido, apellidos,
    اسم العائلة`,
  companyName: `company name, company, business name, organization, organisation, firma, société,
    entreprise, empresa, الشركة`,
  email: `email, email address, main email, primary email, e-mail 1 - value, mail, e-mail-adresse,
    courriel, correo, correo electrónico, البريد الإلكتروني`,
  phone: `phone, phone number, phone numbers, main phone, telephone, tel, phone 1 - value, mobile,
    mobile phone, mobile number, cell, cell phone, home phone, work phone, telefon, telefonnummer,
    teléfono, الهاتف, رقم الهاتف, الجوال`,
  address: `service address, site address, property address, service street 1, address,
    street address, address 1, address line 1, street, street 1, billing address, adresse,
    anschrift, straße, rue, dirección, calle, العنوان`,
  addressMore: "service street 2, address 2, address line 2, street 2, apartment, apt, suite, unit",
  city: "service city, city, town, ort, stadt, ville, ciudad, المدينة",
  region: "service state, state, province, state/province, region, county, provincia, المنطقة",
  postcode: `service zip code, zip, zip code, postcode, postal code, plz, postleitzahl,
    code postal, código postal, الرمز البريدي`,
  country: "service country, country, land, pays, país, الدولة",
};

const email = (cell) =>
  checked(
    ENTITIES.customers.inputSchema.shape.email,
    lineOf(cell).replace(/^mailto:|^[^<@]*<|>$/gi, ""),
  );

const sitesOf = (row) => {
  const street = row.join(["address", "addressMore"], ", ");
  const { city, country } = row.values;
  const lines = [street, city, row.join(["region", "postcode"], " "), country].filter(Boolean);
  const { value: address, error } = checked(
    ENTITIES.properties.inputSchema.shape.address,
    lines.join(", "),
  );
  if (error) {
    row.flag("address", error, "noted");
    row.note(...ADDRESS_FIELDS);
  }
  return address
    ? [{ name: fitted(ENTITIES.properties.inputSchema.shape.name, lines[0]).value, address }]
    : [];
};

const nameOf = (row) => {
  const { name = "", companyName } = row.values;
  // Beside a column of first names or last names, "Name" holds the other half or the whole.
  const isLacking = (field) => field === "name" || !` ${name} `.includes(` ${row.values[field]} `);
  const fields = ["firstName", "name", "lastName"].filter(isLacking);
  const isComplete = name && row.values.firstName && row.values.lastName;
  const whole = (isComplete ? name : row.join(fields, " ")) || companyName;
  if (isComplete) row.note(...fields.filter((field) => field !== "name"));
  if (whole !== companyName) row.note("companyName");
  return (
    whole && row.fit(ENTITIES.customers.inputSchema.shape.name, whole, [...fields, "companyName"])
  );
};

const toRecord = (row) => {
  const { email = null, phone = null } = row.values;
  const name = nameOf(row);
  return name ? { name, email, phone, properties: sitesOf(row) } : null;
};

/** An e-mail address or a phone number identifies a customer whatever their sites are. */
const listLikenesses = ({ name, email, phone, properties }) => {
  const addresses = properties.map(({ address }) => address);
  // This goes last, because the ids of earlier imports derive from the first likeness.
  if (email || phone || !addresses.length) addresses.push(null);
  return addresses.map((address) => ({ name, email, phone, address }));
};

export const customers = {
  table: "customers",
  place: { table: "businesses", field: "businessId" },
  commands: { add: "addCustomer", edit: "editCustomer" },
  part: {
    table: "properties",
    field: "customerId",
    add: "addProperty",
    keyOf: ({ name, address }) => squash(address ?? name),
  },
  titles: TITLES,
  lesserNames: "owner, account",
  readers: {
    name: anyText,
    firstName: anyText,
    lastName: anyText,
    companyName: anyText,
    email,
    phone: codeBy(ENTITIES.customers.inputSchema.shape.phone),
    ...Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, anyText])),
  },
  toRecord,
  sameKey: ({ name, email, phone }) => (email || phone ? [name, email, phone].join("\n") : null),
  likenesses: listLikenesses,
};
