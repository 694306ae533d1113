const APPLE_APP_ID = /^[A-Z\d]{10}\.[\w.-]+$/;
const SHA256_FINGERPRINT = /^[A-F\d]{2}(:[A-F\d]{2}){31}$/;

const readAppleAppId = (text) => {
  if (!text) return undefined;
  if (!APPLE_APP_ID.test(text))
    throw new Error("APPLE_APP_ID must be a team id, a dot and a bundle id.");
  return text;
};

const readAndroidApp = (env) => {
  if (!env.ANDROID_CERT_SHA256) return undefined;
  const fingerprints = env.ANDROID_CERT_SHA256.split(",").map((text) => text.trim().toUpperCase());
  if (!fingerprints.every((fingerprint) => SHA256_FINGERPRINT.test(fingerprint)))
    throw new Error("ANDROID_CERT_SHA256 must be SHA-256 fingerprints, separated by commas.");
  return { packageName: env.ANDROID_PACKAGE || "app.tendbook", fingerprints };
};

/** The optional settings that a published phone app needs. */
export const readPhoneSettings = (env) => ({
  appleAppId: readAppleAppId(env.APPLE_APP_ID),
  androidApp: readAndroidApp(env),
  privacyContact: env.PRIVACY_CONTACT || env.MAIL_FROM,
});
