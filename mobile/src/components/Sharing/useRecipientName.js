import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";

/** Returns a function that names a recipient, such as "Your tenant" or "Sticker made Jan 9". */
export const useRecipientName = () => {
  const { t } = useTranslation();
  const { view } = useClient();
  const format = useFormat();
  return (recipient) => {
    const [destination, id] = recipient.split(":");
    if (destination !== "link") return t(`disclosure.recipients.${destination}`);
    const { kind, createdAt } = view.get("shareLinks", id);
    return t(`links.made.${kind}`, { date: format.day(createdAt) });
  };
};
