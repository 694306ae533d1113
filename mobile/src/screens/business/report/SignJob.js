import { useNavigation, useRoute } from "@react-navigation/native";
import { reportContentOf } from "@tendbook/domain/features/reports/reportContent.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Text } from "../../../components/Common";
import { withRecord } from "../../../components/Page";
import SignatureScreen from "../../../components/Signature/SignatureScreen";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { useCloseOut } from "../job/useJobSteps";
import Charges from "./Charges";
import SigningTotal from "./SigningTotal";

/** Takes the customer's signature. With `next: "invoice"` it goes on to close the job out. */
function SignJob({ row: job }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const closing = useRoute().params.next === "invoice";
  const { closeOut, mailed } = useCloseOut(job);
  const content = useRecords(reportContentOf, job, useToday());
  const { firm, customer, lines, taxRate, currency } = content;
  const [firstDigest] = useState(job.contentDigest);
  const terms = { lines, taxRate, currency };

  const save = async ({ file, signerName }) => {
    const input = { id: job.id, signatureKey: file.key, signerName, terms };
    const signing = { name: "signJob", input, files: [file] };
    await (closing ? closeOut(signing) : client.runAll([signing]));
    if (closing) navigation.popTo("JobReport", { id: job.id });
    else navigation.goBack();
  };

  // A change that arrives from the office meanwhile wipes the pad: that ink was for other figures.
  return (
    <SignatureScreen
      key={job.contentDigest}
      title={firm.name}
      signerName={customer.name}
      onSigned={save}
    >
      {job.contentDigest !== firstDigest && (
        <Notice tone="warning" message={t("jobSignature.justChanged")} />
      )}
      <SigningTotal content={content} />
      <Text variant="small" tone="muted">
        {t("jobSignature.agree")}
      </Text>
      {lines.length > 0 ? (
        <Charges terms={terms} />
      ) : (
        <Notice message={t("jobSignature.noLines")} />
      )}
      {closing && mailed && (
        <Text variant="small" tone="muted">
          {t("jobSignature.copyTo", { email: mailed })}
        </Text>
      )}
      {firm.invoiceTerms && (
        <Text variant="small" tone="muted">
          {firm.invoiceTerms}
        </Text>
      )}
    </SignatureScreen>
  );
}

export default withRecord("jobs", SignJob);
