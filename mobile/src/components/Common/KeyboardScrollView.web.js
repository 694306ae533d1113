import { useImperativeHandle, useRef } from "react";
import { ScrollView } from "react-native";
import { revealFocusedInput } from "./revealFocusedInput";

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
export default function KeyboardScrollView({ ref, onLayout, ...props }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);
  const handleLayout = (event) => {
    onLayout?.(event);
    revealFocusedInput(scrollViewRef.current);
  };
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  );
}
