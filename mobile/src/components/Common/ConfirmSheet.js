import { useTranslation } from "react-i18next";
import Button from "./Button";
import SheetModal from "./SheetModal";
import Text from "./Text";

/** The dialog of `useFeedback().confirm(question)`. Calls `onAnswer` with true or false. */
export default function ConfirmSheet({ question, onAnswer }) {
  const { t } = useTranslation();
  const { title, message, action, cancel = t("common.cancel"), danger } = question;
  return (
    <SheetModal title={title} onClose={() => onAnswer(false)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <Button kind={danger ? "danger" : "filled"} label={action} onPress={() => onAnswer(true)} />
      <Button kind="plain" label={cancel} onPress={() => onAnswer(false)} />
    </SheetModal>
  );
}
