import { describeEarlierVisits } from "@tendbook/domain/features/reports/templates/parties.js";
import { useTranslation } from "react-i18next";
import Charges from "../../../components/Billing/Charges";
import { Facts, Section } from "../../../components/Common";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useReportWording } from "../../../hooks/useReportWording";
import SignedBy from "./SignedBy";
import WorkDone from "./WorkDone";

/** A report's `content` on screen: all that its PDF will say, and nothing else. */
export default function ReportPreview({ content, signatureNotice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const earlierVisits = describeEarlierVisits(content, useReportWording());
  const { firm, customer, site, signature } = content;
  return (
    <>
      <Facts
        facts={[
          { label: t("customer.one"), value: joinDetails(customer.name, customer.email) },
          customer.billingAddress !== site?.address && {
            label: t("billing.address"),
            value: customer.billingAddress,
          },
          { label: t("customer.site"), value: site?.address },
          {
            label: t("jobReport.visit"),
            value: joinDetails(format.date(content.date), earlierVisits, content.technicianName),
          },
          { label: t("job.problem"), value: content.problem },
        ]}
      />
      <WorkDone content={content} />
      <Section title={t("line.many")}>
        <Charges terms={content} />
      </Section>
      {signature && (
        <Section title={t("signaturePad.signature")}>
          <SignedBy mediaKey={signature.key} signature={signature} />
          {signatureNotice}
        </Section>
      )}
      <Facts
        facts={[
          { label: t("billing.dueDate"), value: content.dueDate && format.date(content.dueDate) },
          { label: t("firm.terms"), value: firm.invoiceTerms },
          { label: t("firm.licenseNumber"), value: firm.licenseNumber },
          { label: t("firm.taxNumber"), value: firm.taxNumber },
        ]}
      />
    </>
  );
}
