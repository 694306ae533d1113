import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";

/** The language of a public page, whose reader has no account. */
export const getReaderLanguage = (req) => req.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
