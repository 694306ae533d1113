import { StyleSheet, View } from "react-native";

/** Lays buttons or pills side by side, and wraps them when they do not fit. */
export default function Inline({ style, ...props }) {
  return <View style={[styles.inline, style]} {...props} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
});
