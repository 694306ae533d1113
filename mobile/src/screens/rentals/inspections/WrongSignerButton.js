import {
  getLinkParty,
  isLinkSignatureRemovable,
} from "@tendbook/domain/features/rentals/inspectionLinks.js";
import { Button } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useToday } from "../../../hooks/useToday";
import { useInspectionWording } from "./useInspectionWording";

const selectMemberships = (view, tenancyId) =>
  tenancyId ? view.find("memberships", { tenancyId }) : [];

/** Lets whoever recorded `inspection` remove a signature that came from a mistyped address. */
export default function WrongSignerButton({ inspection }) {
  const t = useInspectionWording(inspection);
  const confirmedRun = useConfirmedRun();
  const memberships = useRecords(selectMemberships, inspection.tenancyId);
  const today = useToday();
  if (!isLinkSignatureRemovable(inspection, { memberships, today })) return null;

  const party = getLinkParty(inspection);
  const question = {
    title: t("inspection.wrongSigner.question", { name: inspection[`${party}Signing`].name }),
    message: t("inspection.wrongSigner.help"),
    action: t("inspection.wrongSigner.confirm"),
  };
  const input = { id: inspection.id, signatureKey: inspection[`${party}Sig`] };
  return (
    <Button
      kind="plain"
      label={t("inspection.wrongSigner.action")}
      onPress={() => confirmedRun("removeCountersignature", input, question)}
    />
  );
}
