import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";

/** Marks the `sheet` of a void invoice, or of a job that was cancelled before its invoice. */
export default function VoidPill({ sheet: { voided, number } }) {
  const { t } = useTranslation();
  if (!voided) return null;
  return (
    <Pill tone="danger" icon="cancel" label={t(number ? "invoice.void" : "delivery.voided")} />
  );
}
