import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { useLayout } from "../../hooks/useLayout";
import EmptyState from "../Common/EmptyState";
import { PlaceContext } from "./Frame";

/** The route's `open` param. With `useRoute`, every change of tab would render the hidden ones too. */
export const OpenIdContext = createContext();

/** Opens a row beside its list on a wide screen, and as the screen `screenName` otherwise. */
export const useOpenRow = (screenName) => {
  const navigation = useNavigation();
  const openId = useContext(OpenIdContext);
  const { split } = useLayout();
  return {
    openId: split ? openId : undefined,
    open: (id, name = screenName) =>
      split ? navigation.setParams({ open: id }) : navigation.navigate(name, { id }),
  };
};

/** A list, and on a wide screen its `detail`, or the EmptyState `hint` while there is none. */
export default function Split({ detail, hint, children }) {
  const { colors } = useLook();
  const beside = useLayout().split && Boolean(detail || hint);
  // The tab navigator applies the safe area insets for a tab.
  const edges = useContext(PlaceContext) === "stack" ? ["top", "bottom"] : [];
  return (
    <View style={styles.split}>
      <View style={beside ? [styles.list, { borderColor: colors.edge }] : styles.whole}>
        {children}
      </View>
      {beside && (
        <SafeAreaView edges={edges} style={styles.detail}>
          <PlaceContext value="pane">{detail || <EmptyState {...hint} />}</PlaceContext>
        </SafeAreaView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row" },
  whole: { flex: 1 },
  list: { width: 440, borderEndWidth: 1 },
  detail: { flex: 1, justifyContent: "center" },
});
