import { Fragment } from "react";
import { View } from "react-native";
import NestedList from "./NestedList";

/** Up to this many rows cost less to render than to virtualise. */
const MAX_PLAIN_ROWS = 25;

const getId = ({ id }) => id;

/** Any number of rows in a Screen or Sheet. Only those near the viewport are mounted. */
export default function VirtualRows({ rows, getKey = getId, renderRow }) {
  return (
    <View>
      {rows.length > MAX_PLAIN_ROWS ? (
        <NestedList {...{ rows, getKey, renderRow }} initialCount={MAX_PLAIN_ROWS} />
      ) : (
        rows.map((row) => <Fragment key={getKey(row)}>{renderRow(row)}</Fragment>)
      )}
    </View>
  );
}
