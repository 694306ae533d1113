import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldPair, SwitchField, TextField } from "../../components/Fields";
import { useCurrency } from "../../hooks/useCurrency";
import { useFormat } from "../../hooks/useFormat";

/** A switch, and the fields that it shows while it is on. */
function Addition({ name, children, ...labels }) {
  const isOn = useWatch({ name });
  return (
    <>
      <SwitchField name={name} {...labels} />
      {isOn && children}
    </>
  );
}

function ItemAdditions({ parent: { item, propertyId } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const localCurrency = useCurrency(propertyId);
  const currency = useWatch({ name: "currency" }) || localCurrency;
  const describeOld = (value) => value && t("papers.replaces", { value });
  return (
    <>
      <SwitchField
        name="setsPurchaseDate"
        label={t("papers.purchaseDate")}
        hint={describeOld(item?.purchaseDate && format.dateOf(item, "purchaseDate"))}
      />
      <Addition
        name="setsPrice"
        label={t("papers.price")}
        hint={describeOld(item?.price && format.moneyOf(item, "price"))}
      >
        <TextField name="price" kind="decimal" label={t("papers.itemPrice")} unit={currency} />
      </Addition>
      <Addition name="addsWarranty" label={t("document.types.warranty")}>
        <TextField name="warrantyMonths" kind="integer" label={t("papers.warrantyLength")} />
      </Addition>
    </>
  );
}

/** All that filing a paper on `parent` can add beside the document. */
export default function AdditionFields({ parent }) {
  const { t } = useTranslation();
  const addsItem = useWatch({ name: "addsItem" });
  return (
    <>
      {!parent.item && (
        <Addition name="addsItem" label={t("papers.newItem")}>
          <TextField name="itemName" label={t("papers.itemName")} />
          <TextField name="brand" label={t("item.brand")} />
          <FieldPair>
            <TextField name="model" kind="code" label={t("item.model")} />
            <TextField name="serial" kind="code" label={t("item.serial")} />
          </FieldPair>
        </Addition>
      )}
      {(parent.item || addsItem) && <ItemAdditions parent={parent} />}
      <Addition name="addsEntry" label={t("papers.entry")} hint={t("papers.entryHint")}>
        <TextField name="summary" label={t("entry.summary")} />
      </Addition>
    </>
  );
}
