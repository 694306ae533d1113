import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { Button, Card, CopyButton, EmptyState, Notice, Text } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";

export const selectCalendarLink = (view) => view.find("calendarLinks")[0];

function Address({ url }) {
  const { t } = useTranslation();
  const subscribe = () => Linking.openURL(url.replace(/^https?/, "webcal"));
  return (
    <Card>
      <Text variant="heading">{t("calendarFeed.ready")}</Text>
      <View style={styles.address}>
        <Text ltr selectable variant="small" style={styles.url}>
          {url}
        </Text>
        <CopyButton text={url} />
      </View>
      {/* Android's calendars take a link only on their websites. */}
      {Platform.OS !== "android" && (
        <Button icon="calendar-plus" label={t("calendarFeed.subscribe")} onPress={subscribe} />
      )}
      <Text variant="small" tone="muted">
        {t("calendarFeed.how")}
      </Text>
    </Card>
  );
}

export default function CalendarFeed() {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { confirm } = useFeedback();
  const link = useRecords(selectCalendarLink);
  const [url, setUrl] = useState(null);

  const make = async () => setUrl((await client.online((api) => api.post("/calendar-link"))).url);
  const revoke = async () => {
    await client.online((api) => api.delete("/calendar-link"));
    setUrl(null);
  };
  const ending = (label, act) => ({
    label,
    onPress: async () => {
      const question = { title: t("calendarFeed.endQuestion"), message: t("calendarFeed.endHelp") };
      if (await confirm({ ...question, action: label, danger: true })) await act();
    },
  });

  return (
    <Screen title={t("calendarFeed.title")}>
      {url || link ? (
        <>
          {url ? (
            <Address url={url} />
          ) : (
            <Notice
              tone="success"
              title={t("calendarFeed.on")}
              message={t("calendarFeed.since", { date: format.day(link.createdAt) })}
            />
          )}
          <Notice icon="lock-outline" message={t("calendarFeed.private")} />
          <Button kind="tonal" {...ending(t("calendarFeed.renew"), make)} />
          <Button kind="danger" {...ending(t("calendarFeed.revoke"), revoke)} />
        </>
      ) : (
        <EmptyState
          icon="calendar-sync-outline"
          title={t("calendarFeed.off")}
          message={t("calendarFeed.pitch")}
          actions={[{ label: t("calendarFeed.make"), onPress: make }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: "row", alignItems: "center", gap: 8 },
  url: { flex: 1, minWidth: 0 },
});
