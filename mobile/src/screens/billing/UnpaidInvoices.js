import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, withRecord } from "../../components/Page";
import { useSharedRecords } from "../../context/RecordsContext";
import { useSearch } from "../../hooks/useSearch";
import { selectUnpaidInvoices } from "../../selectors/billing";
import UnpaidRow from "./UnpaidRow";
import UnpaidStats from "./UnpaidStats";

const getInvoiceTexts = ({ number, content }) => [
  content.customer.name,
  number,
  content.totals.total,
];

function UnpaidInvoices({ row: business }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const invoices = useSharedRecords(selectUnpaidInvoices, business.scope);
  const matches = useSearch(invoices, useDeferredValue(query), getInvoiceTexts);
  const hasInvoices = invoices.length > 0;
  const header = hasInvoices && (
    <>
      <UnpaidStats invoices={invoices} />
      <SearchBox label={t("unpaid.search")} value={query} onChange={setQuery} />
    </>
  );
  const empty = hasInvoices
    ? { icon: "magnify", title: t("search.nothing") }
    : {
        icon: "cash-check",
        tone: "success",
        title: t("unpaid.empty"),
        message: t("unpaid.emptyHelp"),
      };
  return (
    <ListScreen
      title={t("unpaid.title")}
      header={header}
      rows={matches}
      renderRow={(invoice) => <UnpaidRow row={invoice} />}
      empty={<EmptyState {...empty} />}
    />
  );
}

export default withRecord("businesses", UnpaidInvoices);
