import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { ChangesContext, useClient } from "../context/RecordsContext";

/** Around each screen. One that is behind another hears of changed records only on its return. */
export default function Stage({ children }) {
  const { status } = useClient();
  const navigation = useNavigation();
  const focused = useIsFocused();

  const subscribe = useCallback(
    (listener) => {
      const stops = [
        status.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener("focus", listener),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [status, navigation],
  );

  return (
    <View style={[styles.stage, !focused && styles.behind]}>
      <ChangesContext value={subscribe}>{children}</ChangesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // A browser would let the keyboard wander into the screens behind the one in view.
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }),
});
