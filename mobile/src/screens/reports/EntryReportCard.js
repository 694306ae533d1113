import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";

/** Each item of a job is filed with a copy of one PDF, so any copy serves an entry that was moved. */
const selectReport = (view, { jobId, scope }) =>
  jobId ? view.find("documents", { jobId, scope })[0] : null;

/** On an entry that a firm's report put in a customer's history: opens that report's PDF. */
export default function EntryReportCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useRecords(selectReport, entry);
  if (!report) return null;
  const { mediaKey, name, mime } = report;
  return (
    <Card rows>
      <Row
        icon="file-pdf-box"
        title={t("entry.report")}
        subtitle={name}
        onPress={() => navigation.navigate("Viewer", { mediaKey, name, mime })}
      />
    </Card>
  );
}
