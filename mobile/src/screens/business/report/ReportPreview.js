import { useTranslation } from "react-i18next";
import { Card, Facts, Photos, Pill, Row, Section, Text } from "../../../components/Common";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { iconOfItem } from "../../../styles/equipmentIcons";
import Charges from "./Charges";
import SignedBy from "./SignedBy";

function Piece({ piece }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon={iconOfItem(piece)}
      title={piece.name}
      subtitle={dotted(piece.brand, piece.model, piece.serial)}
    >
      {piece.summary && <Text>{piece.summary}</Text>}
      {piece.tasksDone.map(({ id, title }) => (
        <Pill key={id} tone="success" icon="check" label={title} />
      ))}
      {piece.dueNext.map(({ title, nextDueDate }, index) => (
        <Text key={index} variant="small" tone="muted">
          {t("home.next", { title, date: format.date(nextDueDate) })}
        </Text>
      ))}
    </Row>
  );
}

/** A report's `content` on screen: all that its PDF will say, and nothing else. */
export default function ReportPreview({ content }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firm, customer, site, equipment, photoKeys, signature } = content;
  return (
    <>
      <Facts
        facts={[
          { label: t("customer.one"), value: dotted(customer.name, customer.email) },
          { label: t("customer.site"), value: site?.address },
          {
            label: t("jobReport.visit"),
            value: dotted(format.date(content.date), content.technicianName),
          },
          { label: t("job.problem"), value: content.problem },
          { label: t("common.notes"), value: content.notes },
        ]}
      />
      {equipment.length > 0 && (
        <Section title={t("jobWork.title")}>
          <Card rows>
            {equipment.map((piece) => (
              <Piece key={piece.itemId} piece={piece} />
            ))}
          </Card>
        </Section>
      )}
      <Photos keys={photoKeys} />
      <Section title={t("line.many")}>
        <Charges terms={content} />
      </Section>
      {signature && (
        <Section title={t("signaturePad.signature")}>
          <SignedBy mediaKey={signature.key} name={signature.signerName} at={signature.signedAt} />
        </Section>
      )}
      <Facts
        facts={[
          { label: t("firm.terms"), value: firm.invoiceTerms },
          { label: t("firm.licenseNumber"), value: firm.licenseNumber },
          { label: t("firm.taxNumber"), value: firm.taxNumber },
        ]}
      />
    </>
  );
}
