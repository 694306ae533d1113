import { Image, StyleSheet } from "react-native";
import { IconTile } from "../../../components/Common";
import { useFileUri } from "../../../hooks/useFileUri";
import { RADIUS } from "../../../styles/theme";

const SIZE = 64;

/** Shown whole and on white, as it prints, where a thumbnail would crop it. */
export default function Logo({ mediaKey }) {
  const { uri } = useFileUri(mediaKey);
  if (!uri) return <IconTile icon="briefcase-outline" size={SIZE} />;
  return <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: SIZE, height: SIZE, borderRadius: RADIUS.tile, backgroundColor: "white" },
});
