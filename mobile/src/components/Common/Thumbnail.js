import { useState } from "react";
import { Image } from "react-native";
import { useFileUri } from "../../hooks/useFileUri";
import { RADIUS } from "../../styles/theme";
import IconTile from "./IconTile";

/** A square thumbnail of a stored image, or an icon if it cannot be fetched or decoded. */
export default function Thumbnail({ mediaKey, size = 44 }) {
  const { uri, error } = useFileUri(mediaKey, { thumbnail: true });
  const [undecodableUri, setUndecodableUri] = useState(null);
  if (!uri || uri === undecodableUri)
    return <IconTile icon={error ? "image-off-outline" : "image-outline"} size={size} />;
  return (
    <Image
      source={{ uri }}
      aria-hidden
      resizeMethod="resize"
      onError={() => setUndecodableUri(uri)}
      style={{ width: size, height: size, borderRadius: RADIUS.tile }}
    />
  );
}
