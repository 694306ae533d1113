import { StyleSheet, View } from "react-native";
import Text from "../Common/Text";

/** A label above a control, and its error or hint below, then any `warning` element. */
export default function Field({ label, hint, error, warning, children }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      {warning}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
