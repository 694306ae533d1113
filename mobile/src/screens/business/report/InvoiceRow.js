import { useNavigation } from "@react-navigation/native";
import PaymentPill from "../../../components/Billing/PaymentPill";
import { Row } from "../../../components/Common";
import { joinDetails, useFormat } from "../../../hooks/useFormat";

/** An invoice. Under its own job (`alone`) it does not name the customer again. */
export default function InvoiceRow({ row: invoice, alone, ...props }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { customer, totals, currency } = invoice.content;
  return (
    <Row
      icon="receipt-text-outline"
      title={joinDetails(invoice.number, !alone && customer.name)}
      subtitle={joinDetails(format.date(invoice.issueDate), format.money(totals.total, currency))}
      onPress={() => navigation.navigate("JobReport", { id: invoice.jobId, invoiceId: invoice.id })}
      {...props}
    >
      <PaymentPill invoice={invoice} />
    </Row>
  );
}
