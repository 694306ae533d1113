import { useNavigation } from "@react-navigation/native";
import { sumPayments } from "@tendbook/domain/features/billing/balance.js";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../../components/Common";
import { useDeleteAction } from "../../../components/Page";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useFormat } from "../../../hooks/useFormat";
import { useIsAdmin } from "../useFirm";
import { useOfferReissue } from "./useJobSteps";

/** What is seldom done to a job, at the foot of its screen. */
export default function JobActions({ file: { job, payments } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const isAdmin = useIsAdmin(job);
  const offerReissue = useOfferReissue(job);
  const { id, status, startedAt } = job;
  const remove = useDeleteAction("deleteJob", id, t("job.one"));
  const canDelete = status === "cancelled" && !startedAt && !job.archived && !payments.length;
  const cancelHelp = [
    t(job.confirmsVisits ? "visit.cancelHelp" : "job.cancelHelp"),
    payments.length > 0 &&
      t("payment.keptOnCancel", { amount: format.money(sumPayments(payments), job.currency) }),
  ];
  const cancel = () =>
    confirmedRun(
      "cancelJob",
      { id },
      {
        title: t("job.cancelQuestion"),
        message: cancelHelp.filter(Boolean).join(" "),
        action: t("job.cancel"),
        cancel: t("job.keep"),
      },
    );

  const actions = [
    isOpen(job) &&
      startedAt && {
        icon: "file-document-outline",
        tone: "brand",
        label: t("jobReport.preview"),
        onPress: () => navigation.navigate("JobReport", { id }),
      },
    isOpen(job) && { icon: "close-circle-outline", label: t("job.cancel"), onPress: cancel },
    isAdmin &&
      status === "invoiced" && {
        icon: "file-undo-outline",
        label: t("invoice.reissue"),
        onPress: offerReissue,
      },
    isAdmin && canDelete && remove,
  ].filter(Boolean);

  if (!actions.length) return null;
  return (
    <Card rows>
      {actions.map(({ label, ...action }) => (
        <Row key={label} tone="danger" title={label} trailing={null} {...action} />
      ))}
    </Card>
  );
}
