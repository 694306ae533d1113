import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { Suspense, useCallback } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Loading from "../components/Common/Loading";
import { OpenIdContext } from "../components/Page/Split";
import WhenLoaded from "../components/Sync/WhenLoaded";
import { ChangesContext, useClient } from "../context/RecordsContext";

/** These read rows only through `useRecords`, so they can show before every row is loaded. */
const STARTUP_ROUTES = ["Tabs", "Home"];

/** Around each screen. One that is behind another hears of changed records only on its return. */
export default function Stage({ children }) {
  const { status } = useClient();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { name, params } = useRoute();
  const Boundary = STARTUP_ROUTES.includes(name) ? Suspense : WhenLoaded;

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
      <ChangesContext value={subscribe}>
        <OpenIdContext value={params?.open}>
          <Boundary fallback={<Loading />}>{children}</Boundary>
        </OpenIdContext>
      </ChangesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // A browser would let the keyboard wander into the screens behind the one in view.
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }),
});
