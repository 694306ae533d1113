import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useLook } from "../../context/LookContext";
import Text from "./Text";

/** The violet banner of sign-in and Home. */
export default function Banner({ eyebrow, title, message }) {
  const { colors } = useLook();
  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <View aria-hidden style={styles.sun}>
        <Svg width={120} height={120}>
          <Circle cx={60} cy={60} r={58} fill="#FFFFFF" opacity={0.05} />
          <Circle cx={60} cy={60} r={32} fill="#FFFFFF" opacity={0.1} />
          <Circle cx={60} cy={60} r={14} fill="#FCD34D" />
        </Svg>
      </View>
      <View aria-hidden style={styles.houses}>
        <Svg width={198} height={144} viewBox="0 0 220 160">
          <Path d="M20 160v-44l36-30 36 30v44z" fill="#7031DA" />
          <Path d="M84 160V92l56-46 22 18V52h14v24l20 16v68z" fill="#6528C6" />
          <Path d="M128 160v-34a12 12 0 0 1 24 0v34z" fill={colors.fill} />
        </Svg>
      </View>
      {eyebrow ? (
        <Text variant="strong" tone="onFill" lines={2} style={styles.besideSun}>
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="display" tone="onFill" style={!eyebrow && styles.besideSun}>
        {title}
      </Text>
      {message ? <Text tone="onFill">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    gap: 6,
    minHeight: 150,
    padding: 22,
    borderRadius: 28,
    overflow: "hidden",
  },
  sun: { position: "absolute", top: -28, end: -26 },
  houses: { position: "absolute", bottom: 0, end: 0 },
  besideSun: { marginEnd: 30 },
});
