import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { playHaptic } from "../../device/haptics";
import { useKeyboardHeight } from "../../device/keyboard";
import { RADIUS, SHADOW, TOUCH_TARGET } from "../../styles/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const BRIEF_MS = 3000;
const LONG_MS = 8000;

/** The toast's bottom offset: above the keyboard and a footer, or the tab bar and floating button. */
const getBottomOffset = (keyboardHeight, bottomInset) =>
  keyboardHeight ? keyboardHeight + 100 : bottomInset + 148;

/** A passing message. Taps go through it to the screen, except on its action. */
export default function Toast({ toast, onChange }) {
  const { message, action, failed } = toast;
  const { colors } = useLook();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.failed) playHaptic("error");
    const timer = setTimeout(
      () => onChange(null),
      toast.action || toast.failed ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, onChange]);

  const act = () => {
    onChange(null);
    return action.onPress();
  };

  return (
    <View style={[styles.place, { bottom: getBottomOffset(keyboardHeight, bottom) }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: failed ? colors.danger : colors.text }]}
      >
        <View style={styles.message}>
          <Text variant="small" tone="card">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text variant="label" tone="card" style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    start: 16,
    end: 16,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    borderRadius: RADIUS.control,
    boxShadow: SHADOW,
    pointerEvents: "box-none",
  },
  message: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: 18,
    paddingVertical: 14,
    pointerEvents: "none",
  },
  action: { justifyContent: "center", minHeight: TOUCH_TARGET, paddingEnd: 18 },
  link: { textDecorationLine: "underline" },
});
