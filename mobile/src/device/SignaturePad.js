import { useImperativeHandle, useRef } from "react";
import SignatureCanvas from "react-native-signature-canvas";
import { INK } from "./signatureInk";

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

/** `ref.read()` resolves to the signature as a cropped PNG data: URL, or to null if it is empty. */
export default function SignaturePad({ ref, onBegin }) {
  const canvas = useRef(null);
  const resolveRead = useRef(null);
  const resolveAsEmpty = () => resolveRead.current?.(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: () =>
      new Promise((resolve) => {
        resolveRead.current = resolve;
        canvas.current.readSignature();
      }),
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      {...INK}
      trimWhitespace
      webStyle={BARE_CANVAS}
      onBegin={onBegin}
      onOK={(dataUrl) => resolveRead.current(dataUrl)}
      onEmpty={resolveAsEmpty}
      // A WebView that is still loading ignores `readSignature`, which would leave `read` pending.
      onLoadEnd={resolveAsEmpty}
    />
  );
}
