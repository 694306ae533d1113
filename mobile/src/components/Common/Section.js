import { StyleSheet, View } from "react-native";
import Button from "./Button";
import Text from "./Text";

/** A heading over its content. `action` is the props of a small Button beside it. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {action ? <Button kind="plain" size="small" {...action} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    minHeight: 36,
    paddingStart: 4,
  },
  title: { flexGrow: 1, flexBasis: "40%", minWidth: 0 },
});
