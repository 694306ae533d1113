import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

// Safari on iOS draws nothing on a canvas of more than 4096 × 4096 pixels.
const MAX_CANVAS_LENGTH = 4096;

const useIsVisible = (elementRef) => {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsVisible(entries.at(-1).isIntersecting),
      { rootMargin: "50%", scrollMargin: "50%" },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isVisible;
};

const ignoreCancellation = (error) => {
  if (error.name !== "RenderingCancelledException") throw error;
};

function PageCanvas({ page, scale }) {
  const canvasRef = useRef(null);
  const { width, height } = page.getViewport({ scale });
  useEffect(() => {
    const viewport = page.getViewport({ scale });
    const renderTask = page.render({ canvasContext: canvasRef.current.getContext("2d"), viewport });
    renderTask.promise.catch(ignoreCancellation);
    return () => {
      renderTask.cancel();
      page.cleanup();
    };
  }, [page, scale]);
  return <canvas ref={canvasRef} width={width} height={height} style={{ width: "100%" }} />;
}

/** One PDF.js `page` at a CSS `width`. It has a canvas only near the viewport, to limit memory. */
export default function PdfPage({ page, width }) {
  const { t } = useTranslation();
  const containerRef = useRef(null);
  const isVisible = useIsVisible(containerRef);
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * window.devicePixelRatio) / pageSize.width,
    MAX_CANVAS_LENGTH / Math.max(pageSize.width, pageSize.height),
  );
  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={t("viewer.page", { number: page.pageNumber })}
      style={{ width, height: (width * pageSize.height) / pageSize.width, background: "white" }}
    >
      {isVisible && <PageCanvas key={scale} page={page} scale={scale} />}
    </div>
  );
}
