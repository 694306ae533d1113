import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { everythingSyncedTo, tenantOf } from "../support/rental.js";
import { useServer } from "../support/server.js";
import {
  consentToAll,
  listDeclaredFields,
  listDeclaredPaths,
  listDeclaredRows,
  pickFields,
} from "./declarations.js";
import { createFilledHome, listRows } from "./filledRecords.js";
import { isGeneratedText, listStrings } from "./generateValues.js";

const server = useServer();

/** True for the generated texts, amounts and dates, each of which only one field has. */
const isSearchable = (value) => isGeneratedText(value) || /^(7\d\d\.\d\d|2020-[\d-]+)$/.test(value);

/** Returns each "table.field" of `records` that has a value, among those that pass `filter`, in `text`. */
const findPathsIn = (text, records, filter = isSearchable) => {
  const isFound = (value) => filter(value) && text.includes(value);
  // `consents` repeat the texts that they are about.
  const paths = listRows(records).flatMap(({ table, row: { consents, ...row } }) =>
    Object.keys(row)
      .filter((name) => listStrings(row[name]).some(isFound))
      .map((name) => `${table}.${name}`),
  );
  return unique(paths).sort();
};

const needsConsent = (path) => {
  const [table, name] = path.split(".");
  return ENTITIES[table].disclosureFields.includes(name);
};

const createHome = async () => {
  const owner = await server.signIn();
  const records = await createFilledHome(server, owner);
  const itemIds = records.items.filter(({ deletedAt }) => !deletedAt).map(({ id }) => id);
  return { owner, records, itemIds, propertyId: records.properties[0].id };
};

const admitMember = async ({ owner, records, propertyId }, role) => {
  const member = await server.signIn();
  const place =
    role === "tenant"
      ? { ...tenantOf(records.units[0]), tenancyId: records.tenancies[0].id }
      : { scopeType: "property", scopeId: propertyId, role };
  await owner.admit(member, { ...place, disclosures: [] });
  return member;
};

const readLink = async ({ owner, itemIds }, disclosures) => {
  const { pathname } = new URL((await owner.create("/share-links", { itemIds, disclosures })).url);
  const readAs = async (type) =>
    (await server.anonymous.get(pathname).accept(type).expect(200)).text;
  return (await readAs("json")) + (await readAs("html"));
};

const readHandbook = async ({ owner, propertyId }, disclosures, costs = false) => {
  await owner.create(`/properties/${propertyId}/handbook?costs=${costs}`, { disclosures });
  return server.parts.printer.pages.at(-1);
};

const readBoughtHome = async ({ owner, propertyId, itemIds }, disclosures) => {
  const buyer = await server.signIn();
  const { id } = await owner.create("/handovers", {
    propertyId,
    itemIds,
    buyerEmail: buyer.user.email,
    disclosures,
  });
  const preview = await buyer.read(`/handovers/${id}/preview`);
  await buyer.create(`/handovers/${id}/accept`);
  return JSON.stringify(preview) + (await everythingSyncedTo(buyer));
};

describe.each(["tenant", "maintainer"])("a %s who may read every text", (role) => {
  let records;
  let member;

  beforeAll(async () => {
    const home = await createHome();
    member = await admitMember(home, role);
    // A new tenant becomes a keeper of the signed inspection.
    const inspections = await server.rows("inspections", { propertyId: home.propertyId });
    records = { ...home.records, inspections };
    await home.owner.create(`/properties/${home.propertyId}/disclosures`, {
      disclosures: consentToAll(records, role),
    });
  });

  const sortById = (rows = []) => sortedBy(rows, ({ id }) => id);

  const buildExpectedRows = (table) => {
    // A tenancy is the addressee of the mails about its problems.
    const reader = role === "tenant" && table === "mails" ? "addressee" : role;
    const names = ["id", "scope", ...listDeclaredFields(table, reader)];
    // The second tenancy has ended, and was another tenant's.
    const rows = listDeclaredRows(records, table, reader).filter(
      (row) => row !== records.tenancies[1],
    );
    return sortById(rows.map((row) => pickFields(row, names)));
  };

  test("syncs exactly the declared rows and fields", async () => {
    const { feeds } = await member.create("/sync");
    const { rows } = feeds[Object.keys(feeds).find((name) => /^(tenancy|maintainer):/.test(name))];
    for (const table of listTables()) {
      expect({ [table]: sortById(rows[table]) }).toEqual({ [table]: buildExpectedRows(table) });
    }
  });

  test("lists exactly the declared rows and fields over REST", async () => {
    for (const table of Object.keys(records)) {
      const { body } = await member.get(`/${table.replace(/[A-Z]/g, "-$&").toLowerCase()}`);
      const rows = body.rows?.filter(({ id }) => records[table].some((row) => row.id === id));
      expect({ [table]: sortById(rows) }).toEqual({ [table]: buildExpectedRows(table) });
    }
  });

  test("downloads exactly the files of those fields", async () => {
    const expectedKeys = listTables().flatMap((table) =>
      buildExpectedRows(table).flatMap((row) => listFiles(table, row)),
    );
    const openedKeys = [];
    for (const key of listRows(records).flatMap(({ table, row }) => listFiles(table, row))) {
      if ((await member.get(`/media/${key}`)).ok) openedKeys.push(key);
    }
    expect(openedKeys.sort()).toEqual(expectedKeys.sort());
  });
});

describe.each([
  ["a link", "link", [], (home) => readLink(home, consentToAll(home.records))],
  ["a handbook", "handbook", [], (home) => readHandbook(home, consentToAll(home.records))],
  ["a handbook with costs", "handbook", ["costs"], (home) => readHandbook(home, [], true)],
])("%s that may show every text", (_, destination, extras, read) => {
  const declaredPaths = listDeclaredPaths(destination, extras);
  let records;
  let page;

  beforeAll(async () => {
    const home = await createHome();
    records = home.records;
    page = await read(home);
  });

  test("shows no text, amount or date of an undeclared field", () => {
    expect(findPathsIn(page, records).filter((path) => !declaredPaths.includes(path))).toEqual([]);
  });

  test("shows every declared text", () => {
    const textPaths = findPathsIn(JSON.stringify(records), records, isGeneratedText);
    expect(findPathsIn(page, records, isGeneratedText)).toEqual(
      textPaths.filter((path) => declaredPaths.includes(path)),
    );
  });
});

test.each([
  ["a tenant", async (home) => everythingSyncedTo(await admitMember(home, "tenant"))],
  ["a maintainer", async (home) => everythingSyncedTo(await admitMember(home, "maintainer"))],
  ["a link", (home) => readLink(home, [])],
  ["a handbook", (home) => readHandbook(home, [])],
  ["a buyer", (home) => readBoughtHome(home, [])],
])("without consent, %s gets the facts and no typed text", async (_, read) => {
  const home = await createHome();
  const foundPaths = findPathsIn(await read(home), home.records);
  expect(foundPaths).toContain("items.model");
  expect(foundPaths.filter(needsConsent)).toEqual([]);
});
