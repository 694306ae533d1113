import { useTranslation } from "react-i18next";
import { Button, Text } from "../../components/Common";
import { useFeedback } from "../../hooks/useFeedback";
import { usePdf } from "../../hooks/usePdf";
import ItemChooser from "./ItemChooser";
import { useItemChoice } from "./useItemChoice";

export default function Stickers({ route, navigation }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const sharePdf = usePdf();
  const choice = useItemChoice(route.params);
  const title = t("stickers.title");

  const print = async () => {
    await sharePdf("/share-links/stickers", `${title}.pdf`, {}, choice.getInput());
    choice.choices.removeDraft();
    toast(t("stickers.made"));
    navigation.popTo("ShareLinks");
  };
  const footer = (
    <Button
      icon="printer-outline"
      label={t("stickers.make")}
      disabled={!choice.isReady}
      onPress={print}
    />
  );

  return (
    <ItemChooser title={title} choice={choice} footer={footer}>
      <Text tone="muted">{t("stickers.help")}</Text>
    </ItemChooser>
  );
}
