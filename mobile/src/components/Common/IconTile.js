import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import Icon from "./Icon";

export default function IconTile({ icon, tone = "brand", size = 44 }) {
  const { ink, ground } = useLook().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: ground },
      ]}
    >
      <Icon name={icon} size={size * 0.55} tone={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
