import { StyleSheet, View } from "react-native";
import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

/** Says why there is nothing here, and what to do next. The first action is the main one. */
export default function EmptyState({ icon, tone, title, message, actions = [] }) {
  return (
    <View style={styles.empty}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {actions.filter(Boolean).map((action, index) => (
        <Button
          key={action.label}
          kind={index ? "tonal" : "filled"}
          style={styles.action}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    alignSelf: "center",
    gap: 12,
    width: "100%",
    maxWidth: 400,
    paddingHorizontal: 16,
    paddingVertical: 28,
  },
  action: { alignSelf: "stretch" },
});
