import { resolveStatus } from "@tendbook/domain/features/imports/statuses.js";
import { useTranslation } from "react-i18next";
import { CheckRow, IconButton, Inline, Pill, Text } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import Changes from "./Changes";
import { describeRecord } from "./describeRecord";
import { FLAGGED, STATUSES } from "./statuses";

/** A row of the sheet as the record that it would become. */
export default function RecordRow({ row: entry, kind, place: { currency }, flow, onCorrect }) {
  const { t } = useTranslation();
  const { row, record, changes, flagged } = entry;
  const status = resolveStatus(entry, flow.selection);
  const { title, ...details } = describeRecord(kind, record, {
    t,
    format: useFormat(),
    currency,
  });
  // The changes of a saved record say more than its description would.
  const { lines, pills } = changes ? { lines: [t("sheets.row", { n: row })], pills: [] } : details;
  if (status !== "new") pills.push({ ...STATUSES[status], label: t(`sheets.status.${status}`) });
  if (flagged) pills.push({ ...FLAGGED, label: t("sheets.flagged") });

  const setChecked = (isChecked) => {
    const skippedRows = new Set(flow.selection.skippedRows);
    if (isChecked) skippedRows.delete(row);
    else skippedRows.add(row);
    flow.select({ skippedRows });
  };
  const correctButton = (
    <IconButton
      icon="pencil-outline"
      tone="muted"
      label={t("sheets.correctRow", { n: row })}
      onPress={() => onCorrect(row)}
    />
  );

  return (
    <>
      <CheckRow
        title={title}
        checked={status !== "skipped"}
        onChange={setChecked}
        trailing={correctButton}
      >
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted" lines={3}>
            {line}
          </Text>
        ))}
        <Inline>
          {pills.filter(Boolean).map((pill, index) => (
            <Pill key={index} {...pill} />
          ))}
        </Inline>
      </CheckRow>
      {changes && status !== "skipped" && <Changes entry={entry} currency={currency} flow={flow} />}
    </>
  );
}
