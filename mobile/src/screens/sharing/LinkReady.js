import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Text } from "../../components/Common";
import UrlButtons from "../../components/Links/UrlButtons";
import { Screen } from "../../components/Page";
import { useFormat } from "../../hooks/useFormat";
import QrCode from "./QrCode";

/** A new link's address, which is held only for as long as this is in view. */
export default function LinkReady({ link: { url, expiresAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const done = <Button kind="tonal" label={t("common.done")} onPress={navigation.goBack} />;

  return (
    <Screen title={t("share.ready")} footer={done}>
      <Card>
        <Text variant="strong" center>
          {expiresAt ? t("share.worksUntil", { date: format.day(expiresAt) }) : t("share.worksOn")}
        </Text>
        <QrCode text={url} label={t("share.qrCode")} />
        <UrlButtons url={url} />
      </Card>
      <Notice message={t("share.shownOnce")} />
    </Screen>
  );
}
