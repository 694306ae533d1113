import { useState } from "react";
import { useTranslation } from "react-i18next";
import KindField from "../../components/Billing/KindField";
import { Card } from "../../components/Common";
import { SwitchField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useClient, useRow } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";

const BLANK = { kind: "part", description: "", unitPrice: "", taxable: true };

function PriceForm({ business, price }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const form = useRecordForm("price", BLANK, price);
  const editing = {
    title: t("priceList.edit"),
    onSave: (values, { changes, seen }) =>
      client.run("editPrice", { ...changes, id: price.id }, { seen }),
    onDelete: () =>
      confirmedRun(
        "deletePrice",
        { id: price.id },
        {
          title: t("common.deleteThis", { name: price.description }),
          message: t("priceList.jobsUnchanged"),
        },
      ),
  };
  const adding = {
    title: t("priceList.add"),
    onSave: (values) => client.run("savePrice", { ...values, businessId: business.id }),
  };

  return (
    <FormScreen form={form} {...(price ? editing : adding)}>
      <Card>
        <KindField business={business} />
        <TextField name="description" label={t("line.description")} autoFocus={!price} />
        <TextField
          name="unitPrice"
          kind="decimal"
          label={t("line.unitPrice")}
          unit={(price ?? business).currency}
          hint={price && t("priceList.jobsUnchanged")}
        />
        {Number(business.taxRate) > 0 && <SwitchField name="taxable" label={t("billing.taxed")} />}
      </Card>
    </FormScreen>
  );
}

/** Edits the price `id`, or adds one to the list of `businessId`. */
export default function PriceEditor({ route: { params = {} } }) {
  const currentPrice = useRow("linePrices", params.id);
  // A rename gives the price a new id, and the form must stay until it has closed itself.
  const [openedPrice] = useState(currentPrice);
  const price = currentPrice ?? openedPrice;
  const business = useRow("businesses", (price ?? params).businessId);
  return (
    <PermissionGate capability="administer" row={business}>
      <PriceForm business={business} price={price} />
    </PermissionGate>
  );
}
