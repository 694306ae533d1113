import { getFocusedInput } from "../../device/page";

/** Room below the focused input for its hint or error. */
const BOTTOM_MARGIN = 36;

/** Scrolls the focused input back into a `scrollView` that has become shorter. */
export const revealFocusedInput = (scrollView) => {
  const input = getFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const viewport = scrollView.getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
  if (inputBottom <= viewport.bottom) return;
  const contentTop = scrollView.getInnerViewRef().getBoundingClientRect().top;
  scrollView.scrollTo({ y: inputBottom - contentTop - viewport.height });
};
