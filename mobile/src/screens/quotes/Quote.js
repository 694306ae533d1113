import { useNavigation } from "@react-navigation/native";
import { getObstacleToQuoting } from "@tendbook/domain/features/quotes/quoteState.js";
import { getQuoteFileName } from "@tendbook/domain/features/quotes/templates/quote.js";
import { useTranslation } from "react-i18next";
import { Card, Headline, Loading, Pill, Row, SyncMark } from "../../components/Common";
import { Missing, Screen } from "../../components/Page";
import { useRecords, useRow } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFetched } from "../../hooks/useFetched";
import { useFormat } from "../../hooks/useFormat";
import { usePdf } from "../../hooks/usePdf";
import QuoteContent from "./QuoteContent";
import QuoteStatePill, { QUOTE_ICON } from "./QuoteStatePill";
import QuoteStatus from "./QuoteStatus";
import QuoteSteps, { listQuoteSteps } from "./QuoteSteps";
import { useQuoteProgress } from "./useQuoteProgress";

const selectIsReplaced = (view, { jobId, revision }) =>
  view.find("quotes", { jobId }).some((other) => other.revision > revision);

function QuoteActions({ quote, canWithdraw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  const sharePdf = usePdf();
  const { id, jobId, number } = quote;
  const question = {
    title: t("quote.withdrawQuestion"),
    message: t("quote.withdrawHelp"),
    action: t("quote.withdraw"),
  };
  return (
    <Card rows>
      {number && (
        <Row
          icon="file-pdf-box"
          title={t("sending.sharePdf")}
          trailing={null}
          onPress={() => sharePdf(`/quotes/${id}/pdf`, getQuoteFileName(quote))}
        />
      )}
      <Row
        icon="clipboard-text-outline"
        title={t("job.open")}
        onPress={() => navigation.navigate("Job", { id: jobId })}
      />
      {canWithdraw && (
        <Row
          icon="cancel"
          tone="danger"
          title={t("quote.withdraw")}
          trailing={null}
          onPress={() => confirmedRun("withdrawQuote", { id }, question)}
        />
      )}
    </Card>
  );
}

function QuoteDetail({ quote, job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, link } = useQuoteProgress(quote, job);
  const isCurrent = !useRecords(selectIsReplaced, quote) && !getObstacleToQuoting(job);
  const steps = isCurrent ? listQuoteSteps(state, job) : [];
  const { customer, totals, currency } = quote.content;
  return (
    <Screen
      title={t("quote.one")}
      footer={steps.length > 0 && <QuoteSteps quote={quote} steps={steps} />}
      footerKey={steps.join()}
    >
      <Headline
        icon={QUOTE_ICON}
        title={customer.name}
        subtitle={quote.number ?? t("quote.noNumber")}
      >
        <Pill label={format.money(totals.total, currency)} />
        <QuoteStatePill state={state} />
        <SyncMark id={quote.id} />
      </Headline>
      <QuoteStatus quote={quote} job={job} state={state} link={link} />
      <QuoteContent quote={quote} />
      <QuoteActions quote={quote} canWithdraw={isCurrent && quote.status === "open"} />
    </Screen>
  );
}

/** A quote leaves the device with its job, and is then fetched from the server. */
export default function Quote({ route, id = route.params?.id }) {
  const { t } = useTranslation();
  const heldQuote = useRow("quotes", id);
  const fetchedQuote = useFetched(!heldQuote && `/quotes/${encodeURIComponent(id)}`);
  const quote = heldQuote ?? fetchedQuote.data;
  const heldJob = useRow("jobs", quote?.jobId);
  const fetchedJob = useFetched(quote && !heldJob && `/jobs/${quote.jobId}`);
  const job = heldJob ?? fetchedJob.data;

  if (quote && job) return <QuoteDetail key={id} quote={quote} job={job} />;
  if (fetchedQuote.error || fetchedJob.error) return <Missing />;
  return (
    <Screen title={t("quote.one")}>
      <Loading />
    </Screen>
  );
}
