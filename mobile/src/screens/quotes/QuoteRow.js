import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Inline, Row, SyncMark } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import QuoteStatePill, { QUOTE_ICON } from "./QuoteStatePill";
import { useQuoteProgress } from "./useQuoteProgress";

/** A quote of `job`. Under that job (`alone`) it does not name the customer or the work again. */
export function JobQuoteRow({ row: quote, job, alone, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { state } = useQuoteProgress(quote, job);
  const { customer, problem, totals, currency } = quote.content;
  const total = format.money(totals.total, currency);
  return (
    <Row
      icon={QUOTE_ICON}
      title={joinDetails(quote.number ?? t("quote.one"), !alone && customer.name)}
      subtitle={joinDetails(total, (!alone && problem) || format.date(quote.issueDate))}
      onPress={() => navigation.navigate("Quote", { id: quote.id })}
      {...props}
    >
      <Inline>
        <QuoteStatePill state={state} />
        <SyncMark id={quote.id} />
      </Inline>
    </Row>
  );
}

function QuoteRow(props) {
  const job = useRow("jobs", props.row.jobId);
  return job && <JobQuoteRow job={job} {...props} />;
}

export default memo(QuoteRow);
