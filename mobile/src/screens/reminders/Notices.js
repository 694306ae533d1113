import { useIsFocused, useNavigation } from "@react-navigation/native";
import { currentNotices } from "@tendbook/domain/features/reminders/notices.js";
import { textOf } from "@tendbook/domain/features/reminders/text.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Pill, Row } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useLook } from "../../context/LookContext";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useToday } from "../../hooks/useToday";
import { LOOKS } from "./looks";

const selectText = (view, notice, locale, today) => textOf(notice, view, { locale, today });

function NoticeRow({ notice, isNew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, body } = useRecords(selectText, notice, useLook().locale, useToday());
  const { icon, tone, route } = LOOKS[notice.kind];
  const open = () => navigation.navigate(...route(notice.record));
  return (
    <Row icon={icon} tone={tone} title={title} subtitle={body} onPress={open}>
      {isNew && <Pill tone="accent" label={t("notices.new")} />}
    </Row>
  );
}

/** Seeing the list reads it. Returns the ids that were unread during this visit. */
const useReading = (notices) => {
  const client = useClient();
  const { showError } = useFeedback();
  const [newIds, setNewIds] = useState(new Set());
  const unread = notices.filter(({ readAt }) => !readAt);
  if (unread.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unread.map(({ id }) => id)]));
  }
  const until = useIsFocused() && unread[0]?.createdAt;
  useEffect(() => {
    if (until) client.run("readNotices", { until }).catch(showError);
  }, [client, showError, until]);
  return newIds;
};

export default function Notices({ navigation }) {
  const { t } = useTranslation();
  const notices = useRecords(currentNotices, useClient().user, useToday());
  const newIds = useReading(notices);
  const toSettings = {
    icon: "cog-outline",
    label: t("reminders.settings"),
    onPress: () => navigation.navigate("Settings"),
  };
  return (
    <ListScreen
      title={t("notices.title")}
      actions={[toSettings]}
      rows={notices}
      renderRow={(notice) => <NoticeRow notice={notice} isNew={newIds.has(notice.id)} />}
      empty={
        <EmptyState
          icon="bell-check-outline"
          title={t("notices.empty")}
          message={t("notices.emptyHelp")}
        />
      }
    />
  );
}
