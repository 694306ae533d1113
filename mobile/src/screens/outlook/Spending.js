import {
  currenciesOf,
  expensesOf,
  spendingIn,
} from "@tendbook/domain/features/outlook/spending.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Chips, Notice, Section, Text } from "../../components/Common";
import { TYPE } from "../../components/Common/Text";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import CategoryBars from "./CategoryBars";
import YearColumns from "./YearColumns";

const KINDS = ["all", "purchase", "upkeep"];

const selectExpenses = (view, propertyId, items) => {
  const serviceRecords = [{ itemId: items.map(({ id }) => id) }, { propertyId }].flatMap((parent) =>
    view.find("serviceRecords", parent),
  );
  const problems = view.find("problems", { propertyId });
  const expenses = expensesOf({ items, serviceRecords, problems });
  return { expenses, currencies: currenciesOf(expenses) };
};

function Charts({ spending, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenYear, setChosenYear] = useState(null);
  const period = spending.years.find(({ year }) => year === chosenYear) ?? spending;
  const { year, total, isEstimate, undated } = period;
  const money = (amount) => format.money(amount, currency);
  return (
    <Card>
      <View aria-live="polite">
        <Text variant="small" tone="muted">
          {year ? t("spending.inYear", { year }) : t("spending.allYears")}
        </Text>
        <Text style={TYPE.title}>{format.totals([{ amount: total, currency, isEstimate }])}</Text>
      </View>
      <YearColumns years={spending.years} money={money} value={year} onChange={setChosenYear} />
      <CategoryBars period={period} money={money} />
      {undated ? (
        <Text variant="small" tone="muted">
          {t("spending.undated", { amount: money(undated) })}
        </Text>
      ) : null}
    </Card>
  );
}

/** Spending by year and category, in one currency at a time. */
export default function Spending({ propertyId, items }) {
  const { t } = useTranslation();
  const today = useToday();
  const { expenses, currencies } = useRecords(selectExpenses, propertyId, items);
  const [kind, setKind] = useState("all");
  const [chosen, setChosen] = useState(null);
  const currency = currencies.includes(chosen) ? chosen : currencies[0];
  const spending = useMemo(() => {
    const ofKind = expenses.filter((expense) => kind === "all" || expense.kind === kind);
    return spendingIn(currency, ofKind, today);
  }, [currency, expenses, kind, today]);

  const kinds = KINDS.map((value) => ({ value, label: t(`spending.kinds.${value}`) }));
  const codes = currencies.map((value) => ({ value, label: value }));

  return (
    <Section title={t("spending.title")}>
      {codes.length > 1 && (
        <Chips label={t("common.currency")} options={codes} value={currency} onChange={setChosen} />
      )}
      {currency ? (
        <>
          <Chips label={t("spending.kind")} options={kinds} value={kind} onChange={setKind} />
          <Charts key={currency + kind} spending={spending} currency={currency} />
        </>
      ) : (
        <Notice
          icon="cash-multiple"
          title={t("spending.empty")}
          message={t("spending.emptyHelp")}
        />
      )}
    </Section>
  );
}
