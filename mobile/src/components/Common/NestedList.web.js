import { Fragment, useContext } from "react";
import { Virtuoso } from "react-virtuoso";
import { ScrollElementContext } from "./ScrollArea.web";

/** Rows this far outside the viewport are rendered, so that the Tab key finds the next one. */
const OVERSCAN_PX = 1200;

/** A virtualised list that the enclosing ScrollArea scrolls. */
export default function NestedList({ rows, getKey, renderRow, initialCount }) {
  const scrollElement = useContext(ScrollElementContext);
  if (scrollElement === null) return null;
  if (scrollElement === undefined)
    return rows.map((row) => <Fragment key={getKey(row)}>{renderRow(row)}</Fragment>);
  return (
    <Virtuoso
      customScrollParent={scrollElement}
      data={rows}
      computeItemKey={(_, row) => getKey(row)}
      itemContent={(_, row) => renderRow(row)}
      initialItemCount={initialCount}
      increaseViewportBy={OVERSCAN_PX}
    />
  );
}
