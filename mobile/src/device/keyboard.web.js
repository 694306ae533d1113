// A browser keeps the page clear of its keyboard.

export { View as KeyboardStickyView } from "react-native";

export const useKeyboardHeight = () => 0;
