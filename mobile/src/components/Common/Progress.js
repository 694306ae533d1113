import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";

export default function Progress({ fraction, label }) {
  const { colors } = useLook();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.edge }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.link }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { width: "100%", height: 8, borderRadius: 4 } });
