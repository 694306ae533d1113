import { listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { CheckRow, Section } from "../../components/Common";
import { useField } from "../../components/Fields";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { alphabetical } from "../../selectors/equipment";

const selectOtherProperties = (view, viewer, propertyId) => {
  const scope = listPermittedScopes(viewer, "invite");
  return alphabetical(
    view.find("properties", { businessId: null, scope, id: { not: propertyId } }),
  );
};

function PropertyChoice({ row: { id, name, address }, chosenIds, onChange }) {
  const otherIds = chosenIds.filter((chosenId) => chosenId !== id);
  return (
    <CheckRow
      title={name}
      subtitle={address}
      checked={chosenIds.includes(id)}
      onChange={(checked) => onChange(checked ? [...otherIds, id] : otherIds)}
    />
  );
}

/** Extends an invitation to `propertyId` to the user's other properties, if they have any. */
export default function OtherPropertiesField({ propertyId }) {
  const { t } = useTranslation();
  const { value, change } = useField("scopeIds");
  const properties = useRecords(selectOtherProperties, useViewer(), propertyId);
  if (!properties.length) return null;
  const hasAll = value.length === properties.length;
  const toggleAll = properties.length > 1 && {
    label: t(hasAll ? "ticks.none" : "ticks.all"),
    onPress: () => change(hasAll ? [] : properties.map(({ id }) => id)),
  };
  return (
    <Section title={t("people.alsoAt")} action={toggleAll}>
      <RowCard rows={properties} Row={PropertyChoice} chosenIds={value} onChange={change} />
    </Section>
  );
}
