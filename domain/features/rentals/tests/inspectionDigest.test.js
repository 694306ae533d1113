import { inspectionDigest } from "../inspections.js";

const inspection = {
  id: "a",
  kind: "check_in",
  date: "2026-01-05",
  rooms: [{ room: "Hall", rating: 4, note: null, photoKeys: [] }],
  tenantComments: null,
  checkIn: null,
};

/** As it was computed before inspections had those fields. */
const STORED_DIGEST = "76e665d93c0dee517f48c8030ae13fbaf61e5b3e74a9268e6ecb5c423f36e734";

test("an inspection with no equipment and no tenant's photos keeps its stored digest", () => {
  expect(inspectionDigest(inspection)).toBe(STORED_DIGEST);
  expect(inspectionDigest({ ...inspection, equipment: [], tenantPhotos: [] })).toBe(STORED_DIGEST);
});

test.each([{ equipment: [{ name: "Oven" }] }, { tenantPhotos: [{ room: "Hall", mediaKey: "b" }] }])(
  "the digest covers %j",
  (content) => expect(inspectionDigest({ ...inspection, ...content })).not.toBe(STORED_DIGEST),
);
