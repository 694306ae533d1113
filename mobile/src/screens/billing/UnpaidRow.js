import { useNavigation } from "@react-navigation/native";
import { getInvoiceBalance } from "@tendbook/domain/features/billing/balance.js";
import { memo } from "react";
import { View } from "react-native";
import { Row } from "../../components/Common";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import CollectButtons, { CollectButtonRow } from "./CollectButtons";
import CompactButton from "./CompactButton";
import InvoiceState from "./InvoiceState";

function UnpaidRow({ row: invoice }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { largeText } = useLayout();
  const { id, jobId, number, content } = invoice;
  const { customer, currency } = content;
  const balance = getInvoiceBalance(invoice);
  const target = { jobId, invoice, balance, currency };
  // A list reuses its rows. The keys keep an open sheet from passing to another invoice.
  return (
    <View role="group" aria-label={joinDetails(customer.name, number)}>
      <Row
        title={customer.name}
        subtitle={joinDetails(format.money(balance, currency), number)}
        trailing={
          !largeText && <CollectButtons key={id} {...target} ActionButton={CompactButton} />
        }
        onPress={() => navigation.navigate("JobReport", { id: jobId, invoiceId: id })}
      >
        <InvoiceState invoice={invoice} />
      </Row>
      {largeText && <CollectButtonRow key={id} {...target} />}
    </View>
  );
}

export default memo(UnpaidRow);
