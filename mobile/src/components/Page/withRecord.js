import { useRow } from "../../context/RecordsContext";
import Missing from "./Missing";

/**
 * Makes the screen of one record from a component that takes it as `row`. The id is the route's,
 * or the `id` prop when it stands beside a list.
 */
export const withRecord = (table, Detail) =>
  function RecordScreen({ route, id = route.params?.id }) {
    const row = useRow(table, id);
    return row ? <Detail key={id} row={row} /> : <Missing />;
  };
