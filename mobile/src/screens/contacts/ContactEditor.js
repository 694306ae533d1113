import { getNameKey } from "@tendbook/domain/features/contacts/names.js";
import { TRADES } from "@tendbook/domain/features/contacts/trades.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import { getTradeIcon } from "../../components/Contacts/tradeIcons";
import { FieldPair, SelectField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { selectContacts, selectWorkspaceRow } from "../../selectors/contacts";
import { buildAddRequest, buildRowRequests } from "./contactRequests";
import { useContact } from "./useContact";

const BLANK = { name: "", trade: "", phone: "", email: "" };

function NameField({ scope, contact }) {
  const { t } = useTranslation();
  const nameKey = getNameKey(useWatch({ name: "name" }));
  const isTaken = useRecords(selectContacts, useContactScopes(scope)).some(
    ({ id, name }) => id !== contact?.id && getNameKey(name) === nameKey,
  );
  const warning = isTaken ? t("contact.sameName") : undefined;
  return (
    <TextField name="name" label={t("contact.name")} autoCapitalize="words" warning={warning} />
  );
}

function ContactForm({ scope, contact }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("contact", BLANK, contact);
  const trades = TRADES.map((value) => ({
    value,
    label: t(`contact.trades.${value}`),
    icon: getTradeIcon(value),
  }));
  const save = (values, { changes, seen }) =>
    client.runAll(
      contact
        ? buildRowRequests(client.view, contact, { name: "editContact", input: changes, seen })
        : [buildAddRequest(client.view, scope, values)],
    );

  return (
    <FormScreen form={form} title={t(contact ? "contact.edit" : "contact.add")} onSave={save}>
      <Card>
        <NameField scope={scope} contact={contact} />
        <SelectField
          name="trade"
          label={t("contact.trade")}
          options={[{ value: "", label: t("contact.noTrade") }, ...trades]}
        />
        <FieldPair>
          <TextField name="phone" kind="phone" label={t("contact.phone")} />
          <TextField name="email" kind="email" label={t("common.email")} />
        </FieldPair>
      </Card>
    </FormScreen>
  );
}

/** Edits the contact `id`, or adds one to the property or business `workspaceId`. */
export default function ContactEditor({ route: { params = {} } }) {
  const contact = useContact(params.id);
  const workspaceRow = useRecords(selectWorkspaceRow, params.workspaceId);
  const target = contact ?? workspaceRow;
  return (
    <PermissionGate capability="edit" row={target}>
      <ContactForm scope={target?.scope} contact={contact} />
    </PermissionGate>
  );
}
