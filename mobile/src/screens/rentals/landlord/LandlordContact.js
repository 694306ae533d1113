import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import { Card, Notice, Row, Text } from "../../../components/Common";
import CallButton from "../../../components/Contacts/CallButton";
import { useRow, useViewer } from "../../../context/RecordsContext";
import { callPhone } from "../../../services/contactLinks";

/** Returns `{ name, phone }` for a unit that the user rents, or null. */
const useLandlord = (unitId) => {
  const { t } = useTranslation();
  const membership = membershipAt(useViewer(), unitId);
  const building = useRow("properties", useRow("units", unitId)?.propertyId);
  if (!membership || !building) return null;
  const name = building.landlordName ?? membership.invitedByName ?? t("landlord.yours");
  return { name, phone: building.emergencyPhone };
};

export function LandlordRow({ unitId }) {
  const { t } = useTranslation();
  const landlord = useLandlord(unitId);
  if (!landlord) return null;
  const { name, phone } = landlord;
  return (
    <Row
      icon="account-tie-outline"
      title={name}
      subtitle={t(phone ? "landlord.yoursWithNumber" : "landlord.yours")}
      trailing={phone && <CallButton name={name} phone={phone} />}
    >
      {phone ? (
        <Text ltr selectable>
          {phone}
        </Text>
      ) : null}
    </Row>
  );
}

export function LandlordCard({ unitId }) {
  if (!useLandlord(unitId)) return null;
  return (
    <Card rows>
      <LandlordRow unitId={unitId} />
    </Card>
  );
}

/** Tells a tenant who is writing a report whom to call. */
export function EmergencyNotice({ unitId, isEmergency }) {
  const { t } = useTranslation();
  const { name, phone } = useLandlord(unitId) ?? {};
  const call = {
    icon: "phone-outline",
    label: t("contact.callName", { name }),
    onPress: () => callPhone(phone),
  };
  return (
    <Notice
      tone={isEmergency ? "danger" : "brand"}
      message={t(phone ? "landlord.callAsWell" : "landlord.noNumber", { name, phone })}
      actions={phone ? [call] : []}
    />
  );
}
