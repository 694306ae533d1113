import { FlatList } from "react-native";

/** In screen heights: the one in view, and three on each side of it. */
const WINDOW_SIZE = 7;

/** A virtualised list that the enclosing ScrollArea scrolls. */
export default function NestedList({ rows, getKey, renderRow, initialCount }) {
  return (
    <FlatList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={initialCount}
      windowSize={WINDOW_SIZE}
      scrollEnabled={false}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
    />
  );
}
