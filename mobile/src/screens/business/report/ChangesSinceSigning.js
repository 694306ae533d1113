import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { compareWork, hasChanges } from "@tendbook/domain/features/business/workSnapshot.js";
import { selectSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useDescribeChanges } from "../../../hooks/useDescribeChanges";
import { useToday } from "../../../hooks/useToday";

/** Lists any work on `invoice`, or without one on the job as it stands, that was not signed. */
export default function ChangesSinceSigning({ job, invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeChanges = useDescribeChanges();
  const sheet = useRecords(selectSheet, job, invoice, useToday());
  const changes = compareWork(sheet.signature?.work, sheet);
  if (!hasChanges(changes)) return null;

  const signAgain = {
    label: t("jobSignature.signAgain"),
    onPress: () => navigation.navigate("SignJob", { id: job.id }),
  };
  return (
    <Notice
      tone="warning"
      icon="file-edit-outline"
      title={t("jobSignature.changed")}
      message={`${t("jobSignature.changedHelp")}\n${describeChanges(changes)}`}
      actions={!invoice && isOpen(job) ? [signAgain] : []}
    />
  );
}
