import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { EmptyState, Text } from "../../components/Common";
import { toDisclosureRows } from "../../components/Sharing/PlacedDisclosureRow";
import { useRecipientName } from "../../components/Sharing/useRecipientName";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { isPending, selectCurrentDisclosures } from "../../selectors/sharing";
import ReviewScreen from "./ReviewScreen";

/** Every typed text that outsiders get or could get. With `pending`, only what waits for review. */
export default function SharedText({ route: { params = {} } }) {
  const { t } = useTranslation();
  const getRecipientName = useRecipientName();
  const current = useRecords(selectCurrentDisclosures, useViewer(), useToday());
  const disclosures = params.pending ? current.filter(isPending) : current;
  const rows = [...groupBy(disclosures, ({ recipient }) => recipient)].flatMap(
    ([recipient, group]) => [
      { id: recipient, heading: getRecipientName(recipient) },
      ...toDisclosureRows(group),
    ],
  );

  return (
    <ReviewScreen
      title={t("disclosure.title")}
      header={rows.length > 0 && <Text tone="muted">{t("disclosure.help")}</Text>}
      rows={rows}
      empty={
        <EmptyState
          icon="eye-check-outline"
          title={t("disclosure.empty")}
          message={t("disclosure.emptyHelp")}
        />
      }
    />
  );
}
