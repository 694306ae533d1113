import { Appearance, BackHandler, TextInput } from "react-native";

/** Applies `theme` to the system's own views, such as the keyboard and the date dialog. */
export const describePage = ({ theme }) =>
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);

export const directionProps = (direction) => ({ style: { flex: 1, direction } });

/** React Native mirrors "left" in a right-to-left view. */
export const textStart = () => "left";

export const isTouchDevice = () => true;

export const getFocusedInput = () => TextInput.State.currentlyFocusedInput();

/** Calls `listener` instead of the default action of Android's back button. Returns a cleanup. */
export const interceptBackButton = (listener) => {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    listener();
    return true;
  });
  return () => subscription.remove();
};

/** A native app has no unload event. */
export const confirmBeforeUnload = () => undefined;
