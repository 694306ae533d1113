import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWorkspace } from "../../context/WorkspaceContext";
import { WORKSPACE_ICONS } from "../../context/workspaces";
import { useLayout } from "../../hooks/useLayout";
import { openTab } from "../../navigation/tabs";
import { TOUCH_TARGET } from "../../styles/theme";
import Button from "../Common/Button";
import Icon from "../Common/Icon";
import IconTile from "../Common/IconTile";
import Inline from "../Common/Inline";
import PickerSheet from "../Common/PickerSheet";
import Text from "../Common/Text";
import Touchable from "../Common/Touchable";
import Wordmark from "../Common/Wordmark";

export default function WorkspaceSwitcher() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useLayout();
  const { workspace, workspaces, switchTo } = useWorkspace();
  const [open, setOpen] = useState(false);
  const options = useMemo(
    () =>
      workspaces.map(({ id, kind, name }) => ({
        value: id,
        label: name,
        detail: t(`workspace.kinds.${kind}`),
        icon: WORKSPACE_ICONS[kind],
      })),
    [t, workspaces],
  );
  if (!workspace.id) return wide ? null : <Wordmark />;

  const chooseWorkspace = (id) => {
    const { kind } = workspaces.find((candidate) => candidate.id === id);
    if (kind !== workspace.kind) openTab(navigation, "Home");
    return switchTo(id);
  };

  const openEditor = (screen) => {
    setOpen(false);
    navigation.navigate(screen);
  };
  const addButtons = (
    <Inline>
      <Button
        grow
        kind="tonal"
        size="small"
        icon="home-plus-outline"
        label={t("property.add")}
        onPress={() => openEditor("PropertyEditor")}
      />
      <Button
        grow
        kind="tonal"
        size="small"
        icon="briefcase-outline"
        label={t("home.createBusiness")}
        onPress={() => openEditor("BusinessEditor")}
      />
    </Inline>
  );

  return (
    <>
      <Touchable
        aria-label={t("workspace.switch", { name: workspace.name })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {wide && <IconTile icon={WORKSPACE_ICONS[workspace.kind]} size={36} />}
        <Text variant="strong" lines={2} maxFontSizeMultiplier={1.2} style={styles.name}>
          {workspace.name}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {open && (
        <PickerSheet
          title={t("workspace.title")}
          options={options}
          value={workspace.id}
          footer={addButtons}
          onPick={chooseWorkspace}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    paddingStart: 4,
    borderRadius: 16,
  },
  name: { flexShrink: 1, paddingStart: 8, lineHeight: 20 },
});
