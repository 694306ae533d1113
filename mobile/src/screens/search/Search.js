import { useTranslation } from "react-i18next";
import SearchList from "./SearchList";

/** Searches every workspace on this device. */
export default function Search({ navigation }) {
  const { t } = useTranslation();
  const scan = {
    icon: "barcode-scan",
    label: t("scanner.title"),
    onPress: () => navigation.navigate("Scanner"),
  };
  return (
    <SearchList
      title={t("search.title")}
      actions={[scan]}
      label={t("search.hint")}
      intro={{ title: t("search.start"), message: t("search.startHelp") }}
    />
  );
}
