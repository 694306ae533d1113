import { useTranslation } from "react-i18next";
import { Button, Notice, Progress, Text } from "../../components/Common";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useFormat } from "../../hooks/useFormat";

/**
 * The `action` that starts a transfer, then its progress, then its `success` or its failure. It is
 * `final` once cancelling would no longer stop it.
 */
export default function TransferFooter({ transfer, action, status, success, final }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (transfer.running) {
    return (
      <>
        <Text variant="label" center>
          {status}
        </Text>
        <Progress fraction={transfer.fraction} label={status} />
        {!final && (
          <Button kind="plain" size="small" label={t("common.cancel")} onPress={transfer.cancel} />
        )}
      </>
    );
  }
  return (
    <>
      {transfer.error ? (
        <Notice tone="danger" message={format.error(transfer.error)} />
      ) : (
        <OfflineNotice />
      )}
      {transfer.done && <Notice tone="success" message={success} />}
      <Button {...action} />
    </>
  );
}
