import { useNavigation } from "@react-navigation/native";
import { buildHousePlan } from "@tendbook/domain/features/setup/housePlan.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Headline, Text } from "../../../components/Common";
import { ListScreen, withRecord } from "../../../components/Page";
import { useLeaveGuard } from "../../../components/Page/useLeaveGuard";
import UnitFilter, { isInUnit } from "../../../components/Rentals/UnitFilter";
import LastDoneSheet from "../../../components/Setup/LastDoneSheet";
import { useClient, useRecords, useViewer } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { alphabetical } from "../../../selectors/equipment";
import { selectItemsAndTasks } from "../../../selectors/setup";
import ProposalRow from "./ProposalRow";
import { useLastDoneDates } from "./useLastDoneDates";

/** The property's own tasks count towards a week's work too. */
const selectPlanRecords = (view, propertyId) => {
  const { items, tasks } = selectItemsAndTasks(view, propertyId);
  return { items, tasks: [...tasks, ...view.find("tasks", { propertyId })] };
};

/** Returns the plan's `proposals`, and the list's `rows`, which have a heading for each item. */
const useHousePlan = ({ propertyId, unitId, lastDoneDates }) => {
  const { view } = useClient();
  const today = useToday();
  const { timeZone } = useViewer().user;
  const { items, tasks } = useRecords(selectPlanRecords, propertyId);
  return useMemo(() => {
    const getHeading = (item) => joinDetails(view.get("units", item.unitId)?.label, item.name);
    const unitItems = alphabetical(
      items.filter((item) => isInUnit(item, unitId)),
      getHeading,
    );
    const proposals = buildHousePlan({ items: unitItems, tasks, lastDoneDates, today, timeZone });
    const rows = [...groupBy(proposals, ({ item }) => item)].flatMap(([item, itemProposals]) => [
      { id: item.id, heading: getHeading(item) },
      ...itemProposals,
    ]);
    return { proposals, rows };
  }, [view, items, tasks, unitId, lastDoneDates, today, timeZone]);
};

const createRequest = (t, { item, suggestion, dueDate, lastDoneDate }) => ({
  name: "acceptSuggestion",
  input: {
    itemId: item.id,
    suggestionKey: suggestion.key,
    title: t(`suggestions.${suggestion.key}`),
    nextDueDate: dueDate,
    lastDoneDate,
  },
});

function HousePlan({ row: property }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const [unitId, setUnitId] = useState();
  const { form, draftNotice, lastDoneDates, setLastDoneDate } = useLastDoneDates();
  const [isDeclinedById, setIsDeclinedById] = useState({});
  const [openProposal, setOpenProposal] = useState(null);
  const isSavedRef = useRef(false);
  useLeaveGuard(form.isDirty, isSavedRef, form.draft.close);

  const { proposals, rows } = useHousePlan({ propertyId: property.id, unitId, lastDoneDates });
  const selected = proposals.filter(({ id }) => !isDeclinedById[id]);

  const acceptPlan = async () => {
    await client.runAll(selected.map((proposal) => createRequest(t, proposal)));
    form.draft.close();
    isSavedRef.current = true;
    toast(t("housePlan.accepted"));
    navigation.goBack();
  };

  const renderRow = (proposal) => (
    <ProposalRow
      proposal={proposal}
      isChecked={!isDeclinedById[proposal.id]}
      onChange={(isChecked) => setIsDeclinedById({ ...isDeclinedById, [proposal.id]: !isChecked })}
      onOpenDetails={() => setOpenProposal(proposal)}
    />
  );
  const header = (
    <>
      {draftNotice}
      {proposals.length > 0 && (
        <>
          <Headline
            icon="calendar-star"
            title={t("housePlan.summary", { count: proposals.length })}
            subtitle={property.name}
          />
          <Text variant="small" tone="muted">
            {t("housePlan.help")} {t("plan.guidance")}
          </Text>
        </>
      )}
      <UnitFilter propertyId={property.id} value={unitId} onChange={setUnitId} />
    </>
  );
  const footer = proposals.length > 0 && (
    <Button
      icon="check"
      label={t("housePlan.accept", { count: selected.length })}
      disabled={!selected.length}
      onPress={acceptPlan}
    />
  );
  const empty = (
    <EmptyState
      icon="calendar-check-outline"
      title={t("housePlan.empty")}
      message={t("housePlan.emptyHelp")}
    />
  );

  return (
    <>
      <ListScreen title={t("housePlan.title")} {...{ rows, renderRow, header, footer, empty }} />
      {openProposal && (
        <LastDoneSheet
          item={openProposal.item}
          suggestion={openProposal.suggestion}
          lastDoneDate={openProposal.lastDoneDate}
          saveLabel={t("common.done")}
          onSave={(date) => setLastDoneDate(openProposal, date)}
          onClose={() => setOpenProposal(null)}
        />
      )}
    </>
  );
}

export default withRecord("properties", HousePlan, { capability: "edit" });
