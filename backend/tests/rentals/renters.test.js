import { selectContent } from "@tendbook/domain/features/rentals/inspections.js";
import { newEmail } from "../../../test/support/account.js";
import { openSyncedDevice } from "../../../test/support/device.js";
import { download, exportOf, restoreTo } from "../../../test/support/exports.js";
import { pickedPhoto } from "../../../test/support/files.js";
import { openLink, signLink } from "../../../test/support/publicLinks.js";
import { everythingSyncedTo, uploadPhoto } from "../../../test/support/rental.js";
import { createRenter, listMailsTo, mailInspectionLink } from "../../../test/support/renter.js";
import { useServer } from "../../../test/support/server.js";
import { createVacantUnit, HTML_PRINTER } from "../../../test/support/tenancy.js";

const server = useServer(undefined, { printer: HTML_PRINTER });
const room = "Kitchen";
const rooms = [{ room, rating: 3, note: "Burn on the worktop" }];
const phoneCall = { method: "phone", date: "2024-03-01" };

afterEach(() => {
  server.parts.mailer.refusal = null;
});

const moveIn = async () => {
  const steps = await createRenter(server);
  const checkIn = await steps.makeSignedRecord("check_in", { rooms });
  const sendRecord = (email) => mailInspectionLink(server, steps.renter, checkIn, email);
  return { ...steps, checkIn, sendRecord, path: `/inspections/${checkIn.id}` };
};

describe("a renter's move-in record", () => {
  test("is locked by their signature alone", async () => {
    const { renter, checkIn, path } = await moveIn();
    expect(checkIn).toMatchObject({ lockedAt: expect.any(String), unsignedParty: "landlord" });
    await renter.patch(path, { keys: "Two" }).expect(409);
  });

  test("takes no landlord's signature from the renter", async () => {
    const { renter, startRecord } = await createRenter(server);
    const { id } = await startRecord("check_in");
    await renter
      .patch(`/inspections/${id}`, { landlordSig: await uploadPhoto(renter) })
      .expect(409);
  });

  test("needs a home that is rented", async () => {
    const { renter, home } = await createRenter(server);
    await renter.update(`/properties/${home.id}`, { rented: false });
    const input = { propertyId: home.id, kind: "check_in" };
    await renter.post("/inspections/by-renter", input).expect(409);
  });

  test("goes to the landlord as a PDF under the home's address, with replies to the renter", async () => {
    const { renter, sendRecord, path, checkIn } = await moveIn();
    const { mail, email } = await sendRecord();
    const pdf = String(mail.attachments[0].content);

    expect(mail.replyTo.address).toBe(renter.user.email);
    expect(pdf).toMatch(/Move-in record[^]*Not countersigned[^]*7 Elm Road[^]*Burn on the worktop/);
    expect(pdf + mail.text).not.toMatch(/shoebox|tenant|check-in/i);
    expect((await renter.read(path)).mailing).toEqual({ email, date: checkIn.date });
  });

  test("keeps its date and digest when the landlord countersigns, and both get a copy", async () => {
    const { renter, sendRecord, path, checkIn } = await moveIn();
    const { url, email } = await sendRecord();
    const { contentDigest, lockedAt } = checkIn;
    await signLink(server, url, { contentDigest, signerName: "Mr Stone" });

    expect(await renter.read(path)).toMatchObject({ contentDigest, lockedAt, unsignedParty: null });
    for (const address of [email, renter.user.email]) {
      const { attachments } = (await listMailsTo(server, address)).at(-1);
      expect(String(attachments[0].content)).toMatch(/Signed by both[^]*Mr Stone/);
    }
  });

  test("no longer opens at a mistyped address once it is sent to the right one", async () => {
    const { renter, sendRecord, path } = await moveIn();
    const [mistyped, corrected] = [await sendRecord(), await sendRecord()];
    await openLink(server, mistyped.url).expect(404);
    await openLink(server, `${mistyped.url}/pdf`).expect(404);
    expect((await renter.read(path)).mailing.email).toBe(corrected.email);
  });

  const removeStrangersSignature = async () => {
    const steps = await moveIn();
    const { renter, sendRecord, path, checkIn } = steps;
    const countersign = async (signerName) => {
      const link = await sendRecord();
      await signLink(server, link.url, { contentDigest: checkIn.contentDigest, signerName });
      return link;
    };
    const { url } = await countersign("A stranger");
    const input = { signatureKey: (await renter.read(path)).landlordSig };
    const removeSignature = () => renter.create(`${path}/remove-countersignature`, input);
    await removeSignature();
    return { ...steps, url, countersign, removeSignature };
  };

  test("is closed to a stranger whose countersignature is removed", async () => {
    const { url } = await removeStrangersSignature();
    await openLink(server, `${url}/pdf`).expect(404);
  });

  test("takes the landlord's countersignature after that, which a late removal leaves", async () => {
    const { countersign, removeSignature, checkIn } = await removeStrangersSignature();
    await countersign("Mr Stone");
    expect(await removeSignature()).toMatchObject({
      lockedAt: checkIn.lockedAt,
      landlordSigning: { name: "Mr Stone" },
    });
  });

  test("does not count as mailed if the mail is refused", async () => {
    const { renter, path } = await moveIn();
    server.parts.mailer.refusal = "550 No such user";
    await renter.create(`${path}/signing-link`, { email: newEmail() });
    await server.parts.worker.runBackgroundJobs();
    expect((await renter.read(path)).mailing).toBeNull();
  });

  test("stands as it was signed offline, beside a flatmate's edit", async () => {
    const { renter, startRecord, addFlatmate } = await createRenter(server);
    const flatmate = await addFlatmate();
    const draft = await startRecord("check_in", { rooms });
    const { id, contentDigest } = draft;
    const [phone, ink] = [await openSyncedDevice(server, renter), await pickedPhoto()];
    const signature = { party: "tenant", signatureKey: ink.key, content: selectContent(draft) };
    await phone.run("signInspection", { ...signature, id, contentDigest }, { files: [ink] });
    await flatmate.update(`/inspections/${id}`, { keys: "Three" });
    await phone.sync();

    expect(await flatmate.read(`/inspections/${id}`)).toMatchObject({
      contentDigest,
      lockedAt: expect.any(String),
      unsignedChanges: { keys: "Three" },
    });
  });

  test("stays with a flatmate who leaves, and cannot be deleted from under them", async () => {
    const { renter, makeSignedRecord, addFlatmate } = await createRenter(server);
    const flatmate = await addFlatmate();
    const { id } = await makeSignedRecord("check_in", { rooms });
    await renter.delete(`/memberships/${flatmate.membership.id}`);

    await renter.delete(`/inspections/${id}`).expect(409);
    expect(await flatmate.list("/inspections")).toMatchObject([{ id, rooms }]);
    await flatmate.post(`/inspections/${id}/signing-link`, { email: newEmail() }).expect(409);
  });

  test("can be deleted by its only renter, and then the home too", async () => {
    const { renter, home, path } = await moveIn();
    await renter.delete(`/properties/${home.id}`).expect(409);
    await renter.delete(path).expect(204);
    await renter.delete(`/properties/${home.id}`).expect(204);
  });
});

describe("a renter's repair request", () => {
  const mailRequest = async ({ renter, logProblem }) => {
    const { id } = await logProblem("No heat", { photoKeys: [await uploadPhoto(renter)] });
    const [path, email] = [`/problems/${id}`, newEmail()];
    const { sendings } = await renter.create(`${path}/mail`, { email });
    return { renter, path, email, sending: sendings[0] };
  };

  test("is mailed with its photos, and dated when it has gone", async () => {
    const { renter, path, email, sending } = await mailRequest(await createRenter(server));
    expect(sending.date).toBeNull();
    expect(await listMailsTo(server, email)).toMatchObject([
      {
        subject: "Repair request for 7 Elm Road, Flat 2",
        text: expect.stringContaining("No heat"),
        attachments: [{ filename: "photo-1.jpg", content: expect.any(Buffer) }],
      },
    ]);
    expect((await renter.read(path)).sendings).toEqual([{ ...sending, date: expect.any(String) }]);
  });

  test("gets no date if its mail is refused", async () => {
    const steps = await createRenter(server);
    server.parts.mailer.refusal = "550 No such user";
    const { renter, path, sending } = await mailRequest(steps);
    await server.parts.worker.runBackgroundJobs();
    expect((await renter.read(path)).sendings).toMatchObject([{ date: null }]);
    expect(await renter.read(`/mails/${sending.mailId}`)).toMatchObject({ status: "failed" });
  });

  test("is not mailed if the sending is removed while offline", async () => {
    const { renter, logProblem } = await createRenter(server);
    const [{ id }, email] = [await logProblem("No heat"), newEmail()];
    const phone = await openSyncedDevice(server, renter);
    const { sendings } = await phone.run("mailRepairRequest", { id, email });
    await phone.run("removeRequestSending", { id, sendingId: sendings[0].id });
    await phone.sync();
    expect(phone.unsent()).toEqual([]);
    expect(await listMailsTo(server, email)).toEqual([]);
  });

  test("may be logged late, and fixed on any day since it was made", async () => {
    const { renter, logProblem } = await createRenter(server);
    const path = `/problems/${(await logProblem("No heat")).id}`;
    await renter.create(`${path}/note-sending`, phoneCall);
    await renter.post(`${path}/resolve`, { date: "2024-02-29", summary: "Pump" }).expect(400);
    await renter.post(`${path}/resolve`, { date: "2024-03-20", summary: "Pump" }).expect(200);
  });
});

describe("a renter's move-out record", () => {
  const moveOut = async () => {
    const steps = await moveIn();
    const { renter, logProblem, sendRecord, makeSignedRecord } = steps;
    const { email } = await sendRecord();
    await logProblem("A private note");
    await renter.create(`/problems/${(await logProblem("Damp wall")).id}/note-sending`, phoneCall);
    const checkOut = await makeSignedRecord("check_out", { rooms: [{ room, rating: 3 }] });
    return { ...steps, checkOut, email };
  };

  test("stands beside the move-in, with the requests that the landlord got", async () => {
    const { renter, checkOut, email } = await moveOut();
    const pdf = String(await download(renter, `/inspections/${checkOut.id}/pdf`));

    expect(pdf).toContain(`The move-in record was e-mailed to ${email}`);
    expect(pdf).toMatch(/None is rated lower[^]*Burn on the worktop/);
    expect(pdf).toMatch(/Damp wall[^]*Asked by phone[^]*Not fixed/);
    expect(pdf).not.toContain("A private note");
  });

  test("has nothing of an earlier stay in the same home", async () => {
    const { startRecord, signRecord } = await moveOut();
    const draft = await startRecord("check_out");
    expect(draft.checkIn).toBeNull();
    const { id } = await startRecord("check_in");
    expect(await signRecord(draft)).toMatchObject({ checkIn: { id }, repairRequests: [] });
  });

  test("has nothing of another home", async () => {
    const { renter, startRecord } = await moveIn();
    const next = await renter.create("/properties", { name: "Next", rented: true });
    expect((await startRecord("check_out", { propertyId: next.id })).checkIn).toBeNull();
  });

  test("and all the rest stay hidden from a landlord who later invites the renter", async () => {
    const { renter, checkIn, checkOut } = await moveOut();
    const { landlord, admitTenant, startInspection } = await createVacantUnit(server);
    await admitTenant({}, renter);

    expect((await startInspection("check_out")).checkIn).toBeNull();
    expect(await everythingSyncedTo(landlord)).not.toMatch(/worktop|Damp wall|private note|Elm/);
    for (const { id } of [checkIn, checkOut]) await landlord.get(`/inspections/${id}`).expect(404);
  });

  test("and all the rest are exported and restored", async () => {
    const { renter, checkOut } = await moveOut();
    const exported = await exportOf(renter);
    const heir = await server.signIn();
    await restoreTo(heir, exported.bytes);
    const { lockedAt, repairRequests, date } = checkOut;

    expect(Object.keys(exported.entries)).toContain(`inspections/The shoebox/${date} Move-out.pdf`);
    expect(await heir.list("/inspections")).toContainEqual(
      expect.objectContaining({ recordedBy: "tenant", lockedAt, repairRequests }),
    );
    expect((await heir.list("/problems")).flatMap(({ sendings }) => sendings)).toMatchObject([
      phoneCall,
    ]);
    expect(await heir.list("/tenancies")).toEqual([]);
  });
});
