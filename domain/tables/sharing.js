export default {
  // A link belongs to its maker. Its `tokenHash` is not listed, so it stays on the server.
  shareLinks: {
    fields: ["kind", "itemIds", "membershipIds", "createdBy", "expiresAt", "revokedAt"],
  },
};
