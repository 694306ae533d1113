import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useLook } from "../../context/LookContext";
import { GUTTER } from "../../styles/theme";
import KeyboardScrollView from "./KeyboardScrollView";
import Wordmark from "./Wordmark";

/** The page for what comes before the tabs, such as sign-in. */
export default function Lobby({ children }) {
  const { colors } = useLook();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <KeyboardScrollView contentContainerStyle={styles.column}>
          <Wordmark />
          {children}
        </KeyboardScrollView>
      </KeyboardAvoidingView>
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
