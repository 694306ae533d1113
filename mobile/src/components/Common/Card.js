import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { RADIUS, SHADOW } from "../../styles/theme";

/** With `rows`, it holds Rows, which bring their own padding. */
export default function Card({ rows, style, ...props }) {
  const { colors } = useLook();
  const look = { backgroundColor: colors.card, borderColor: colors.edge };
  return <View style={[styles.card, look, rows && styles.rows, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 18, borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOW },
  rows: { gap: 0, padding: 6 },
});
