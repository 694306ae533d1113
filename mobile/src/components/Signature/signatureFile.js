import { newId } from "@tendbook/domain/utils/ids.js";
import { MIN_SIGNATURE_SPAN } from "@tendbook/domain/utils/signatureStrokes.js";
import { PixelRatio } from "react-native";

/** Where a PNG keeps its width and its height. */
const SIZE_OFFSETS = [16, 20];

/** The pad's picture as `client.run` takes a file, or null if it is blank. */
export const toSignatureFile = (picture) => {
  if (!picture) return null;
  const bytes = Uint8Array.from(atob(picture.split(",")[1]), (byte) => byte.charCodeAt(0));
  const span = Math.max(...SIZE_OFFSETS.map((at) => new DataView(bytes.buffer).getUint32(at)));
  if (span < PixelRatio.getPixelSizeForLayoutSize(MIN_SIGNATURE_SPAN)) return null;
  const mime = "image/png";
  return {
    key: newId(),
    name: "signature.png",
    mime,
    sizeBytes: bytes.length,
    content: { bytes, mime },
  };
};
