import { StyleSheet } from "react-native";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import ScrollArea from "../Common/ScrollArea";
import Frame from "./Frame";
import TabTitle from "./TabTitle";
import { useRefreshControl } from "./useRefreshControl";

/** A scrolling page, which syncs when pulled down if it is `refreshable`. It takes Frame's props. */
export default function Screen({ refreshable = true, maxWidth = PAGE_WIDTH, children, ...frame }) {
  const refreshControl = useRefreshControl();
  return (
    <Frame {...frame}>
      <ScrollArea
        refreshControl={refreshable ? refreshControl : undefined}
        contentStyle={[styles.column, { maxWidth }, frame.fab && styles.underFab]}
      >
        <TabTitle {...frame} />
        {children}
      </ScrollArea>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    gap: 16,
    width: "100%",
    padding: GUTTER,
    paddingBottom: 32,
  },
  underFab: { paddingBottom: 96 },
});
