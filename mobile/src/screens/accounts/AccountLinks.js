import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row, Section } from "../../components/Common";

export default function AccountLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const to = (screen, topic) => ({
    title: t(`${topic}.title`),
    subtitle: t(`${topic}.summary`),
    onPress: () => navigation.navigate(screen),
  });
  return (
    <>
      <Section title={t("export.section")}>
        <Card rows>
          <Row icon="tray-arrow-down" {...to("Export", "export")} />
          <Row icon="backup-restore" {...to("Restore", "restore")} />
        </Card>
      </Section>
      <Section title={t("account.section")}>
        <Card rows>
          <Row icon="email-edit-outline" {...to("ChangeEmail", "emailChange")} />
          <Row icon="account-remove-outline" tone="danger" {...to("DeleteAccount", "deletion")} />
        </Card>
      </Section>
    </>
  );
}
