import { useRef } from "react";
import { ScrollView } from "react-native";
import { getFocusedInput } from "../../device/page";

/** Room below the focused input for its hint or error. */
const BOTTOM_MARGIN = 36;

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
export default function KeyboardScrollView(props) {
  const scrollViewRef = useRef(null);

  const revealFocusedInput = () => {
    const scrollView = scrollViewRef.current;
    const input = getFocusedInput();
    if (!input || !scrollView?.contains(input)) return;
    const viewport = scrollView.getBoundingClientRect();
    const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
    if (inputBottom <= viewport.bottom) return;
    const contentTop = scrollView.getInnerViewRef().getBoundingClientRect().top;
    scrollView.scrollTo({ y: inputBottom - contentTop - viewport.height });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      {...props}
    />
  );
}
