import { useNavigation } from "@react-navigation/native";
import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import { Button, Headline, Notice, Section, SyncMark } from "../../../components/Common";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import { useViewer } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { usePdf } from "../../../hooks/usePdf";
import Comments from "./Comments";
import { describeInspection, describePlace, INSPECTION_ICONS, StagePill } from "./InspectionRow";
import MailedCopies from "./MailedCopies";
import Readings from "./Readings";
import Rooms from "./Rooms";
import Signatures from "./Signatures";
import UnsignedChanges from "./UnsignedChanges";

function Inspection({ row: inspection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sharePdf = usePdf();
  const { id, kind, date, commentsDevice, unsignedChanges, lockedAt, keeperIds } = inspection;
  const party = partyTo(useViewer(), inspection);
  const device = lockedAt ? null : party;
  const editable = device === "landlord";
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

  return (
    <Screen title={t("inspection.one")} actions={[!lockedAt && pdf, editable && remove]}>
      <Headline
        icon={INSPECTION_ICONS[kind]}
        title={title}
        subtitle={`${describePlace(inspection)}\n${format.date(date)}`}
      >
        <StagePill inspection={inspection} />
        <SyncMark id={id} />
      </Headline>
      {lockedAt && <Button {...pdf} />}
      {lockedAt && party === "landlord" && keeperIds.length === 0 && (
        <Notice icon="email-outline" message={t("inspection.noTenantCopy")} />
      )}
      {unsignedChanges && <UnsignedChanges changes={unsignedChanges} />}
      <Rooms inspection={inspection} editable={editable} offersRepair={party === "landlord"} />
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
      {party === "landlord" && <MailedCopies inspectionId={id} />}
    </Screen>
  );
}

export default withRecord("inspections", Inspection);
