import { useTranslation } from "react-i18next";
import { Card, Row, Text } from "../../components/Common";

/** A card that explains. `icons` has one for each of the `title` and `text` pairs under `topic`. */
export default function Points({ topic, icons, tone }) {
  const { t } = useTranslation();
  return (
    <Card rows>
      {Object.entries(icons).map(([name, icon]) => (
        <Row key={name} icon={icon} tone={tone} title={t(`${topic}.${name}.title`)}>
          <Text variant="small" tone="muted">
            {t(`${topic}.${name}.text`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
