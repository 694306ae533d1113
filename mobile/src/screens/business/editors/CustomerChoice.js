import { useDeferredValue, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, SearchBox, Section } from "../../../components/Common";
import { Field, useField } from "../../../components/Fields";
import { useFieldDescription } from "../../../components/Fields/useFieldDescription";
import { useRow } from "../../../context/RecordsContext";
import CustomerFields from "../customers/CustomerFields";
import CustomerRow from "../customers/CustomerRow";
import { useCustomers } from "../customers/useCustomers";
import { NEW_CUSTOMER } from "./jobForm";

const MOST_SHOWN = 4;

function CustomerSearch({ scope, onPick }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [typed, setTyped] = useState("");
  const { found } = useCustomers(scope, useDeferredValue(typed));
  const addNew = () => {
    setValue(/\p{L}/u.test(typed) ? "name" : "phone", typed);
    onPick(NEW_CUSTOMER);
  };
  return (
    <>
      <SearchBox label={t("customer.find")} value={typed} onChange={setTyped} autoFocus />
      <View>
        {found.slice(0, MOST_SHOWN).map((row) => (
          <CustomerRow key={row.id} row={row} trailing={null} onPress={() => onPick(row.id)} />
        ))}
      </View>
      <Button
        kind="tonal"
        size="small"
        icon="account-plus-outline"
        label={t("customer.new")}
        onPress={addNew}
      />
    </>
  );
}

/** Finds the form's `customerId` among the firm's customers, or takes a new one's details. */
export default function CustomerChoice({ scope, onChange }) {
  const { t } = useTranslation();
  const { value, error, change } = useField("customerId", onChange);
  const customer = useRow("customers", value);
  useFieldDescription("customerId", { label: t("customer.one"), format: () => customer?.name });
  const undo = { kind: "plain", size: "small", onPress: () => change("") };

  if (value === NEW_CUSTOMER) {
    return (
      <>
        <Section
          title={t("customer.new")}
          action={{ ...undo, icon: "magnify", label: t("search.title") }}
        />
        <CustomerFields scope={scope} />
      </>
    );
  }
  return (
    <Field label={t("customer.one")} error={error}>
      {customer ? (
        <CustomerRow
          row={customer}
          icon={undefined}
          onPress={undefined}
          trailing={<Button {...undo} label={t("customer.change")} />}
        />
      ) : (
        <CustomerSearch scope={scope} onPick={change} />
      )}
    </Field>
  );
}
