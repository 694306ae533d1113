import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card } from "../Common";

const ROWS_AT_A_TIME = 25;

/** A list in a card: `Row` for each of `rows`, with the other props. Nothing if it is empty. */
export default function RowCard({ rows, Row, ...props }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (!rows.length) return null;
  return (
    <Card rows>
      {rows.slice(0, limit).map((row) => (
        <Row key={row.id} row={row} {...props} />
      ))}
      {rows.length > limit && (
        <Button
          kind="plain"
          label={t("common.showMore")}
          onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
