import { useTranslation } from "react-i18next";
import { Card, Text } from "../../components/Common";
import MailStatus from "../../components/Mail/MailStatus";
import { useClient, useRow } from "../../context/RecordsContext";

/** Whether the customer has been told that `invoice` is void. */
export default function VoidNoticeStatus({ invoice }) {
  const { t } = useTranslation();
  const client = useClient();
  const mail = useRow("mails", invoice.voidNoticeId);
  if (!mail || mail.status === "cancelled") return null;
  const retry = () => client.run("retryMail", { id: mail.id });
  return (
    <Card>
      <Text variant="strong">{t("sending.voidNotice")}</Text>
      <MailStatus mail={mail} actions={[{ label: t("common.retry"), onPress: retry }]} />
    </Card>
  );
}
