import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet } from "react-native";
import { useLook } from "../../context/LookContext";

/** `tone` names a palette colour. An icon that points left or right is mirrored in Arabic. */
export default function Icon({ name, size = 22, tone = "text" }) {
  const { colors, direction } = useLook();
  const mirrored = direction === "rtl" && /-(left|right)$/.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone] ?? tone}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
