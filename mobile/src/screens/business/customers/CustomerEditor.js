import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Common";
import { TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, Missing } from "../../../components/Page";
import { useClient, useRow } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { updateCustomer } from "../../../services/reportRequests";
import CustomerFields from "./CustomerFields";
import { newCustomer } from "./newCustomer";

const BLANK = { name: "", address: "", phone: "", email: "", billingAddress: "", notes: "" };

function CustomerForm({ business, customer }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const form = useRecordForm("customer", BLANK, customer);
  const editing = {
    title: t("customer.edit"),
    onSave: (values, edit) => updateCustomer(client, customer.id, edit),
  };
  const adding = {
    title: t("customer.add"),
    onSave: (values) => client.runAll(newCustomer(t, business.id, values).requests),
    onSaved: ([{ id }]) => navigation.replace("Customer", { id }),
  };

  return (
    <FormScreen form={form} {...(customer ? editing : adding)}>
      <Card>
        <CustomerFields scope={(customer ?? business).scope} customerId={customer?.id} />
        <TextField
          name="billingAddress"
          label={t("billing.address")}
          hint={t("billing.addressHint")}
        />
        <TextField
          name="notes"
          kind="multiline"
          label={t("common.notes")}
          hint={t("customer.notesHint")}
        />
      </Card>
    </FormScreen>
  );
}

/** Adds a customer to the firm in view or, with `id`, edits one. */
export default function CustomerEditor({ route: { params = {} } }) {
  const customer = useRow("customers", params.id);
  const business = useRow("businesses", useWorkspace().workspace.id);
  const found = params.id ? customer : business;
  return found ? <CustomerForm business={business} customer={customer} /> : <Missing />;
}
