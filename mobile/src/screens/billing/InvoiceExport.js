import {
  getInvoiceCsvName,
  getPeriodDates,
  invoicePeriod,
  PERIOD_NAMES,
} from "@tendbook/domain/features/billing/periods.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, Chips, Text } from "../../components/Common";
import { DateField, FieldPair, Form, FormError, useRecordForm } from "../../components/Fields";
import { Screen, withRecord } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useClient } from "../../context/RecordsContext";
import { shareFile } from "../../device/sharing";
import { useToday } from "../../hooks/useToday";

function PeriodChips({ form }) {
  const { t } = useTranslation();
  const today = useToday();
  const [from, to] = useWatch({ name: ["from", "to"] });
  const chosenName = PERIOD_NAMES.find((name) => {
    const dates = getPeriodDates(name, today);
    return dates.from === from && dates.to === to;
  });
  return (
    <Chips
      label={t("invoiceExport.period")}
      options={PERIOD_NAMES.map((value) => ({ value, label: t(`invoiceExport.periods.${value}`) }))}
      value={chosenName}
      onChange={(name) => form.reset(getPeriodDates(name, today))}
    />
  );
}

function InvoiceExport({ row: business }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("invoiceExport", getPeriodDates("thisMonth", useToday()));
  const download = () =>
    form.attempt(async (values) => {
      const period = parse(invoicePeriod, values);
      const path = `/businesses/${business.id}/invoices.csv`;
      const { bytes } = await client.online((api) => api.download(path, period));
      await shareFile({ bytes, name: getInvoiceCsvName(period), mime: "text/csv" });
    });
  const footer = (
    <>
      <FormError />
      <Button icon="tray-arrow-down" label={t("invoiceExport.action")} onPress={download} />
    </>
  );
  return (
    <Form form={form} onSubmit={download}>
      <Screen title={t("invoiceExport.title")} footer={footer}>
        <OfflineNotice />
        <Text tone="muted">{t("invoiceExport.help")}</Text>
        <Card>
          <PeriodChips form={form} />
          <FieldPair>
            <DateField name="from" label={t("invoiceExport.from")} />
            <DateField name="to" label={t("invoiceExport.to")} />
          </FieldPair>
        </Card>
      </Screen>
    </Form>
  );
}

export default withRecord("businesses", InvoiceExport, { capability: "export" });
