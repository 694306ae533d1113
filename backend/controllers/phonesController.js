import { notFound } from "@tendbook/domain/errors/refusal.js";
import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { getReaderLanguage } from "../utils/readerLanguage.js";
import { renderPrivacyPage } from "../views/privacyPage.js";

const APP_LINK_PATHS = ["/app", "/app/*", "/public/share/*"];

/** The app checks a typed server address against this reply. */
export const showServerIdentity = (req, res) => res.json({ product: "tendbook" });

export const showAppleAssociation = (req, res) => {
  const { appleAppId } = req.parts;
  if (!appleAppId) throw notFound();
  const components = APP_LINK_PATHS.map((path) => ({ "/": path }));
  res.json({ applinks: { details: [{ appIDs: [appleAppId], components }] } });
};

export const showAndroidAssetLinks = (req, res) => {
  const { androidApp } = req.parts;
  if (!androidApp) throw notFound();
  const target = {
    namespace: "android_app",
    package_name: androidApp.packageName,
    sha256_cert_fingerprints: androidApp.fingerprints,
  };
  res.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]);
};

export const showPrivacyPage = (req, res) => {
  const language = LANGUAGES.includes(req.query.language)
    ? req.query.language
    : getReaderLanguage(req);
  res.send(renderPrivacyPage(req.parts, language));
};
