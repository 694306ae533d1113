import { FlatList, Platform } from "react-native";
import KeyboardScrollView from "./KeyboardScrollView";

const NO_ROWS = [];
const FILL = { flexGrow: 1 };

const renderKeyboardScrollView = (props) => <KeyboardScrollView {...props} />;

function KeyboardList(props) {
  return (
    <FlatList
      renderScrollComponent={renderKeyboardScrollView}
      // An iPhone's number pad has no key that closes it.
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
      contentContainerStyle={FILL}
      {...props}
    />
  );
}

/**
 * Scrolls any content, which may hold VirtualRows at any depth. It is a `List` with no rows of its
 * own, because React Native virtualises a nested list only inside another list.
 */
export default function ScrollArea({ List = KeyboardList, contentStyle, children, ...props }) {
  return (
    <List
      data={NO_ROWS}
      // Unlike the header, the footer measures its nested lists again when its layout changes.
      ListFooterComponent={<>{children}</>}
      ListFooterComponentStyle={contentStyle}
      // On Android, a clipped input loses its focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
