import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

/** Delivers gestures and the keyboard's movement to the components inside. */
export default function InputProvider({ children }) {
  return (
    <GestureHandlerRootView>
      {/* Preloading can flash the keyboard while an iOS app starts. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
