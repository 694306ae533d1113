import { useNavigation } from "@react-navigation/native";
import { isAnswered } from "@tendbook/domain/features/quotes/quoteState.js";
import { useTranslation } from "react-i18next";
import { Facts, Notice } from "../../components/Common";
import OpenLinkCard from "../../components/Links/OpenLinkCard";
import SignatureImage from "../../components/Signature/SignatureImage";
import { useClient, useRow } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";

function QuoteAnswer({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, signerName, signatureKey, answerDate, answerMethod, content } = quote;
  return (
    <>
      <Notice
        tone={status === "approved" ? "success" : "warning"}
        title={t(`quote.answers.${status}`, { name: signerName ?? content.customer.name })}
        message={joinDetails(format.date(answerDate), t(`quote.methods.${answerMethod}`))}
      />
      {signatureKey && <SignatureImage mediaKey={signatureKey} />}
      <Facts facts={[{ label: t("quote.declineReason"), value: quote.declineReason }]} />
    </>
  );
}

/** Where a quote stands with its customer. `state` and `link` are from `useQuoteProgress`. */
export default function QuoteStatus({ quote, job, state, link }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const email = useRow("customers", job.customerId)?.email;
  const send = () => client.run("sendQuote", { quoteId: quote.id });

  if (isAnswered(quote)) return <QuoteAnswer quote={quote} />;
  if (link) {
    return (
      <OpenLinkCard
        link={link}
        email={email}
        title={t("quote.waiting")}
        message={t(state === "undelivered" ? "quote.undeliveredHelp" : "quote.waitingHelp")}
        actions={email ? [{ label: t("sending.sendAgain"), onPress: send }] : []}
        onResend={send}
        onEditAddress={() => navigation.navigate("CustomerEditor", { id: job.customerId })}
      />
    );
  }
  if (state !== "unsent") return <Notice tone="warning" message={t(`quote.endings.${state}`)} />;
  return (
    <Notice
      icon="email-outline"
      message={email ? t("quote.sendHelp", { email }) : t("publicLink.noEmail")}
      actions={[{ label: t(email ? "quote.send" : "signingLink.create"), onPress: send }]}
    />
  );
}
