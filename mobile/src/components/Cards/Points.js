import { useTranslation } from "react-i18next";
import { Card, Row, Text } from "../Common";

/** A Row whose `text` wraps in full. */
export function PointRow({ text, ...rowProps }) {
  return (
    <Row {...rowProps}>
      <Text variant="small" tone="muted">
        {text}
      </Text>
    </Row>
  );
}

/** A card that explains. `icons` has one for each of the `title` and `text` pairs under `topic`. */
export default function Points({ topic, icons, tone }) {
  const { t } = useTranslation();
  return (
    <Card rows>
      {Object.entries(icons).map(([name, icon]) => (
        <PointRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`${topic}.${name}.title`)}
          text={t(`${topic}.${name}.text`)}
        />
      ))}
    </Card>
  );
}
