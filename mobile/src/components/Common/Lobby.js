import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { GUTTER } from "../../styles/theme";
import ScrollArea from "./ScrollArea";
import Wordmark from "./Wordmark";

/** The page for what comes before the tabs, such as sign-in. */
export default function Lobby({ children }) {
  const { colors } = useLook();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.page }]}>
      <View role="main" style={styles.fill}>
        <ScrollArea contentStyle={styles.column}>
          <Wordmark />
          {children}
        </ScrollArea>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    gap: 18,
    width: "100%",
    maxWidth: 480,
    padding: GUTTER,
  },
});
