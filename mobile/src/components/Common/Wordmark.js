import { Image, StyleSheet, View } from "react-native";
import logo from "../../../assets/logo.png";
import Text, { TYPE } from "./Text";

export default function Wordmark() {
  return (
    <View style={styles.mark}>
      <Image source={logo} aria-hidden style={styles.logo} />
      <Text tone="link" style={[TYPE.heading, styles.name]}>
        Tendbook
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: 4 },
  logo: { width: 36, height: 36 },
  name: { fontSize: 22 },
});
