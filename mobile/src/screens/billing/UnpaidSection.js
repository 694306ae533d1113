import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Section } from "../../components/Common";
import { useSharedRecords } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { selectUnpaidInvoices } from "../../selectors/billing";
import UnpaidRow from "./UnpaidRow";
import UnpaidStats from "./UnpaidStats";

const MAX_ROWS = 3;

/** On an admin's Home: who has owed the longest. */
export default function UnpaidSection({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = usePermission("administer", business);
  const invoices = useSharedRecords(selectUnpaidInvoices, business.scope);
  if (!isAdmin || !invoices.length) return null;

  const seeAll = {
    label: t("common.seeAll"),
    onPress: () => navigation.navigate("UnpaidInvoices", { id: business.id }),
  };
  return (
    <Section title={t("unpaid.title")} action={invoices.length > MAX_ROWS && seeAll}>
      {invoices.length > 1 && <UnpaidStats invoices={invoices} />}
      <RowCard rows={invoices.slice(0, MAX_ROWS)} Row={UnpaidRow} />
    </Section>
  );
}
