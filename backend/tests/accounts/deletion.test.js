import { newId } from "@tendbook/domain/utils/ids.js";
import { deleteAccount, freshCode } from "../../../test/support/deletion.js";
import { openDevice } from "../../../test/support/device.js";
import { pickedPhoto } from "../../../test/support/files.js";
import { newFirm } from "../../../test/support/firm.js";
import { lockedCheckIn, newFurnishedHome } from "../../../test/support/furnished.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const expectKept = async (account, { id, rooms, landlordSig, tenantSig, lockedAt }) => {
  expect(await account.read(`/inspections/${id}`)).toMatchObject({ rooms, lockedAt });
  for (const key of [...rooms[0].photoKeys, landlordSig, tenantSig]) {
    await account.get(`/media/${key}`).expect(200);
  }
};

describe.each(STORES)("deleting an account, on %s", (store) => {
  const server = useServer(store);

  test("takes a fresh code, and ends every session and link", async () => {
    const { owner, item } = await newHousehold(server);
    const { email } = owner.user;
    const tablet = await server.signIn({ email });
    const { url } = await owner.create("/share-links", { itemIds: [item.id] });
    const usedCode = server.parts.mailer.codeFor(email);
    for (const body of [undefined, { code: "" }, { code: usedCode }]) {
      await owner.delete("/account", body).expect(400);
    }
    expect(await (await fetch(url)).text()).toContain("Furnace");

    await deleteAccount(server, owner);
    for (const account of [owner, tablet]) await account.get("/account").expect(401);
    expect(await (await fetch(url)).text()).toContain("no longer available");
    const newcomer = await server.signIn({ email });
    expect(Object.keys((await newcomer.create("/sync")).feeds)).toEqual([newcomer.user.scope]);
  });

  test("the app's code comes in a mail that says what it is for", async () => {
    const account = await server.signIn();
    const { mailer } = server.parts;
    await account.create("/account/deletion-code");

    expect(mailer.to(account.user.email)[0].subject).toMatch(/delete your Tendbook account$/);
    await account.delete("/account", { code: mailer.codeFor(account.user.email) }).expect(204);
  });

  test("only a deleted account is reported as deleted", async () => {
    const [deletedAccount, liveAccount] = [await server.signIn(), await server.signIn()];
    await deleteAccount(server, deletedAccount);
    await liveAccount.post("/auth/sign-out");

    const isDeleted = async (id) =>
      (await server.anonymous.get(`/public/accounts/${id}`)).body.deleted;
    const ids = [deletedAccount.user.id, liveAccount.user.id, newId()];
    expect(await Promise.all(ids.map(isDeleted))).toEqual([true, false, false]);
  });

  test("a co-owned home stays with its other owner, files and all", async () => {
    const { owner, home, item, receipt, addCoOwner } = await newFurnishedHome(server);
    const partner = await addCoOwner();
    await deleteAccount(server, owner);

    expect(await partner.read(`/properties/${home.id}`)).toMatchObject({
      ownerId: partner.user.id,
    });
    expect(await partner.read(`/items/${item.id}`)).toEqual({ ...item, createdBy: null });
    expect(await partner.list("/memberships")).toMatchObject([{ userId: partner.user.id }]);
    await partner.get(`/media/${receipt.mediaKey}`).expect(200);

    await deleteAccount(server, partner);
    expect(await server.rows("media", { id: receipt.mediaKey })).toEqual([]);
  });

  test.each([
    ["landlord", "tenant"],
    ["tenant", "landlord"],
  ])("when a %s goes, the %s keeps what both signed, until they go too", async (first, second) => {
    const rental = await newRental(server);
    const checkIn = await lockedCheckIn(rental);
    await deleteAccount(server, rental[first]);
    await expectKept(rental[second], checkIn);
    expect(await server.rows("tenancies", { unitId: rental.unit.id, endDate: null })).toEqual([]);

    await deleteAccount(server, rental[second]);
    expect(await server.rows("inspections", { id: checkIn.id })).toEqual([]);
    expect(await server.rows("media", { id: [checkIn.landlordSig, checkIn.tenantSig] })).toEqual(
      [],
    );
  });

  test("tenants are told when their only landlord goes", async () => {
    const { landlord, tenant } = await newRental(server);
    await deleteAccount(server, landlord);
    await server.parts.worker.runBackgroundJobs();
    expect(server.parts.mailer.to(tenant.user.email).at(-1).subject).toMatch(/has ended$/);
  });

  test("a firm keeps its jobs when a technician or a customer goes", async () => {
    const { admin, customer, jobAt, addTechnician } = await newFirm(server);
    const technician = await addTechnician();
    const job = await jobAt("invoiced", { technicianId: technician.user.id });
    const invoices = await admin.list("/invoices");
    await deleteAccount(server, technician);
    await deleteAccount(server, await server.signIn({ email: customer.email }));

    expect(await admin.read(`/jobs/${job.id}`)).toEqual({ ...job, technicianId: null });
    expect(await admin.list("/invoices")).toEqual(invoices);
    expect(await admin.list("/customers")).toEqual([customer]);
  });

  test("a firm's last admin is refused until they hand it over, and keeps their code", async () => {
    const { admin, jobAt, addTechnician } = await newFirm(server);
    const heir = await addTechnician();
    const job = await jobAt("invoiced");
    const code = await freshCode(server, admin);
    expect((await admin.delete("/account", { code })).body.code).toBe("last_admin");

    await admin.update(`/memberships/${heir.membership.id}`, { role: "admin" });
    await admin.delete("/account", { code }).expect(204);
    await server.parts.worker.runBackgroundJobs();
    await heir.get(`/media/${job.signatureKey}`).expect(200);
  });

  test("only an admin who types its name closes a firm", async () => {
    const { admin, business, jobAt, addTechnician } = await newFirm(server, {
      business: { name: "Ed's Heating" },
    });
    const technician = await addTechnician();
    await jobAt("invoiced");
    const close = (account, name) => account.post(`/businesses/${business.id}/close`, { name });

    expect((await close(technician, business.name)).body.code).toBe("admins_only");
    expect((await close(admin, "Ed's")).body.code).toBe("name_differs");
    await close(admin, " ed’s heating").expect(204);
    expect(await technician.list("/jobs")).toEqual([]);
    await deleteAccount(server, admin);
  });

  test("two co-owners who go at once leave nothing of their home", async () => {
    const { owner, home, addCoOwner } = await newHousehold(server);
    await Promise.all([owner, await addCoOwner()].map((one) => deleteAccount(server, one)));
    expect(await server.rows("properties", { id: home.id })).toEqual([]);
  });

  test("an offer that waited for the account is declined", async () => {
    const { owner, home, item } = await newHousehold(server);
    const buyer = await server.signIn();
    const terms = { propertyId: home.id, itemIds: [item.id], buyerEmail: buyer.user.email };
    await owner.create("/handovers", terms);
    await deleteAccount(server, buyer);
    expect(await owner.list("/handovers")).toMatchObject([{ status: "declined" }]);
  });

  test("the device is wiped of its records and unsent work, and of nobody else's", async () => {
    const [gone, other] = [await newHousehold(server), await newHousehold(server)];
    const leaveUnsent = async ({ owner, item }, disk) => {
      const device = await openDevice(server, owner, { disk });
      await device.sync();
      const photo = await pickedPhoto();
      const input = { itemId: item.id, type: "photo", mediaKey: photo.key };
      await device.run("addDocument", input, { files: [photo] });
      return device;
    };
    const { disk } = await leaveUnsent(other);
    const theirs = new Map(disk.texts);
    const device = await leaveUnsent(gone, disk);

    await device.erase();
    await device.sync();
    expect([disk.texts, disk.blobs.size]).toEqual([theirs, 0]);
  });
});
