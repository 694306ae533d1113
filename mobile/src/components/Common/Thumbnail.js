import { useFileUri } from "../../hooks/useFileUri";
import IconTile from "./IconTile";
import SquareImage from "./SquareImage";

/** A square thumbnail of the stored image `mediaKey`. */
export default function Thumbnail({ mediaKey, size = 44 }) {
  const { uri, error } = useFileUri(mediaKey, { thumbnail: true });
  if (!uri) return <IconTile icon={error ? "image-off-outline" : "image-outline"} size={size} />;
  return <SquareImage aria-hidden uri={uri} size={size} />;
}
