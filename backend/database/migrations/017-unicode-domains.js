import { domainToASCII, domainToUnicode } from "node:url";

// An address with a Punycode domain is now read as its Unicode form, so stored ones must match.

const ADDRESS_COLUMNS = {
  users: "email",
  memberships: "inviteEmail",
  handovers: "buyerEmail",
  businesses: "email",
  customers: "email",
  deliveries: "scope",
};

const convertDomains = async (knex, pattern, convertDomain) => {
  for (const [table, column] of Object.entries(ADDRESS_COLUMNS)) {
    const addresses = await knex(table)
      .whereRaw("?? ~ ?", [column, pattern])
      .distinct()
      .pluck(column);
    for (const address of addresses) {
      const [localPart, domain] = address.split("@");
      const converted = `${localPart}@${convertDomain(domain) || domain}`;
      await knex(table).where(column, address).update(column, converted);
    }
  }
  // A later migration cannot alter a table whose foreign key checks are still deferred.
  await knex.raw("set constraints all immediate; set constraints all deferred");
};

export const up = (knex) => convertDomains(knex, "@.*xn--", domainToUnicode);

export const down = (knex) => convertDomains(knex, "[^[:ascii:]]", domainToASCII);
