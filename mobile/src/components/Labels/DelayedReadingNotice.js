import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Notice } from "../Common";

/** Says why a label's text will be read only later, given the `errorCode` of the last attempt. */
export default function DelayedReadingNotice({ errorCode, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (errorCode === "offline")
    return (
      <Notice tone="warning" icon="cloud-off-outline" message={t("scan.later")} actions={actions} />
    );
  return (
    <Notice
      tone="warning"
      title={t("scan.delayed")}
      message={format.errorCode(errorCode)}
      actions={actions}
    />
  );
}
