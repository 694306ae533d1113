import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { Rubik_800ExtraBold } from "@expo-google-fonts/rubik/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

/** Rubik is round and heavy, and covers Latin, Cyrillic and Arabic. */
export const FONTS = {
  regular: "Rubik_400Regular",
  bold: "Rubik_600SemiBold",
  heavy: "Rubik_800ExtraBold",
};

export const FONT_FILES = {
  Rubik_400Regular,
  Rubik_600SemiBold,
  Rubik_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
