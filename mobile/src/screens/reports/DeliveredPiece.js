import { entriesFor } from "@tendbook/domain/features/reports/serviceEntries.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Text } from "../../components/Common";
import { SelectField } from "../../components/Fields";
import { joinDetails } from "../../hooks/useFormat";

export const NEW_ITEM = "new";

/** What was done to one piece of equipment, and which of the home's `items` that is. */
export default function DeliveredPiece({ sheet, piece, items, match }) {
  const { t } = useTranslation();
  const field = `choices.${piece.itemId}`;
  const chosen = useWatch({ name: field });
  const [{ summary }] = entriesFor(sheet, piece);
  const plate = joinDetails(piece.brand, piece.model, piece.serial);
  const options = [
    { value: NEW_ITEM, label: t("delivery.newItem"), icon: "plus" },
    ...sortedBy(items, ({ name }) => name.toLowerCase()).map(({ id, name, room }) => ({
      value: id,
      label: joinDetails(name, room),
    })),
  ];

  return (
    <Card>
      <View>
        <Text variant="heading">{piece.name}</Text>
        {plate ? (
          <Text variant="small" tone="muted" ltr>
            {plate}
          </Text>
        ) : null}
      </View>
      <Text>{summary}</Text>
      {items.length > 0 && (
        <SelectField
          name={field}
          label={t("delivery.recordOn")}
          hint={match && match.itemId === chosen && t(`delivery.matches.${match.reason}`)}
          options={options}
        />
      )}
    </Card>
  );
}
