import { useNavigation } from "@react-navigation/native";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { canTakeRecording, RECORDINGS } from "../../services/recordings";

const selectJobs = (view) => {
  const unread = view.find(RECORDINGS, { status: ["draft", "failed"] });
  return view
    .find("jobs", { id: unique(unread.map(({ jobId }) => jobId)) })
    .filter(canTakeRecording)
    .map(({ id, customerId }) => ({ id, customer: view.get("customers", customerId)?.name }));
};

/** On Home, since a transcript may arrive long after the visit, with a report waiting on it. */
export default function UnreadTranscripts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useRecords(selectJobs).map(({ id, customer }) => (
    <Notice
      key={id}
      tone="warning"
      icon="microphone-message"
      title={t("dictation.unread", { customer })}
      actions={[
        { label: t("dictation.review"), onPress: () => navigation.navigate("Job", { id }) },
      ]}
    />
  ));
}
