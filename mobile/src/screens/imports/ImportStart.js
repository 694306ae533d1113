import { MAX_ROWS, MAX_SHEET_MB } from "@tendbook/domain/features/imports/limits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PointRow } from "../../components/Cards/Points";
import { Button, Card, Headline, Notice, Text } from "../../components/Common";
import { Screen } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useFormat } from "../../hooks/useFormat";

export default function ImportStart({ kind, place, flow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [error, setError] = useState(null);
  const limits = { rows: format.number(MAX_ROWS), size: format.number(MAX_SHEET_MB) };
  const points = [
    ["table-column", t("sheets.start.columns"), t(`sheets.${kind}.columnsHelp`)],
    ["eye-check-outline", t("sheets.start.preview"), t("sheets.start.previewHelp")],
    ["repeat", t("sheets.start.again"), t("sheets.start.againHelp")],
  ];

  const pick = () => {
    setError(null);
    return flow.pick().catch(setError);
  };
  const footer = (
    <>
      {error ? <Notice tone="danger" message={format.error(error)} /> : <OfflineNotice />}
      <Button icon="file-upload-outline" label={t("sheets.choose")} onPress={pick} />
    </>
  );

  return (
    <Screen title={t(`sheets.${kind}.title`)} footer={footer}>
      <Headline icon="file-table-outline" title={t("sheets.start.title")} subtitle={place.name} />
      <Card rows>
        {points.map(([icon, title, text]) => (
          <PointRow key={icon} icon={icon} title={title} text={text} />
        ))}
      </Card>
      <Text variant="small" tone="muted" center>
        {t("sheets.start.limits", limits)}
      </Text>
    </Screen>
  );
}
