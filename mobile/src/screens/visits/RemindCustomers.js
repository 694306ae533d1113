import { useNavigation, useRoute } from "@react-navigation/native";
import { date } from "@tendbook/domain/schema/fieldRules.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { CheckRow, EmptyState, Text } from "../../components/Common";
import SelectionBar from "../../components/Common/SelectionBar";
import { ListScreen, withRecord } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useTicks } from "../../hooks/useTicks";
import { useToday } from "../../hooks/useToday";
import { selectRecipients } from "../../selectors/servicesDue";
import { useServicesDue } from "./useServicesDue";

function RemindCustomers({ row: { scope } }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const { toast } = useFeedback();
  const today = useToday();
  const until = date.safeParse(useRoute().params.until).data ?? today;
  const services = useServicesDue(scope, until);
  const { ready = [], ...skipped } = useRecords(selectRecipients, services, scope);
  const ticks = useTicks(ready);
  const chosen = ticks.among(ready);

  const send = async () => {
    await client.runAll(
      chosen.map(({ id }) => ({ name: "remindCustomer", input: { customerId: id, until } })),
    );
    toast(t("serviceReminder.queuedCount", { count: chosen.length }));
    navigation.goBack();
  };
  const action = {
    label: t("serviceReminder.send", { count: chosen.length }),
    disabled: !chosen.length,
    onPress: send,
  };
  const header = (
    <>
      <Text tone="muted">{t("serviceReminder.help", { date: format.date(until) })}</Text>
      {Object.entries(skipped).map(([reason, { length }]) => (
        <Text key={reason} variant="label" tone="muted">
          {t(`serviceReminder.skipped.${reason}`, { number: format.number(length) })}
        </Text>
      ))}
    </>
  );
  return (
    <ListScreen
      title={t("serviceReminder.title")}
      header={header}
      rows={ready}
      renderRow={(row) => (
        <CheckRow
          title={row.customer.name}
          subtitle={joinDetails(row.customer.email, ...unique(row.tasks.map(({ title }) => title)))}
          {...ticks.boxOf(row)}
        />
      )}
      empty={<EmptyState icon="email-check-outline" title={t("serviceReminder.empty")} />}
      footer={ready.length > 0 && <SelectionBar rows={ready} ticks={ticks} action={action} />}
    />
  );
}

export default withRecord("businesses", RemindCustomers, { capability: "edit" });
