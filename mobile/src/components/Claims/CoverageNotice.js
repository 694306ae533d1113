import { useNavigation } from "@react-navigation/native";
import { isClaimOpen } from "@tendbook/domain/features/claims/status.js";
import { isInForce } from "@tendbook/domain/features/equipment/warranty.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { selectItemClaims, selectWarrantiesInForce } from "../../selectors/claims";
import { callPhone } from "../../services/contactLinks";
import { Notice } from "../Common";
import { describeWarrantyName } from "../Equipment/describeWarrantyName";

function WarrantyNotice({ warranty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { getValues } = useFormContext();
  const { id: warrantyId, itemId, phone, lifetime, coverage } = warranty;
  const isStillInForce = isInForce(warranty, useToday());
  const canClaim = usePermission("edit", warranty);
  const openClaim = useRecords(selectItemClaims, itemId)
    .filter(isClaimOpen)
    .find((claim) => claim.warrantyId === warrantyId);

  const showClaim = () =>
    openClaim
      ? navigation.navigate("Claim", { id: openClaim.id })
      : navigation.navigate("ClaimEditor", { itemId, warrantyId, faultDate: getValues("date") });
  const actions = [
    canClaim && { label: t(openClaim ? "claim.open" : "claim.addShort"), onPress: showClaim },
    phone && {
      kind: "plain",
      icon: "phone-outline",
      label: t("contact.call"),
      onPress: () => callPhone(phone),
    },
  ];
  const term = lifetime
    ? t("warranty.lifetime")
    : t("warranty.until", { date: format.dateOf(warranty, "endDate") });
  return (
    <Notice
      tone="success"
      icon="shield-check-outline"
      title={t(isStillInForce ? "warranty.covered" : "warranty.coveredThen")}
      message={joinDetails(describeWarrantyName(t, warranty), term, coverage)}
      actions={actions.filter(Boolean)}
    />
  );
}

/** In a form that logs a repair: the warranties of `itemId` that cover the form's `date`. */
export default function CoverageNotice({ itemId }) {
  const [date, kind = "repair"] = useWatch({ name: ["date", "kind"] });
  const warranties = useRecords(selectWarrantiesInForce, itemId, date);
  if (kind !== "repair") return null;
  return warranties.map((warranty) => <WarrantyNotice key={warranty.id} warranty={warranty} />);
}
