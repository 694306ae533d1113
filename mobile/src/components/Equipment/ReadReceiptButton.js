import { listLikelyDates } from "@tendbook/domain/features/papers/dateQuestion.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { Button } from "../Common";

/** Has the server read `document`, fills the form's empty fields, and calls `onRead(suggestions)`. */
export default function ReadReceiptButton({ document: { mediaKey, name, mime }, onRead }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const { getValues, setValue } = useFormContext();

  const readReceipt = async () => {
    const key = await client.fetchFile(mediaKey);
    const part = await client.fileStore.formPart({ key, name, mime });
    const suggestions = await client.api.upload("/receipts/read", part);
    if (!Object.values(suggestions).flat().length) return toast(t("document.nothingRead"));
    const dates = listLikelyDates(suggestions.date);
    const values = {
      seller: suggestions.seller[0],
      amount: suggestions.total[0],
      date: dates.length === 1 && dates[0],
    };
    for (const [field, value] of Object.entries(values)) {
      if (value && !getValues(field)) setValue(field, value, { shouldDirty: true });
    }
    onRead(suggestions);
  };

  return (
    <Button
      kind="tonal"
      size="small"
      icon="text-recognition"
      label={t("document.read")}
      onPress={readReceipt}
    />
  );
}
