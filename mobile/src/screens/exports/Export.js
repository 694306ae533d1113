import { exportName, ZIP } from "@tendbook/domain/features/exports/exportFile.js";
import { useTranslation } from "react-i18next";
import Points from "../../components/Cards/Points";
import { Notice, Stats, Text } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { useFetched } from "../../hooks/useFetched";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import TransferFooter from "./TransferFooter";
import { useTransfer } from "./useTransfer";

const SUMMARY = "/export/summary";

const CONTENTS = { sheets: "table-large", files: "folder-image", json: "code-json" };

function Amounts({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const records = summary && Object.values(summary.records).reduce((sum, count) => sum + count, 0);
  const shown = (count) => (summary ? format.number(count) : "–");
  return (
    <Stats
      stats={[
        { icon: "format-list-bulleted", label: t("export.records"), value: shown(records) },
        {
          icon: "paperclip",
          label: t("export.files"),
          value: shown(summary?.files),
          detail: summary?.files > 0 && format.size(summary.sizeBytes),
        },
      ]}
    />
  );
}

export default function Export() {
  const { t } = useTranslation();
  const client = useClient();
  const transfer = useTransfer();
  const name = exportName(useToday());
  const unsent = useSyncStatus(({ outbox }) => outbox.length);
  const { data: summary } = useFetched(SUMMARY);

  const start = () =>
    transfer.start(async ({ downloadFile }, control) => {
      // A ZIP that is made as it is sent has no length yet, but its files are nearly all of it.
      const { sizeBytes } = await client.online((api) => summary ?? api.get(SUMMARY));
      const file = { name, mime: ZIP, sizeBytes: Math.max(sizeBytes, 1) };
      await downloadFile("/export", file, control);
    });

  const footer = (
    <TransferFooter
      transfer={transfer}
      action={{ icon: "tray-arrow-down", label: t("export.action"), onPress: start }}
      status={t("export.progress", { fraction: transfer.fraction })}
      success={t("export.done")}
    />
  );
  return (
    <Screen title={t("export.title")} footer={footer}>
      <Text tone="muted">{t("export.help")}</Text>
      {unsent > 0 && <Notice tone="warning" message={t("export.unsent", { count: unsent })} />}
      <Amounts summary={summary} />
      <Points topic="export.contents" icons={CONTENTS} />
      <Notice icon="lock-outline" message={t("export.private")} />
    </Screen>
  );
}
