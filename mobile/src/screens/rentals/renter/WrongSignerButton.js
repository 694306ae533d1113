import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Common";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";

/** Lets a renter remove a countersignature that came from a mistyped address. */
export default function WrongSignerButton({ inspection: { id, landlordSig, landlordSigning } }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  if (!landlordSig) return null;
  const question = {
    title: t("renter.wrongSigner.question", { name: landlordSigning.name }),
    message: t("renter.wrongSigner.help"),
    action: t("renter.wrongSigner.confirm"),
  };
  const input = { id, signatureKey: landlordSig };
  return (
    <Button
      kind="plain"
      label={t("renter.wrongSigner.action")}
      onPress={() => confirmedRun("removeCountersignature", input, question)}
    />
  );
}
