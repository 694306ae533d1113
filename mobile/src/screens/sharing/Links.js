import { linkShows, linkStatus } from "@tendbook/domain/features/sharing/linkAccess.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import LinkRow from "./LinkRow";

/** Each link with its `status`, the `items` that this device knows, and which are still `shown`. */
const selectLinks = (view, now) =>
  sortedBy(view.find("shareLinks"), ({ createdAt }) => createdAt)
    .reverse()
    .map((link) => {
      const items = link.itemIds.map((id) => view.get("items", id)).filter(Boolean);
      const shown = items.filter((item) =>
        linkShows(link, view.find("memberships", { id: link.membershipIds }), item),
      );
      return { ...link, items, shown, status: linkStatus(link, now) };
    });

const under = (heading, links) => (links.length ? [{ heading }, ...links] : []);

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
      rows={[...under(t("links.active"), open), ...under(t("links.ended"), ended)]}
      renderRow={(link) => <LinkRow link={link} />}
      empty={empty}
      {...(links.length > 0 && { fab: share, actions: [stickers] })}
    />
  );
}
