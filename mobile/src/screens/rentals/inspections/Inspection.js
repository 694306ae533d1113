import { useNavigation } from "@react-navigation/native";
import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { Button, Headline, Section, SyncMark } from "../../../components/Common";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import { useViewer } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { usePdf } from "../../../hooks/usePdf";
import RequestSummary from "../renter/RequestSummary";
import AbsentParty from "./AbsentParty";
import Comments from "./Comments";
import { describeInspection, describePlace, INSPECTION_ICONS, StagePill } from "./InspectionRow";
import MailedCopies, { NoTenantCopyNotice } from "./MailedCopies";
import Readings from "./Readings";
import Rooms from "./Rooms";
import Signatures from "./Signatures";
import UnsignedChanges from "./UnsignedChanges";
import { useInspectionWording } from "./useInspectionWording";
import WrongSignerButton from "./WrongSignerButton";

function Inspection({ row: inspection }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const format = useFormat();
  const sharePdf = usePdf();
  const { id, kind, date, commentsDevice, unsignedChanges, lockedAt } = inspection;
  const party = partyTo(useViewer(), inspection);
  const device = lockedAt ? null : party;
  const isRenter = isRenterInspection(inspection) && party === "tenant";
  const editable = device === "landlord" || (isRenter && !lockedAt);
  const canComment = device === "tenant" || (editable && commentsDevice !== "tenant");
  const title = describeInspection(t, inspection);

  const remove = useDeleteAction("deleteInspection", id, title);
  const pdf = {
    icon: "file-pdf-box",
    label: t("inspection.pdf"),
    onPress: () => sharePdf(`/inspections/${id}/pdf`, inspectionFileName(inspection)),
  };
  const editIn = (screen, part) => ({
    label: t("inspection.edit"),
    "aria-label": `${t("inspection.edit")}: ${part}`,
    icon: "pencil-outline",
    onPress: () => navigation.navigate(screen, { id }),
  });

  // The key returns a renter who has just signed to the top, where they send the record.
  return (
    <Screen
      key={isRenter && Boolean(lockedAt)}
      title={t("inspection.one")}
      actions={[!lockedAt && pdf, (editable || isRenter) && remove]}
    >
      <Headline
        icon={INSPECTION_ICONS[kind]}
        title={title}
        subtitle={joinDetails(describePlace(inspection), format.date(date))}
      >
        <StagePill inspection={inspection} />
        <SyncMark id={id} />
      </Headline>
      {isRenter && <AbsentParty inspection={inspection} />}
      {lockedAt && <Button kind={isRenter ? "tonal" : "filled"} {...pdf} />}
      {party === "landlord" && <NoTenantCopyNotice inspection={inspection} />}
      {unsignedChanges && <UnsignedChanges inspection={inspection} />}
      <Rooms inspection={inspection} editable={editable} party={party} />
      <RequestSummary inspection={inspection} />
      <Section
        title={t("inspection.keysAndMeters")}
        action={editable && editIn("ReadingsEditor", t("inspection.keysAndMeters"))}
      >
        <Readings inspection={inspection} />
      </Section>
      <Section
        title={t("inspection.comments")}
        action={canComment && editIn("CommentsEditor", t("inspection.comments"))}
      >
        <Comments inspection={inspection} />
      </Section>
      <Signatures inspection={inspection} device={device} />
      {(party === "landlord" || isRenter) && <WrongSignerButton inspection={inspection} />}
      {device === "landlord" && <AbsentParty inspection={inspection} />}
      {(party === "landlord" || isRenter) && <MailedCopies inspectionId={id} />}
    </Screen>
  );
}

export default withRecord("inspections", Inspection);
