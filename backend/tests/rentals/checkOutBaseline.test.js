import { inspectionPage } from "@tendbook/domain/features/rentals/templates/inspection.js";
import { uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { createVacantUnit } from "../../../test/support/tenancy.js";

const renderPage = (inspection) =>
  String(inspectionPage({ inspection, pictures: {}, language: "en" }));

describe.each(STORES)("a check-in and its check-out, on %s", (store) => {
  const server = useServer(store);

  const startCheckIn = async (fields) => {
    const rental = await createVacantUnit(server);
    const tenant = await rental.admitTenant();
    const checkIn = await rental.startInspection("check_in", fields);
    return { ...rental, tenant, checkIn, path: `/inspections/${checkIn.id}` };
  };

  test("a check-out begun beside a blank draft is compared with the signed check-in", async () => {
    const { landlord, checkIn, path, startInspection, signInspection } = await startCheckIn();
    const { id } = await startInspection("check_out");
    await landlord.create(`${path}/save-room`, { room: "Kitchen", rating: 5 });
    const { lockedAt } = await signInspection(checkIn);
    expect(await landlord.read(`/inspections/${id}`)).toMatchObject({
      rooms: [{ room: "Kitchen", rating: null }],
      checkIn: { lockedAt, rooms: [{ room: "Kitchen", rating: 5 }] },
    });
  });

  test.each([{ keys: "Two" }, { tenantComments: "Damp" }])(
    "a check-out's signature is cleared when its check-in gets %j",
    async (change) => {
      const { landlord, path, startInspection } = await startCheckIn();
      const { id } = await startInspection("check_out", { tenantSig: await uploadPhoto(landlord) });
      await landlord.update(path, change);
      expect((await landlord.read(`/inspections/${id}`)).tenantSig).toBeNull();
    },
  );

  test("a signed check-out does not follow its check-in", async () => {
    const { landlord, path, holdInspection } = await startCheckIn();
    const checkOut = await holdInspection("check_out");
    await landlord.update(path, { keys: "Two" });
    expect(await landlord.read(`/inspections/${checkOut.id}`)).toEqual(checkOut);
  });

  test("the tenant's comments at check-in are in the check-out and its PDF", async () => {
    const { startInspection } = await startCheckIn({ tenantComments: "Stiff window" });
    const checkOut = await startInspection("check_out");
    expect(checkOut.checkIn.tenantComments).toBe("Stiff window");
    expect(renderPage(checkOut)).toContain("Stiff window");
  });

  test("the PDF warns of a meter below its check-in reading", async () => {
    const { startInspection } = await startCheckIn({ gasMeter: "412.6" });
    const checkOut = await startInspection("check_out", { gasMeter: "53.1" });
    expect(renderPage(checkOut)).toContain("Lower than at check-in");
  });

  test.each(["All fine", null])(
    "the landlord cannot change the tenant's own comments to %j",
    async (tenantComments) => {
      const { landlord, tenant, path } = await startCheckIn();
      await tenant.update(path, { tenantComments: "Mould" });
      expect((await landlord.patch(path, { tenantComments })).body.code).toBe("comments_by_tenant");
    },
  );

  test("the landlord can correct comments that they typed for the tenant", async () => {
    const { landlord, path } = await startCheckIn({ tenantComments: "Muold" });
    expect((await landlord.update(path, { tenantComments: "Mould" })).tenantComments).toBe("Mould");
  });
});
