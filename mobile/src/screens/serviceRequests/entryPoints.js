import { useNavigation } from "@react-navigation/native";
import { isInHome } from "@tendbook/domain/features/equipment/moves.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { isItemInUse } from "@tendbook/domain/features/visits/servicesDue.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Button, Card, Row, Section } from "../../components/Common";
import CallButton from "../../components/Contacts/CallButton";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { REQUEST_ICON } from "./RequestPill";
import RequestRow from "./RequestRow";
import { selectEntryFirm, selectLastFirm, selectOpenRequests } from "./selectors";

const useCanAsk = (row) => usePermission("share", row) && isInHome(row);

function AskButton({ label, params }) {
  const navigation = useNavigation();
  const openForm = () => navigation.navigate("AskForService", params);
  return <Button kind="tonal" icon={REQUEST_ICON} label={label} onPress={openForm} />;
}

/** The open requests whose `field` names `row` or, with none, a button that makes one. */
function RequestControls({ field, row, isActive }) {
  const { t } = useTranslation();
  const requests = useRecords(selectOpenRequests, field, row.id);
  const canAsk = useCanAsk(row) && isActive;
  if (requests.length) return <RowCard rows={requests} Row={RequestRow} alone />;
  return canAsk ? <AskButton label={t("serviceRequest.ask")} params={{ [field]: row.id }} /> : null;
}

export function TaskRequests({ task }) {
  return <RequestControls field="taskId" row={task} isActive={task.active} />;
}

export function ProblemRequests({ problem }) {
  return (
    <RequestControls field="problemId" row={problem} isActive={problem.status !== "resolved"} />
  );
}

export function ItemRequests({ item }) {
  return (
    <RowCard rows={useRecords(selectOpenRequests, "itemId", item.id)} Row={RequestRow} alone />
  );
}

export function AskAboutItemButton({ item }) {
  const { t } = useTranslation();
  if (!useCanAsk(item) || !isItemInUse(item)) return null;
  return <AskButton label={t("serviceRequest.ask")} params={{ itemId: item.id }} />;
}

export function BookAgainButton({ entry }) {
  const { t } = useTranslation();
  const firm = useRecords(selectEntryFirm, useContactScopes(entry.scope), entry);
  if (!useCanAsk(entry) || !firm) return null;
  return (
    <AskButton
      label={t("serviceRequest.bookAgain")}
      params={{ ...pickParent(entry), firmId: firm.firmId }}
    />
  );
}

export function OpenRequests() {
  const { t } = useTranslation();
  const { scopes, readOnly } = useWorkspace().workspace;
  const requests = useRecords(selectOpenRequests, "scope", scopes);
  if (readOnly || !requests.length) return null;
  return (
    <Section title={t("serviceRequest.many")}>
      <RowCard rows={requests} Row={RequestRow} />
    </Section>
  );
}

/** On Home: the firm that came last, unless it has an open request. */
export function LastFirmCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { scopes } = useWorkspace().workspace;
  const { name, phone, firmId, entries: [entry] = [] } = useRecords(selectLastFirm, scopes) ?? {};
  const requests = useRecords(selectOpenRequests, "scope", scopes);
  if (!useCanAsk(entry) || requests.some(({ businessId }) => businessId === firmId)) return null;
  return (
    <Card rows>
      <Row
        icon={REQUEST_ICON}
        title={t("serviceRequest.askAgain", { name })}
        subtitle={t("serviceRequest.lastVisit", { date: format.dateOf(entry, "date") })}
        trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
        onPress={() => navigation.navigate("AskForService", { ...pickParent(entry), firmId })}
      />
    </Card>
  );
}
