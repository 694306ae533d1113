import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Icon, Text, Touchable, Wordmark } from "../components/Common";
import { useLook } from "../context/LookContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { TABS } from "../screens";
import { CONTROL_HEIGHT, RADIUS } from "../styles/theme";
import { openTab, TABS_BY_KIND } from "./tabs";

function Destination({ name, current, rail, onPress }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const tone = current ? "onTint" : "muted";
  const tint = current && { backgroundColor: colors.tint };
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      onPress={onPress}
      style={rail ? [styles.railItem, tint] : styles.barItem}
    >
      <View style={!rail && [styles.barIcon, tint]}>
        <Icon name={TABS[name].icon} size={24} tone={tone} />
      </View>
      <Text
        variant={rail ? "strong" : "tiny"}
        tone={tone}
        lines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** The workspace's tabs: along the bottom, or as a side `rail`. */
export default function NavBar({ navigation, current, rail }) {
  const { colors } = useLook();
  const { workspace } = useWorkspace();
  const look = { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <SafeAreaView
      role="navigation"
      edges={[rail ? "top" : "bottom"]}
      style={[rail ? styles.rail : styles.bar, look]}
    >
      {rail && (
        <View style={styles.mark}>
          <Wordmark />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railList : styles.barList}>
        {TABS_BY_KIND[workspace.kind].map((name) => (
          <Destination
            key={name}
            name={name}
            rail={rail}
            current={name === current}
            onPress={() => openTab(navigation, name)}
          />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barList: { flexDirection: "row" },
  barItem: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 8, borderRadius: 16 },
  barIcon: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 16 },
  rail: { width: 208, borderEndWidth: 1 },
  mark: { justifyContent: "center", height: 64, paddingHorizontal: 16 },
  railList: { gap: 4, padding: 12 },
  railItem: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADIUS.control,
  },
});
