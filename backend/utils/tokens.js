import { createHash, randomBytes } from "node:crypto";

export const newToken = () => randomBytes(32).toString("base64url");

export const isToken = (text) => /^[\w-]{43}$/.test(text);

/** Only this is stored, so a copy of the database opens no session or link. */
export const hashToken = (token) => createHash("sha256").update(token).digest("hex");
