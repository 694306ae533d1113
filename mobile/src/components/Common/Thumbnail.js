import { Image } from "react-native";
import { useFileUri } from "../../hooks/useFileUri";
import { RADIUS } from "../../styles/theme";
import IconTile from "./IconTile";

/** A stored picture, small and square. */
export default function Thumbnail({ mediaKey, size = 44 }) {
  const { uri, error } = useFileUri(mediaKey, { thumbnail: true });
  if (!uri) return <IconTile icon={error ? "image-off-outline" : "image-outline"} size={size} />;
  return (
    <Image
      source={{ uri }}
      aria-hidden
      resizeMethod="resize"
      style={{ width: size, height: size, borderRadius: RADIUS.tile }}
    />
  );
}
