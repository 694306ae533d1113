import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pill, Text } from "../../components/Common";
import { describeAge } from "../../components/Equipment/describeAge";
import { useLook } from "../../context/LookContext";

const STAGES = {
  early: { icon: "check-circle-outline", tone: "success" },
  nearing: { icon: "clock-outline", tone: "brand" },
  reached: { icon: "alert-outline", tone: "warning" },
  past: { icon: "alert-circle-outline", tone: "danger" },
};

/** The track runs this far past a typical life, so every item's range ends at the same place. */
const HEADROOM = 1.25;

const rangeOf = (t, ends) => {
  const [from, to] = unique(ends);
  return to ? t("lifespan.range", { from, to }) : from;
};

/** An item's age as a bar, with a frame around its typical life, and the same in words. */
export default function LifespanBar({ lifespan: { age, years, life, ends, stage } }) {
  const { t } = useTranslation();
  const { colors, tones } = useLook();
  const [shortest, longest] = life;
  // An item is 12 years old until the day that it turns 13.
  const limit = longest + 1;
  const share = (span) => `${Math.min(100, (100 * span) / (limit * HEADROOM))}%`;
  const range = {
    start: share(shortest),
    width: share(limit - shortest),
    borderColor: colors.inputEdge,
  };

  return (
    <View style={styles.chart}>
      <View aria-hidden style={[styles.bar, styles.track, { backgroundColor: colors.edge }]}>
        <View
          style={[
            styles.bar,
            { width: share(years), backgroundColor: tones[STAGES[stage].tone].ink },
          ]}
        />
        <View style={[styles.range, range]} />
      </View>
      <View style={styles.words}>
        <Text variant="label">{describeAge(t, age).value}</Text>
        <Text variant="small" tone="muted">
          {t("lifespan.typical", { range: rangeOf(t, life), count: longest })}
        </Text>
      </View>
      <Pill {...STAGES[stage]} label={t(`lifespan.stages.${stage}`, { range: rangeOf(t, ends) })} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  bar: { minWidth: 10, height: 10, borderRadius: 5 },
  track: { marginVertical: 6 },
  range: { position: "absolute", top: -5, bottom: -5, borderWidth: 2, borderRadius: 7 },
  words: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
