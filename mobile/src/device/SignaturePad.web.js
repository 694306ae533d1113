import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { cropStrokes, fitStrokes } from "@tendbook/domain/utils/signatureStrokes.js";
import { useEffect, useImperativeHandle, useRef } from "react";
import Pad from "signature_pad";

const FILL = { position: "absolute", width: "100%", height: "100%", cursor: "crosshair" };

const resize = (canvas, width, height) => {
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  canvas.getContext("2d").scale(devicePixelRatio, devicePixelRatio);
};

const toPicture = ({ strokes, width, height }) => {
  const canvas = document.createElement("canvas");
  resize(canvas, width, height);
  const copy = new Pad(canvas, SIGNATURE_INK);
  copy.fromData(strokes);
  return copy.toDataURL();
};

/** `ref.read()` resolves to the ink as a cropped PNG's data: URL, or to null if there is none. */
export default function SignaturePad({ ref, onBegin }) {
  const canvas = useRef(null);
  const pad = useRef(null);

  useEffect(() => {
    const opened = new Pad(canvas.current, SIGNATURE_INK);
    const observer = new ResizeObserver(([{ target, contentRect }]) => {
      resize(target, contentRect.width, contentRect.height);
      // A screen that another one covers has no size.
      if (contentRect.height) opened.fromData(fitStrokes(opened.toData(), contentRect));
    });
    observer.observe(canvas.current);
    pad.current = opened;
    return () => {
      observer.disconnect();
      opened.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clear(),
    read: async () => (pad.current.isEmpty() ? null : toPicture(cropStrokes(pad.current.toData()))),
  }));

  return <canvas ref={canvas} style={FILL} onPointerDown={onBegin} />;
}
