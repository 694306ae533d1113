import { useRef } from "react";
import { I18nManager, StyleSheet, useWindowDimensions, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useLook } from "../../context/LookContext";
import { useAction } from "../../hooks/useAction";
import { RADIUS } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

const ACTION_WIDTH = 112;

/**
 * Calls `onSwipe` when `children` are swiped far enough to uncover `icon` and `label` at their end.
 * Screen readers cannot swipe, so the row also needs a button for the action.
 */
export default function SwipeRow({ icon, label, enabled, onSwipe, children }) {
  const { colors, direction } = useLook();
  const { width } = useWindowDimensions();
  const swipeableRef = useRef(null);
  const { run } = useAction(onSwipe);

  const handleOpen = () => {
    swipeableRef.current?.close();
    return run();
  };
  const renderAction = () => (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.fill }]}>
      <Icon name={icon} tone="onFill" />
      <Text variant="tiny" tone="onFill" center lines={1}>
        {label}
      </Text>
    </View>
  );
  // No drag reaches `width`, which leaves the other direction to iOS's swipe back.
  const sideProps =
    direction === "rtl"
      ? { renderLeftActions: renderAction, dragOffsetFromRightEdge: width }
      : { renderRightActions: renderAction, dragOffsetFromLeftEdge: width };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={enabled}
      leftThreshold={ACTION_WIDTH}
      rightThreshold={ACTION_WIDTH}
      overshootFriction={8}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
      childrenContainerStyle={[styles.row, { direction, backgroundColor: colors.card }]}
      {...sideProps}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Swipeable lays its actions out for the system's direction, which may not be the app's.
  container: { direction: I18nManager.isRTL ? "rtl" : "ltr", borderRadius: RADIUS.control },
  row: { borderRadius: RADIUS.control },
  action: {
    alignItems: "center",
    justifyContent: "center",
    width: ACTION_WIDTH,
    borderRadius: RADIUS.control,
  },
});
