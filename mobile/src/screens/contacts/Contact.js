import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EntryRow, RowCard } from "../../components/Cards";
import { Button, Facts, Headline, Inline, Section, SyncMark } from "../../components/Common";
import { getTradeIcon } from "../../components/Contacts/tradeIcons";
import { Missing, Screen } from "../../components/Page";
import { useClose } from "../../components/Page/useClose";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { usePermission } from "../../hooks/usePermission";
import { callPhone, composeEmail } from "../../services/contactLinks";
import { buildRowRequests } from "./contactRequests";
import { useContact } from "./useContact";

function WorkRow({ row }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate(row.isProblem ? "Problem" : "Entry", { id: row.id });
  return <EntryRow row={row} onPress={open} />;
}

const useDeleteContactAction = (contact) => {
  const { t } = useTranslation();
  const client = useClient();
  const close = useClose();
  const { confirm } = useFeedback();
  const onPress = async () => {
    const title = t("common.deleteThis", { name: contact.name });
    const question = { title, message: t("contact.deleteHelp"), action: t("common.delete") };
    if (!(await confirm({ ...question, danger: true }))) return;
    await client.runAll(buildRowRequests(client.view, contact, { name: "deleteContact" }));
    close();
  };
  return { icon: "trash-can-outline", label: t("common.delete"), onPress };
};

function ContactDetail({ contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, trade, phone, email, entries } = contact;
  const canEdit = usePermission("edit", contact);
  const canDelete = usePermission("delete", contact);
  const remove = useDeleteContactAction(contact);
  const edit = {
    icon: "pencil-outline",
    label: t("contact.edit"),
    onPress: () => navigation.navigate("ContactEditor", { id }),
  };
  const buttons = [
    phone && { icon: "phone-outline", label: t("contact.call"), onPress: () => callPhone(phone) },
    email && {
      kind: "tonal",
      icon: "email-outline",
      label: t("contact.write"),
      onPress: () => composeEmail(email),
    },
    !phone && !email && canEdit && { ...edit, kind: "tonal", label: t("contact.addDetails") },
  ].filter(Boolean);

  return (
    <Screen title={t("contact.one")} actions={[canEdit && edit, canDelete && remove]}>
      <Headline
        icon={getTradeIcon(trade)}
        title={name}
        subtitle={trade && t(`contact.trades.${trade}`)}
      >
        <SyncMark id={id} />
      </Headline>
      <Inline>
        {buttons.map((button) => (
          <Button key={button.label} grow {...button} />
        ))}
      </Inline>
      <Facts
        facts={[
          { label: t("contact.phone"), value: phone, code: true },
          { label: t("common.email"), value: email, code: true },
        ]}
      />
      {entries.length > 0 && (
        <Section title={t("contact.work")}>
          <RowCard rows={entries} Row={WorkRow} />
        </Section>
      )}
    </Screen>
  );
}

/** `id` is that of one of the contact's rows, or of an entry that names it. */
export default function Contact({ route }) {
  const contact = useContact(route.params?.id);
  return contact ? <ContactDetail contact={contact} /> : <Missing />;
}
