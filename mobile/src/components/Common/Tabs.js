import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { RADIUS, TOUCH_TARGET } from "../../styles/theme";
import Text from "./Text";
import Touchable from "./Touchable";

/** Switches between the parts of one screen. `options` are `{ value, label }`. */
export default function Tabs({ options, value, onChange }) {
  const { colors } = useLook();
  return (
    <View role="tablist" style={[styles.list, { backgroundColor: colors.tint }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && { backgroundColor: colors.fill }]}
          >
            <Text variant="label" tone={chosen ? "onFill" : "onTint"} center style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", padding: 4, borderRadius: RADIUS.control },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: 16,
  },
  label: { fontSize: 13 },
});
