import { addressAudience, userAudience } from "./audiences.js";

export default {
  memberships: {
    audiences: (db, { status, inviteEmail, userId }) => {
      if (status === "invited") return [addressAudience(inviteEmail)];
      return status === "active" ? [userAudience(userId)] : [];
    },
    fields: "all",
  },
};
