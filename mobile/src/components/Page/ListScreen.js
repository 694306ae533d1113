import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { scheduleIdleTask } from "../../device/idleTasks";
import { GUTTER, PAGE_WIDTH, RADIUS } from "../../styles/theme";
import KeyboardScrollView from "../Common/KeyboardScrollView";
import Text from "../Common/Text";
import Frame from "./Frame";
import TabTitle from "./TabTitle";
import { useRefreshControl } from "./useRefreshControl";

const isRow = (entry) => Boolean(entry) && !entry.heading;
const keyOf = (entry) => entry.id ?? entry.heading;
const typeOf = (entry) => (entry.heading ? "heading" : "row");

const STAY_AT_TOP = { disabled: true };

// The list lays out every row that it is given, so it gets more only as the user nears the end.
const ROWS_AT_A_TIME = 200;

/** FlashList's own defaults, to which an undefined `drawDistance` does not return. */
const DRAW_DISTANCE = Platform.select({ web: 500, default: 250 });

/** Draws its share of the card that a run of rows stands in. */
function Cell({ first, last, children }) {
  const { colors } = useLook();
  const look = { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <View style={[styles.cell, look, first && styles.first, last && styles.last]}>{children}</View>
  );
}

/** A layout event can arrive after its row has left the list, and FlashList throws on that index. */
function CellContainer({ onLayout, index, ...props }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => void (onLayoutRef.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** FlashList would render up to 1,000 px of off-screen rows before its first frame. */
function ViewportFirstList(props) {
  const [hasOverscan, setHasOverscan] = useState(false);
  return (
    <FlashList
      {...props}
      CellRendererComponent={CellContainer}
      drawDistance={hasOverscan ? DRAW_DISTANCE : 0}
      onLoad={() => scheduleIdleTask(() => setHasOverscan(true))}
    />
  );
}

/**
 * A page that is one long, virtualised list. `rows` have ids; a `{ heading, tone }` among them
 * starts a group. `header` scrolls with them, and `empty` stands in when there are none.
 * Instead of `rows`, `getRows(limit)` may return at least the first `limit` of them.
 */
export default function ListScreen({ rows, getRows, renderRow, header, empty, after, ...frame }) {
  const refreshControl = useRefreshControl();
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const data = useMemo(() => (rows ?? getRows(limit)).slice(0, limit), [rows, getRows, limit]);
  const raiseLimit = () => data.length === limit && setLimit(limit + ROWS_AT_A_TIME);

  const renderItem = ({ item, index }) => (
    <View style={styles.column}>
      {item.heading ? (
        <Text
          variant="heading"
          tone={item.tone}
          style={[styles.heading, index > 0 && styles.later]}
        >
          {item.heading}
        </Text>
      ) : (
        <Cell first={!isRow(data[index - 1])} last={!isRow(data[index + 1])}>
          {renderRow(item)}
        </Cell>
      )}
    </View>
  );

  return (
    <Frame {...frame}>
      <ViewportFirstList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onEndReached={raiseLimit}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        renderScrollComponent={KeyboardScrollView}
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        maintainVisibleContentPosition={STAY_AT_TOP}
        ListHeaderComponent={
          <View style={[styles.column, styles.header]}>
            <TabTitle {...frame} />
            {header}
          </View>
        }
        ListFooterComponent={
          <View style={[styles.column, styles.footer]}>
            {data.length === 0 && empty}
            {after}
          </View>
        }
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: PAGE_WIDTH, paddingHorizontal: GUTTER },
  header: { gap: 12, paddingTop: GUTTER, paddingBottom: 12 },
  footer: { gap: 16, paddingTop: 12, paddingBottom: 88 },
  heading: { paddingStart: 4, paddingBottom: 8 },
  later: { paddingTop: 20 },
  cell: { paddingHorizontal: 6, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
