import { useRow } from "../../context/RecordsContext";
import Missing from "./Missing";
import PermissionGate from "./PermissionGate";

/**
 * Makes the screen of one record from a component that takes it as `row`. The id is the route's,
 * or the `id` prop when it stands beside a list. With `capability`, the user must have that.
 */
export const withRecord = (table, Detail, { capability } = {}) =>
  function RecordScreen({ route, id = route.params?.id }) {
    const row = useRow(table, id);
    if (!row) return <Missing />;
    const detail = <Detail key={id} row={row} />;
    return capability ? <PermissionGate {...{ capability, row }}>{detail}</PermissionGate> : detail;
  };
