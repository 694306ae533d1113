import { useEffect, useImperativeHandle, useRef } from "react";
import Pad from "signature_pad";
import { INK } from "./signatureInk";

const MARGIN = 4;
const FILL = { position: "absolute", width: "100%", height: "100%", cursor: "crosshair" };

const resize = (canvas, width, height) => {
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  canvas.getContext("2d").scale(devicePixelRatio, devicePixelRatio);
};

const extentOf = (strokes, axis) => {
  const values = strokes.flatMap(({ points }) => points.map((point) => point[axis]));
  const start = Math.min(...values) - MARGIN;
  return [start, Math.max(...values) + MARGIN - start];
};

/** Drawn afresh from the strokes, so that a window made smaller meanwhile cuts none off. */
const toPicture = (strokes) => {
  const [left, width] = extentOf(strokes, "x");
  const [top, height] = extentOf(strokes, "y");
  const shift = (point) => ({ ...point, x: point.x - left, y: point.y - top });
  const canvas = document.createElement("canvas");
  resize(canvas, width, height);
  const copy = new Pad(canvas, INK);
  copy.fromData(strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(shift) })));
  return copy.toDataURL();
};

/** `ref.read()` resolves to the ink as a cropped PNG's data: URL, or to null if there is none. */
export default function SignaturePad({ ref, onBegin }) {
  const canvas = useRef(null);
  const pad = useRef(null);

  useEffect(() => {
    const opened = new Pad(canvas.current, INK);
    const observer = new ResizeObserver(([{ target, contentRect }]) => {
      resize(target, contentRect.width, contentRect.height);
      opened.redraw();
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
    read: async () => (pad.current.isEmpty() ? null : toPicture(pad.current.toData())),
  }));

  return <canvas ref={canvas} style={FILL} onPointerDown={onBegin} />;
}
