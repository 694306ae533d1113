import { useTranslation } from "react-i18next";
import { Button, Pill, Row, SyncMark } from "../../components/Common";
import { useSyncStatus, useViewer } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { memberName } from "../../selectors/business";

const LOOKS = {
  until: { icon: "clock-outline", tone: "success" },
  open: { icon: "infinity", tone: "success" },
  idle: { icon: "eye-off-outline", tone: "warning" },
  revoking: { icon: "alert-outline", tone: "warning" },
  expired: { icon: "clock-remove-outline", tone: "neutral" },
  revoked: { icon: "link-variant-off", tone: "danger" },
};

const stateOf = ({ status, shown, expiresAt }, unsent) => {
  // A link goes on working until the server hears that it was revoked.
  if (unsent) return "revoking";
  if (status !== "open") return status;
  if (!shown.length) return "idle";
  return expiresAt ? "until" : "open";
};

const nameOf = (t, [first, ...others]) => {
  if (!first) return t("links.goneItems");
  const { name } = first;
  return others.length ? t("links.andMore", { name, count: others.length }) : name;
};

export default function LinkRow({ link, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const { id, kind, createdAt, expiresAt } = link;
  const unsent = useSyncStatus(({ outbox }) => outbox.some(({ subject }) => subject.id === id));
  const state = stateOf(link, unsent);
  const items = link.shown.length ? link.shown : link.items;
  const name = nameOf(t, items);

  const question = {
    title: t("links.revokeQuestion"),
    message: t("links.revokeHelp"),
    action: t("links.revoke"),
  };
  const revoke = link.status === "open" && (
    <Button
      kind="danger"
      size="small"
      label={t("links.revoke")}
      aria-label={t("links.revokeThis", { name })}
      onPress={() => confirmedRun("revokeShareLink", { id }, question)}
    />
  );
  const isOwn = link.createdBy === useViewer().user.id;
  const maker = !isOwn && link.maker && memberName(link.maker);
  const made = t(`links.made.${kind}`, { date: format.day(createdAt) });

  return (
    <Row
      title={name}
      subtitle={joinDetails(usePlaceName(items[0]), items[0]?.room, made, maker)}
      trailing={revoke}
      lines={3}
      onPress={onPress}
    >
      <Pill
        {...LOOKS[state]}
        label={t(`links.states.${state}`, { date: expiresAt && format.day(expiresAt) })}
      />
      <SyncMark id={id} />
    </Row>
  );
}
