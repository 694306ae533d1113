import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { Rubik_800ExtraBold } from "@expo-google-fonts/rubik/800ExtraBold";

export const TEXT_FONT_FILES = { Rubik_400Regular, Rubik_600SemiBold, Rubik_800ExtraBold };
