import { useState } from "react";
import { useTranslation } from "react-i18next";
import LanguageChoice from "../../components/Accounts/LanguageChoice";
import { Card, Chips, Row } from "../../components/Common";
import { Field, FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { Screen } from "../../components/Page";
import { useLook } from "../../context/LookContext";
import { useClient, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useOpenPrivacyPage } from "../../hooks/useOpenPrivacyPage";

const THEME_ICONS = {
  system: "theme-light-dark",
  light: "white-balance-sunny",
  dark: "weather-night",
};

function NameEditor({ user, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("displayName", { displayName: "" }, user);
  return (
    <FormSheet
      form={form}
      title={t("settings.changeName")}
      onSave={(values, { seen }) => client.run("editProfile", values, { seen })}
      onClose={onClose}
    >
      <TextField name="displayName" autoComplete="name" autoFocus label={t("settings.name")} />
    </FormSheet>
  );
}

export default function Settings() {
  const { t } = useTranslation();
  const { user } = useViewer();
  const { theme, change } = useLook();
  const openPrivacyPage = useOpenPrivacyPage();
  const [renaming, setRenaming] = useState(false);
  const themes = Object.entries(THEME_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.themes.${value}`),
  }));

  return (
    <Screen title={t("settings.title")}>
      <Card rows>
        <Row
          icon="account-outline"
          title={user.displayName ?? t("settings.addName")}
          subtitle={user.email}
          onPress={() => setRenaming(true)}
        />
      </Card>
      <Card>
        <Field label={t("settings.language")}>
          <LanguageChoice />
        </Field>
        <Field label={t("settings.theme")}>
          <Chips
            label={t("settings.theme")}
            options={themes}
            value={theme}
            onChange={(value) => change({ theme: value })}
          />
        </Field>
      </Card>
      <Slot name="settingsCards" />
      <Card rows>
        <Row
          icon="shield-lock-outline"
          title={t("privacy.title")}
          subtitle={t("privacy.summary")}
          onPress={openPrivacyPage}
        />
      </Card>
      {renaming && <NameEditor user={user} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
