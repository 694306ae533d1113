import { optional, text } from "../../schema/fieldRules.js";

export const DEFAULT_VALID_DAYS = 30;
export const MAX_DECLINE_REASON_LENGTH = 500;

export const quoteNote = optional(text(2000));

/** A browser counts a line break as one character, and posts it as two. */
export const declineReason = optional(text(2 * MAX_DECLINE_REASON_LENGTH));
