import { describeRange } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, IconButton, Notice, Row, Section } from "../../../components/Common";
import { useField } from "../../../components/Fields";
import { useFieldDescription } from "../../../components/Fields/useFieldDescription";
import { joinDetails } from "../../../hooks/useFormat";
import { useReportWording } from "../../../hooks/useReportWording";
import PointSheet, { KIND_ICONS } from "./PointSheet";

const replaceAt = (points, index, ...replacements) => [
  ...points.slice(0, index),
  ...replacements,
  ...points.slice(index + replacements.length),
];

/** A checklist's `points`, in order. Each is edited in a sheet. */
export default function PointsField() {
  const { t } = useTranslation();
  const wording = useReportWording();
  const { value: points, error, change } = useField("points");
  const [editedIndex, setEditedIndex] = useState(null);
  const title = t("checklist.points");
  useFieldDescription("points", {
    label: title,
    format: (list) => joinDetails(...list.map(({ label }) => label)),
  });

  const renderPoint = (point, index) => (
    <Row
      key={index}
      icon={KIND_ICONS[point.kind]}
      title={point.label}
      subtitle={joinDetails(
        t(`point.kinds.${point.kind}`),
        point.unit,
        describeRange(point, wording),
      )}
      onPress={() => setEditedIndex(index)}
      trailing={
        index > 0 && (
          <IconButton
            icon="arrow-up"
            tone="muted"
            label={t("point.moveUp", { name: point.label })}
            onPress={() => change(replaceAt(points, index - 1, point, points[index - 1]))}
          />
        )
      }
    />
  );
  const otherPoints = points.filter((_, index) => index !== editedIndex);

  return (
    <Section title={title}>
      {points.length > 0 && <Card rows>{points.map(renderPoint)}</Card>}
      {error ? <Notice tone="danger" message={error} /> : null}
      <Button
        kind="tonal"
        icon="plus"
        label={t("point.add")}
        onPress={() => setEditedIndex(points.length)}
      />
      {editedIndex !== null && (
        <PointSheet
          point={points[editedIndex]}
          otherPoints={otherPoints}
          onSave={(point) => change(replaceAt(points, editedIndex, point))}
          onRemove={() => change(otherPoints)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
