import { useNavigation } from "@react-navigation/native";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Button, Card, Inline, Notice, Text } from "../../components/Common";
import { Screen } from "../../components/Page";
import { canShareLinks, shareLink } from "../../device/sharing";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import QrCode from "./QrCode";

/** A new link's address, which is held only for as long as this is in view. */
export default function LinkReady({ link: { url, expiresAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { toast } = useFeedback();

  const copy = async () => {
    await setStringAsync(url);
    toast(t("common.copied"));
  };
  const done = <Button kind="tonal" label={t("common.done")} onPress={navigation.goBack} />;

  return (
    <Screen title={t("share.ready")} footer={done}>
      <Card>
        <Text variant="strong" center>
          {expiresAt ? t("share.worksUntil", { date: format.day(expiresAt) }) : t("share.worksOn")}
        </Text>
        <QrCode text={url} label={t("share.qrCode")} />
        <Text variant="small" tone="muted" center ltr selectable>
          {url}
        </Text>
        <Inline>
          {canShareLinks && (
            <Button
              grow
              icon="share-variant-outline"
              label={t("share.action")}
              onPress={() => shareLink(url)}
            />
          )}
          <Button
            grow
            kind={canShareLinks ? "tonal" : "filled"}
            icon="content-copy"
            label={t("share.copy")}
            onPress={copy}
          />
        </Inline>
      </Card>
      <Notice message={t("share.shownOnce")} />
    </Screen>
  );
}
