import { useNavigation } from "@react-navigation/native";
import { currentNotices } from "@tendbook/domain/features/reminders/notices.js";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";

const countUnread = (view, user, today) =>
  currentNotices(view, user, today).filter(({ readAt }) => !readAt).length;

export default function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecords(countUnread, useClient().user, useToday());
  return (
    <IconButton
      icon="bell-outline"
      count={count}
      label={count ? t("notices.unread", { number: count }) : t("notices.title")}
      onPress={() => navigation.navigate("Notices")}
    />
  );
}
