import { amountOf, percentOf, totalsOf } from "@tendbook/domain/features/business/invoice.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, SyncMark, Text, Touchable } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { RADIUS } from "../../../styles/theme";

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
  return (
    <Box style={styles.line} {...(onPress && { onPress: () => onPress(line) })}>
      <Figure
        variant="strong"
        label={line.description}
        amount={amountOf(line)}
        currency={currency}
      />
      <Text variant="small" tone="muted">
        {dotted(t(`line.kinds.${line.kind}`), times)}
      </Text>
      {line.id && <SyncMark id={line.id} />}
    </Box>
  );
}

export function Total({ amount, currency }) {
  const { t } = useTranslation();
  return (
    <Figure
      variant="strong"
      style={styles.total}
      label={t("invoice.total")}
      amount={amount}
      currency={currency}
    />
  );
}

/** The lines of `terms`, and what they come to. */
export default function Charges({ terms, onPressLine }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { lines, currency, taxRate } = terms;
  const { subtotal, tax, rounding, total } = totalsOf(terms);
  const percent = useFormat().number(percentOf(taxRate));
  const additions = [
    { label: t("invoice.tax", { percent }), amount: tax },
    { label: t("invoice.rounding"), amount: rounding },
  ].filter(({ amount }) => Number(amount) !== 0);
  const steps = additions.length
    ? [{ label: t("invoice.subtotal"), amount: subtotal }, ...additions]
    : [];

  return (
    <Card rows>
      {lines.map((line, index) => (
        <Line key={line.id ?? index} line={line} currency={currency} onPress={onPressLine} />
      ))}
      <View style={[styles.totals, { backgroundColor: colors.tint }]}>
        {steps.map((step) => (
          <Figure key={step.label} variant="small" currency={currency} {...step} />
        ))}
        <Total amount={total} currency={currency} />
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
