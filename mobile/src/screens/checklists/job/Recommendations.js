import { useNavigation } from "@react-navigation/native";
import { listItemChecklists } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { isFailed } from "@tendbook/domain/features/checklists/points.js";
import { buildQuoteRequests } from "@tendbook/domain/features/checklists/quoteRequests.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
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
    return (
      <Card key={index} rows role="group" aria-label={point.label}>
        <RecommendationRow point={point} itemName={item.name} />
        <Button
          kind={quoteJob ? "plain" : "tonal"}
          size={size}
          icon="file-document-edit-outline"
          label={t(quoteJob ? "recommendation.openQuote" : "recommendation.quote")}
          style={styles.button}
          onPress={() => (quoteJob ? openQuote(quoteJob) : createQuote([recommendation]))}
        />
      </Card>
    );
  };

  return (
    <Section title={t("recommendation.many")} action={unquoted.length > 1 && quoteAll}>
      {recommendations.map(renderRecommendation)}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { margin: 6 } });
