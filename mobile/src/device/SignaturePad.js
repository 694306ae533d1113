import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { fitStrokes } from "@tendbook/domain/utils/signatureStrokes.js";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import SignatureCanvas from "react-native-signature-canvas";

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

/** `ref.read()` resolves to the signature as a cropped PNG data: URL, or to null if it is empty. */
export default function SignaturePad({ ref, onBegin }) {
  const canvas = useRef(null);
  const resolveRead = useRef(null);
  const resolveAsEmpty = () => resolveRead.current?.(null);

  // The canvas keeps its strokes when it is resized, as on rotation, but crops them.
  const hasBegun = useRef(false);
  const pendingSize = useRef(null);
  const handleBegin = () => {
    hasBegun.current = true;
    onBegin();
  };
  const requestStrokes = ({ nativeEvent }) => {
    if (!hasBegun.current) return;
    pendingSize.current = nativeEvent.layout;
    canvas.current.getData();
  };
  const redrawStrokes = (json) => {
    const size = pendingSize.current;
    // `fromData` calls this again with its strokes.
    pendingSize.current = null;
    if (size) canvas.current.fromData(fitStrokes(JSON.parse(json), size));
  };

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: () =>
      new Promise((resolve) => {
        resolveRead.current = resolve;
        canvas.current.readSignature();
      }),
  }));

  return (
    <View style={StyleSheet.absoluteFill} onLayout={requestStrokes}>
      <SignatureCanvas
        ref={canvas}
        {...SIGNATURE_INK}
        trimWhitespace
        webStyle={BARE_CANVAS}
        onBegin={handleBegin}
        onGetData={redrawStrokes}
        onOK={(dataUrl) => resolveRead.current(dataUrl)}
        onEmpty={resolveAsEmpty}
        // A WebView that is still loading ignores `readSignature`, which would leave `read` pending.
        onLoadEnd={resolveAsEmpty}
      />
    </View>
  );
}
