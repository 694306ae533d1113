import { toAmericanSpelling, usesAmericanSpelling } from "@tendbook/domain/templates/countries.js";
import { getI18n, I18nextProvider } from "react-i18next";
import { useLook } from "./LookContext";
import { useRecords } from "./RecordsContext";
import { useWorkspace } from "./WorkspaceContext";

const AMERICAN_NAMESPACE = "american";

const selectCountry = (view, businessId) => view.get("businesses", businessId)?.country;

/** Respells the sentences on first use, so that nobody else waits for it at start-up. */
const loadAmericanNamespace = (i18n) => {
  if (!i18n.hasResourceBundle("en", AMERICAN_NAMESPACE)) {
    const sentences = toAmericanSpelling(i18n.getResourceBundle("en", "translation"));
    i18n.addResourceBundle("en", AMERICAN_NAMESPACE, sentences);
  }
  return AMERICAN_NAMESPACE;
};

/** In a firm's workspace, English is spelled as in the firm's documents. */
export function SpellingProvider({ children }) {
  const { language } = useLook();
  const country = useRecords(selectCountry, useWorkspace().workspace.id);
  const i18n = getI18n();
  const isAmerican = language === "en" && usesAmericanSpelling(country);
  return (
    <I18nextProvider i18n={i18n} defaultNS={isAmerican ? loadAmericanNamespace(i18n) : undefined}>
      {children}
    </I18nextProvider>
  );
}
