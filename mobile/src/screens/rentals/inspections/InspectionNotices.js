import { useNavigation } from "@react-navigation/native";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { daysBetween } from "@tendbook/domain/utils/dates.js";
import { Notice } from "../../../components/Common";
import { useRecords, useViewer } from "../../../context/RecordsContext";
import { useStored } from "../../../hooks/useStored";
import { useToday } from "../../../hooks/useToday";
import { describePlace } from "./InspectionRow";
import { useInspectionWording } from "./useInspectionWording";

const UNSIGNED_CHANGES_NOTICE_DAYS = 30;

/** Returns the inspections that the other party has signed, or that changed under a signature. */
const selectToSign = (view, viewer, scopes) =>
  view.find("inspections", { scope: scopes, lockedAt: null }).filter((inspection) => {
    const { landlordSig, tenantSig, supersededSignature } = inspection;
    const party = partyTo(viewer, inspection);
    if (party === "tenant") return landlordSig;
    return party && !landlordSig && (tenantSig || supersededSignature);
  });

const selectWithUnsignedChanges = (view, scopes, today) =>
  view
    .find("inspections", { scope: scopes, unsignedChanges: { not: null }, lockedAt: { not: null } })
    .filter(
      ({ lockedAt }) => daysBetween(lockedAt.slice(0, 10), today) <= UNSIGNED_CHANGES_NOTICE_DAYS,
    );

function SignatureNotice({ inspection }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const { id, kind } = inspection;
  return (
    <Notice
      icon="draw"
      title={t(`inspection.wantsYou.${kind}`)}
      message={describePlace(inspection)}
      actions={[
        { label: t("inspection.review"), onPress: () => navigation.navigate("Inspection", { id }) },
      ]}
    />
  );
}

function UnsignedChangesNotice({ inspection }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const { id, kind } = inspection;
  const [isRead, setIsRead] = useStored(`unsignedChanges/${useViewer().user.id}/${id}`);
  if (isRead !== null) return null;
  const openInspection = () => {
    navigation.navigate("Inspection", { id });
    return setIsRead(true);
  };
  return (
    <Notice
      tone="warning"
      title={t(`inspection.unsignedChanges.${kind}`)}
      message={`${describePlace(inspection)}\n${t("inspection.unsignedChanges.kept")}`}
      actions={[{ label: t("inspection.unsignedChanges.open"), onPress: openInspection }]}
    />
  );
}

export default function InspectionNotices({ scopes }) {
  const toSign = useRecords(selectToSign, useViewer(), scopes);
  const changed = useRecords(selectWithUnsignedChanges, scopes, useToday());
  return (
    <>
      {changed.map((inspection) => (
        <UnsignedChangesNotice key={inspection.id} inspection={inspection} />
      ))}
      {toSign.map((inspection) => (
        <SignatureNotice key={inspection.id} inspection={inspection} />
      ))}
    </>
  );
}
