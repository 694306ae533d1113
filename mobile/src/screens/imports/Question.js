import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card, Chips, Text } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";

/** Asks how to read the cells that could mean two things, by what one of them would become. */
export default function Question({ question, place, flow: { choices, choose } }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const format = useFormat();
  const { key, example, readings, answer } = question;
  const formatMoney = (amount) => format.money(amount, place.currency);
  const write = { dateOrder: format.date, decimalMark: formatMoney }[key];
  const title = t(`sheets.questions.${key}`, { example });
  const options = Object.entries(readings).map(([choice, { value }]) => ({
    value: choice,
    label:
      key === "encoding"
        ? value
        : joinDetails(t(`sheets.answers.${choice}`), value && write?.(value)),
  }));

  return (
    <Card style={!answer && { borderColor: colors.warning }}>
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {t("sheets.questionHelp")}
        </Text>
      </View>
      <Chips
        label={title}
        options={options}
        value={choices[key] ?? answer}
        onChange={(choice) => choose({ [key]: choice })}
      />
    </Card>
  );
}
