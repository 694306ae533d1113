import { signBoth, tenantOf, uploadPhoto } from "./rental.js";

/** Matches every value below that is the landlord's alone. */
export const PRIVATE = /Landlord only|7654\.32/;

const secret = "Landlord only";
const date = "2027-01-07";

/** A shared item's records, under the names that the household's endpoints use. */
const recordsOf = async (landlord, { id: itemId }) => {
  const { create, update } = landlord;
  const addDocument = async (type, name) =>
    create("/documents", { itemId, type, name, mediaKey: await uploadPhoto(landlord) });
  const receipt = await addDocument("receipt", secret);
  await addDocument("photo", secret);
  await addDocument("warranty", secret);
  return {
    item: await update(`/items/${itemId}`, { price: "7654.32", notes: secret }),
    manual: await addDocument("manual", "Manual"),
    document: receipt,
    mediaKey: receipt.mediaKey,
    warranty: await create("/warranties", {
      itemId,
      provider: secret,
      startDate: date,
      lifetime: true,
    }),
    task: await create("/tasks", { itemId, title: "Defrost", intervalDays: 90, supplies: secret }),
    entry: await create("/service-records", {
      itemId,
      date,
      summary: "New seal",
      cost: "7654.32",
      notes: secret,
      provider: secret,
      photoKeys: [await uploadPhoto(landlord)],
    }),
  };
};

const namedIn = ({ id, scope, scopeId, tenancyId }) => [id, scope, scopeId, tenancyId];

/** A tenant who has reported a problem and signed a check-in. They keep only the ids in `keeps`. */
const settle = async (server, landlord, unit) => {
  const tenant = await server.signIn();
  const membership = await landlord.admit(tenant, tenantOf(unit));
  const [report, room] = [await uploadPhoto(tenant), await uploadPhoto(landlord)];
  const problem = await tenant.create("/problems", {
    unitId: unit.id,
    description: "Damp",
    photoKeys: [report],
  });
  const draft = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms: [{ room: "Hall", photoKeys: [room] }],
  });
  const { id, landlordSig, tenantSig } = await signBoth({ landlord, tenant }, draft);
  const keeps = [...namedIn(membership), id, room, landlordSig, tenantSig];
  const [reportMail] = await landlord.list(`/mails?problemId=${problem.id}`);
  return { ...tenant, membership, keeps, sees: [...keeps, problem.id, report, reportMail.id] };
};

/**
 * Fills the building of a world from `buildWorld` with `people`, each with the ids that they
 * should see in `sees`. The `world` that it gives back points every endpoint at that building.
 */
export const letBuilding = async (server, world) => {
  const { account: landlord, building, unit, nextDoor, fridge, tenancy } = world;
  const addItem = (fields) => landlord.create("/items", { propertyId: building.id, ...fields });
  const records = await recordsOf(landlord, fridge);
  const boiler = await addItem({ name: "Boiler", sharedWithTenant: true });
  await addItem({ name: secret });
  await addItem({ name: secret, unitId: unit.id });

  await landlord.create(`/tenancies/${tenancy.id}/end`);
  const former = await settle(server, landlord, unit);
  await landlord.delete(`/memberships/${former.membership.id}`);
  const tenant = await settle(server, landlord, unit);
  const neighbour = await settle(server, landlord, nextDoor);
  const invitee = await server.signIn();
  const invitation = await landlord.create("/memberships", {
    ...tenantOf(unit),
    inviteEmail: invitee.user.email,
  });
  const inspection = await landlord.create("/inspections", {
    unitId: unit.id,
    tenancyId: invitation.tenancyId,
    kind: "check_out",
    rooms: [{ room: "Kitchen" }],
  });

  const { manual, task, entry } = records;
  const inUnit = [fridge.id, manual.id, manual.mediaKey, task.id, entry.id, inspection.id];
  return {
    world: {
      ...world,
      ...records,
      home: building,
      inspection,
      tenancy: { id: invitation.tenancyId },
    },
    people: {
      tenant: { ...tenant, sees: [...tenant.sees, ...inUnit, boiler.id] },
      neighbour: { ...neighbour, sees: [...neighbour.sees, boiler.id] },
      "former tenant": { ...former, sees: former.keeps },
      invitee: { ...invitee, sees: namedIn(invitation) },
      stranger: { ...(await server.signIn()), sees: [] },
    },
  };
};
