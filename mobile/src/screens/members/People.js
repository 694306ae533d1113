import { useNavigation } from "@react-navigation/native";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Row, Text } from "../../components/Common";
import InviteSheet from "../../components/Members/InviteSheet";
import MemberRow from "../../components/Members/MemberRow";
import { Missing, Screen } from "../../components/Page";
import { getTenureContext } from "../../components/Properties/tenures";
import { useRecords, useViewer } from "../../context/RecordsContext";
import OtherPropertiesField from "./OtherPropertiesField";

const KINDS = {
  property: { title: "people.title", help: "people.help" },
  business: { title: "people.team", help: "people.teamHelp" },
};

const selectPeople = (view, scopeId) => {
  const business = view.get("businesses", scopeId);
  const members = view.find("memberships", { scopeId, status: ["active", "invited"] });
  return {
    scopeType: business ? "business" : "property",
    place: business ?? view.get("properties", scopeId),
    members: sortedBy(members, ({ createdAt }) => createdAt),
  };
};

export function PeopleLink({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (property.businessId) return null;
  return (
    <Row
      icon="account-multiple-outline"
      title={t("people.title")}
      onPress={() => navigation.navigate("People", { id: property.id })}
    />
  );
}

/** A property's members, or a business's team. */
export default function People({ route }) {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { place, scopeType, members } = useRecords(selectPeople, route.params.id);
  const [inviting, setInviting] = useState(false);
  if (!place) return <Missing />;

  const { title, help } = KINDS[scopeType];
  const fab = isPermitted(viewer, "invite", place) && {
    label: t("people.invite"),
    icon: "account-plus-outline",
    onPress: () => setInviting(true),
  };
  return (
    <Screen title={t(title)} fab={fab}>
      <Text tone="muted">
        {fab ? t(help, { name: place.name, ...getTenureContext(place) }) : place.name}
      </Text>
      <RowCard rows={members} Row={MemberRow} />
      {inviting && (
        <InviteSheet
          scope={{ scopeType, scopeId: place.id }}
          extra={{ scopeIds: [] }}
          onClose={() => setInviting(false)}
        >
          {scopeType === "property" && <OtherPropertiesField propertyId={place.id} />}
        </InviteSheet>
      )}
    </Screen>
  );
}
