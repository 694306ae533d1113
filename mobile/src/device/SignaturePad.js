import { useImperativeHandle, useRef } from "react";
import SignatureCanvas from "react-native-signature-canvas";
import { INK } from "./signatureInk";

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none }
  .m-signature-pad--footer { display: none }`;

/** `ref.read()` resolves to the ink as a cropped PNG's data: URL, or to null if there is none. */
export default function SignaturePad({ ref }) {
  const canvas = useRef(null);
  const answer = useRef(null);

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: () =>
      new Promise((resolve) => {
        answer.current = resolve;
        canvas.current.readSignature();
      }),
  }));

  return (
    <SignatureCanvas
      ref={canvas}
      {...INK}
      trimWhitespace
      webStyle={BARE_CANVAS}
      onOK={(picture) => answer.current(picture)}
      onEmpty={() => answer.current(null)}
    />
  );
}
