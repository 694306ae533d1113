import { useTranslation } from "react-i18next";
import { describeRepeat } from "../../../components/Cards";
import { CheckRow, IconButton, Text } from "../../../components/Common";
import SuggestionPills from "../../../components/Setup/SuggestionPills";
import { joinDetails, useFormat } from "../../../hooks/useFormat";

export default function ProposalRow({ proposal, isChecked, onChange, onOpenDetails }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { item, suggestion, dueDate, dueWindow, lastDoneDate } = proposal;
  const title = t(`suggestions.${suggestion.key}`);
  const detailsButton = (
    <IconButton
      icon="information-outline"
      label={t("housePlan.details", { title: joinDetails(title, item.name) })}
      onPress={onOpenDetails}
    />
  );
  return (
    <CheckRow
      checked={isChecked}
      onChange={onChange}
      lines={0}
      title={t("plan.suggestion", { title, how: describeRepeat(t, suggestion) })}
      subtitle={joinDetails(
        t("suggestion.dueOn", { date: format.date(dueDate) }),
        lastDoneDate && t("suggestion.lastDoneOn", { date: format.date(lastDoneDate) }),
      )}
      trailing={detailsButton}
    >
      {dueWindow.isCatchUp && (
        <Text variant="small" tone="warning">
          {t("housePlan.catchUp")}
        </Text>
      )}
      <SuggestionPills suggestion={suggestion} />
    </CheckRow>
  );
}
