import { TextLayer } from "pdfjs-dist/legacy/build/pdf.mjs";
import { useEffect, useRef, useState } from "react";
import { markMatches } from "./textLayer";

// Safari on iOS draws nothing on a canvas of more than 4096 × 4096 pixels.
const MAX_CANVAS_LENGTH = 4096;

/** PDF.js draws as much of a damaged page as it can, so a failure leaves nothing to handle. */
const ignoreFailure = () => {};

function PageCanvas({ page, scale }) {
  const canvasRef = useRef(null);
  const { width, height } = page.getViewport({ scale });
  useEffect(() => {
    const viewport = page.getViewport({ scale });
    const renderTask = page.render({ canvasContext: canvasRef.current.getContext("2d"), viewport });
    renderTask.promise.catch(ignoreFailure);
    return () => {
      renderTask.cancel();
      page.cleanup();
    };
  }, [page, scale]);
  return <canvas ref={canvasRef} width={width} height={height} />;
}

/** Invisible text over the canvas, which can be marked, selected and read aloud. */
function PageTextLayer({ page, query, jumpCount, onMarked }) {
  const containerRef = useRef(null);
  const [layer, setLayer] = useState(null);
  useEffect(() => {
    const container = containerRef.current;
    let isCurrent = true;
    const renderLayer = async () => {
      const content = await page.getTextContent();
      if (!isCurrent) return;
      const viewport = page.getViewport({ scale: 1 });
      const textLayer = new TextLayer({ textContentSource: content, container, viewport });
      await textLayer.render();
      setLayer({ items: content.items, spans: textLayer.textDivs });
    };
    renderLayer().catch(ignoreFailure);
    return () => {
      isCurrent = false;
    };
  }, [page]);
  useEffect(() => {
    if (layer) onMarked(page.pageNumber, markMatches(layer, query));
  }, [page, layer, query, jumpCount, onMarked]);
  return <div ref={containerRef} className="pdf-text" />;
}

/** One PDF.js `page` in a `box` of CSS pixels. Its canvas is drawn for a width of `sharpWidth`. */
export default function PdfPage({ page, box, sharpWidth, label, ...marking }) {
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (sharpWidth * window.devicePixelRatio) / pageSize.width,
    MAX_CANVAS_LENGTH / Math.max(pageSize.width, pageSize.height),
  );
  return (
    <div
      role="group"
      aria-label={label}
      className="pdf-page"
      style={{ ...box, "--scale-factor": box.width / pageSize.width }}
    >
      <PageCanvas key={scale} page={page} scale={scale} />
      <PageTextLayer page={page} {...marking} />
    </div>
  );
}
