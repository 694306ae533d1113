import { useTranslation } from "react-i18next";
import { playHaptic } from "../../device/haptics";
import Button from "../Common/Button";
import Sheet from "../Common/Sheet";
import DraftNotice from "./DraftNotice";
import Form from "./Form";
import FormError from "./FormError";
import { useDiscardGuard } from "./useDiscardGuard";
import { useDraft } from "./useDraft";

/** A form of a field or two, in a sheet that closes once `onSave` succeeds. */
export default function FormSheet({ form, title, saveLabel, danger, onSave, onClose, children }) {
  const { t } = useTranslation();
  const { hasFailed } = useDraft(form, { title, opensWithRoute: false });
  const confirmDiscard = useDiscardGuard(form.isDirty, form.draft.close);
  const requestClose = async () => (await confirmDiscard()) && onClose();
  const save = () =>
    form.attempt(async (...typed) => {
      await onSave(...typed);
      playHaptic("success");
      form.draft.close();
      onClose();
    });
  const footer = (
    <>
      <FormError />
      <Button
        kind={danger ? "danger" : "filled"}
        label={saveLabel ?? t("common.save")}
        onPress={save}
      />
    </>
  );
  return (
    <Form form={form} onSubmit={save}>
      <Sheet title={title} footer={footer} onClose={requestClose}>
        <DraftNotice form={form} hasFailed={hasFailed} />
        {children}
      </Sheet>
    </Form>
  );
}
