import { asciiDigits } from "@tendbook/domain/utils/numbers.js";
import { Linking } from "react-native";

/** Dials the first number in what was typed, leaving out an extension or a remark. */
export const callPhone = (phone) => {
  const [number = ""] = /\+?[\d(][\d\s().\-–/]*/.exec(asciiDigits(phone)) ?? [];
  return Linking.openURL(`tel:${number.replace(/[^+\d]/g, "")}`);
};

export const composeEmail = (email) =>
  Linking.openURL(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`);
