import { getI18n } from "react-i18next";
import { joinDetails } from "../../hooks/useFormat";
import { alphabetical, selectPlace } from "../../selectors/equipment";
import { describeUnit } from "../../selectors/rentals";
import { iconOfItem } from "../../styles/equipmentIcons";

/** Returns a picker's options for `items`, with what tells two of one name apart. */
export const listItemOptions = (view, items) =>
  alphabetical(items).map((item) => {
    const { customer, property, unit } = selectPlace(view, item);
    const retired = item.retiredDate && getI18n().t("item.retired");
    return {
      value: item.id,
      label: item.name,
      icon: iconOfItem(item),
      detail: joinDetails(
        retired,
        customer,
        property,
        unit && describeUnit(unit),
        item.room,
        item.serial,
      ),
    };
  });

/** Returns a picker's options for `properties`, to stand beside those of items. */
export const listPropertyOptions = (view, properties) =>
  alphabetical(properties).map(({ id, name, customerId }) => ({
    value: id,
    label: name,
    icon: "home-outline",
    detail: joinDetails(view.get("customers", customerId)?.name, getI18n().t("property.whole")),
  }));
