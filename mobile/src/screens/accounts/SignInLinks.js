import { useTranslation } from "react-i18next";
import { Button, Inline } from "../../components/Common";
import { useSession } from "../../context/SessionContext";
import { openInInstalledApp } from "../../device/installedApp";
import { canChooseServer } from "../../device/serverAddress";
import { useOpenPrivacyPage } from "../../hooks/useOpenPrivacyPage";

export default function SignInLinks({ onChangeServer }) {
  const { t } = useTranslation();
  const { host } = new URL(useSession().apiUrl);
  const openPrivacyPage = useOpenPrivacyPage();
  const links = [
    canChooseServer && { label: t("server.current", { host }), onPress: onChangeServer },
    openInInstalledApp && { label: t("installedApp.open"), onPress: openInInstalledApp },
    { label: t("privacy.title"), onPress: openPrivacyPage },
  ].filter(Boolean);
  return (
    <Inline>
      {links.map((link) => (
        <Button key={link.label} grow kind="plain" size="small" {...link} />
      ))}
    </Inline>
  );
}
