import { useEffect, useLayoutEffect, useRef, useState } from "react";

const measurePinch = ({ touches: [first, second], currentTarget }) => {
  const { left, top } = currentTarget.getBoundingClientRect();
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    x: (first.clientX + second.clientX) / 2 - left,
    y: (first.clientY + second.clientY) / 2 - top,
  };
};

const useSize = (elementRef) => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A screen behind another one has no size, and keeps its place.
      if (contentRect.width > 0) setSize({ width: contentRect.width, height: contentRect.height });
    });
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return size;
};

/**
 * Follows the size, the scrolling and the pinching of the element of `scrollerRef`, which takes the
 * `handlers`. Its content is `contentWidth` wide, and grows around the pinch or the centre.
 */
export const useViewport = (scrollerRef, initialOffset, { zoom, maxZoom, onZoom }) => {
  const size = useSize(scrollerRef);
  const [scrollOffset, setScrollOffset] = useState(initialOffset);
  // `zoom` follows only when a pinch ends, since the pages are then drawn again.
  const [shown, setShown] = useState({ zoom, liveZoom: zoom });
  if (shown.zoom !== zoom) setShown({ zoom, liveZoom: zoom });
  const contentWidth = size.width * shown.liveZoom;
  const pinchRef = useRef(null);
  const positionRef = useRef({ left: 0, top: 0, contentWidth: 0 });

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    const previous = positionRef.current;
    const growth = contentWidth / (previous.contentWidth || contentWidth) || 1;
    const { x, y } = pinchRef.current ?? {
      x: scroller.clientWidth / 2,
      y: scroller.clientHeight / 3,
    };
    const position = {
      left: (previous.left + x) * growth - x,
      top: (previous.top + y) * growth - y,
    };
    positionRef.current = { ...position, contentWidth };
    scroller.scrollTo(position);
  }, [scrollerRef, contentWidth]);

  const onScroll = ({ currentTarget: { scrollLeft, scrollTop } }) => {
    positionRef.current = { left: scrollLeft, top: scrollTop, contentWidth };
    setScrollOffset(scrollTop / contentWidth);
  };
  const onTouchMove = (event) => {
    if (event.touches.length !== 2) return;
    const pinch = measurePinch(event);
    const unitDistance = pinchRef.current?.unitDistance ?? pinch.distance / shown.liveZoom;
    pinchRef.current = { ...pinch, unitDistance };
    setShown({ zoom, liveZoom: Math.min(Math.max(pinch.distance / unitDistance, 1), maxZoom) });
  };
  const onTouchEnd = () => {
    if (pinchRef.current) onZoom(shown.liveZoom);
    pinchRef.current = null;
  };

  return {
    ...size,
    contentWidth,
    /** In multiples of `contentWidth`, so that zooming hardly changes it. */
    scrollOffset,
    handlers: { onScroll, onTouchMove, onTouchEnd, onTouchCancel: onTouchEnd },
  };
};
