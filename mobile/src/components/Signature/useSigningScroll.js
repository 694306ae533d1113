import { useRef, useState } from "react";
import { Keyboard } from "react-native";

/** The pad counts as reached this many points before the end of the page. */
const END_TOLERANCE = 48;

/**
 * Drives a ScrollView whose last screenful is the pad. Once that is reached, `isSigning` is true
 * and the page is locked there, so that a stroke cannot scroll it.
 */
export const useSigningScroll = () => {
  const ref = useRef(null);
  const [isSigning, setIsSigning] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const documentHeight = useRef(0);

  const showPad = () => {
    Keyboard.dismiss();
    setIsSigning(true);
    ref.current.scrollToEnd({ animated: false });
  };
  const showDocument = () => {
    setIsSigning(false);
    const y = Math.max(0, documentHeight.current - viewportHeight);
    ref.current.scrollTo({ y, animated: false });
  };

  const scrollViewProps = {
    ref,
    scrollEnabled: !isSigning,
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // On a short screen, revealing the name field scrolls almost to the end.
      if (Keyboard.isVisible()) return;
      const remaining = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (!isSigning && contentOffset.y > 0 && remaining <= END_TOLERANCE) showPad();
    },
    onContentSizeChange: () => {
      if (isSigning) ref.current.scrollToEnd({ animated: false });
    },
  };
  const measureDocument = ({ nativeEvent }) => {
    documentHeight.current = nativeEvent.layout.height;
  };
  return { isSigning, viewportHeight, showPad, showDocument, measureDocument, scrollViewProps };
};
