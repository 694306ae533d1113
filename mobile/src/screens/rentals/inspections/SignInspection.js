import { useNavigation, useRoute } from "@react-navigation/native";
import {
  compareRooms,
  listOtherEquipment,
  PARTIES,
  selectContent,
} from "@tendbook/domain/features/rentals/inspections.js";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { useState } from "react";
import { View } from "react-native";
import { Facts, Notice, Pill, Text } from "../../../components/Common";
import { Missing, withRecord } from "../../../components/Page";
import SignatureScreen from "../../../components/Signature/SignatureScreen";
import { useClient, useViewer } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import RequestSummary from "../renter/RequestSummary";
import { EquipmentList } from "./Equipment";
import { describeBaseline, describeInspection, describePlace } from "./InspectionRow";
import Readings from "./Readings";
import RoomLine from "./RoomLine";
import { useInspectionWording } from "./useInspectionWording";

function SignInspection({ row: inspection }) {
  const t = useInspectionWording(inspection);
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const viewer = useViewer();
  const { party } = useRoute().params;
  const { id, date, contentDigest, tenantNames, tenantComments, checkIn } = inspection;
  const [firstShown] = useState(contentDigest);
  if (!PARTIES.includes(party)) return <Missing />;

  const count = inspection.rooms.filter(({ rating }) => !rating).length;
  const knownName =
    partyTo(viewer, inspection) === party
      ? viewer.user.displayName
      : tenantNames.find((name) => !name.includes("@"));
  const sign = async ({ file, signerName }) => {
    const content = selectContent(inspection);
    const signature = { id, party, signatureKey: file.key, signerName, contentDigest, content };
    await client.run("signInspection", signature, { files: [file] });
    navigation.goBack();
  };

  // The key wipes the pad if the other party edits meanwhile: the ink was for what stood before.
  return (
    <SignatureScreen
      key={contentDigest}
      title={t(`inspection.sign.${party}`)}
      signerName={knownName}
      onSigned={sign}
    >
      {contentDigest !== firstShown && (
        <Notice tone="danger" message={t("errors.inspection_changed")} />
      )}
      <View>
        <Text variant="strong">{describeInspection(t, inspection)}</Text>
        <Text variant="small" tone="muted">
          {joinDetails(
            describePlace(inspection),
            format.date(date),
            describeBaseline(t, format, checkIn),
          )}
        </Text>
      </View>
      {count > 0 && (
        <Pill tone="warning" icon="alert-outline" label={t("inspection.unratedCount", { count })} />
      )}
      {compareRooms(inspection).map((room) => (
        <RoomLine key={room.name} inspection={inspection} room={room} />
      ))}
      <EquipmentList entries={listOtherEquipment(inspection.equipment, inspection)} showsRoom />
      <RequestSummary inspection={inspection} />
      <Readings inspection={inspection} hidesIfEmpty />
      <Facts
        facts={[
          { label: t("inspection.checkInComments"), value: checkIn?.tenantComments },
          { label: t("inspection.comments"), value: tenantComments },
        ]}
      />
    </SignatureScreen>
  );
}

export default withRecord("inspections", SignInspection);
