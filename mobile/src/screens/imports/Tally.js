import { useTranslation } from "react-i18next";
import { Inline, Pill } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import { STATUSES } from "./statuses";

/** A pill for each status that some rows have. */
export default function Tally({ counts, children, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labelOf = (status) =>
    t("sheets.tally", { label: t(`sheets.status.${status}`), n: format.number(counts[status]) });
  return (
    <Inline style={style}>
      {Object.keys(STATUSES)
        .filter((status) => counts[status])
        .map((status) => (
          <Pill key={status} {...STATUSES[status]} label={labelOf(status)} />
        ))}
      {children}
    </Inline>
  );
}
