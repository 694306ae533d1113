import { useNavigation } from "@react-navigation/native";
import { selectSettings } from "@tendbook/domain/reminders/settings.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chips, Row, Section, Sheet, Toggle } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectCalendarLink } from "./CalendarFeed";
import PermissionNotice from "./PermissionNotice";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

function HourRow({ hour, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const options = HOURS.map((value) => ({
    value,
    label: format.time(new Date(2000, 0, 1, value)),
  }));
  const choose = (value) => {
    setChoosing(false);
    return onChange(value);
  };
  return (
    <>
      <Row
        icon="clock-outline"
        title={t("reminders.hour")}
        subtitle={options[hour].label}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t("reminders.hour")} onClose={() => setChoosing(false)}>
          <Chips label={t("reminders.hour")} options={options} value={hour} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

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
