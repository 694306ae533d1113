import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useLeaveGuard } from "../../components/Page/useLeaveGuard";
import PlacedDisclosureRow from "../../components/Sharing/PlacedDisclosureRow";
import { useDraftChoices } from "../../components/Sharing/useChoices";
import { useClient } from "../../context/RecordsContext";
import { isPending, selectDisclosedItem } from "../../selectors/sharing";

const buildRequests = (view, disclosures, choices) => {
  const getPropertyId = (disclosure) =>
    (selectDisclosedItem(view, disclosure) ?? disclosure.row).propertyId;
  return [...groupBy(disclosures, getPropertyId)].map(([id, group]) => ({
    name: "reviewDisclosures",
    input: { id, disclosures: choices.listDecisions(group, { withRecipient: true }) },
  }));
};

/** A list whose rows with a `disclosure` can be ticked, reworded and saved. `renderRow` draws the rest. */
export default function ReviewScreen({ rows, renderRow, ...props }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const choices = useDraftChoices();
  const isSaved = useRef(false);
  useLeaveGuard(choices.isDirty, isSaved, choices.removeDraft);
  const unsaved = rows
    .flatMap(({ disclosure }) => disclosure ?? [])
    .filter((disclosure) => isPending(disclosure) || choices.isChosen(disclosure));

  const save = async () => {
    await client.runAll(buildRequests(client.view, unsaved, choices));
    choices.removeDraft();
    isSaved.current = true;
    navigation.goBack();
  };

  return (
    <ListScreen
      {...props}
      rows={rows}
      renderRow={(row) =>
        row.disclosure ? <PlacedDisclosureRow row={row} choices={choices} /> : renderRow(row)
      }
      footer={unsaved.length > 0 && <Button label={t("common.save")} onPress={save} />}
    />
  );
}
