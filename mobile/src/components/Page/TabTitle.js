import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "../Common/IconButton";
import Text from "../Common/Text";
import { PlaceContext } from "./Frame";

/** A tab's header is the workspace's, so its own title and actions open its content. */
export default function TabTitle({ title, actions = [] }) {
  if (useContext(PlaceContext) !== "tab" || !title) return null;
  return (
    <View style={styles.line}>
      <Text variant="display" aria-level={1} style={styles.title}>
        {title}
      </Text>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.icon} tinted {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1, paddingStart: 4 },
});
