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
});

export const SUBMISSION = {
  rule: optional(submission),
  mapFiles: (value, mapKey) => ({
    ...value,
    photoKeys: mapFileKeys(value.photoKeys, mapKey),
    billKey: value.billKey && mapKey(value.billKey),
  }),
};
