import fc from "fast-check";
import { newEmail } from "./support/account.js";
import { signLink } from "./support/publicLinks.js";
import { everythingSyncedTo, uploadPhoto } from "./support/rental.js";
import { useServer } from "./support/server.js";
import {
  createVacantUnit,
  HTML_PRINTER,
  listInspectionIds,
  listMailedInspectionIds,
} from "./support/tenancy.js";

// A landlord takes three tenants through one unit in a random order. The test remembers whom each
// step was meant for, and the server is told either the tenancy or only the unit.

const TENANT_COUNT = 3;
const EXPECTED_REFUSAL = /tenancy_ambiguous|tenancy_checked_out/;

const isOngoing = ({ tenancyId, isEnded, check_out }) =>
  tenancyId && !isEnded && !check_out?.lockedAt;
const canJoin = (tenant) => !tenant.tenancyId || isOngoing(tenant);
const listOwnInspections = ({ check_in, check_out }) => [check_in, check_out].filter(Boolean);

const findDraft = (tenant) => listOwnInspections(tenant).find(({ lockedAt }) => !lockedAt);

/** Defines the action in which the landlord signs a tenant's draft alone, and `finish` locks it. */
const defineAbsenceAction = (finish) => ({
  isPossible: findDraft,
  run: async ({ landlord, server }, tenant) => {
    const { id, kind } = findDraft(tenant);
    const path = `/inspections/${id}`;
    await landlord.update(path, { landlordSig: await uploadPhoto(landlord) });
    await finish({ landlord, server, path });
    tenant[kind] = await landlord.read(path);
    expect(tenant[kind].lockedAt).not.toBeNull();
  },
});

const startInspection =
  (kind) =>
  async (rental, tenant, { namesTenancy, isSigned }) => {
    const { tenancyId, name: tenantName } = tenant;
    const fields = namesTenancy ? (tenancyId ? { tenancyId } : { tenantName }) : {};
    tenant[kind] = await (isSigned ? rental.holdInspection : rental.startInspection)(kind, fields);
    tenant.tenancyId ??= tenant[kind].tenancyId;
  };

const ACTIONS = {
  invite: {
    isPossible: (tenant) => canJoin(tenant) && !tenant.membership && !tenant.check_out,
    run: async (rental, tenant, { namesTenancy }) => {
      const fields = namesTenancy ? { tenancyId: tenant.tenancyId ?? null } : {};
      tenant.membership = await rental.inviteAddress(tenant.user.email, fields);
      tenant.tenancyId ??= tenant.membership.tenancyId;
    },
  },
  accept: {
    isPossible: ({ membership, isEnded }) => membership?.status === "invited" && !isEnded,
    run: async (rental, tenant) => {
      tenant.membership = await tenant.create(`/memberships/${tenant.membership.id}/accept`);
    },
  },
  checkIn: {
    isPossible: (tenant) => canJoin(tenant) && !tenant.check_in,
    run: startInspection("check_in"),
  },
  checkOut: {
    isPossible: ({ check_in, check_out }) => check_in && !check_out,
    run: startInspection("check_out"),
  },
  sign: {
    isPossible: findDraft,
    run: async (rental, tenant) => {
      const draft = findDraft(tenant);
      tenant[draft.kind] = await rental.signInspection(draft);
    },
  },
  signByLink: defineAbsenceAction(async ({ landlord, server, path }) => {
    const { url, params } = await landlord.create(`${path}/signing-link`, { email: newEmail() });
    await signLink(server, url, { contentDigest: params.contentDigest });
  }),
  closeUnsigned: defineAbsenceAction(({ landlord, path }) => landlord.create(`${path}/close`)),
  addPhoto: {
    isPossible: (tenant) => ACTIONS.leave.isPossible(tenant) && findDraft(tenant),
    run: async (rental, tenant) => {
      const mediaKey = await uploadPhoto(tenant);
      const path = `/inspections/${findDraft(tenant).id}/add-tenant-photo`;
      await tenant.create(path, { room: "Hall", mediaKey });
      tenant.photoKeys.push(mediaKey);
    },
  },
  end: {
    isPossible: ({ tenancyId, isEnded }) => tenancyId && !isEnded,
    run: async (rental, tenant) => {
      await rental.endTenancy(tenant);
      tenant.isEnded = true;
    },
  },
  leave: {
    isPossible: ({ membership, isEnded }) => membership?.status === "active" && !isEnded,
    run: async (rental, tenant) => {
      await tenant.delete(`/memberships/${tenant.membership.id}`);
      tenant.isEnded = true;
    },
  },
};

/** Inviting and accepting are likelier, since only a tenant with an account can get anything. */
const WEIGHTED_ACTIONS = [
  "invite",
  "invite",
  "accept",
  "accept",
  "accept",
  ...Object.keys(ACTIONS),
];

/** The two cases in which docs/rentals.md says that the unit alone means someone else. */
const mustNameTenancy = (action, tenant, tenants) =>
  tenant.tenancyId ? action === "checkOut" && !tenant.membership : tenants.some(isOngoing);

const takeStep = async (rental, tenants, { tenantIndex, actionIndex, ...options }) => {
  const tenant = tenants[tenantIndex];
  const actions = WEIGHTED_ACTIONS.filter((name) => ACTIONS[name].isPossible(tenant));
  if (!actions.length) return;
  const action = actions[actionIndex % actions.length];
  const namesTenancy = options.namesTenancy || mustNameTenancy(action, tenant, tenants);
  await ACTIONS[action].run(rental, tenant, { ...options, namesTenancy }).catch((error) => {
    if (namesTenancy || !EXPECTED_REFUSAL.test(error.message)) throw error;
  });
};

const listOthersIds = (tenant, tenants) =>
  tenants
    .filter((other) => other !== tenant)
    .flatMap((other) => [...listOwnInspections(other).map(({ id }) => id), ...other.photoKeys]);

const expectNoneOfOthersInFeed = async (tenant, tenants) => {
  const feed = await everythingSyncedTo(tenant);
  expect(listOthersIds(tenant, tenants).filter((id) => feed.includes(id))).toEqual([]);
};

const expectOnlyOwnByRouteAndMail = async (server, tenant, tenants) => {
  const own = tenant.membership?.status === "active" ? listOwnInspections(tenant) : [];
  const signed = own.filter(({ lockedAt }) => lockedAt);
  const listIds = (inspections) => inspections.map(({ id }) => id).sort();
  expect(await listInspectionIds(tenant)).toEqual(listIds(tenant.isEnded ? signed : own));
  expect(await listMailedInspectionIds(server, tenant)).toEqual(listIds(signed));
  for (const id of listOthersIds(tenant, tenants)) {
    expect([403, 404]).toContain((await tenant.get(`/inspections/${id}/pdf`)).status);
  }
};

const step = fc.record({
  tenantIndex: fc.nat(TENANT_COUNT - 1),
  actionIndex: fc.nat(),
  namesTenancy: fc.boolean(),
  isSigned: fc.boolean(),
});

describe.each([
  ["memory", 20],
  ["postgres", 3],
])("random changes of tenants, on %s", (store, numRuns) => {
  const server = useServer(store, { printer: HTML_PRINTER });

  const walk = async (steps) => {
    const rental = { ...(await createVacantUnit(server)), server };
    const tenants = [];
    for (let index = 0; index < TENANT_COUNT; index++) {
      tenants.push({ ...(await server.signIn()), name: `Tenant ${index}`, photoKeys: [] });
    }
    for (const options of steps) {
      await takeStep(rental, tenants, options);
      for (const tenant of tenants.filter(({ membership }) => membership?.status === "active")) {
        await expectNoneOfOthersInFeed(tenant, tenants);
      }
    }
    for (const tenant of tenants) await expectOnlyOwnByRouteAndMail(server, tenant, tenants);
  };

  test("each tenant gets their own inspections and no other's", async () => {
    const steps = fc.array(step, { minLength: 18, maxLength: 18 });
    await fc.assert(fc.asyncProperty(steps, walk), {
      seed: 14,
      numRuns,
      unbiased: true,
      endOnFailure: true,
    });
  }, 120_000);
});
