import { useNavigation } from "@react-navigation/native";
import {
  getObstacleToSigningLink,
  getSigningLinkObstacle,
  SIGNING_LINK_KIND,
} from "@tendbook/domain/features/business/signingLinks.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import OpenLinkCard from "../../../components/Links/OpenLinkCard";
import { useClient, useRecords, useRow } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useFormat } from "../../../hooks/useFormat";
import { selectPendingLink } from "../../../selectors/links";

const selectSigningLink = (view, job) =>
  getObstacleToSigningLink(job)
    ? null
    : selectPendingLink(view, { jobId: job.id, kind: SIGNING_LINK_KIND });

/** How the link stands that a job's customer was sent to sign, while a signature is still needed. */
export default function SigningLinkStatus({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  const format = useFormat();
  const link = useRecords(selectSigningLink, job);
  const email = useRow("customers", job.customerId)?.email;
  if (!link) return null;

  const { sendsInvoice } = link.params;
  const resend = () => client.run("sendSigningLink", { jobId: job.id, sendsInvoice });
  const status = getSigningLinkObstacle({ link, job }) ? "outdated" : link.status;
  if (status !== "open") {
    return (
      <Notice
        tone="warning"
        title={t("signingLink.ended")}
        message={t(`publicLink.endings.${status}`)}
        actions={[{ label: t("publicLink.sendNew"), onPress: resend }]}
      />
    );
  }

  const question = {
    title: t("signingLink.withdrawQuestion"),
    message: t("signingLink.withdrawHelp"),
    action: t("signingLink.withdraw"),
  };
  const withdraw = () => confirmedRun("revokePublicLink", { id: link.id }, question);
  return (
    <OpenLinkCard
      link={link}
      email={email}
      title={t("signingLink.waiting")}
      message={t(sendsInvoice ? "signingLink.thenInvoiced" : "signingLink.thenCompleted", {
        date: format.day(link.expiresAt),
      })}
      actions={[{ label: t("signingLink.withdraw"), onPress: withdraw }]}
      onResend={resend}
      onEditAddress={() => navigation.navigate("CustomerEditor", { id: job.customerId })}
    />
  );
}
