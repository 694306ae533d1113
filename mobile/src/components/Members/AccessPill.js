import { useTranslation } from "react-i18next";
import { useRow } from "../../context/RecordsContext";
import { useRole } from "../../hooks/usePermission";
import { Pill } from "../Common";
import SoldPill from "../Handovers/SoldPill";

/** Says why the user cannot change the records of a property. */
export default function AccessPill({ propertyId }) {
  const { t } = useTranslation();
  const property = useRow("properties", propertyId) ?? {};
  const role = useRole(property);
  if (property.soldAt) return <SoldPill />;
  return role ? (
    <Pill icon="lock-outline" tone="accent" label={t(`people.access.${role}`)} />
  ) : null;
}
