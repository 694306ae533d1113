import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Headline, Notice, Pill } from "../../components/Common";
import { withRecord } from "../../components/Page";
import SignatureScreen from "../../components/Signature/SignatureScreen";
import { useClient } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFormat } from "../../hooks/useFormat";
import QuoteContent from "./QuoteContent";
import { QUOTE_ICON } from "./QuoteStatePill";

/** Takes the customer's approval on this device, or records one that they gave by phone. */
function ApproveQuote({ row: quote }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  const { id, number, content } = quote;
  const total = useFormat().money(content.totals.total, content.currency);

  const save = async ({ file, signerName }) => {
    await client.run("approveQuote", { id, signerName, signatureKey: file.key }, { files: [file] });
    navigation.goBack();
  };
  const saveUnsigned = async () => {
    const question = {
      title: t("quote.unsignedQuestion"),
      message: t("quote.unsignedHelp"),
      action: t("quote.recordApproval"),
      danger: false,
    };
    if (await confirmedRun("approveQuote", { id }, question)) navigation.goBack();
  };

  return (
    <SignatureScreen
      title={t("quote.approveFor", { total })}
      signerName={content.customer.name}
      onSigned={save}
    >
      <Headline icon={QUOTE_ICON} title={content.firm.name} subtitle={number ?? t("quote.one")}>
        <Pill label={total} />
      </Headline>
      <Button kind="tonal" size="small" label={t("quote.unsigned")} onPress={saveUnsigned} />
      <QuoteContent quote={quote} />
      <Notice icon="draw" title={t("quote.agree")} />
    </SignatureScreen>
  );
}

export default withRecord("quotes", ApproveQuote, { capability: "edit" });
