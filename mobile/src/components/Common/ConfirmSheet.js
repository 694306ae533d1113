import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import Button from "./Button";
import SheetModal from "./SheetModal";
import Text from "./Text";

function InlineModal({ children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

// An answer often closes or opens a Modal, which iOS ignores while another is being dismissed.
const Container = Platform.OS === "ios" ? InlineModal : Modal;

/** The dialog of `useFeedback().confirm(question)`. Calls `onAnswer` with true or false. */
export default function ConfirmSheet({ question, onAnswer }) {
  const { t } = useTranslation();
  const { title, message, action, cancel = t("common.cancel"), danger } = question;
  return (
    <SheetModal Container={Container} title={title} onClose={() => onAnswer(false)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <Button kind={danger ? "danger" : "filled"} label={action} onPress={() => onAnswer(true)} />
      <Button kind="plain" label={cancel} onPress={() => onAnswer(false)} />
    </SheetModal>
  );
}
