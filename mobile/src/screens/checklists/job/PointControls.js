import { useNavigation } from "@react-navigation/native";
import { RESULTS } from "@tendbook/domain/features/checklists/inputRules.js";
import {
  compareToRange,
  getResult,
  isOutOfRange,
} from "@tendbook/domain/features/checklists/points.js";
import {
  describeRange,
  formatReading,
} from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RESULT_LOOKS } from "../../../components/Checklists/ResultPill";
import { Button, IconButton, Photos, Text } from "../../../components/Common";
import { useClient } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { useReportWording } from "../../../hooks/useReportWording";
import { GLOVED_TARGET } from "../../../styles/theme";
import AnswerButton from "./AnswerButton";

/** A tap on the chosen result clears it. */
function ResultButtons({ target, point, disabled }) {
  const { t } = useTranslation();
  const client = useClient();
  const setResult = (result) =>
    client.run("answerPoint", { ...target, result }, { seen: { result: point.result } });
  return RESULTS.map((result) => {
    const isChosen = point.result === result;
    return (
      <AnswerButton
        key={result}
        role="checkbox"
        aria-checked={isChosen}
        icon={RESULT_LOOKS[result].icon}
        tone={isChosen && RESULT_LOOKS[result].tone}
        label={t(`point.results.${result}`)}
        disabled={disabled}
        onPress={() => setResult(isChosen ? null : result)}
      />
    );
  });
}

function ReadingButton({ point, ...props }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  if (!point.value) return <AnswerButton icon="gauge" label={t("point.enterReading")} {...props} />;
  const look = RESULT_LOOKS[getResult(point)] ?? { icon: "gauge", tone: "brand" };
  return <AnswerButton {...look} label={formatReading(point, wording)} {...props} />;
}

/** One point of a job's checklist, with controls for gloves. */
export default function PointControls({ checklistId, point, disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wording = useReportWording();
  const { label, unit, kind, note, photoKeys } = point;
  const target = { id: checklistId, label, ...(unit && { unit }) };
  const opensEditor = { disabled, onPress: () => navigation.navigate("AnswerEditor", target) };
  const range = joinDetails(
    isOutOfRange(point) && t(`point.levels.${compareToRange(point)}`),
    describeRange(point, wording),
  );

  return (
    <View role="group" aria-label={label} style={styles.point}>
      <View>
        <Text variant="strong">{label}</Text>
        {range ? (
          <Text variant="small" tone="muted">
            {range}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>
        {kind === "reading" && <ReadingButton point={point} {...opensEditor} />}
        {kind === "photo" && (
          <AnswerButton icon="camera-outline" label={t("point.addPhoto")} {...opensEditor} />
        )}
        {kind === "check" && (
          <>
            <ResultButtons {...{ target, point, disabled }} />
            <IconButton
              tinted
              icon="note-edit-outline"
              size={GLOVED_TARGET}
              label={t("point.details", { name: label })}
              {...opensEditor}
            />
          </>
        )}
      </View>
      {note ? <Text>{note}</Text> : null}
      {!note && getResult(point) === "fail" && (
        <Button kind="tonal" size="gloved" label={t("recommendation.write")} {...opensEditor} />
      )}
      <Photos keys={photoKeys} />
    </View>
  );
}

const styles = StyleSheet.create({
  point: { gap: 8 },
  controls: { flexDirection: "row", gap: 8 },
});
