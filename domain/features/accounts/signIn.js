import { z } from "zod";
import { invalidField } from "../../errors/refusal.js";
import { email, timeZone } from "../../schema/fieldRules.js";
import { asciiDigits } from "../../utils/numbers.js";

export const LANGUAGES = ["en", "ar"];

/** Pasted with spaces or typed in Arabic digits, it is the same code. */
const code = z
  .union([z.string().max(40), z.number()])
  .transform((typed) => asciiDigits(String(typed)).replace(/[\s-]/g, ""))
  .refine(Boolean, "required");

export const codeRequest = z.object({ email, language: z.enum(LANGUAGES).catch("en") });

export const codeAnswer = codeRequest.extend({ code, timeZone: timeZone.catch("UTC") });

export const emailChangeRequest = z.object({ email });

export const emailChangeAnswer = emailChangeRequest.extend({ oldCode: code, newCode: code });

export const checkNewAddress = (user, newEmail) => {
  if (newEmail === user.email) throw invalidField("email", "address_unchanged");
};
