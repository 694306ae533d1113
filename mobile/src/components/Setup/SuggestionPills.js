import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { Inline, Pill } from "../Common";

export default function SuggestionPills({ suggestion: { minutes, season, isProfessional } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Inline style={styles.pills}>
      <Pill
        tone="neutral"
        icon="timer-outline"
        label={t("suggestion.minutes", { minutes: format.number(minutes) })}
      />
      {season && <Pill tone="success" icon="leaf" label={t(`suggestion.seasons.${season}`)} />}
      {isProfessional && (
        <Pill tone="warning" icon="account-hard-hat-outline" label={t("suggestion.professional")} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ pills: { gap: 4, marginTop: 4 } });
