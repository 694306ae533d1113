import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Fields side by side where each gets `minWidth`, and stacked elsewhere. */
export default function FieldPair({ minWidth = 220, children }) {
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexBasis: minWidth }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: "row", flexWrap: "wrap", gap: 16 } });
