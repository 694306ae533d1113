import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useAction } from "../../hooks/useAction";

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

/** Wider than the system's own, so that chips and date wheels in the sheet get their drags first. */
const TOUCH_SLOP = [-16, 16];

/**
 * Returns BottomSheet props that call `onClose` once the sheet is dragged away. The sheet reopens
 * if `onClose` settles without unmounting it, as when the user chooses to keep editing.
 */
export const useDragToClose = (onClose) => {
  const [isDraggedAway, setIsDraggedAway] = useState(false);
  // BottomSheet may call its first render's callback, in which a form was not yet dirty.
  const handleClose = useCallback(() => setIsDraggedAway(true), []);
  const requestClose = useEffectEvent(useAction(onClose).run);

  useEffect(() => {
    if (isDraggedAway) requestClose().then(() => setIsDraggedAway(false));
  }, [isDraggedAway]);

  return {
    index: isDraggedAway ? CLOSED_INDEX : OPEN_INDEX,
    enablePanDownToClose: true,
    activeOffsetY: TOUCH_SLOP,
    failOffsetX: TOUCH_SLOP,
    onClose: handleClose,
  };
};
