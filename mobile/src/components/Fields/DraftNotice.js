import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import Notice from "../Common/Notice";
import { useDiscardGuard } from "./useDiscardGuard";

/** Says that `form` was restored from a draft, or that storing its draft `hasFailed`. */
export default function DraftNotice({ form, hasFailed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmStartOver = useDiscardGuard(true, form.startOver);
  if (hasFailed) return <Notice tone="warning" message={t("draft.notKept")} />;
  if (!form.restoredAt) return null;
  return (
    <Notice
      icon="file-edit-outline"
      message={t("draft.restored", { date: format.day(form.restoredAt) })}
      actions={[
        { label: t("draft.startOver"), kind: "plain", icon: "restore", onPress: confirmStartOver },
      ]}
    />
  );
}
