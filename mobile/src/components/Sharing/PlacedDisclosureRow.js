import { isShownByDefault } from "@tendbook/domain/features/sharing/listDisclosures.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { selectDisclosedItem } from "../../selectors/sharing";
import DisclosureRow from "./DisclosureRow";
import { getDisclosureKey } from "./useChoices";

/** Returns `disclosures` as a list's rows. Those that start unticked come first. */
export const toDisclosureRows = (disclosures) =>
  sortedBy(disclosures, isShownByDefault).map((disclosure) => ({
    id: getDisclosureKey(disclosure),
    disclosure,
  }));

/** A row of `toDisclosureRows`, which names the item that its text is about. */
export default function PlacedDisclosureRow({ row: { disclosure }, choices }) {
  const item = useRecords(selectDisclosedItem, disclosure);
  const context = joinDetails(
    item?.name !== disclosure.value && item?.name,
    usePlaceName(item ?? disclosure.row),
  );
  return <DisclosureRow {...{ disclosure, choices, context }} />;
}
