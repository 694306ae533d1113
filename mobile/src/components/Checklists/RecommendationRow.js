import {
  describeRecommendation,
  formatReading,
} from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { joinDetails } from "../../hooks/useFormat";
import { useReportWording } from "../../hooks/useReportWording";
import { Row, Text } from "../Common";

/** A failed `point` of the equipment `itemName`. It takes Row's other props. */
export default function RecommendationRow({ point, itemName, ...props }) {
  const wording = useReportWording();
  return (
    <Row
      icon="alert-outline"
      tone="warning"
      title={point.label}
      subtitle={joinDetails(formatReading(point, wording), itemName)}
      {...props}
    >
      <Text>{describeRecommendation(point, wording)}</Text>
    </Row>
  );
}
