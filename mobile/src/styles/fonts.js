import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { TEXT_FONT_FILES } from "../device/textFonts";

/** Rubik is round and heavy, and covers Latin, Cyrillic and Arabic. */
export const FONTS = {
  regular: "Rubik_400Regular",
  bold: "Rubik_600SemiBold",
  heavy: "Rubik_800ExtraBold",
};

/** The fonts that load before the first screen. */
export const FONT_FILES = { ...TEXT_FONT_FILES, ...MaterialCommunityIcons.font };
