import BottomSheet, { BottomSheetFlatList, BottomSheetFooter } from "@gorhom/bottom-sheet";
import { createContext, useContext, useMemo, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { useKeyboardHeight } from "../../device/keyboard";
import { RADIUS } from "../../styles/theme";
import { revealFocusedInput } from "./revealFocusedInput";
import ScrollArea from "./ScrollArea";
import { useDragToClose } from "./useDragToClose";

const TOP_MARGIN = 24;
const MAX_WIDTH = 560;

// BottomSheet takes its handle and footer as components, and remounts one whose identity changes.
const SlotsContext = createContext(null);

function Handle() {
  const { colors } = useLook();
  return (
    <View>
      <View style={[styles.grabber, { backgroundColor: colors.inputEdge }]} />
      {useContext(SlotsContext).header}
    </View>
  );
}

function Footer(props) {
  const { colors } = useLook();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardHeight() ? 0 : insets.bottom;
  return (
    <BottomSheetFooter {...props}>
      <View style={{ paddingBottom, backgroundColor: colors.card }}>
        {useContext(SlotsContext).footer}
      </View>
    </BottomSheetFooter>
  );
}

/** KeyboardAwareScrollView would scroll too far here: it assumes that its frame does not move. */
function Content(props) {
  const listRef = useRef(null);
  return (
    <ScrollArea
      ref={listRef}
      List={BottomSheetFlatList}
      enableFooterMarginAdjustment
      onLayout={() => revealFocusedInput(listRef.current?.getNativeScrollRef())}
      {...props}
    />
  );
}

/** A draggable bottom sheet that fits its content, or with `fullHeight` the window. */
export default function SheetSurface({
  header,
  footer,
  backdrop,
  fullHeight,
  onClose,
  ...content
}) {
  const { colors } = useLook();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dragProps = useDragToClose(onClose);
  // Not `topInset`: BottomSheet ignores a resize that would move it to its container's very top.
  const maxHeight = height - insets.top - TOP_MARGIN - useKeyboardHeight();
  const snapPoints = useMemo(() => (fullHeight ? [maxHeight] : undefined), [fullHeight, maxHeight]);

  return (
    // On Android a Modal is a window of its own, which the app's gesture root does not reach.
    <GestureHandlerRootView>
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View collapsable={false} style={styles.container}>
          <SlotsContext value={{ header, footer }}>
            <BottomSheet
              {...dragProps}
              snapPoints={snapPoints}
              enableDynamicSizing={!fullHeight}
              maxDynamicContentSize={maxHeight}
              handleComponent={Handle}
              footerComponent={Footer}
              // By default, a screen reader finds only an element named "Bottom Sheet".
              accessible={false}
              accessibilityLabel={null}
              accessibilityRole={null}
              backgroundComponent={null}
              containerStyle={{ marginHorizontal: Math.max(0, width - MAX_WIDTH) / 2 }}
              style={[styles.sheet, { backgroundColor: colors.card }]}
            >
              <Content {...content} />
            </BottomSheet>
          </SlotsContext>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "box-none" },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  grabber: {
    position: "absolute",
    top: 8,
    alignSelf: "center",
    width: 36,
    height: 4,
    borderRadius: 2,
  },
});
