import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient, useRow, useSyncStatus } from "../../context/RecordsContext";
import { Button, Card, Inline, Notice, Sheet, Text } from "../Common";
import MailStatus from "../Mail/MailStatus";
import UrlButtons from "./UrlButtons";

function LinkDelivery({ link, email, isUnsent, onResend, onEditAddress }) {
  const { t } = useTranslation();
  const client = useClient();
  const mail = useRow("mails", link.mailId);
  if (isUnsent) {
    const message = t(mail ? "publicLink.unsentMail" : "publicLink.unsent", { email });
    return <Notice icon="cloud-upload-outline" message={message} />;
  }
  if (!email) return <Notice message={t("publicLink.noEmail")} />;
  if (!mail || mail.status === "cancelled" || (mail.status === "sent" && mail.to !== email)) {
    const actions = [{ label: t("publicLink.mail"), onPress: onResend }];
    return (
      <Notice tone="warning" message={t("publicLink.notMailed", { email })} actions={actions} />
    );
  }
  const actions = [
    { label: t("common.retry"), onPress: () => client.run("retryMail", { id: mail.id }) },
    { label: t("sending.changeAddress"), kind: "plain", onPress: onEditAddress },
  ];
  return (
    <>
      <Text variant="small" tone="muted">
        {t("publicLink.to", { email })}
      </Text>
      <MailStatus mail={mail} actions={actions} />
    </>
  );
}

/**
 * An open public link: how its mail to `email` stands, and Share link. `actions` are the props of
 * more buttons. `shareHelp` says what its holder can do, if that is not to answer as a customer.
 */
export default function OpenLinkCard({
  link,
  title,
  message,
  shareHelp,
  actions = [],
  ...delivery
}) {
  const { t } = useTranslation();
  const client = useClient();
  const [url, setUrl] = useState(null);
  const isUnsent = useSyncStatus(({ outbox }) => outbox.some(({ input }) => input.id === link.id));
  const fetchUrl = async () => {
    const reply = await client.online((api) => api.post(`/public-links/${link.id}/url`));
    setUrl(reply.url);
  };
  const share = { icon: "share-variant-outline", label: t("publicLink.share"), onPress: fetchUrl };

  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      <LinkDelivery link={link} isUnsent={isUnsent} {...delivery} />
      <Inline>
        {(isUnsent ? actions : [share, ...actions]).map((action) => (
          <Button key={action.label} grow kind="tonal" size="small" {...action} />
        ))}
      </Inline>
      {url && (
        <Sheet title={t("publicLink.share")} onClose={() => setUrl(null)}>
          <Text>{shareHelp ?? t("publicLink.shareHelp")}</Text>
          <UrlButtons url={url} />
        </Sheet>
      )}
    </Card>
  );
}
