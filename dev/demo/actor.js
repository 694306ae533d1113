import {
  closeSession,
  openSession,
  viewerOfToken,
} from "@tendbook/backend/services/accounts/sessions.js";
import { storeFile } from "@tendbook/backend/services/media/files.js";
import { createShareLink } from "@tendbook/backend/services/sharing/shareLinks.js";
import { perform } from "@tendbook/backend/sync/operations.js";
import { dateIn, DAY, plusDays, shiftInstant } from "@tendbook/domain/utils/dates.js";

/** A new account that makes its records through the real commands. */
export const createActor = async (parts, { email, displayName }) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { token, user } = await openSession(parts, { email, timeZone });
  const viewer = await viewerOfToken(parts, token);
  await closeSession(parts, user, token);

  const run = (name, input) => perform(parts, viewer, name, input);
  await run("editProfile", { displayName });
  return {
    user,
    run,
    /** Like `run`, so many days from today. */
    runOnDay: (offset, name, input) => {
      const clock = { now: () => shiftInstant(parts.clock.now(), offset * DAY) };
      return perform({ ...parts, clock }, viewer, name, input);
    },
    /** The date so many days from today. */
    day: (offset) => plusDays(dateIn(parts.clock.now(), timeZone), offset),
    upload: async (name, bytes) => (await storeFile(parts, user, { name, bytes })).id,
    share: (itemIds) => createShareLink(parts, viewer, { itemIds }),
    /** Invites another actor, who accepts. */
    admit: async (other, invitation) => {
      const { id } = await run("invite", { ...invitation, inviteEmail: other.user.email });
      return other.run("acceptInvitation", { id });
    },
  };
};
