import { useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardStickyView } from "react-native-keyboard-controller";

/** The height that the keyboard covers, from when it starts to open until it has closed. */
export const useKeyboardHeight = () =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
