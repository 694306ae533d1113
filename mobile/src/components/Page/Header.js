import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { Slot } from "../../context/SlotContext";
import IconButton from "../Common/IconButton";
import SyncButton from "../Common/SyncButton";
import Text from "../Common/Text";
import WorkspaceSwitcher from "./WorkspaceSwitcher";

function Bar({ children }) {
  const { colors } = useLook();
  return <View style={[styles.bar, { borderColor: colors.edge }]}>{children}</View>;
}

/** Over every tab. */
export function TabHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Bar>
      <View style={styles.switcher}>
        <WorkspaceSwitcher />
      </View>
      <IconButton
        icon="magnify"
        label={t("search.title")}
        onPress={() => navigation.navigate("Search")}
      />
      <SyncButton />
      <Slot name="header" />
    </Bar>
  );
}

/** Over every other screen. `actions` are IconButton props. A detail pane has no Back. */
export function ScreenHeader({ title, actions = [], inPane }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Bar>
      {!inPane && (
        <IconButton icon="arrow-left" label={t("common.back")} onPress={navigation.goBack} />
      )}
      <Text variant="heading" aria-level={inPane ? 2 : 1} lines={1} style={styles.title}>
        {title}
      </Text>
      {actions.filter(Boolean).map((action) => (
        <IconButton key={action.icon} {...action} />
      ))}
      {!inPane && <SyncButton />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 64,
    paddingHorizontal: 8,
    borderBottomWidth: 1,
  },
  switcher: { flex: 1, alignItems: "flex-start" },
  title: { flex: 1, paddingHorizontal: 8 },
});
