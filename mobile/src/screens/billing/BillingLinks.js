import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";

export default function BillingLinks({ workspace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useRow("businesses", workspace.id);
  const canExport = usePermission("export", business);
  if (!business) return null;

  const links = [
    { screen: "PriceList", icon: "tag-multiple-outline", title: t("priceList.title") },
    { screen: "UnpaidInvoices", icon: "cash-clock", title: t("unpaid.title") },
    canExport && { screen: "InvoiceExport", icon: "table-large", title: t("invoiceExport.title") },
  ].filter(Boolean);
  return links.map(({ screen, ...link }) => (
    <Row key={screen} {...link} onPress={() => navigation.navigate(screen, { id: business.id })} />
  ));
}
