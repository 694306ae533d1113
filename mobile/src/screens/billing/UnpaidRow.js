import { useNavigation } from "@react-navigation/native";
import { getInvoiceBalance } from "@tendbook/domain/features/billing/balance.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "../../components/Common";
import { dotted, useFormat } from "../../hooks/useFormat";
import CollectButtons from "./CollectButtons";
import InvoiceState from "./InvoiceState";

export default function UnpaidRow({ row: invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, jobId, number, content } = invoice;
  const { customer, currency } = content;
  const balance = getInvoiceBalance(invoice);
  return (
    <View role="group" aria-label={dotted(customer.name, number)}>
      <Row
        title={customer.name}
        subtitle={dotted(t("payment.owed", { amount: format.money(balance, currency) }), number)}
        onPress={() => navigation.navigate("JobReport", { id: jobId, invoiceId: id })}
      >
        <InvoiceState invoice={invoice} />
      </Row>
      {/* A list reuses its rows, and an open sheet must not pass to another invoice. */}
      <CollectButtons key={id} {...{ jobId, invoice, balance, currency }} />
    </View>
  );
}
