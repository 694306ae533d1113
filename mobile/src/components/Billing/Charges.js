import { listTotalRows } from "@tendbook/domain/features/billing/totalRows.js";
import {
  amountOf,
  getLineType,
  isTaxable,
  totalsOf,
} from "@tendbook/domain/features/business/invoice.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, SyncMark, Text, Touchable } from "../Common";
import { useLook } from "../../context/LookContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { RADIUS } from "../../styles/theme";

function Figure({ label, amount, currency, variant, style }) {
  return (
    <View style={styles.figure}>
      <Text variant={variant} style={[styles.label, style]}>
        {label}
      </Text>
      <Text variant={variant} style={style}>
        {useFormat().money(amount, currency)}
      </Text>
    </View>
  );
}

function Line({ line, currency, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const Box = onPress ? Touchable : View;
  const times = t("line.times", {
    quantity: format.number(line.quantity),
    price: format.money(line.unitPrice, currency),
  });
  const type = getLineType(line);
  const isFlatDiscount = type === "discount" && Number(line.quantity) === 1;
  const typeName = t(`line.kinds.${type}`);
  const details = joinDetails(
    typeName !== line.description && typeName,
    !isFlatDiscount && times,
    !isTaxable(line) && t("billing.untaxed"),
  );
  return (
    <Box style={styles.line} {...(onPress && { onPress: () => onPress(line) })}>
      <Figure
        variant="strong"
        label={line.description}
        amount={amountOf(line)}
        currency={currency}
      />
      {details ? (
        <Text variant="small" tone="muted">
          {details}
        </Text>
      ) : null}
      {line.id && <SyncMark id={line.id} />}
    </Box>
  );
}

function TotalRow({ row: { key, name, percent, base, amount }, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(`charges.${base ? "taxOnBase" : key}`, {
    name: name ?? t("charges.taxName"),
    percent: percent && format.number(percent),
    base: base && format.money(base, currency),
  });
  return (
    <Figure
      variant={["total", "balance"].includes(key) ? "strong" : "small"}
      style={key === "total" && styles.total}
      label={label}
      amount={amount}
      currency={currency}
    />
  );
}

/** A screen leaves out a tax of nothing, and then a subtotal that only repeats the total. */
const listShownRows = (terms) => {
  const rows = listTotalRows({ ...terms, totals: terms.totals ?? totalsOf(terms) }).filter(
    ({ key, amount }) => key !== "tax" || Number(amount) !== 0,
  );
  return rows.filter(({ key }, index) => key !== "subtotal" || rows[index + 1].key !== "total");
};

/** The lines of `terms` and what they come to, less the `paidAmount` if it has one. */
export default function Charges({ terms, onPressLine }) {
  const { colors } = useLook();
  const { lines, currency } = terms;
  return (
    <Card rows>
      {lines.map((line, index) => (
        <Line key={line.id ?? index} line={line} currency={currency} onPress={onPressLine} />
      ))}
      <View style={[styles.totals, { backgroundColor: colors.tint }]}>
        {listShownRows(terms).map((row, index) => (
          <TotalRow key={index} row={row} currency={currency} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", gap: 12 },
  label: { flex: 1 },
  line: { gap: 2, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.control },
  total: { fontSize: 20, lineHeight: 27 },
  totals: { gap: 4, padding: 12, borderRadius: RADIUS.control },
});
