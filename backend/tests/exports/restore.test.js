import { inspectionDigest } from "@tendbook/domain/features/rentals/inspections.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { exportOf, restoreTo, sha256, zip } from "../../../test/support/exports.js";
import { blankPicture } from "../../../test/support/files.js";
import { lockedCheckIn, newFurnishedHome } from "../../../test/support/furnished.js";
import { newRental, tenantOf } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** An export's rows and file hashes, less all that must differ in another account. */
const likeness = ({ rows, entries }, tables) => {
  const bare = ({ createdBy, deletedAt, keeperIds, contentDigest, ...row }) =>
    JSON.stringify({ ...row, trashed: Boolean(deletedAt) }, (key, value) =>
      value?.constructor === Object ? Object.entries(value).sort() : value,
    ).replace(ID, "id");
  return {
    files: rows("files")
      .map(({ path, name }) => `${name} ${sha256(entries[path])}`)
      .sort(),
    ...Object.fromEntries(tables.map((table) => [table, rows(table).map(bare).sort()])),
  };
};

const HOUSEHOLD = ["properties", "items", "documents", "warranties", "tasks", "serviceRecords"];

const feedsOf = async (account) => (await account.create("/sync")).feeds;

describe.each(STORES)("restoring an export, on %s", (store) => {
  const server = useServer(store);

  const restoreToNewAccount = async (account) => {
    const heir = await server.signIn();
    await restoreTo(heir, (await exportOf(account)).bytes).expect(200);
    return heir;
  };

  test("brings a home back whole, with the same file hashes, and leaves the original", async () => {
    const { owner } = await newFurnishedHome(server);
    const [original, before] = [await exportOf(owner), await feedsOf(owner)];
    const heir = await server.signIn();

    const { body } = await restoreTo(heir, original.bytes).expect(200);
    expect(body.propertyIds).toHaveLength(1);
    expect(likeness(await exportOf(heir), HOUSEHOLD)).toEqual(likeness(original, HOUSEHOLD));
    expect(await feedsOf(owner)).toEqual(before);

    const [task] = await heir.list("/tasks");
    const edited = await heir.update(`/tasks/${task.id}`, { title: "Filter" });
    expect(edited.nextDueDate).toBe("2026-04-15");
  });

  test("stores a picture that needs the worker process, whose turns the restore takes too", async () => {
    const { owner } = await newFurnishedHome(server);
    const { entries, rows } = await exportOf(owner);
    const { path } = rows("files").find((file) => !file.path.endsWith(".pdf"));
    const bytes = await zip({ ...entries, [path]: await blankPicture().tiff().toBuffer() });

    const { body } = await restoreTo(await server.signIn(), bytes).expect(200);
    expect(body.propertyIds).toHaveLength(1);
  });

  test("adds nothing a second time, at the same time, or where it came from", async () => {
    const { owner } = await newFurnishedHome(server);
    const { bytes } = await exportOf(owner);
    const heir = await server.signIn();
    await Promise.all([1, 2].map(() => restoreTo(heir, bytes).expect(200)));

    for (const account of [heir, owner]) {
      const before = await feedsOf(account);
      const { body } = await restoreTo(account, bytes).expect(200);
      expect(body).toEqual({
        propertyIds: [],
        businessIds: [],
        alreadyHere: 1,
        offeredIds: [],
        reinstatedIds: [],
      });
      expect(await feedsOf(account)).toEqual(before);
      expect(await account.list("/properties")).toHaveLength(1);
      expect(await server.rows("media", { uploaderId: account.user.id })).toHaveLength(3);
    }
  });

  test("brings back a property that was deleted, as often as it is", async () => {
    const owner = await server.signIn();
    await owner.create("/properties", { name: "Cabin" });
    const { bytes } = await exportOf(owner);
    for (let round = 0; round < 2; round += 1) {
      const [{ id }] = await owner.list("/properties");
      await owner.delete(`/properties/${id}`).expect(204);
      await restoreTo(owner, bytes).expect(200);
      expect(await owner.list("/properties")).toMatchObject([{ name: "Cabin" }]);
    }
  });

  test("keeps the trash of an old export", async () => {
    const { bytes } = await exportOf((await newFurnishedHome(server)).owner);
    server.parts.clock.advance(90 * DAY);
    const heir = await server.signIn();
    await restoreTo(heir, bytes).expect(200);
    await server.parts.worker.runPeriodicJobs();
    expect(await heir.list("/items?trashed=true")).toMatchObject([{ name: "Old fan" }]);
  });

  test("brings back a landlord's records, and lets no tenant in, old or new", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, unit, shared } = rental;
    await lockedCheckIn(rental);
    await landlord.create("/inspections", { unitId: unit.id, kind: "check_out" });
    await tenant.create("/problems", { unitId: unit.id, itemId: shared.id, description: "Leak" });
    await server.parts.worker.runBackgroundJobs();
    const [original, before] = [await exportOf(landlord), await feedsOf(tenant)];
    const heir = await server.signIn();
    await restoreTo(heir, original.bytes).expect(200);

    const tables = [...HOUSEHOLD, "units", "inspections", "problems"];
    expect(likeness(await exportOf(heir), tables)).toEqual(likeness(original, tables));
    for (const inspection of await heir.list("/inspections")) {
      expect(inspection.contentDigest).toBe(inspectionDigest(inspection));
    }
    const [tenancy] = await heir.list("/tenancies");
    expect(await heir.list(`/memberships?tenancyId=${tenancy.id}`)).toMatchObject([
      { inviteEmail: tenant.user.email, scopeId: tenancy.unitId, status: "removed", userId: null },
    ]);
    expect(await feedsOf(tenant)).toEqual(before);

    const next = await server.signIn();
    await heir.admit(next, tenantOf({ id: tenancy.unitId }));
    expect([...(await next.list("/inspections")), ...(await next.list("/problems"))]).toEqual([]);
  });

  test("passes over a landlord's shared records", async () => {
    const { tenant } = await newRental(server);
    const heir = await server.signIn();
    await restoreTo(heir, (await exportOf(tenant)).bytes).expect(200);
    expect(await heir.list("/properties")).toMatchObject([{ rented: true }]);
    expect(await heir.list("/items")).toEqual([]);
  });

  test("reads an export that was unpacked and zipped again on a Mac", async () => {
    const { owner, item } = await newFurnishedHome(server);
    await owner.update(`/items/${item.id}`, { name: "Kühlschrank" });
    const original = await exportOf(owner);
    const nested = Object.entries(original.entries).map(([name, bytes]) => [
      `Tendbook/${name}`.normalize("NFD"),
      bytes,
    ]);
    const heir = await server.signIn();
    const bytes = await zip({ "__MACOSX/._tendbook.json": "", ...Object.fromEntries(nested) });
    await restoreTo(heir, bytes).expect(200);
    expect(likeness(await exportOf(heir), HOUSEHOLD)).toEqual(likeness(original, HOUSEHOLD));
  });

  test("a file that the server had lost costs only its own document", async () => {
    const { owner, receipt } = await newFurnishedHome(server);
    const [lost] = await server.rows("media", { id: receipt.mediaKey });
    await server.parts.media.remove(lost.storedAs);
    const { bytes, entries } = await exportOf(owner);
    expect(JSON.parse(entries["tendbook.json"]).missingFiles).toEqual([lost.id]);

    const heir = await server.signIn();
    await restoreTo(heir, bytes).expect(200);
    expect(await heir.list("/documents")).toMatchObject([{ type: "manual" }]);
    expect(await heir.list("/warranties")).toMatchObject([{ documentId: null }]);
  });

  test("a signature that the server had lost leaves its inspection to be signed again", async () => {
    const rental = await newRental(server);
    const { tenantSig } = await lockedCheckIn(rental);
    const [lost] = await server.rows("media", { id: tenantSig });
    await server.parts.media.remove(lost.storedAs);

    const heir = await restoreToNewAccount(rental.landlord);
    expect(await heir.list("/inspections")).toMatchObject([
      { landlordSig: expect.any(String), tenantSig: null, tenantSigning: null, lockedAt: null },
    ]);
  });

  test("a restored check-out is compared with the restored check-in", async () => {
    const rental = await newRental(server);
    await lockedCheckIn(rental);
    await rental.landlord.create("/inspections", { unitId: rental.unit.id, kind: "check_out" });

    const heir = await restoreToNewAccount(await restoreToNewAccount(rental.landlord));
    const inspections = await heir.list("/inspections");
    const findKind = (kind) => inspections.find((inspection) => inspection.kind === kind);
    expect(findKind("check_out").checkIn.id).toBe(findKind("check_in").id);
  });

  test("restores a task that falls due after the last date that can be typed", async () => {
    const { landlord, shared } = await newRental(server);
    const task = { itemId: shared.id, title: "Wash", intervalDays: 90, nextDueDate: "2199-12-01" };
    const { id } = await landlord.create("/tasks", task);
    await landlord.create(`/tasks/${id}/skip`);

    const heir = await restoreToNewAccount(landlord);
    expect(await heir.list("/tasks")).toMatchObject([{ nextDueDate: "2200-03-01" }]);
  });
});
