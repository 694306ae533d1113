import Card from "../Common/Card";
import VirtualRows from "../Common/VirtualRows";

/** A list in a card: `Row` for each of `rows`, with the other props. Nothing if it is empty. */
export default function RowCard({ rows, Row, ...props }) {
  if (!rows.length) return null;
  return (
    <Card rows>
      <VirtualRows rows={rows} renderRow={(row) => <Row row={row} {...props} />} />
    </Card>
  );
}
