import { getSigningDate, getSigningMethod } from "@tendbook/domain/features/business/signatures.js";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/Common";
import SignatureImage from "../../../components/Signature/SignatureImage";
import { joinDetails, useFormat } from "../../../hooks/useFormat";

/** `signature` is a row of `jobSignatures`, or that of a report's content. */
export default function SignedBy({ mediaKey, signature }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SignatureImage mediaKey={mediaKey} />
      <Text variant="small" tone="muted" center>
        {joinDetails(
          t("jobSignature.by", { name: signature.signerName }),
          format.date(getSigningDate(signature)),
          t(`jobSignature.methods.${getSigningMethod(signature)}`),
        )}
      </Text>
    </>
  );
}
