import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Notice, Section, Text } from "../../../components/Common";
import MailStatus from "../../../components/Mail/MailStatus";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { alphabetical } from "../../../selectors/equipment";
import { nameOfPerson } from "../../../selectors/rentals";

const selectCopies = (view, inspectionId) => {
  const copies = view.find("mails", { inspectionId, kind: "inspection" }).flatMap((mail) => {
    if (!mail.recipientId) return { mail, name: mail.to };
    const [member] = view.find("memberships", { userId: mail.recipientId });
    return member ? { mail, name: nameOfPerson(member) } : [];
  });
  // A countersigned record goes out a second time.
  const latestCopies = sortedBy(copies, ({ mail }) => mail.sequence).map((copy) => [
    copy.mail.recipientId ?? copy.name,
    copy,
  ]);
  return alphabetical([...new Map(latestCopies).values()]);
};

export function NoTenantCopyNotice({ inspection: { id, lockedAt, keeperIds } }) {
  const { t } = useTranslation();
  const isMailedToAddress = useRecords(selectCopies, id).some(
    ({ mail }) => !mail.recipientId && mail.status !== "failed",
  );
  if (!lockedAt || keeperIds.length || isMailedToAddress) return null;
  return <Notice icon="email-outline" message={t("inspection.noTenantCopy")} />;
}

/** The state of the mail that takes a signed inspection to each party. */
export default function MailedCopies({ inspectionId }) {
  const { t } = useTranslation();
  const client = useClient();
  const copies = useRecords(selectCopies, inspectionId);
  if (!copies.length) return null;
  const listActions = ({ id }) => [
    { label: t("common.retry"), onPress: () => client.run("retryMail", { id }) },
  ];
  return (
    <Section title={t("inspection.copies")}>
      <Card>
        {copies.map(({ mail, name }) => (
          <View key={mail.id} style={styles.copy}>
            <Text variant="strong">{name}</Text>
            <MailStatus mail={mail} actions={listActions(mail)} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ copy: { gap: 4 } });
