import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "../../device/haptics";
import { useLayout } from "../../hooks/useLayout";
import Button from "../Common/Button";
import Inline from "../Common/Inline";
import DraftNotice from "../Fields/DraftNotice";
import Form from "../Fields/Form";
import FormError from "../Fields/FormError";
import { useDraft } from "../Fields/useDraft";
import Screen from "./Screen";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * A form as a screen. `onSave(values, edit)` is run by `form.attempt`; when it succeeds the screen
 * closes, or `onSaved(result)` navigates instead. `onDelete` resolves to true to close it too.
 * Unsaved input is kept as a draft, and leaving asks before it discards that. `draftTitle`
 * names the draft, for a later step whose own title would not.
 */
export default function FormScreen({
  form,
  onSave,
  onSaved,
  onDelete,
  saveLabel,
  extraButton,
  draftTitle,
  children,
  ...frame
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { largeText } = useLayout();
  const finished = useRef(false);
  const { hasFailed } = useDraft(form, { title: draftTitle ?? frame.title, opensWithRoute: true });
  useLeaveGuard(form.isDirty, finished, form.draft.close);

  const finish = (leave = navigation.goBack, result) => {
    finished.current = true;
    playHaptic("success");
    form.draft.close();
    leave(result);
  };
  const save = () =>
    !finished.current && form.attempt(async (...typed) => finish(onSaved, await onSave(...typed)));
  const remove = onDelete && {
    icon: "trash-can-outline",
    label: t("common.delete"),
    onPress: async () => (await onDelete()) && finish(),
  };

  // With large text, two buttons and the keyboard would leave no room for the fields.
  const secondaryButton = extraButton ? <Button grow kind="tonal" {...extraButton} /> : null;
  const footer = (
    <>
      <FormError />
      <Inline>
        {!largeText && secondaryButton}
        <Button grow label={saveLabel ?? t("common.save")} onPress={save} />
      </Inline>
    </>
  );

  return (
    <Form form={form} onSubmit={save}>
      <Screen actions={[remove]} footer={footer} refreshable={false} {...frame}>
        <DraftNotice form={form} hasFailed={hasFailed} />
        {children}
        {largeText && secondaryButton}
      </Screen>
    </Form>
  );
}
