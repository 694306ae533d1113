import { readPdf } from "../../../test/pdfText.js";
import { newRental, signBoth, uploadPhoto } from "../../../test/support/rental.js";
import { usePrintingServer } from "../../../test/support/server.js";

const server = usePrintingServer();

const textAt = async (account, { id }) =>
  (await readPdf(await account.read(`/inspections/${id}/pdf`))).text;

test("both parties are mailed a check-out's PDF, and the tenant can still fetch it after moving out", async () => {
  const rental = await newRental(server);
  const { landlord, tenant, unit } = rental;
  const inspect = (kind, found, fields) =>
    landlord.create("/inspections", {
      unitId: unit.id,
      kind,
      rooms: [{ room: "<b>Кухня</b>", ...found }],
      ...fields,
    });
  await inspect("check_in", { rating: 5 }, { date: "2020-10-07", waterMeter: "412.6" });
  const photoKeys = [await uploadPhoto(landlord)];
  const checkOut = await inspect(
    "check_out",
    { rating: 2, note: "Burn mark", photoKeys },
    { waterMeter: "530.1", tenantComments: "Dvořák disagrees" },
  );
  expect(await textAt(tenant, checkOut)).toContain("Draft: not signed by both parties.");

  await signBoth(rental, checkOut);
  await landlord.delete(`/memberships/${tenant.membership.id}`);
  const text = await textAt(tenant, checkOut);
  const expected = [
    "Maple Court · Unit 101",
    "Signed by both parties and locked.",
    "Check-in, Oct 7, 2020 (not signed)",
    "<b>Кухня</b>",
    "Like new (5 of 5) Poor (2 of 5) Burn mark",
    "Worse than at",
    "Water meter 412.6 530.1",
    "Dvořák disagrees",
    "on the tenant's own device",
    checkOut.contentDigest,
  ];
  expect(expected.filter((words) => !text.includes(words))).toEqual([]);

  await server.parts.worker.runBackgroundJobs();
  for (const { user } of [landlord, tenant]) {
    const mails = server.parts.mailer.to(user.email).filter(({ attachments }) => attachments);
    expect(mails).toMatchObject([{ subject: "Signed check-out for Maple Court · 101" }]);
    expect((await readPdf(mails[0].attachments[0].content)).text).toBe(text);
  }
});

test("a room's photo is in the PDF, as a JPEG", async () => {
  const { landlord, unit } = await newRental(server);
  const rooms = [{ room: "Hall", photoKeys: [await uploadPhoto(landlord)] }];
  const { id } = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms,
  });
  const pdf = await landlord.read(`/inspections/${id}/pdf`);
  expect(pdf.toString("latin1").match(/DCTDecode/g)).toHaveLength(1);
});
