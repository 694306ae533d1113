import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { buildLocale, directionOf } from "@tendbook/domain/templates/format.js";
import { getLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { createContext, useContext, useLayoutEffect, useMemo } from "react";
import { getI18n } from "react-i18next";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { describePage, directionProps } from "../device/page";
import { useStored } from "../hooks/useStored";
import { THEMES } from "../styles/theme";

const LookContext = createContext(null);

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden {...{ name, size, color }} />
  ),
};

export const resolveLook = ({ theme = "system", language: chosen } = {}, systemScheme) => {
  const locales = getLocales();
  const language =
    chosen ??
    locales.map((one) => one.languageCode).find((code) => LANGUAGES.includes(code)) ??
    "en";
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;
  const scheme = (theme === "system" ? systemScheme : theme) === "dark" ? "dark" : "light";
  const locale = buildLocale(language, region);
  return { ...THEMES[scheme], theme, scheme, language, locale, direction: directionOf(language) };
};

/** The theme and language of this device. */
export function LookProvider({ children }) {
  const [stored, store] = useStored("look", { followOtherTabs: true });
  const systemScheme = useColorScheme();
  const look = useMemo(
    () => ({
      ...resolveLook(stored ?? {}, systemScheme),
      change: (changes) => store({ ...stored, ...changes }),
    }),
    [stored, store, systemScheme],
  );

  useLayoutEffect(() => {
    getI18n().changeLanguage(look.language);
    describePage(look);
  }, [look]);

  if (stored === undefined) return null;
  return (
    <LookContext value={look}>
      <StatusBar style={look.scheme === "dark" ? "light" : "dark"} />
      <View {...directionProps(look.direction)}>
        <PaperProvider theme={look.paper} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </LookContext>
  );
}

export const useLook = () => useContext(LookContext);
