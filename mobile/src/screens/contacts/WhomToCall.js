import { useTranslation } from "react-i18next";
import { Card, Row, Section, Text } from "../../components/Common";
import CallButton from "../../components/Contacts/CallButton";
import { describeWarrantyName } from "../../components/Equipment/describeWarrantyName";
import { useRecords } from "../../context/RecordsContext";
import { useContactScopes } from "../../hooks/useContactScopes";
import { useToday } from "../../hooks/useToday";
import { selectWarrantiesInForce } from "../../selectors/claims";
import { selectItemContacts } from "../../selectors/contacts";
import ContactRow from "./ContactRow";

const MAX_CONTACTS = 3;

function WarrantyPhoneRow({ warranty }) {
  const { t } = useTranslation();
  const { phone, policyNumber } = warranty;
  const name = describeWarrantyName(t, warranty);
  return (
    <Row
      icon="shield-check-outline"
      tone="success"
      title={name}
      subtitle={policyNumber && t("warranty.policy", { number: policyNumber })}
      trailing={<CallButton name={name} phone={phone} />}
    >
      <Text variant="small" tone="muted" ltr>
        {phone}
      </Text>
    </Row>
  );
}

/** On an item: the warranties that cover it, then who worked on it, then others of its trade. */
export default function WhomToCall({ item }) {
  const { t } = useTranslation();
  const contacts = useRecords(selectItemContacts, useContactScopes(item.scope), item);
  const warranties = useRecords(selectWarrantiesInForce, item.id, useToday()).filter(
    ({ phone }) => phone,
  );
  if (item.retiredDate || contacts.length + warranties.length === 0) return null;
  return (
    <Section title={t("contact.whomToCall")}>
      <Card rows>
        {warranties.map((warranty) => (
          <WarrantyPhoneRow key={warranty.id} warranty={warranty} />
        ))}
        {contacts.slice(0, MAX_CONTACTS).map((contact) => (
          <ContactRow key={contact.id} row={contact} />
        ))}
      </Card>
    </Section>
  );
}
