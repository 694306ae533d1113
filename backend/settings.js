import { isSecureUrl } from "@tendbook/domain/features/phones/serverUrl.js";
import { readPhoneSettings } from "./phoneSettings.js";

const REQUIRED = ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "MEDIA_DIR", "PUBLIC_URL", "PORT"];

const readPublicUrl = (text) => {
  const url = URL.parse(text);
  if (!url || !isSecureUrl(url))
    throw new Error("PUBLIC_URL must be an https:// address, unless it is on loopback.");
  if (url.pathname !== "/") throw new Error("PUBLIC_URL must have no path.");
  return url.origin;
};

const readPort = (text) => {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new Error("PORT must be a number up to 65535.");
  return Number(text);
};

/** A count of proxies, or their addresses. "true" means one: trusting all would let clients lie. */
const readTrustProxy = (text) => {
  if (!text) return "loopback";
  if (text === "false") return false;
  if (text === "true") return 1;
  return /^\d+$/.test(text) ? Number(text) : text;
};

export const readSettings = (env) => {
  const missing = REQUIRED.filter((name) => !env[name]?.trim());
  if (missing.length) throw new Error(`Set ${missing.join(", ")}.`);
  return {
    databaseUrl: env.DATABASE_URL,
    smtp: { url: env.SMTP_URL, from: env.MAIL_FROM },
    mediaDir: env.MEDIA_DIR,
    publicUrl: readPublicUrl(env.PUBLIC_URL),
    port: readPort(env.PORT),
    host: env.HOST || undefined,
    chromiumPath: env.CHROMIUM_PATH || undefined,
    chromiumSandbox: env.CHROMIUM_SANDBOX !== "false",
    speechCommand: env.SPEECH_COMMAND || undefined,
    trustProxy: readTrustProxy(env.TRUST_PROXY),
    ...readPhoneSettings(env),
  };
};
