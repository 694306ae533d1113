import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import Notice from "./Notice";

/** Names each `{ name, error }` that a picker rejected, and says why. */
export default function RejectedFiles({ rejected }) {
  const { t } = useTranslation();
  const format = useFormat();
  return rejected.map(({ name, error }, index) => (
    <Notice
      key={index}
      tone="danger"
      title={t("draft.fileRejected", { name })}
      message={format.error(error)}
    />
  ));
}
