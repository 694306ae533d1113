import AddDepositButton from "./AddDepositButton";
import BillingLinks from "./BillingLinks";
import InvoiceExport from "./InvoiceExport";
import JobPayments from "./JobPayments";
import PriceEditor from "./PriceEditor";
import PriceList, { PriceRow } from "./PriceList";
import UnpaidInvoices from "./UnpaidInvoices";
import UnpaidSection from "./UnpaidSection";

export default {
  screens: {
    PriceList: { component: PriceList, path: "businesses/:id/prices" },
    PriceEditor: { component: PriceEditor, path: "edit/price" },
    UnpaidInvoices: { component: UnpaidInvoices, path: "businesses/:id/unpaid" },
    InvoiceExport: { component: InvoiceExport, path: "businesses/:id/accountant" },
  },
  slots: {
    firmSections: [UnpaidSection],
    moreLinks: [BillingLinks],
    jobChargeControls: [AddDepositButton],
    jobPayments: [JobPayments],
    searchSources: [{ table: "linePrices", Row: PriceRow, capability: "administer" }],
  },
};
