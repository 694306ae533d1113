import { StyleSheet, View } from "react-native";
import Card from "./Card";
import CopyButton from "./CopyButton";
import Text from "./Text";

/** A card of `{ label, value, code }`, less those with no value. A `code` can be copied. */
export default function Facts({ facts }) {
  const known = facts.filter((fact) => fact?.value);
  if (!known.length) return null;
  return (
    <Card>
      {known.map(({ label, value, code }) => (
        <View key={label} style={styles.fact}>
          <View style={styles.text}>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant={code ? "strong" : "body"} ltr={code} selectable>
              {value}
            </Text>
          </View>
          {code && <CopyButton text={value} />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
