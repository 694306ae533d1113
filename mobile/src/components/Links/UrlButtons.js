import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { canShareLinks, shareLink } from "../../device/sharing";
import { useFeedback } from "../../hooks/useFeedback";
import { Button, Inline, Text } from "../Common";

/** A link's address, with the buttons that pass it on. */
export default function UrlButtons({ url }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const copy = async () => {
    await setStringAsync(url);
    toast(t("common.copied"));
  };
  return (
    <>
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
    </>
  );
}
