import { plotReadings } from "@tendbook/domain/features/checklists/plotReadings.js";
import { isOutOfRange } from "@tendbook/domain/features/checklists/points.js";
import { formatReading } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Polyline, Rect, Text as SvgText } from "react-native-svg";
import { Text } from "../../../components/Common";
import { TYPE } from "../../../components/Common/Text";
import { useLook } from "../../../context/LookContext";
import { useReportWording } from "../../../hooks/useReportWording";

const HEIGHT = 160;
const PADDING = 24;
const LABEL_WIDTH = 36;

/** Going back from the newest, a point has its value above it wherever there is room. */
const listLabelledPoints = (points) =>
  points.reduce((labelled, point) => {
    const hasRoom = labelled.every(({ x }) => Math.abs(x - point.x) >= LABEL_WIDTH);
    return hasRoom ? [...labelled, point] : labelled;
  }, []);

function Plot({ readings, width }) {
  const { colors, direction } = useLook();
  const { format } = useReportWording();
  const { points: unitPoints, band } = plotReadings(readings);
  const scaleX = (x) => PADDING + (direction === "rtl" ? 1 - x : x) * (width - 2 * PADDING);
  const scaleY = (y) => HEIGHT - PADDING / 2 - y * (HEIGHT - 1.5 * PADDING);
  const points = unitPoints.map(({ reading, x, y }) => ({ reading, x: scaleX(x), y: scaleY(y) }));
  const labelledPoints = listLabelledPoints(points);
  const { fontFamily, fontSize } = TYPE.tiny;

  const renderPoint = (point, index) => {
    const { reading, x, y } = point;
    const color = isOutOfRange(reading) ? colors.warning : colors.link;
    return (
      <G key={index}>
        <Circle cx={x} cy={y} r={6} fill={color} stroke={colors.card} strokeWidth={2} />
        {labelledPoints.includes(point) && (
          <SvgText x={x} y={y - 11} fill={color} textAnchor="middle" {...{ fontFamily, fontSize }}>
            {format.number(reading.value)}
          </SvgText>
        )}
      </G>
    );
  };

  return (
    <Svg width={width} height={HEIGHT}>
      {band && (
        <Rect
          y={scaleY(band.top)}
          width={width}
          height={scaleY(band.bottom) - scaleY(band.top)}
          rx={8}
          fill={colors.successTint}
        />
      )}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(renderPoint)}
    </Svg>
  );
}

/** Two or more `readings`, newest first, as a line over their normal range. */
export default function ReadingChart({ readings }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const [width, setWidth] = useState(0);
  const values = readings.map(
    (reading) => `${wording.format.date(reading.date)}: ${formatReading(reading, wording)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[t("reading.chart", { name: readings[0].label }), ...values].join(". ")}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <Plot readings={readings} width={width} />}
      </View>
      <View style={styles.dates}>
        {[readings.at(-1), readings[0]].map(({ date }, index) => (
          <Text key={index} variant="tiny" tone="muted">
            {wording.format.date(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, overflow: "hidden" },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
