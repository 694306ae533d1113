import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { EmptyState, Section } from "../../components/Common";
import { ListScreen, withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { selectPendingQuotes } from "../../selectors/quotes";
import QuoteRow from "./QuoteRow";
import { QUOTE_ICON } from "./QuoteStatePill";

const MAX_HOME_ROWS = 4;

const usePendingQuotes = ({ scope }) => useRecords(selectPendingQuotes, scope, useToday());

/** The section on a firm's Home. */
export function PendingQuotes({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quotes = usePendingQuotes(business);
  if (!quotes.length) return null;
  const seeAll = {
    label: t("common.seeAll"),
    onPress: () => navigation.navigate("Quotes", { id: business.id }),
  };
  return (
    <Section title={t("quote.many")} action={quotes.length > MAX_HOME_ROWS && seeAll}>
      <RowCard rows={quotes.slice(0, MAX_HOME_ROWS)} Row={QuoteRow} />
    </Section>
  );
}

function Quotes({ row: business }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("quote.many")}
      rows={usePendingQuotes(business)}
      renderRow={(quote) => <QuoteRow row={quote} />}
      empty={<EmptyState icon={QUOTE_ICON} title={t("quote.none")} message={t("quote.noneHelp")} />}
    />
  );
}

export default withRecord("businesses", Quotes);
