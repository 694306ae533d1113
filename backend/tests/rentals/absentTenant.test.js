import { selectContent } from "@tendbook/domain/features/rentals/inspections.js";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { download, exportOf, restoreTo } from "../../../test/support/exports.js";
import { openLink, signLink } from "../../../test/support/publicLinks.js";
import { everythingSyncedTo, newRental, uploadPhoto } from "../../../test/support/rental.js";
import { listMailsTo, mailInspectionLink } from "../../../test/support/renter.js";
import { useServer } from "../../../test/support/server.js";
import { createVacantUnit, HTML_PRINTER } from "../../../test/support/tenancy.js";

const server = useServer(undefined, { printer: HTML_PRINTER });
const room = "Kitchen";

const readPdf = async (account, { id }) =>
  String(await download(account, `/inspections/${id}/pdf`));

const startCheckIn = ({ landlord, unit }, fields) =>
  landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms: [{ room }],
    ...fields,
  });

const startSignedCheckIn = async (rental, fields) =>
  startCheckIn(rental, { ...fields, landlordSig: await uploadPhoto(rental.landlord) });

describe("an inspection's equipment", () => {
  test("holds nothing that the tenant may not read, in the feed, the page or the PDF", async () => {
    const rental = await newRental(server);
    await rental.addItem({ name: "Fridge $900", room, serial: "SN-77", sharedWithTenant: true });
    const checkIn = await startSignedCheckIn(rental);
    const { url } = await mailInspectionLink(server, rental.landlord, checkIn);

    expect(checkIn.equipment).toMatchObject([
      { name: "Dishwasher", room: null },
      { name: "Refrigerator", room, serial: "SN-77" },
    ]);
    for (const text of [
      await everythingSyncedTo(rental.tenant),
      (await openLink(server, url)).text,
      await readPdf(rental.tenant, checkIn),
    ]) {
      expect(text).toMatch(/SN-77/);
      expect(text).toMatch(/Dishwasher/);
      expect(text).not.toMatch(/\$900|649\.00|Water heater/);
    }
  });

  test("is signed content, which changes only when the landlord updates it", async () => {
    const rental = await newRental(server);
    const { landlord, unshared } = rental;
    const { id } = await startSignedCheckIn(rental);
    await landlord.update(`/items/${unshared.id}`, { sharedWithTenant: true });
    expect((await landlord.read(`/inspections/${id}`)).equipment).toHaveLength(1);

    expect(await landlord.create(`/inspections/${id}/update-equipment`)).toMatchObject({
      equipment: [{ name: "Dishwasher" }, { name: "Water heater" }],
      landlordSig: null,
    });
  });
});

describe("a tenant's photo", () => {
  const addTenantPhoto = async () => {
    const rental = await newRental(server);
    const before = await startSignedCheckIn(rental);
    const path = `/inspections/${before.id}`;
    const photo = { room, mediaKey: await uploadPhoto(rental.tenant) };
    const after = await rental.tenant.create(`${path}/add-tenant-photo`, photo);
    return { ...rental, before, after, path, photo };
  };

  test("clears the landlord's signature", async () =>
    expect((await addTenantPhoto()).after.landlordSig).toBeNull());

  test("survives each way in which the landlord could remove it", async () => {
    const { landlord, after, path, photo } = await addTenantPhoto();
    await landlord.post(`${path}/remove-tenant-photo`, photo).expect(409);
    await landlord.create(`${path}/remove-photo`, photo);
    await landlord.create(`${path}/remove-room`, { room });
    await landlord.patch(path, { tenantPhotos: [] }).expect(400);
    await landlord.delete(path).expect(409);

    expect((await landlord.read(path)).tenantPhotos).toEqual([photo]);
    expect(await readPdf(landlord, after)).toMatch(/Kitchen[^]*Tenant&#39;s photos[^]*<img/);
  });

  test("keeps its unit from being deleted after the tenant has left", async () => {
    const { landlord, tenant, unit } = await addTenantPhoto();
    await landlord.delete(`/memberships/${tenant.membership.id}`);
    expect((await landlord.delete(`/units/${unit.id}`)).body.code).toBe("tenant_photos_kept");
  });

  test("stays beside an earlier version that both sign on the landlord's device", async () => {
    const { landlord, tenant, before, path, photo } = await addTenantPhoto();
    for (const party of ["landlord", "tenant"]) {
      await landlord.create(`${path}/sign`, {
        party,
        signatureKey: await uploadPhoto(landlord),
        contentDigest: before.contentDigest,
        content: selectContent(before),
      });
    }
    expect((await tenant.read(path)).unsignedChanges.tenantPhotos).toEqual([photo]);
    expect(await readPdf(tenant, before)).toContain("photos from another device");
  });

  test("can be removed by the tenant", async () => {
    const { tenant, before, path, photo } = await addTenantPhoto();
    expect(await tenant.create(`${path}/remove-tenant-photo`, photo)).toMatchObject({
      tenantPhotos: [],
      contentDigest: before.contentDigest,
    });
  });
});

const sendLinkToUninvitedTenant = async () => {
  const rental = await createVacantUnit(server);
  const photoKeys = [await uploadPhoto(rental.landlord)];
  const checkIn = await startSignedCheckIn(rental, {
    tenantName: "Ann Lee",
    rooms: [{ room, photoKeys }],
  });
  const link = await mailInspectionLink(server, rental.landlord, checkIn);
  const sign = () =>
    signLink(server, link.url, { signerName: "Ann Lee", contentDigest: checkIn.contentDigest });
  return { ...rental, ...link, checkIn, photoKeys, sign, path: `/inspections/${checkIn.id}` };
};

describe("a link to sign an inspection", () => {
  test("signs once, and locks it", async () => {
    const { landlord, path, sign } = await sendLinkToUninvitedTenant();
    const replies = await Promise.all([sign(), sign()]);

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(await landlord.read(path)).toMatchObject({
      lockedAt: expect.any(String),
      tenantSigning: { name: "Ann Lee", device: "link" },
    });
  });

  test("gives a tenant with no account the PDF once it is signed", async () => {
    const { email, url, sign } = await sendLinkToUninvitedTenant();
    await openLink(server, `${url}/pdf`).expect(404);
    await sign();

    const { text, attachments } = (await listMailsTo(server, email)).at(-1);
    expect(String(attachments[0].content)).toMatch(/Signed .* by link/);
    expect(text).not.toContain("/app/");
    await openLink(server, `${url}/pdf`).expect(200).expect("Content-Type", /pdf/);
  });

  test("prints the PDF in the link's own turn", async () => {
    const { url, sign } = await sendLinkToUninvitedTenant();
    await sign();
    await server.parts.worker.runBackgroundJobs();
    const print = jest.spyOn(server.parts.printer, "print");
    await openLink(server, `${url}/pdf`).expect(200);
    const [, { accountId }] = print.mock.lastCall;
    print.mockRestore();
    expect(await server.rows("publicLinks", { id: [accountId] })).toHaveLength(1);
  });

  test("mails a tenant who has an account one copy", async () => {
    const rental = await newRental(server);
    const checkIn = await startSignedCheckIn(rental);
    const { email } = rental.tenant.user;
    const { url } = await mailInspectionLink(server, rental.landlord, checkIn, email);
    await signLink(server, url, { contentDigest: checkIn.contentDigest });
    expect((await listMailsTo(server, email)).filter((mail) => mail.attachments)).toHaveLength(1);
  });

  test("serves the inspection's photos, and no other file", async () => {
    const { url, photoKeys, checkIn } = await sendLinkToUninvitedTenant();
    await openLink(server, `${url}/pictures/${photoKeys[0]}`).expect(200);
    await openLink(server, `${url}/pictures/${checkIn.landlordSig}`).expect(404);
  });

  test("stops counting when the content changes, even if the landlord signs again", async () => {
    const { landlord, path, url, sign } = await sendLinkToUninvitedTenant();
    await landlord.update(path, { keys: "One", landlordSig: await uploadPhoto(landlord) });

    expect((await sign()).status).toBe(410);
    expect((await openLink(server, url)).text).toContain("The inspection has changed");
  });

  test("expires after 30 days", async () => {
    const { url } = await sendLinkToUninvitedTenant();
    server.parts.clock.advance(30 * DAY);
    await openLink(server, url).expect(404);
  });

  test("ends when the invitation to the same address is corrected", async () => {
    const rental = await createVacantUnit(server);
    const { id, inviteEmail } = await rental.inviteAddress(newEmail());
    const checkIn = await startSignedCheckIn(rental);
    const { url } = await mailInspectionLink(server, rental.landlord, checkIn, inviteEmail);
    await rental.landlord.create(`/memberships/${id}/correct`, { inviteEmail: newEmail() });
    await openLink(server, url).expect(404);
  });
});

describe("a signature from a mistyped address", () => {
  const signByLinkTo = async (rental, email) => {
    const checkIn = await startSignedCheckIn(rental);
    const { url } = await mailInspectionLink(server, rental.landlord, checkIn, email);
    await signLink(server, url, { contentDigest: checkIn.contentDigest });
    const path = `/inspections/${checkIn.id}`;
    return { url, path, removalPath: `${path}/remove-countersignature` };
  };

  test("is removed, so that the tenant can sign", async () => {
    const rental = await newRental(server);
    const { landlord, tenant } = rental;
    const { path, removalPath } = await signByLinkTo(rental, newEmail());
    await landlord.create(removalPath);
    expect(await tenant.update(path, { tenantSig: await uploadPhoto(tenant) })).toMatchObject({
      lockedAt: expect.any(String),
      tenantSigning: { device: "tenant" },
    });
  });

  test("takes its link with it", async () => {
    const rental = await newRental(server);
    const { url, removalPath } = await signByLinkTo(rental, newEmail());
    await rental.landlord.create(removalPath);
    await openLink(server, url).expect(404);
  });

  test("stays after 30 days", async () => {
    const rental = await newRental(server);
    const { removalPath } = await signByLinkTo(rental, newEmail());
    server.parts.clock.advance(31 * DAY);
    await rental.landlord.post(removalPath).expect(409);
  });

  test("is never one from the tenant's own address", async () => {
    const rental = await newRental(server);
    const { removalPath } = await signByLinkTo(rental, rental.tenant.user.email);
    await rental.landlord.post(removalPath).expect(409);
  });

  test("is never one that was given in the app", async () => {
    const rental = await newRental(server);
    const path = `/inspections/${(await startSignedCheckIn(rental)).id}`;
    await rental.tenant.update(path, { tenantSig: await uploadPhoto(rental.tenant) });
    await rental.landlord.post(`${path}/remove-countersignature`).expect(409);
  });
});

describe("closing an inspection that the tenant did not sign", () => {
  test.each(["close", "signing-link"])("%s needs the landlord's signature", async (action) => {
    const rental = await createVacantUnit(server);
    const { id } = await startCheckIn(rental);
    const body = action === "close" ? {} : { email: newEmail() };
    await rental.landlord.post(`/inspections/${id}/${action}`, body).expect(409);
  });

  test("says so in the PDF, the mail, the link's page, the check-out and the export", async () => {
    const { landlord, checkIn, path, email, url, startInspection } =
      await sendLinkToUninvitedTenant();
    await landlord.create(`${path}/close`);

    for (const text of [
      await readPdf(landlord, checkIn),
      (await listMailsTo(server, email)).at(-1).subject,
      (await openLink(server, url)).text,
      await readPdf(landlord, await startInspection("check_out")),
      Object.keys((await exportOf(landlord)).entries).find((name) => name.endsWith(".pdf")),
    ]) {
      expect(text).toMatch(/tenant did not sign/);
      expect(text).not.toMatch(/Signed by both/);
    }
  });

  test("takes no later signature or edit", async () => {
    const { landlord, path, sign } = await sendLinkToUninvitedTenant();
    await landlord.create(`${path}/close`);

    expect((await sign()).status).toBe(410);
    await landlord.patch(path, { tenantSig: await uploadPhoto(landlord) }).expect(409);
    expect((await landlord.create(`${path}/remove-countersignature`)).lockedAt).not.toBeNull();
    await landlord.delete(path).expect(409);
  });

  test("leaves a signature that came first", async () => {
    const { landlord, path, sign } = await sendLinkToUninvitedTenant();
    await sign();
    expect(await landlord.create(`${path}/close`)).toMatchObject({ unsignedParty: null });
  });

  test("is restored from an export as it was", async () => {
    const { landlord, path } = await sendLinkToUninvitedTenant();
    const { lockedAt } = await landlord.create(`${path}/close`);
    const heir = await server.signIn();
    await restoreTo(heir, (await exportOf(landlord)).bytes);
    expect(await heir.list("/inspections")).toMatchObject([{ lockedAt, unsignedParty: "tenant" }]);
  });
});
