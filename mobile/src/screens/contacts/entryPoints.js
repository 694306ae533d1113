import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { selectWorkspaceRow } from "../../selectors/contacts";
import ContactRow from "./ContactRow";
import { CONTACTS_ICON } from "./Contacts";
import { useContact } from "./useContact";

export function ContactsLink({ workspace: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePermission("readAll", useRecords(selectWorkspaceRow, id))) return null;
  return (
    <Row
      icon={CONTACTS_ICON}
      title={t("contact.many")}
      subtitle={t("contact.hint")}
      onPress={() => navigation.navigate("Contacts", { id })}
    />
  );
}

export function EntryContactCard({ entry }) {
  const contact = useContact(entry.provider && entry.id);
  if (!contact) return null;
  return (
    <Card rows>
      <ContactRow row={contact} />
    </Card>
  );
}
