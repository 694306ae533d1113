import { inspectionDigest } from "@tendbook/domain/features/rentals/inspections.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import pino from "pino";
import { createThrowawayDatabase } from "../../../test/support/database.js";
import { connect } from "../../database/connection.js";
import { migrate, migrationSource } from "../../database/migrate.js";

const RELEASED_VERSION = 11;
const [ownerId, propertyId, unitId] = [newId(), newId(), newId()];
const RECORD = { scope: `property:${propertyId}`, createdAt: "2024-01-01" };
const KITCHEN = { room: "Kitchen", rating: 5, note: null, photoKeys: [] };

const buildSignatures = (name) => ({
  landlordSig: newId(),
  tenantSig: newId(),
  tenantSigning: { name, device: "landlord" },
  lockedAt: "2026-06-01",
});

/** Three tenants in turn, none of them invited. The second has an unsigned check-out. */
const INSPECTIONS = [
  { kind: "check_in", date: "2024-01-01", ...buildSignatures("Ann") },
  { kind: "check_out", date: "2024-12-31", ...buildSignatures("Ann") },
  { kind: "check_in", date: "2025-01-01", rooms: JSON.stringify([KITCHEN]) },
  { kind: "check_out", date: "2025-12-31" },
  { kind: "check_in", date: "2026-01-01", ...buildSignatures("Cy") },
];

const insertReleasedRows = async (knex) => {
  const user = { email: "landlord@example.test", language: "en", timeZone: "UTC" };
  await knex("users").insert({ ...RECORD, ...user, id: ownerId, scope: `user:${ownerId}` });
  const building = { name: "Court", kind: "rental", rented: false, currency: "USD" };
  await knex("properties").insert({ ...RECORD, ...building, id: propertyId, ownerId });
  await knex("units").insert({ ...RECORD, id: unitId, propertyId, label: "1" });
  const names = { buildingName: "Court", unitLabel: "1", tenantNames: "[]" };
  const defaults = { ...RECORD, ...names, propertyId, unitId, rooms: "[]", keeperIds: "[]" };
  await knex("inspections").insert(
    INSPECTIONS.map((row) => ({
      ...defaults,
      ...row,
      id: newId(),
      createdAt: row.date,
      contentDigest: "",
    })),
  );
};

describe("stored inspections that have no tenancy", () => {
  let database;
  let knex;
  let tenancies;
  let inspections;

  beforeAll(async () => {
    database = await createThrowawayDatabase();
    knex = connect(database.url, pino({ level: "silent" }));
    for (let step = 0; step < RELEASED_VERSION; step++) await knex.migrate.up({ migrationSource });
    await insertReleasedRows(knex);
    await migrate(knex);
    tenancies = await knex("tenancies").orderBy("createdAt");
    inspections = await knex("inspections").orderBy("createdAt");
  });

  afterAll(async () => {
    await knex.destroy();
    await database.drop();
  });

  test("get one tenancy for each check-in", () => {
    const [first, second, third] = tenancies.map(({ id }) => id);
    expect(inspections.map(({ tenancyId }) => tenancyId)).toEqual([
      first,
      first,
      second,
      second,
      third,
    ]);
  });

  test("give it their dates and their signer's name, and only the latest stays open", () =>
    expect(tenancies).toMatchObject([
      { name: "Ann", startDate: "2024-01-01", endDate: "2024-12-31" },
      { name: null, startDate: "2025-01-01", endDate: "2025-12-31" },
      { name: "Cy", startDate: "2026-01-01", endDate: null },
    ]));

  test("leave an unsigned check-out beside its own check-in, with the digest of that", () => {
    const [checkIn, checkOut] = inspections.slice(2);
    expect(checkOut).toMatchObject({
      checkIn: { id: checkIn.id, rooms: [KITCHEN] },
      contentDigest: inspectionDigest(checkOut),
    });
  });
});
