import { signBoth, tenantOf } from "./rental.js";

/** Prints a page's HTML as it is, for tests that read what a PDF says. */
export const HTML_PRINTER = { print: async (html) => Buffer.from(String(html)), close: () => {} };

/** Creates a landlord with a vacant unit, and returns the steps of letting it. */
export const createVacantUnit = async (server, { name = "Maple Court", address } = {}) => {
  const landlord = await server.signIn();
  const building = await landlord.create("/properties", { name, address, kind: "rental" });
  const unit = await landlord.create("/units", { propertyId: building.id, label: "101" });

  const inviteAddress = (inviteEmail, fields) =>
    landlord.create("/memberships", { ...tenantOf(unit), inviteEmail, ...fields });
  const admitTenant = async (fields, account) => {
    const tenant = account ?? (await server.signIn());
    const membership = await landlord.admit(tenant, { ...tenantOf(unit), ...fields });
    const leave = () => tenant.delete(`/memberships/${membership.id}`);
    return { ...tenant, tenancyId: membership.tenancyId, leave };
  };
  const startInspection = (kind, fields) =>
    landlord.create("/inspections", { unitId: unit.id, kind, ...fields });
  /** Has both parties sign on the landlord's device. */
  const signInspection = (inspection) => signBoth({ landlord, tenant: landlord }, inspection);

  return {
    landlord,
    building,
    unit,
    inviteAddress,
    admitTenant,
    startInspection,
    signInspection,
    holdInspection: async (kind, fields) => signInspection(await startInspection(kind, fields)),
    endTenancy: ({ tenancyId }) => landlord.create(`/tenancies/${tenancyId}/end`),
  };
};

export const listInspectionIds = async (account) =>
  (await account.list("/inspections")).map(({ id }) => id).sort();

/** Sends the queued mails, and returns those that the account has received. */
export const listMails = async (server, { user }) => {
  await server.parts.worker.runBackgroundJobs();
  return server.parts.mailer.to(user.email);
};

export const listMailedInspectionIds = async (server, account) =>
  (await listMails(server, account))
    .flatMap(({ text }) => /\/inspections\/([\w-]{36})/.exec(text)?.[1] ?? [])
    .sort();
