import { useTranslation } from "react-i18next";
import { Row, Text } from "../../components/Common";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { getColumnTitle, getFieldLabel } from "./labels";
import PickerRow from "./PickerRow";
import { FLAGGED, SKIPPED } from "./statuses";
import { useColumnPicker } from "./useColumnPicker";

/** Where a problem is, its cause, and what an import would do about it. A tap opens its remedy. */
export default function ProblemRow({ row: problem, flow, onCorrect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getPicker = useColumnPicker(flow);
  const { row, columnIndex, field, value, code, outcome } = problem;
  const { icon, tone } = outcome === "skipped" ? SKIPPED : FLAGGED;
  const outcomeKey = row ? `sheets.outcomes.${outcome}` : `sheets.columnOutcomes.${outcome}`;
  const details = (
    <>
      <Text variant="small">{format.errorCode(code)}</Text>
      <Text variant="label" tone={tone}>
        {t(outcomeKey, { field: field && getFieldLabel(t, field) })}
      </Text>
    </>
  );
  const look = { icon, tone, subtitle: value, children: details };

  if (row) {
    const title = joinDetails(t("sheets.row", { n: row }), problem.column);
    return <Row {...look} title={title} onPress={onCorrect && (() => onCorrect(row))} />;
  }
  const column = flow.preview.columns.find(({ index }) => index === columnIndex);
  return <PickerRow {...look} title={getColumnTitle(t, column)} picker={getPicker(column)} />;
}
