import { useNavigation } from "@react-navigation/native";
import { date } from "@tendbook/domain/schema/fieldRules.js";
import { plusMonths } from "@tendbook/domain/utils/dates.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Chips, EmptyState, Row, Section, Text } from "../../components/Common";
import { Field } from "../../components/Fields";
import DateInput from "../../components/Fields/DateInput";
import { useInputStyle } from "../../components/Fields/useInputStyle";
import { ListScreen, withRecord } from "../../components/Page";
import { useToday } from "../../hooks/useToday";
import ServiceRow from "./ServiceRow";
import { useServicesDue } from "./useServicesDue";

const MONTH_COUNTS = [1, 3, 6, 12];
const MAX_HOME_ROWS = 4;

/** The next month's services, on Home. */
export function ServicesDueSection({ business: { id, scope } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServicesDue(scope, plusMonths(useToday(), MONTH_COUNTS[0]));
  if (!services.length) return null;
  const action = {
    label: t("common.seeAll"),
    "aria-label": t("servicesDue.seeAll"),
    onPress: () => navigation.navigate("ServicesDue", { id }),
  };
  return (
    <Section title={t("servicesDue.title")} action={action}>
      <RowCard rows={services.slice(0, MAX_HOME_ROWS)} Row={ServiceRow} />
    </Section>
  );
}

export function ServicesDueLink({ workspace: { id, kind } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (kind !== "business") return null;
  const open = () => navigation.navigate("ServicesDue", { id });
  return <Row icon="calendar-refresh-outline" title={t("servicesDue.title")} onPress={open} />;
}

function ServicesDue({ row: { id, scope } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inputStyle = useInputStyle();
  const today = useToday();
  const options = MONTH_COUNTS.map((count) => ({
    value: plusMonths(today, count),
    label: t("servicesDue.months", { count }),
  }));
  const [typedDate, setTypedDate] = useState(options[0].value);
  const until = date.safeParse(typedDate).data ?? today;
  const services = useServicesDue(scope, until);

  const remind = {
    icon: "email-outline",
    label: t("serviceReminder.title"),
    onPress: () => navigation.navigate("RemindCustomers", { id, until }),
  };
  const label = t("servicesDue.until");
  const header = (
    <>
      <Field label={label}>
        <DateInput label={label} value={typedDate} onChange={setTypedDate} style={inputStyle} />
      </Field>
      <Chips scroll label={label} options={options} value={until} onChange={setTypedDate} />
      {services.length > 0 && (
        <Text tone="muted">{t("servicesDue.help", { count: services.length })}</Text>
      )}
    </>
  );
  return (
    <ListScreen
      title={t("servicesDue.title")}
      header={header}
      fab={services.length > 0 && remind}
      rows={services}
      renderRow={(row) => <ServiceRow row={row} />}
      empty={
        <EmptyState
          icon="calendar-check-outline"
          title={t("home.nothingDue")}
          message={t("servicesDue.emptyHelp")}
        />
      }
    />
  );
}

export default withRecord("businesses", ServicesDue);
