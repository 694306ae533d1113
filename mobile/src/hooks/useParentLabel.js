import { useRow } from "../context/RecordsContext";
import { iconOfItem } from "../styles/equipmentIcons";
import { joinDetails } from "./useFormat";
import { usePlaceName } from "./usePlaceName";

/** Returns the `name` and `icon` of the item or property of `record`, and a `label` with its place. */
export const useParentLabel = ({ itemId, propertyId }) => {
  const item = useRow("items", itemId);
  const property = useRow("properties", propertyId);
  const customer = useRow("customers", property?.customerId);
  const placeName = usePlaceName(item);
  return item
    ? { name: item.name, icon: iconOfItem(item), label: joinDetails(item.name, placeName) }
    : {
        name: property?.name,
        icon: "home-outline",
        label: joinDetails(property?.name, customer?.name),
      };
};
