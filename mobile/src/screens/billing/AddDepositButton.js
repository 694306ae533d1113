import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Common";
import { NewPaymentSheet } from "./PaymentSheet";

export default function AddDepositButton({ job }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        grow
        kind="plain"
        size="small"
        icon="cash-plus"
        label={t("payment.addDeposit")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NewPaymentSheet jobId={job.id} currency={job.currency} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
