import { useNavigation } from "@react-navigation/native";
import {
  buildClaimContents,
  buildClaimQueries,
} from "@tendbook/domain/features/claims/claimContents.js";
import { findAllSync } from "@tendbook/domain/store/queries.js";
import { useTranslation } from "react-i18next";
import { Card, Icon, Row, Section } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";

const selectContents = (view, claim) =>
  buildClaimContents(claim, findAllSync(view, buildClaimQueries(claim)));

/** One thing that a provider asks for. Without a `value`, a tap opens `route` to add it. */
function ChecklistRow({ label, value, route, canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mark = value
    ? { name: "check-circle", tone: "success" }
    : { name: "alert-circle-outline", tone: "warning" };
  return (
    <Row
      leading={<Icon {...mark} />}
      title={label}
      subtitle={value || t("claim.missing")}
      onPress={!value && canEdit ? () => navigation.navigate(...route) : undefined}
    />
  );
}

/** What the claim's PDF will hold, and what it lacks. */
export default function ClaimChecklist({ claim }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canEdit = usePermission("edit", claim);
  const { item, attachments, itemPhotoKeys, history } = useRecords(selectContents, claim);
  if (!item) return null;

  const { id, model, serial } = item;
  const itemEditor = ["ItemEditor", { id }];
  const dateField = item.installDate && !item.purchaseDate ? "installDate" : "purchaseDate";
  const photoCount = claim.photoKeys.length + itemPhotoKeys.length;
  const receipts = attachments.filter(({ type }) => type === "receipt");
  const terms = attachments.find(({ type }) => type !== "receipt");
  const rows = [
    { label: t("claim.model"), value: model, route: itemEditor },
    { label: t("claim.serial"), value: serial, route: itemEditor },
    {
      label: t(`claim.${dateField}`),
      value: item[dateField] && format.dateOf(item, dateField),
      route: itemEditor,
    },
    {
      label: t("claim.receipts"),
      value: joinDetails(...receipts.map(({ name }) => name)),
      route: ["Item", { id, tab: "documents" }],
    },
    terms && { label: t("warranty.document"), value: terms.name },
    {
      label: t("claim.photos"),
      value: photoCount > 0 && t("claim.photoCount", { count: photoCount }),
      route: ["ClaimEditor", { id: claim.id }],
    },
    history.length > 0 && {
      label: t("claim.history"),
      value: t("claim.entryCount", { count: history.length }),
    },
  ];
  return (
    <Section title={t("claim.contents")}>
      <Card rows>
        {rows.filter(Boolean).map((row) => (
          <ChecklistRow key={row.label} canEdit={canEdit} {...row} />
        ))}
      </Card>
    </Section>
  );
}
