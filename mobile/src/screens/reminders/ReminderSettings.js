import { useNavigation } from "@react-navigation/native";
import { selectSettings } from "@tendbook/domain/features/reminders/settings.js";
import { useTranslation } from "react-i18next";
import { Card, Row, Section, Toggle } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { selectCalendarLink } from "./CalendarFeed";
import HibernationNotice from "./HibernationNotice";
import HourRow from "./HourRow";
import PermissionNotice from "./PermissionNotice";

export default function ReminderSettings() {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const settings = useRecords(selectSettings, client.user);
  const link = useRecords(selectCalendarLink);
  const change = (name) => (value) =>
    client.run("editReminderSettings", { [name]: value }, { seen: { [name]: settings[name] } });

  return (
    <Section title={t("reminders.title")}>
      <PermissionNotice />
      <Card>
        {["onDevice", "byEmail"].map((name) => (
          <Toggle
            key={name}
            label={t(`reminders.${name}`)}
            hint={t(`reminders.${name}Hint`)}
            value={settings[name]}
            onChange={change(name)}
          />
        ))}
      </Card>
      {settings.onDevice && <HibernationNotice />}
      <Card rows>
        <HourRow hour={settings.hour} onChange={change("hour")} />
        <Row
          icon="calendar-sync-outline"
          title={t("calendarFeed.title")}
          subtitle={t(link ? "calendarFeed.on" : "calendarFeed.off")}
          onPress={() => navigation.navigate("CalendarFeed")}
        />
      </Card>
    </Section>
  );
}
