import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, Tabs, Toggle } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useFormat } from "../../hooks/useFormat";
import ColumnRow from "./ColumnRow";
import FileCard from "./FileCard";
import ProblemRow from "./ProblemRow";
import Question from "./Question";
import RecordRow from "./RecordRow";
import { countAdded, countByStatus } from "./statuses";

const ROWS = { records: RecordRow, columns: ColumnRow, problems: ProblemRow };

const withIds = (prefix, rows) => rows.map((row, index) => ({ ...row, id: prefix + index }));

const toLists = ({ items, rows, columns, problems }) => {
  const ofRows = problems.filter(({ row }) => row);
  const flagged = new Set(ofRows.map(({ row }) => row));
  const records = rows.map(({ row, status }, index) => ({
    record: items[index],
    status,
    flagged: flagged.has(row),
  }));
  return {
    records: withIds("record", records),
    columns: withIds("column", columns),
    problems: withIds("problem", ofRows),
  };
};

function SaveButton({ kind, counts, flow: { preview, reading, save } }) {
  const { t } = useTranslation();
  const count = countAdded(counts);
  if (preview.questions.some(({ answer }) => !answer)) {
    return <Button disabled busy={reading} label={t("sheets.answerFirst")} />;
  }
  if (!count && !counts.fills)
    return <Button disabled busy={reading} label={t("sheets.nothing")} />;
  const label = count ? t(`sheets.${kind}.add`, { count }) : t("sheets.fill");
  return <Button icon="check" label={label} busy={reading} disabled={reading} onPress={save} />;
}

function ColumnChoices({ flow: { choices, choose } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Toggle
        label={t("sheets.keepInNotes")}
        value={choices.notes}
        onChange={(notes) => choose({ notes })}
      />
      <Toggle
        label={t("sheets.titled")}
        value={choices.titled}
        onChange={(titled) => choose({ titled })}
      />
    </Card>
  );
}

export default function ImportPreview({ kind, place, flow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { preview } = flow;
  const lists = useMemo(() => toLists(preview), [preview]);
  const counts = useMemo(() => countByStatus(preview.rows), [preview]);
  const [tab, setTab] = useState(preview.items.length ? "records" : "columns");
  const Row = ROWS[tab];

  const problemCount = format.number(lists.problems.length);
  const tabs = [
    { value: "records", label: t(`sheets.${kind}.records`) },
    { value: "columns", label: t("sheets.columns") },
    { value: "problems", label: t("sheets.problems", { n: problemCount }) },
  ];
  const sheetProblem = preview.problems.find(({ row }) => !row);
  const header = (
    <>
      <FileCard flow={flow} place={place} counts={counts} problems={lists.problems} />
      {sheetProblem && <Notice tone="warning" message={format.errorCode(sheetProblem.code)} />}
      {preview.questions.map((question) => (
        <Question key={question.key} question={question} flow={flow} />
      ))}
      <Tabs options={tabs} value={tab} onChange={setTab} />
      {tab === "columns" && <ColumnChoices flow={flow} />}
    </>
  );

  return (
    <ListScreen
      title={t(`sheets.${kind}.title`)}
      header={header}
      rows={lists[tab]}
      renderRow={(row) => <Row row={row} kind={kind} place={place} flow={flow} />}
      empty={
        tab === "problems" &&
        !sheetProblem && <Notice tone="success" message={t("sheets.noProblems")} />
      }
      footer={<SaveButton kind={kind} counts={counts} flow={flow} />}
    />
  );
}
