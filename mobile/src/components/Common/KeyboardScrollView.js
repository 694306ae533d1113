import { useContext } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FooterHeightContext } from "./FooterHeightContext";

/** Room below the caret for the rest of the input, and its hint or error. */
const CARET_MARGIN = 64;

/** A ScrollView that keeps the caret above the keyboard and the screen's footer. */
export default function KeyboardScrollView(props) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={useContext(FooterHeightContext) + CARET_MARGIN}
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
