import { useTranslation } from "react-i18next";
import { useClient, useRow } from "../../../context/RecordsContext";
import { saveActiveRecording } from "../../../hooks/useDictation";
import { useFeedback } from "../../../hooks/useFeedback";
import { sendReportRequest } from "../../../services/reportRequests";
import { useIsAdmin } from "../useFirm";

/**
 * `closeOut(...first)` runs the `first` requests, then completes the job, invoices it and, if the
 * customer has an address to be `mailed` at, sends the report.
 */
export const useCloseOut = (job) => {
  const client = useClient();
  const mailed = useRow("customers", job.customerId)?.email;
  const closing = [
    { name: "completeJob", input: { id: job.id } },
    { name: "invoiceJob", input: { id: job.id } },
    ...(mailed ? [sendReportRequest(job)] : []),
  ];
  const isRefusedAttempt = ({ name, input, failure }) =>
    failure && input.id === job.id && closing.some((request) => request.name === name);

  const closeOut = async (...first) => {
    await saveActiveRecording();
    const superseded = client.status.get().outbox.filter(isRefusedAttempt);
    await client.runAll([...first, ...closing]);
    for (const entry of superseded) await client.discard(entry);
  };
  return { closeOut, mailed };
};

/** Reopens a closed job. One that has left the device can only be reopened online. */
export const useReopen = ({ id, invoiceNumber, archived }) => {
  const client = useClient();
  return () =>
    archived
      ? client.online((api) => api.post(`/jobs/${id}/reissue`, { invoiceNumber }))
      : client.run("reissueJob", { id, invoiceNumber });
};

/** Says that an invoice cannot be edited, and offers an admin to cancel and reissue it. */
export const useOfferReissue = (job) => {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const isAdmin = useIsAdmin(job);
  const reopen = useReopen(job);
  return async () => {
    if (!isAdmin) return toast(t("invoice.askAdmin"));
    const agreed = await confirm({
      title: t("invoice.frozen"),
      message: t("invoice.reissueHelp"),
      action: t("invoice.reissue"),
      cancel: t("invoice.keep"),
      danger: true,
    });
    if (agreed) await reopen();
  };
};
