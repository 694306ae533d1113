import { useNavigation } from "@react-navigation/native";
import { warrantyStatus } from "@tendbook/domain/features/equipment/warranty.js";
import { useTranslation } from "react-i18next";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { IconButton, Pill, Row, SyncMark, Text } from "../Common";
import { describeListedWarranty } from "../Equipment/describeWarrantyName";

export const WARRANTY_LOOKS = {
  upcoming: { icon: "shield-outline" },
  active: { icon: "shield-check-outline", tone: "success" },
  expiring: { icon: "shield-alert-outline", tone: "warning" },
  expired: { icon: "shield-off-outline", tone: "danger" },
};

export default function WarrantyRow({ row: warranty, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const status = warrantyStatus(warranty, useToday());
  const end = warranty.lifetime ? t("warranty.lifetime") : format.dateOf(warranty, "endDate");
  const openDocument = () => navigation.navigate("Document", { id: warranty.documentId });
  const edit = () => navigation.navigate("WarrantyEditor", { id: warranty.id });
  const editable = usePermission("edit", warranty);
  const { policyNumber, coverage } = warranty;
  const details = joinDetails(
    policyNumber && t("warranty.policy", { number: policyNumber }),
    coverage,
  );
  return (
    <Row
      subtitle={`${format.dateOf(warranty, "startDate")} – ${end}`}
      title={describeListedWarranty(t, warranty)}
      trailing={
        warranty.documentId ? (
          <IconButton
            icon="paperclip"
            tone="link"
            label={t("warranty.openDocument")}
            onPress={openDocument}
          />
        ) : undefined
      }
      onPress={editable ? edit : undefined}
      {...props}
    >
      {details ? (
        <Text variant="small" tone="muted">
          {details}
        </Text>
      ) : null}
      <Pill {...WARRANTY_LOOKS[status]} label={t(`warranty.status.${status}`)} />
      <SyncMark id={warranty.id} />
    </Row>
  );
}
