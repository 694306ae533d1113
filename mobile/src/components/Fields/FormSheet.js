import { useTranslation } from "react-i18next";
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
      form.draft.close();
      onClose();
    });
  return (
    <Sheet title={title} onClose={requestClose}>
      <Form form={form} onSubmit={save}>
        <DraftNotice form={form} hasFailed={hasFailed} />
        {children}
        <FormError />
        <Button
          kind={danger ? "danger" : "filled"}
          label={saveLabel ?? t("common.save")}
          onPress={save}
        />
      </Form>
    </Sheet>
  );
}
