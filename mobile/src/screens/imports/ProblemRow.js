import { useTranslation } from "react-i18next";
import { Row, Text } from "../../components/Common";
import { dotted, useFormat } from "../../hooks/useFormat";
import { FLAGGED, SKIPPED } from "./statuses";

/** Where a problem is, its cause, and what an import would do about it. */
export default function ProblemRow({ row: { row, column, value, code, outcome } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = outcome === "skipped" ? SKIPPED : FLAGGED;
  const title = dotted(t("sheets.row", { n: row }), column);
  return (
    <Row icon={icon} tone={tone} title={title} subtitle={value}>
      <Text variant="small">{format.errorCode(code)}</Text>
      <Text variant="label" tone={tone}>
        {t(`sheets.outcomes.${outcome}`)}
      </Text>
    </Row>
  );
}
