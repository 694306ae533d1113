import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useRecords, useSyncStatus } from "../../../context/RecordsContext";
import { selectJobOfEntry } from "../../../selectors/business";

const selectHasRefusal = (view, entries, jobId) =>
  entries.some((entry) => entry.failure && selectJobOfEntry(view, entry)?.id === jobId);

/** A refused change disappears from its job, so this says where it is kept. */
export default function RefusedChangesNotice({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useSyncStatus(({ outbox }) => outbox);
  const hasRefusal = useRecords(selectHasRefusal, entries, job.id);
  if (!hasRefusal) return null;
  return (
    <Notice
      tone="warning"
      title={t("job.refused.title")}
      message={t(job.status === "cancelled" ? "job.refused.cancelledHelp" : "job.refused.help")}
      actions={[{ label: t("job.refused.open"), onPress: () => navigation.navigate("Outbox") }]}
    />
  );
}
