import { z } from "zod";
import { amount, currency, date, id, optional, text } from "../../schema/fieldRules.js";
import { mapFileKeys, notesRule, PHOTOS } from "../../schema/fieldTypes.js";

/** What a contractor types about their work. */
export const submissionInput = z.object({
  provider: text(80),
  date,
  summary: text(500),
  notes: notesRule,
  cost: optional(amount),
});

const submission = submissionInput.extend({
  // That of the link by which it came.
  id,
  currency: optional(currency),
  photoKeys: PHOTOS.rule,
  billKey: optional(id),
  origin: optional(z.literal("contractor")),
});

const removeSubaddress = (email) => email.replace(/\+[^@]*@/, "@");

/**
 * Returns the origin of work that came through a URL which was mailed to `mailedTo`. An owner could
 * have entered it if the URL was copied from the app (`mailedTo` is null) or went to one of `owners`.
 */
export const getSubmissionOrigin = (mailedTo, owners) => {
  const ownerEmails = owners.map(({ inviteEmail }) => removeSubaddress(inviteEmail));
  return mailedTo && !ownerEmails.includes(removeSubaddress(mailedTo)) ? "contractor" : null;
};

export const SUBMISSION = {
  rule: optional(submission),
  mapFiles: (value, mapKey) => ({
    ...value,
    photoKeys: mapFileKeys(value.photoKeys, mapKey),
    billKey: value.billKey && mapKey(value.billKey),
  }),
};
