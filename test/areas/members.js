import { newEmail } from "../support/account.js";
import { selectId } from "../support/endpointInputs.js";

const build = async ({ account, home }) => ({
  membership: await account.create("/memberships", {
    scopeType: "property",
    scopeId: home.id,
    role: "owner",
    inviteEmail: newEmail(),
  }),
});

const endpoints = [
  ["GET /memberships", null, ({ home }) => ({ scopeId: home.id })],
  ["GET /memberships/:id", null, selectId("membership")],
  [
    "POST /memberships",
    "invite",
    ({ home }) => ({
      scopeType: "property",
      scopeId: home.id,
      role: "owner",
      inviteEmail: "friend@example.test",
    }),
  ],
  ["POST /memberships/:id/accept", "acceptInvitation", selectId("membership")],
  ["POST /memberships/:id/resend", "resendInvitation", selectId("membership")],
  [
    "POST /memberships/:id/correct",
    "correctInvitation",
    ({ membership }) => ({ id: membership.id, inviteEmail: "corrected@example.test" }),
  ],
  ["DELETE /memberships/:id", "endMembership", selectId("membership")],
];

const screens = {
  "owner@tendbook.test": ["people/{properties}"],
  "handyman@tendbook.test": [
    "",
    "properties",
    "records",
    "more",
    "units/{problems|unitId}",
    "items/{items:Dishwasher}",
    "items/{items:Dishwasher}?tab=history",
    "problems/{problems}/resolve",
  ],
};

export default { build, endpoints, screens };
