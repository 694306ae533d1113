import { useNavigation } from "@react-navigation/native";
import { listItemChecklists } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { isFailed } from "@tendbook/domain/features/checklists/points.js";
import { buildQuoteRequests } from "@tendbook/domain/features/checklists/quoteRequests.js";
import { useTranslation } from "react-i18next";
import RecommendationRow from "../../../components/Checklists/RecommendationRow";
import { Button, Card, Section } from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useReportWording } from "../../../hooks/useReportWording";
import { selectJobItems } from "../../../selectors/business";

const selectRecommendations = (view, job, checklists) =>
  selectJobItems(view, job).flatMap((item) =>
    listItemChecklists(checklists, item.id).flatMap(({ id: checklistId, points }) =>
      points.filter(isFailed).map((point) => ({
        item,
        checklistId,
        point,
        quoteJob: view.get("jobs", point.quoteJobId),
      })),
    ),
  );

/** A job's failed points. Each can become the quote of a new job, alone or with the others. */
export default function Recommendations({ file: { job, checklists }, size }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const wording = useReportWording();
  const recommendations = useRecords(selectRecommendations, job, checklists);
  if (!recommendations.length) return null;

  const openQuote = ({ id }) => navigation.navigate("JobQuote", { id });
  const createQuote = async (chosen) => {
    const [quoteJob] = await client.runAll(buildQuoteRequests(job, chosen, wording));
    openQuote(quoteJob);
  };
  const unquoted = recommendations.filter(({ quoteJob }) => !quoteJob);
  const quoteAll = {
    label: t("recommendation.quoteAll"),
    size,
    onPress: () => createQuote(unquoted),
  };

  const renderRecommendation = (recommendation, index) => {
    const { item, point, quoteJob } = recommendation;
    const button = quoteJob
      ? { kind: "plain", label: t("recommendation.openQuote"), onPress: () => openQuote(quoteJob) }
      : {
          kind: "tonal",
          label: t("recommendation.quote"),
          "aria-label": t("recommendation.quoteThis", { name: point.label }),
          onPress: () => createQuote([recommendation]),
        };
    return (
      <RecommendationRow
        key={index}
        icon={null}
        point={point}
        itemName={item.name}
        trailing={<Button size={size} {...button} />}
      />
    );
  };

  return (
    <Section title={t("recommendation.many")} action={unquoted.length > 1 && quoteAll}>
      <Card rows>{recommendations.map(renderRecommendation)}</Card>
    </Section>
  );
}
