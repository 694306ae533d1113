import { useNavigation } from "@react-navigation/native";
import { isSigned, obstacleTo } from "@tendbook/domain/features/business/jobStatus.js";
import { getSigningDate, selectSignature } from "@tendbook/domain/features/business/signatures.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Charges from "../../../components/Billing/Charges";
import { RowCard } from "../../../components/Cards";
import { Inline, Row, Section, Sheet } from "../../../components/Common";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import ChangesSinceSigning from "../report/ChangesSinceSigning";
import SignedBy from "../report/SignedBy";
import SigningLinkButton from "../signing/SigningLinkButton";
import AddButton, { buttonSizeOn } from "./AddButton";

/** A signature that no longer counts, kept with what it agreed to. */
function EarlierRow({ row: signature }) {
  const { signatureKey, signerName, terms } = signature;
  const date = getSigningDate(signature);
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const title = t("jobSignature.earlier");
  return (
    <>
      <Row
        icon="draw"
        tone="neutral"
        title={title}
        subtitle={joinDetails(signerName, format.date(date))}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {terms && <Charges terms={terms} />}
          <SignedBy mediaKey={signatureKey} signature={signature} />
        </Sheet>
      )}
    </>
  );
}

export default function JobSignatures({ file: { job, signatures, invoices } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsSignature = !isSigned(job) && !obstacleTo("sign", job);
  const earlier = signatures.filter(({ contentDigest }) => contentDigest !== job.contentDigest);
  if (!needsSignature && !signatures.length) return null;
  return (
    <Section title={t("signaturePad.signature")}>
      {isSigned(job) && (
        <SignedBy
          mediaKey={job.signatureKey}
          signature={selectSignature(signatures, job.contentDigest) ?? job}
        />
      )}
      {job.status === "invoiced" && (
        <ChangesSinceSigning job={job} invoice={invoices.find(({ id }) => id === job.invoiceId)} />
      )}
      {needsSignature && (
        <Inline>
          <AddButton
            job={job}
            icon="draw"
            label={t("jobSignature.get")}
            onPress={() => navigation.navigate("SignJob", { id: job.id })}
          />
          <SigningLinkButton job={job} grow size={buttonSizeOn(job)} />
        </Inline>
      )}
      <RowCard rows={earlier} Row={EarlierRow} />
    </Section>
  );
}
