/** All that a role can allow. Every command names the one that it needs. */
export const CAPABILITIES = [
  // See every row and field of the scope.
  "readAll",
  "edit",
  "delete",
  "logWork",
  "reportProblems",
  "signInspections",
  // Make links, and decide which typed text outsiders read.
  "share",
  "export",
  // Make a handbook or its insurer's version.
  "printHandbook",
  // Invite members, change their roles and remove them.
  "invite",
  // Delete for good, hand over, edit a firm's profile, void invoices and revoke anyone's links.
  "administer",
  "receiveReminders",
  // Change what is the user's alone, and answer what is addressed to them. It needs no role.
  "manageOwnAccount",
];

const STAFF_CAPABILITIES = ["readAll", "edit", "delete", "logWork", "share", "printHandbook"];
const ADMIN_CAPABILITIES = [...STAFF_CAPABILITIES, "export", "invite", "administer"];
const RESIDENT_CAPABILITIES = ["reportProblems", "signInspections", "receiveReminders"];

/**
 * A role is held on one `scopeType`, and allows only its `capabilities`. Without "readAll", its
 * members see what the entities declare for its `reader`, and with neither they see nothing.
 */
export const ROLES = {
  owner: { scopeType: "property", capabilities: [...ADMIN_CAPABILITIES, ...RESIDENT_CAPABILITIES] },
  maintainer: { scopeType: "property", reader: "maintainer", capabilities: ["logWork"] },
  viewer: { scopeType: "property", capabilities: ["readAll"] },
  tenant: {
    scopeType: "unit",
    reader: "tenant",
    capabilities: [...RESIDENT_CAPABILITIES, "export"],
  },
  technician: { scopeType: "business", capabilities: STAFF_CAPABILITIES },
  admin: { scopeType: "business", capabilities: ADMIN_CAPABILITIES },
};

/** What a user may do in their own scope. */
export const OWN_CAPABILITIES = ["readAll", "export", "manageOwnAccount"];

/** What a seller keeps in a home that has been handed over. */
const READ_ONLY_CAPABILITIES = ["readAll", "export", "printHandbook"];

export const listCapabilities = ({ role, status, readOnly }) => {
  const capabilities = (status === "active" && ROLES[role]?.capabilities) || [];
  return readOnly
    ? capabilities.filter((name) => READ_ONLY_CAPABILITIES.includes(name))
    : capabilities;
};

export const hasCapability = (membership, capability) =>
  listCapabilities(membership).includes(capability);

export const getReader = ({ role }) => ROLES[role]?.reader;

/** Returns the names of the roles whose entry in `ROLES` satisfies `predicate`. */
export const listRoles = (predicate) => Object.keys(ROLES).filter((role) => predicate(ROLES[role]));

export const listRolesWith = (capability) =>
  listRoles(({ capabilities }) => capabilities?.includes(capability));

/** Returns the roles that can be held on `scopeType`. An invitation offers the first. */
export const listScopeRoles = (scopeType) => listRoles((role) => role.scopeType === scopeType);
