import { useEffect } from "react";
import { useFormState } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import { playHaptic } from "../../device/haptics";
import { useFormat } from "../../hooks/useFormat";
import Notice from "../Common/Notice";

/** Why the enclosing Form could not be saved. */
export default function FormError() {
  const format = useFormat();
  const code = useFormState().errors.root?.message;
  const message = code && format.errorCode(code);
  // Native screen readers do not announce a view for its "alert" role.
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    playHaptic("error");
  }, [message]);
  return message ? <Notice tone="danger" message={message} /> : null;
}
