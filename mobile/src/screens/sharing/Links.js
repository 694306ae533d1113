import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { selectLinkState } from "../../selectors/sharing";
import LinkRow from "./LinkRow";
import { prependHeading } from "./prependHeading";

const selectLinks = (view, now) =>
  sortedBy(view.find("shareLinks"), ({ createdAt }) => createdAt)
    .reverse()
    .map((link) => selectLinkState(view, link, now));

export default function Links({ navigation }) {
  const { t } = useTranslation();
  const [openedAt] = useState(() => new Date().toISOString());
  const links = useRecords(selectLinks, openedAt);
  const open = links.filter(({ status }) => status === "open");
  const ended = links.filter(({ status }) => status !== "open");

  const share = { label: t("links.add"), onPress: () => navigation.navigate("Share") };
  const stickers = {
    icon: "qrcode",
    label: t("stickers.title"),
    onPress: () => navigation.navigate("Stickers"),
  };
  const empty = (
    <EmptyState
      icon="link-variant"
      title={t("links.empty")}
      message={t("share.help")}
      actions={[share, stickers]}
    />
  );

  return (
    <ListScreen
      title={t("links.title")}
      rows={[
        ...prependHeading(t("links.active"), open),
        ...prependHeading(t("links.ended"), ended),
      ]}
      renderRow={(link) => (
        <LinkRow link={link} onPress={() => navigation.navigate("ShareLink", { id: link.id })} />
      )}
      empty={empty}
      {...(links.length > 0 && { fab: share, actions: [stickers] })}
    />
  );
}
