import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../hooks/useFeedback";
import IconButton from "./IconButton";

export default function CopyButton({ text }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const copy = async () => {
    await setStringAsync(text);
    toast(t("common.copied"));
  };
  return (
    <IconButton
      icon="content-copy"
      tone="link"
      label={t("common.copyThis", { text })}
      onPress={copy}
    />
  );
}
