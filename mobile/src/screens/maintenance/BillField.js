import { invalid } from "@tendbook/domain/errors/refusal.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { Button, IconButton, Row } from "../../components/Common";
import RejectedFiles from "../../components/Common/RejectedFiles";
import { useField } from "../../components/Fields";
import { useFilePicker } from "../../components/Fields/useFilePicker";
import { pickDocuments } from "../../device/pickers";

/** Like `pickDocuments`, but rejects every file except the first PDF. */
const pickBill = async () => {
  const { files, rejected } = await pickDocuments();
  const bill = files.find(({ mime }) => mime === PDF);
  const others = files
    .filter((file) => file !== bill)
    .map(({ name }) => ({ name, error: invalid("bill_not_pdf") }));
  return { files: bill ? [bill] : [], rejected: [...rejected, ...others] };
};

/** Edits two fields of `form`: the stored `billKey`, and `newBills`, which holds a picked file. */
export default function BillField({ form }) {
  const { t } = useTranslation();
  const { pickWith, rejected } = useFilePicker(form, "newBills");
  const stored = useField("billKey");
  const picked = useField("newBills");
  const [file] = picked.value;
  const removeBill = () => {
    stored.change("");
    picked.change([]);
  };
  return (
    <>
      {file || stored.value ? (
        <Row
          icon="receipt-text-outline"
          title={t("entry.bill")}
          subtitle={file?.name}
          trailing={<IconButton icon="close" label={t("entry.removeBill")} onPress={removeBill} />}
        />
      ) : (
        <Button
          kind="tonal"
          size="small"
          icon="paperclip"
          label={t("entry.attachBill")}
          onPress={() => pickWith(pickBill)}
        />
      )}
      <RejectedFiles rejected={rejected} />
    </>
  );
}
