import { useTranslation } from "react-i18next";
import Charges from "../../components/Billing/Charges";
import { Facts, Section } from "../../components/Common";
import { joinDetails, useFormat } from "../../hooks/useFormat";

/** What a quote says, as it was issued. */
export default function QuoteContent({ quote: { content, validUntil } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Facts
        facts={[
          { label: t("quote.work"), value: content.problem },
          { label: t("quote.equipment"), value: joinDetails(...content.equipmentNames) },
          { label: t("customer.site"), value: content.site?.address },
          { label: t("quote.validUntil"), value: format.date(validUntil) },
        ]}
      />
      <Section title={t("line.many")}>
        <Charges terms={content} />
      </Section>
      <Facts
        facts={[
          { label: t("common.notes"), value: content.note },
          { label: t("firm.terms"), value: content.firm.invoiceTerms },
        ]}
      />
    </>
  );
}
