import { StyleSheet } from "react-native";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import KeyboardScrollView from "../Common/KeyboardScrollView";
import Frame from "./Frame";
import TabTitle from "./TabTitle";

/** A scrolling page. It takes Frame's props. */
export default function Screen({ children, ...frame }) {
  return (
    <Frame {...frame}>
      <KeyboardScrollView contentContainerStyle={[styles.column, frame.fab && styles.underFab]}>
        <TabTitle {...frame} />
        {children}
      </KeyboardScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    gap: 16,
    width: "100%",
    maxWidth: PAGE_WIDTH,
    padding: GUTTER,
    paddingBottom: 32,
  },
  underFab: { paddingBottom: 96 },
});
