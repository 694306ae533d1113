import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { isPending, selectCurrentDisclosures } from "../../selectors/sharing";

const countPending = (view, viewer, today) =>
  selectCurrentDisclosures(view, viewer, today).filter(isPending).length;

/** On Home: tells an owner that text is being withheld until they decide about it. */
export default function ReviewNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecords(countPending, useViewer(), useToday());
  if (!count) return null;
  const review = {
    label: t("disclosure.review"),
    onPress: () => navigation.navigate("SharedText", { pending: true }),
  };
  return (
    <Notice
      icon="eye-outline"
      title={t("disclosure.waiting", { count })}
      message={t("disclosure.waitingHelp")}
      actions={[review]}
    />
  );
}
