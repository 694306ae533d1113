import { useRoute } from "@react-navigation/native";
import { pointAnswer } from "@tendbook/domain/features/checklists/inputRules.js";
import {
  compareToRange,
  findPoint,
  getResult,
  isOutOfRange,
} from "@tendbook/domain/features/checklists/points.js";
import { getSeriesKey, groupReadings } from "@tendbook/domain/features/checklists/readings.js";
import { describeRange } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice } from "../../../components/Common";
import { PhotosField, SwitchField, TextField, useRecordForm } from "../../../components/Fields";
import { photoEdits } from "../../../components/Fields/photoEdits";
import { FormScreen, Missing, withRecord } from "../../../components/Page";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useReportWording } from "../../../hooks/useReportWording";

const BLANK = { value: "", isAccepted: false, note: "", photoKeys: [], newPhotos: [] };

const PHOTO_COMMANDS = { add: "addPointPhoto", remove: "removePointPhoto" };

const selectLastReading = (view, { jobId, itemId }, seriesKey) => {
  const records = itemId ? view.find("serviceRecords", { itemId }) : [];
  return groupReadings(records.filter((record) => record.jobId !== jobId)).get(seriesKey)?.[0];
};

/** Returns `point` with the reading that is in the form now. */
const useTypedPoint = (point) => {
  const [typed, isAccepted] = useWatch({ name: ["value", "isAccepted"] });
  if (point.kind !== "reading") return point;
  const { data: value } = pointAnswer.shape.value.safeParse(typed);
  return { ...point, value, result: isAccepted ? "pass" : null };
};

function ReadingFields({ checklist, point }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const { setValue } = useFormContext();
  const last = useRecords(selectLastReading, checklist, getSeriesKey(point));
  const lastText =
    last &&
    t("point.lastReading", {
      value: wording.format.number(last.value),
      date: wording.format.date(last.date),
    });
  const typedPoint = useTypedPoint(point);
  return (
    <>
      <TextField
        name="value"
        kind={point.min && Number(point.min) >= 0 ? "decimal" : "signedDecimal"}
        label={t("point.kinds.reading")}
        unit={point.unit}
        hint={[describeRange(point, wording), lastText].filter(Boolean).join("\n")}
        autoFocus={!point.value}
        onChange={() => setValue("isAccepted", false, { shouldDirty: true })}
      />
      {isOutOfRange(typedPoint) && (
        <>
          <Notice tone="warning" message={wording.t(`checklist.${compareToRange(typedPoint)}`)} />
          <SwitchField name="isAccepted" label={t("point.accept")} hint={t("point.acceptHint")} />
        </>
      )}
    </>
  );
}

function NoteField({ point }) {
  const { t } = useTranslation();
  const hasFailed = getResult(useTypedPoint(point)) === "fail";
  return (
    <TextField
      name="note"
      kind="multiline"
      label={t(hasFailed ? "recommendation.one" : "point.note")}
      hint={t("point.noteHint")}
    />
  );
}

function AnswerForm({ checklist, point }) {
  const client = useClient();
  // As it was on opening: a photo that arrives from another device meanwhile was not removed.
  const [opened] = useState(point);
  const isReading = point.kind === "reading";
  const form = useRecordForm("answer", BLANK, {
    ...opened,
    isAccepted: isReading && opened.result === "pass",
  });

  const save = (values, { changes: { value, note, isAccepted }, seen }) => {
    const target = { id: checklist.id, label: point.label, unit: point.unit };
    const answer = { value, note };
    if (value !== undefined || isAccepted !== undefined) {
      answer.result = values.isAccepted ? "pass" : null;
    }
    const answering = {
      name: "answerPoint",
      input: { ...target, ...answer },
      seen: { value: seen.value, note: seen.note, result: opened.result },
    };
    const hasAnswer = Object.values(answer).some((one) => one !== undefined);
    return client.runAll([
      ...(hasAnswer ? [answering] : []),
      ...photoEdits({ ...PHOTO_COMMANDS, target, opened }, values),
    ]);
  };

  return (
    <FormScreen form={form} title={point.label} onSave={save}>
      <Card>
        {isReading && <ReadingFields checklist={checklist} point={point} />}
        {point.kind === "photo" && <PhotosField size="gloved" />}
        <NoteField point={point} />
        {point.kind !== "photo" && <PhotosField size="gloved" />}
      </Card>
    </FormScreen>
  );
}

/** The reading, note and photos of the point that the route's `label` and `unit` name. */
function AnswerEditor({ row: checklist }) {
  const point = findPoint(checklist.points, useRoute().params);
  return point ? <AnswerForm checklist={checklist} point={point} /> : <Missing />;
}

export default withRecord("jobChecklists", AnswerEditor);
