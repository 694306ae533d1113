import { useIsFocused, useNavigation } from "@react-navigation/native";
import { createContext, useContext, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { KeyboardStickyView } from "../../device/keyboard";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import Button from "../Common/Button";
import { FooterHeightContext } from "../Common/FooterHeightContext";
import { ScreenHeader } from "./Header";

/** Where a screen stands: on its own ("stack"), under the tabs' header ("tab"), or in a "pane". */
export const PlaceContext = createContext("stack");

const DOUBLE_TAP_MS = 400;

/** Invisibly covers its parent, and takes its touches for `DOUBLE_TAP_MS` after mounting. */
export function DoubleTapGuard() {
  const [isExpired, setIsExpired] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsExpired(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A phone would otherwise optimize away a view that draws nothing.
  return (
    <View collapsable={false} style={[StyleSheet.absoluteFill, isExpired && styles.passThrough]} />
  );
}

/** All footers are in one spot, so a double tap's second half would press the next one's button. */
function Footer({ contentKey, isSticky, onLayout, children }) {
  const { colors } = useLook();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: insets.bottom }}
      onLayout={onLayout}
      style={[styles.footer, { borderColor: colors.edge, backgroundColor: colors.card }]}
    >
      <View style={styles.footerColumn}>{children}</View>
      <DoubleTapGuard key={`${isFocused} ${contentKey}`} />
    </KeyboardStickyView>
  );
}

/** A ring in the page's colour parts the floating button from a filled one that scrolls under it. */
const getFabShadow = ({ page }) => `0 0 0 3px ${page}, 0 8px 20px rgba(91, 33, 182, 0.35)`;

/**
 * What every screen has around its content. `actions` are the header's IconButtons, `fab` is the
 * floating Button's props, and `footer` stays above the keyboard. The footer ignores touches for a
 * moment after the screen gains focus, and after `footerKey` changes.
 */
export default function Frame({ title, actions, fab, footer, footerKey, children }) {
  const { colors } = useLook();
  const navigation = useNavigation();
  const place = useContext(PlaceContext);
  const edges = place === "stack" ? ["top", "bottom"] : [];
  const [footerHeight, setFooterHeight] = useState(0);
  const hasStickyFooter = Boolean(footer) && place === "stack";

  // The navigator uses this option for the browser's document title.
  useEffect(() => {
    if (place !== "pane") navigation.setOptions({ title });
  }, [navigation, place, title]);

  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: colors.page }]}>
      {place !== "tab" && (
        <ScreenHeader title={title} actions={actions} inPane={place === "pane"} />
      )}
      <View style={styles.fill}>
        <FooterHeightContext value={hasStickyFooter ? footerHeight : 0}>
          {children}
        </FooterHeightContext>
        {fab ? (
          <Button icon="plus" {...fab} style={[styles.fab, { boxShadow: getFabShadow(colors) }]} />
        ) : null}
      </View>
      {footer ? (
        <Footer
          contentKey={footerKey}
          isSticky={hasStickyFooter}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fab: {
    position: "absolute",
    bottom: GUTTER,
    end: GUTTER,
  },
  footer: { alignItems: "center", borderTopWidth: 1 },
  passThrough: { pointerEvents: "none" },
  footerColumn: {
    gap: 8,
    width: "100%",
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
});
