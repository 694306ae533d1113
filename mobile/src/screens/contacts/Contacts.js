import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Missing } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { usePermission } from "../../hooks/usePermission";
import { getSearchFields, useSearch } from "../../hooks/useSearch";
import { selectContacts, selectWorkspaceRow } from "../../selectors/contacts";
import ContactRow from "./ContactRow";

export const CONTACTS_ICON = "card-account-phone-outline";

/** The address book of the property or business `id`. */
export default function Contacts({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const workspaceRow = useRecords(selectWorkspaceRow, params.id);
  const canEdit = usePermission("edit", workspaceRow);
  const scopes = useContactScopes(workspaceRow?.scope);
  const contacts = useRecords(selectContacts, scopes);
  const matches = useSearch(contacts, query, getSearchFields("contacts"));
  if (!scopes.length) return <Missing />;

  const hasContacts = contacts.length > 0;
  const add = canEdit && {
    label: t("contact.add"),
    onPress: () => navigation.navigate("ContactEditor", { workspaceId: params.id }),
  };
  const empty = hasContacts
    ? { icon: "magnify", title: t("search.nothing"), message: t("search.nothingHelp") }
    : {
        icon: CONTACTS_ICON,
        title: t("contact.empty"),
        message: t("contact.emptyHelp"),
        actions: [add],
      };
  return (
    <ListScreen
      title={t("contact.many")}
      header={
        hasContacts && <SearchBox label={t("contact.search")} value={query} onChange={setQuery} />
      }
      rows={matches}
      renderRow={(row) => <ContactRow row={row} />}
      empty={<EmptyState {...empty} />}
      fab={hasContacts && add}
    />
  );
}
