import { StyleSheet, View } from "react-native";
import IconTile from "./IconTile";
import Inline from "./Inline";
import Text from "./Text";

const LONG_TITLE_LENGTH = 32;

/** The top of a record's screen. `children` are its pills. */
export default function Headline({ icon, tone, leading, title, subtitle, children }) {
  return (
    <View style={styles.headline}>
      {leading ?? <IconTile icon={icon} tone={tone} size={64} />}
      <View style={styles.text}>
        <Text variant={title?.length > LONG_TITLE_LENGTH ? "heading" : "title"}>{title}</Text>
        {subtitle ? (
          <Text tone="muted" selectable>
            {subtitle}
          </Text>
        ) : null}
        <Inline>{children}</Inline>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", gap: 14 },
  text: { flex: 1, justifyContent: "center", gap: 4 },
});
