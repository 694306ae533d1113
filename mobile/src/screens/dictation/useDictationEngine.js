import { useFocusEffect } from "@react-navigation/native";
import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { SERVER_DICTATION_LANGUAGE } from "@tendbook/domain/features/dictation/limits.js";
import { useCallback, useState } from "react";
import { useLook } from "../../context/LookContext";
import { listOnDeviceLocales } from "../../device/speechRecognizer";
import { useStored } from "../../hooks/useStored";
import { useServerTranscription } from "./useServerTranscription";

/**
 * The `languages` that can be dictated here, and the chosen `language`, if there is any. `locale`
 * is set where the phone recognises it; otherwise the server does.
 */
export const useDictationEngine = () => {
  const appLanguage = useLook().language;
  const canServerTranscribe = useServerTranscription();
  const [chosenLanguage, chooseLanguage] = useStored("dictationLanguage");
  const [locales, setLocales] = useState(null);

  const refreshLocales = useCallback(() => listOnDeviceLocales().then(setLocales), []);
  useFocusEffect(useCallback(() => void refreshLocales(), [refreshLocales]));

  const findLocale = (code) => locales?.find((locale) => locale.split("-")[0] === code);
  const languages = LANGUAGES.filter(
    (code) => findLocale(code) || (canServerTranscribe && code === SERVER_DICTATION_LANGUAGE),
  );
  const language =
    [chosenLanguage, appLanguage].find((code) => languages.includes(code)) ?? languages[0];

  return {
    isLoading: !locales,
    languages,
    language,
    locale: findLocale(language),
    chooseLanguage,
    refreshLocales,
  };
};
