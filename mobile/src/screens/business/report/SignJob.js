import { useNavigation, useRoute } from "@react-navigation/native";
import { createWorkSnapshot } from "@tendbook/domain/features/business/workSnapshot.js";
import { reportContentOf } from "@tendbook/domain/features/reports/reportContent.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Charges from "../../../components/Billing/Charges";
import { Facts, Headline, Notice, Pill, Section } from "../../../components/Common";
import { withRecord } from "../../../components/Page";
import SignatureScreen from "../../../components/Signature/SignatureScreen";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import Logo from "../firm/Logo";
import { useCloseOut } from "../job/useJobSteps";
import SigningLinkButton from "../signing/SigningLinkButton";
import WorkDone from "./WorkDone";

/** Takes the customer's signature. With `next: "invoice"` it goes on to close the job out. */
function SignJob({ row: job }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const closing = useRoute().params.next === "invoice";
  const { closeOut, mailed } = useCloseOut(job);
  const content = useRecords(reportContentOf, job, useToday());
  const { firm, customer, lines, taxRate, taxes, currency } = content;
  const total = format.money(content.totals.total, currency);
  const shown = {
    terms: { lines, taxRate, taxes, currency },
    work: createWorkSnapshot(content),
    invoiceTerms: firm.invoiceTerms,
  };
  const shownKey = JSON.stringify(shown);
  const [firstShownKey] = useState(shownKey);

  const save = async ({ file, signerName }) => {
    const input = { id: job.id, signatureKey: file.key, signerName, ...shown };
    const signing = { name: "signJob", input, files: [file] };
    await (closing ? closeOut(signing) : client.runAll([signing]));
    if (closing) navigation.popTo("JobReport", { id: job.id });
    else navigation.goBack();
  };

  // A change that arrives from the office meanwhile wipes the pad: that ink was for other work.
  return (
    <SignatureScreen
      key={shownKey}
      title={t("jobSignature.title", { total })}
      signerName={customer.name}
      onSigned={save}
    >
      {shownKey !== firstShownKey && (
        <Notice tone="warning" message={t("jobSignature.justChanged")} />
      )}
      <Headline
        leading={<Logo mediaKey={firm.logoKey} />}
        title={firm.name}
        subtitle={content.site?.address}
      >
        <Pill label={total} />
        <Pill tone="neutral" icon="calendar-outline" label={format.date(content.date)} />
      </Headline>
      <SigningLinkButton
        job={job}

        size="small"
        sendsInvoice={closing}
        onSent={navigation.goBack}
      />
      <Facts facts={[{ label: t("job.problem"), value: content.problem }]} />
      <WorkDone content={content} />
      <Section title={t("line.many")}>
        {lines.length > 0 ? (
          <Charges terms={content} />
        ) : (
          <Notice message={t("jobSignature.noLines")} />
        )}
      </Section>
      <Facts facts={[{ label: t("firm.terms"), value: firm.invoiceTerms }]} />
      <Notice
        icon="draw"
        title={t("jobSignature.agree")}
        message={closing && mailed && t("jobSignature.copyTo", { email: mailed })}
      />
    </SignatureScreen>
  );
}

export default withRecord("jobs", SignJob);
