import { useNavigation } from "@react-navigation/native";
import { getObstacleToQuoting } from "@tendbook/domain/features/quotes/quoteState.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { selectLastQuote } from "../../selectors/quotes";

/** Warns whoever is about to book or start `job` that its last quote was declined. */
export default function DeclinedQuoteNotice({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quote = useRecords(selectLastQuote, job.id);
  if (quote?.status !== "declined" || getObstacleToQuoting(job)) return null;
  const openQuote = () => navigation.navigate("Quote", { id: quote.id });
  return (
    <Notice
      tone="warning"
      title={t("quote.wasDeclined")}
      message={quote.declineReason}
      actions={[{ label: t("recommendation.openQuote"), kind: "plain", onPress: openQuote }]}
    />
  );
}
