export default {
  users: {
    fields: ["email", "displayName", "language", "timeZone"],
  },
  memberships: {
    fields: [
      "userId",
      "scopeType",
      "scopeId",
      "scopeName",
      "role",
      "status",
      "inviteEmail",
      "displayName",
      "invitedByName",
      "invitedAt",
      "endedAt",
      "tenancyId",
      "readOnly",
    ],
    parents: { tenancyId: "tenancies" },
  },
};
