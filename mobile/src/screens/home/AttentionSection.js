import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Section } from "../../components/Common";

const MAX_ROWS = 4;

/** The first few `rows`, or nothing. See all calls `onSeeAll`, or else shows the rest in place. */
export default function AttentionSection({ title, rows, Row, onSeeAll }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!rows.length) return null;
  const shownRows = isExpanded ? rows : rows.slice(0, MAX_ROWS);
  const hasMore = Boolean(onSeeAll) || shownRows.length < rows.length;
  const seeAll = { label: t("common.seeAll"), onPress: onSeeAll ?? (() => setIsExpanded(true)) };
  return (
    <Section title={title} action={hasMore && seeAll}>
      <RowCard rows={shownRows} Row={Row} />
    </Section>
  );
}
