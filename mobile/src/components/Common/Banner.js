import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useLook } from "../../context/LookContext";
import Text from "./Text";

/** The violet banner of sign-in and Home. */
export default function Banner({ eyebrow, title, message }) {
  const { colors } = useLook();
  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <View aria-hidden style={styles.art}>
        <Svg width={220} height={160} viewBox="0 0 220 160">
          <Circle cx={168} cy={44} r={22} fill="#BE185D" opacity={0.55} />
          <Path d="M20 160v-44l36-30 36 30v44z" fill="#5B21B6" opacity={0.35} />
          <Path d="M84 160V92l56-46 22 18V52h14v24l20 16v68z" fill="#5B21B6" opacity={0.7} />
          <Path d="M128 160v-34a12 12 0 0 1 24 0v34z" fill={colors.fill} />
        </Svg>
      </View>
      {eyebrow ? (
        <Text variant="strong" tone="onFill">
          {eyebrow}
        </Text>
      ) : null}
      <Text variant="display" tone="onFill">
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
  art: { position: "absolute", bottom: 0, end: -10 },
});
