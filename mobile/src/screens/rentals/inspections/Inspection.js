import { useNavigation } from "@react-navigation/native";
import { inspectionFileName } from "@tendbook/domain/features/rentals/inspections.js";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Headline,
  Notice,
  Section,
  SyncMark,
  Text,
} from "../../../components/Common";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import { useViewer } from "../../../context/RecordsContext";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { usePdf } from "../../../hooks/usePdf";
import { INSPECTION_ICONS, describePlace, StagePill } from "./InspectionRow";
import Readings from "./Readings";
import Rooms from "./Rooms";
import Signatures from "./Signatures";

function Inspection({ row: inspection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sharePdf = usePdf();
  const { id, kind, date, tenantNames, tenantComments, lockedAt, keeperIds } = inspection;
  const party = partyTo(useViewer(), inspection);
  const device = lockedAt ? null : party;
  const editable = device === "landlord";
  const title = t(`inspection.kinds.${kind}`);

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
        subtitle={`${describePlace(inspection)}\n${dotted(format.date(date), ...tenantNames)}`}
      >
        <StagePill inspection={inspection} />
        <SyncMark id={id} />
      </Headline>
      {lockedAt && <Button {...pdf} />}
      {lockedAt && party === "landlord" && keeperIds.length === 0 && (
        <Notice icon="email-outline" message={t("inspection.noTenantCopy")} />
      )}
      <Rooms inspection={inspection} editable={editable} offersRepair={party === "landlord"} />
      <Section
        title={t("inspection.keysAndMeters")}
        action={editable && editIn("ReadingsEditor", t("inspection.keysAndMeters"))}
      >
        <Readings inspection={inspection} />
      </Section>
      <Section
        title={t("inspection.comments")}
        action={device && editIn("CommentsEditor", t("inspection.comments"))}
      >
        <Card>
          <Text selectable tone={tenantComments ? "text" : "muted"}>
            {tenantComments ?? t("inspection.nothingNoted")}
          </Text>
        </Card>
      </Section>
      <Signatures inspection={inspection} device={device} />
    </Screen>
  );
}

export default withRecord("inspections", Inspection);
