import { useTranslation } from "react-i18next";
import { Card, Facts, Photos, Pill, Row, Section, Text } from "../../../components/Common";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { iconOfItem } from "../../../styles/equipmentIcons";

function Piece({ piece }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon={iconOfItem(piece)}
      title={piece.name}
      subtitle={dotted(piece.brand, piece.model, piece.serial)}
    >
      {piece.summary && <Text>{piece.summary}</Text>}
      {piece.tasksDone.map(({ id, title }) => (
        <Pill key={id} tone="success" icon="check" label={title} />
      ))}
      {piece.dueNext.map(({ title, nextDueDate }, index) => (
        <Text key={index} variant="small" tone="muted">
          {t("home.next", { title, date: format.date(nextDueDate) })}
        </Text>
      ))}
    </Row>
  );
}

/** What a report's `content` says was done: on each piece of equipment, in notes and in photos. */
export default function WorkDone({ content: { equipment, notes, photoKeys } }) {
  const { t } = useTranslation();
  if (!equipment.length && !notes && !photoKeys.length) return null;
  return (
    <Section title={t("jobWork.title")}>
      {equipment.length > 0 && (
        <Card rows>
          {equipment.map((piece) => (
            <Piece key={piece.itemId} piece={piece} />
          ))}
        </Card>
      )}
      <Facts facts={[{ label: t("common.notes"), value: notes }]} />
      <Photos keys={photoKeys} />
    </Section>
  );
}
