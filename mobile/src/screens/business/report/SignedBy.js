import { useTranslation } from "react-i18next";
import { Text } from "../../../components/Common";
import SignatureImage from "../../../components/Signature/SignatureImage";
import { dotted, useFormat } from "../../../hooks/useFormat";

export default function SignedBy({ mediaKey, name, date }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <SignatureImage mediaKey={mediaKey} />
      <Text variant="small" tone="muted" center>
        {dotted(t("jobSignature.by", { name }), format.date(date))}
      </Text>
    </>
  );
}
