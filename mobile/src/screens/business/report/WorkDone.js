import { listRecommendations } from "@tendbook/domain/features/checklists/jobChecklists.js";
import { describeWarranties } from "@tendbook/domain/features/reports/templates/warranties.js";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import RecommendationRow from "../../../components/Checklists/RecommendationRow";
import ReportedChecklist from "../../../components/Checklists/ReportedChecklist";
import { Card, Facts, Photos, Pill, Row, Section, Text } from "../../../components/Common";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useReportWording } from "../../../hooks/useReportWording";
import { iconOfItem } from "../../../styles/equipmentIcons";

function Piece({ piece }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon={iconOfItem(piece)}
      title={piece.name}
      subtitle={joinDetails(piece.brand, piece.model, piece.serial)}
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

function Work({ content: { equipment, notes, photoKeys } }) {
  const { t } = useTranslation();
  if (!equipment.length && !notes && !photoKeys.length) return null;
  return (
    <Section title={t("jobWork.title")}>
      {equipment.length > 0 && (
        <Card rows>
          {equipment.map((piece) => (
            <Fragment key={piece.itemId}>
              <Piece piece={piece} />
              {piece.checklists?.map((checklist, index) => (
                <ReportedChecklist key={index} checklist={checklist} />
              ))}
            </Fragment>
          ))}
        </Card>
      )}
      <Facts facts={[{ label: t("common.notes"), value: notes }]} />
      <Photos keys={photoKeys} />
    </Section>
  );
}

function Recommendations({ content }) {
  const { t } = useTranslation();
  const recommendations = listRecommendations(content.equipment);
  if (!recommendations.length) return null;
  return (
    <Section title={t("recommendation.many")}>
      <Card rows>
        {recommendations.map(({ piece, point }, index) => (
          <RecommendationRow key={index} point={point} itemName={piece.name} />
        ))}
      </Card>
    </Section>
  );
}

function Warranties({ content }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const warranties = describeWarranties(content, wording);
  if (!warranties.length) return null;
  return (
    <Section title={t("jobWarranty.given")}>
      <Card rows>
        {warranties.map(({ label, term }, index) => (
          <Row
            key={index}
            icon="shield-check-outline"
            tone="success"
            title={label}
            subtitle={term}
          />
        ))}
      </Card>
    </Section>
  );
}

/** What a report's `content` says was done, what it recommends, and what it warrants. */
export default function WorkDone({ content }) {
  return (
    <>
      <Work content={content} />
      <Recommendations content={content} />
      <Warranties content={content} />
    </>
  );
}
