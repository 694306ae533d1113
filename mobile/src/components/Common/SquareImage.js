import { useState } from "react";
import { Image } from "react-native";
import { RADIUS } from "../../styles/theme";
import IconTile from "./IconTile";

/** The image at `uri` cropped to a square, or an icon if this device cannot decode it. */
export default function SquareImage({ uri, size, ...props }) {
  const [undecodableUri, setUndecodableUri] = useState(null);
  if (uri === undecodableUri) return <IconTile icon="image-outline" size={size} />;
  return (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      onError={() => setUndecodableUri(uri)}
      style={{ width: size, height: size, borderRadius: RADIUS.tile }}
      {...props}
    />
  );
}
