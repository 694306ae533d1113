import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { RADIUS } from "../../styles/theme";
import Button from "./Button";
import Icon from "./Icon";
import Inline from "./Inline";
import Text from "./Text";

const ICONS = {
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

/** A tinted message. `actions` are Button props. */
export default function Notice({
  tone = "brand",
  icon = ICONS[tone] ?? "information-outline",
  title,
  message,
  actions = [],
}) {
  const { ink, ground } = useLook().tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.box, { backgroundColor: ground }]}
    >
      <Icon name={icon} tone={ink} />
      <View style={styles.body}>
        {title ? (
          <Text variant="strong" tone={ink}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={ink}>
            {message}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <Inline style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} size="small" {...action} />
            ))}
          </Inline>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", gap: 10, padding: 14, borderRadius: RADIUS.control },
  body: { flex: 1, gap: 2, justifyContent: "center" },
  actions: { marginTop: 8 },
});
