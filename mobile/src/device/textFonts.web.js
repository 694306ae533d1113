import arabic from "@fontsource-variable/rubik/files/rubik-arabic-wght-normal.woff2";
import cyrillicExtended from "@fontsource-variable/rubik/files/rubik-cyrillic-ext-wght-normal.woff2";
import cyrillic from "@fontsource-variable/rubik/files/rubik-cyrillic-wght-normal.woff2";
import hebrew from "@fontsource-variable/rubik/files/rubik-hebrew-wght-normal.woff2";
import latinExtended from "@fontsource-variable/rubik/files/rubik-latin-ext-wght-normal.woff2";
import latin from "@fontsource-variable/rubik/files/rubik-latin-wght-normal.woff2";
import UNICODE_RANGES from "@fontsource-variable/rubik/unicode.json";
import { Asset } from "expo-asset";

// One file has every weight of a script, and a browser fetches it when it first draws that script.

const WEIGHTS = { Rubik_400Regular: "400", Rubik_600SemiBold: "600", Rubik_800ExtraBold: "800" };

const FILES = {
  arabic,
  "cyrillic-ext": cyrillicExtended,
  cyrillic,
  hebrew,
  "latin-ext": latinExtended,
  latin,
};

for (const [family, weight] of Object.entries(WEIGHTS)) {
  for (const [script, file] of Object.entries(FILES)) {
    const descriptors = { weight, unicodeRange: UNICODE_RANGES[script], display: "swap" };
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, descriptors));
  }
}

/** The first screen waits for none of them. */
export const TEXT_FONT_FILES = {};
