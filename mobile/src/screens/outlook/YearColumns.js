import { sumByCurrency } from "@tendbook/domain/utils/money.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconButton, Text, Touchable } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useFormat } from "../../hooks/useFormat";
import { useLayout } from "../../hooks/useLayout";
import { RADIUS } from "../../styles/theme";
import { CATEGORY_COLORS } from "./categoryColors";

const TALLEST = 120;
const SHORTEST = 4;

function Column({ period: { year, total, categories }, most, money, chosen, onPress }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const format = useFormat();
  const height = categories.length ? Math.max(SHORTEST, (TALLEST * total) / most) : 2;
  const shares = categories.map((one) => `${t(`categories.${one.category}`)} ${money(one.total)}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={[`${year}: ${money(total)}`, ...shares].join(", ")}
      onPress={onPress}
      style={[styles.column, chosen && { backgroundColor: colors.tint }]}
    >
      {categories.length > 0 && (
        <Text variant="tiny" center>
          {format.number(Math.round(total))}
        </Text>
      )}
      <View style={[styles.stack, { height, backgroundColor: colors.edge }]}>
        {categories.map((one) => (
          <View
            key={one.category}
            style={{
              flexGrow: one.total / total,
              backgroundColor: colors[CATEGORY_COLORS[one.category]],
            }}
          />
        ))}
      </View>
      <Text variant="tiny" tone={chosen ? "onTint" : "muted"} center>
        {year}
      </Text>
    </Touchable>
  );
}

/** A column for each year, stacked by category, a page at a time. A tap chooses one. */
export default function YearColumns({ years, money, value, onChange }) {
  const { t } = useTranslation();
  const inView = Math.ceil(
    (useLayout().wide ? 10 : 5) / Math.max(1, useWindowDimensions().fontScale),
  );
  const [yearsBack, setYearsBack] = useState(0);
  const start = Math.max(0, years.length - yearsBack - inView);
  const shown = years.slice(start, start + inView);
  const most = Math.max(...shown.map(({ total }) => Number(total)));
  // The card's total covers every year, so the part that is off this page is stated.
  const [earlier] = sumByCurrency(years.slice(0, start).map(({ total }) => ({ amount: total })));

  return (
    <View>
      <View role="group" aria-label={t("spending.byYear")} style={styles.columns}>
        {shown.map((period) => (
          <Column
            key={period.year}
            {...{ period, most, money }}
            chosen={period.year === value}
            onPress={() => onChange(period.year === value ? null : period.year)}
          />
        ))}
      </View>
      {years.length > inView && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t("spending.earlier")}
            disabled={start === 0}
            onPress={() => setYearsBack(yearsBack + inView)}
          />
          <Text variant="small" tone="muted" center style={styles.hint}>
            {earlier
              ? t("spending.before", { amount: money(earlier.amount), year: shown[0].year })
              : t("spending.chooseYear")}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t("spending.later")}
            disabled={yearsBack === 0}
            onPress={() => setYearsBack(Math.max(0, yearsBack - inView))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
    minHeight: TALLEST,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
  },
  stack: {
    flexDirection: "column-reverse",
    gap: 1,
    width: 32,
    borderRadius: 8,
    overflow: "hidden",
  },
  pager: { flexDirection: "row", alignItems: "center" },
  hint: { flex: 1 },
});
