import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { getObstacleToQuoting, sortQuotes } from "@tendbook/domain/features/quotes/quoteState.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Button, Notice, Section } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import { JobQuoteRow } from "./QuoteRow";
import { QUOTE_ICON } from "./QuoteStatePill";

function ChangedSinceApproval({ job, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!quote || !isOpen(job) || quote.contentDigest === job.contentDigest) return null;
  const { totals, currency } = quote.content;
  const message = t("quote.differsHelp", {
    quoted: format.money(totals.total, currency),
    total: format.money(job.total, job.currency),
  });
  // A discount on the day is no cause for a warning.
  const isWithinQuote = job.currency === currency && Number(job.total) <= Number(totals.total);
  if (isWithinQuote) return <Notice message={message} />;
  return <Notice tone="warning" title={t("quote.differs")} message={message} />;
}

/** A job's `quotes`, newest first, under its lines. */
export default function JobQuotes({ job, quotes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = !getObstacleToQuoting(job) && {
    label: t(quotes.length ? "quote.new" : "quote.add"),
    onPress: () => navigation.navigate("JobQuote", { id: job.id }),
  };
  if (!quotes.length) return add && <Button kind="tonal" size="small" icon={QUOTE_ICON} {...add} />;

  const newestFirst = sortQuotes(quotes).reverse();
  const approved = newestFirst.find(({ status }) => status === "approved");
  return (
    <Section title={t("quote.many")} action={add}>
      <ChangedSinceApproval job={job} quote={approved} />
      <RowCard rows={newestFirst} Row={JobQuoteRow} job={job} alone />
    </Section>
  );
}
