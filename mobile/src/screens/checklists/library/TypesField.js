import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline, PickerSheet } from "../../../components/Common";
import { Field, useField } from "../../../components/Fields";
import { useFieldDescription } from "../../../components/Fields/useFieldDescription";
import { joinDetails } from "../../../hooks/useFormat";
import { alphabetical } from "../../../selectors/equipment";
import { iconOfItem } from "../../../styles/equipmentIcons";

/** The equipment `types` that a checklist is for. */
export default function TypesField() {
  const { t } = useTranslation();
  const { value: types, change } = useField("types");
  const [isPicking, setIsPicking] = useState(false);
  const getName = (type) => t(`types.${type}`);
  const label = t("checklist.types");
  useFieldDescription("types", { label, format: (keys) => joinDetails(...keys.map(getName)) });
  const listOptions = () =>
    alphabetical(Object.keys(TYPES), getName)
      .filter((type) => !types.includes(type))
      .map((type) => ({ value: type, label: getName(type), icon: iconOfItem({ type }) }));

  return (
    <Field label={label} hint={!types.length && t("checklist.anyType")}>
      <Inline>
        {types.map((type) => (
          <Button
            key={type}
            kind="tonal"
            size="small"
            icon="close"
            label={getName(type)}
            aria-label={t("checklist.removeType", { name: getName(type) })}
            onPress={() => change(types.filter((other) => other !== type))}
          />
        ))}
        <Button
          kind="plain"
          size="small"
          icon="plus"
          label={t("checklist.addType")}
          onPress={() => setIsPicking(true)}
        />
      </Inline>
      {isPicking && (
        <PickerSheet
          title={t("checklist.addType")}
          options={listOptions()}
          onPick={(type) => change([...types, type])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
