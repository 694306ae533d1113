import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, SearchBox, Tabs } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useLeaveGuard } from "../../components/Page/useLeaveGuard";
import { useFormat } from "../../hooks/useFormat";
import { useSearch } from "../../hooks/useSearch";
import ColumnChoices from "./ColumnChoices";
import ColumnRow from "./ColumnRow";
import FileCard from "./FileCard";
import ProblemRow from "./ProblemRow";
import Question from "./Question";
import RecordRow from "./RecordRow";
import RowEditor from "./RowEditor";
import { countAdded, countByStatus } from "./statuses";

const ROWS = { records: RecordRow, changes: RecordRow, columns: ColumnRow, problems: ProblemRow };

const SEARCH_FROM = 20;

const withIds = (prefix, rows) => rows.map((row, index) => ({ ...row, id: prefix + index }));

const hasPlace = ({ row, columnIndex }) => Boolean(row) || columnIndex !== undefined;

const getSearchFields = ({ record }) =>
  [
    "name",
    "brand",
    "model",
    "serial",
    "room",
    "email",
    "phone",
    "summary",
    "itemName",
    "description",
  ].map((field) => record[field]);

const toLists = ({ items, rows, columns, problems }) => {
  const flagged = new Set(problems.map(({ row }) => row));
  const records = rows.map((entry, index) => ({
    ...entry,
    id: `record${entry.row}`,
    record: items[index],
    flagged: flagged.has(entry.row),
  }));
  return {
    records,
    changes: records.filter(({ changes }) => changes),
    columns: withIds("column", columns),
    problems: withIds("problem", problems.filter(hasPlace)),
  };
};

function SaveButton({ kind, counts, hasChanges, flow: { preview, reading, save } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = countAdded(counts);
  if (preview.questions.some(({ answer }) => !answer)) {
    return <Button disabled busy={reading} label={t("sheets.answerFirst")} />;
  }
  if (!count && !counts.fills && !counts.updated) {
    return (
      <Button
        disabled
        busy={reading}
        label={t(hasChanges ? "sheets.changes.noneChosen" : "sheets.nothing")}
      />
    );
  }
  const otherLabel = t(counts.updated ? "sheets.update" : "sheets.fill");
  const label = count ? t(`sheets.${kind}.add`, { count, n: format.number(count) }) : otherLabel;
  return <Button icon="check" label={label} busy={reading} disabled={reading} onPress={save} />;
}

function ChangesNotice({ flow: { select } }) {
  const { t } = useTranslation();
  const actions = [
    { label: t("sheets.changes.useAll"), onPress: () => select({ update: true, decisions: {} }) },
    {
      kind: "plain",
      label: t("sheets.changes.keepAll"),
      onPress: () => select({ update: false, decisions: {} }),
    },
  ];
  return <Notice icon="compare-horizontal" message={t("sheets.changes.help")} actions={actions} />;
}

export default function ImportPreview({ kind, place, flow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { preview, choices, selection } = flow;
  const lists = useMemo(() => toLists(preview), [preview]);
  const counts = useMemo(() => countByStatus(preview.rows, selection), [preview, selection]);
  const [chosenTab, setChosenTab] = useState(null);
  const [query, setQuery] = useState("");
  const [editedRow, setEditedRow] = useState(null);
  const foundRecords = useSearch(lists.records, query, getSearchFields);
  useLeaveGuard(Object.keys(choices.corrections).length > 0, useRef(false));

  const countOf = (list) => ({ n: format.number(list.length) });
  const tabs = [
    { value: "records", label: t(`sheets.${kind}.records`) },
    { value: "changes", label: t("sheets.changes.title", countOf(lists.changes)) },
    { value: "columns", label: t("sheets.columns") },
    { value: "problems", label: t("sheets.problems", countOf(lists.problems)) },
  ].filter(({ value }) => value !== "changes" || lists.changes.length > 0);
  const firstTab = ["changes", "records"].find((name) => lists[name].length) ?? "columns";
  const tab = tabs.some(({ value }) => value === chosenTab) ? chosenTab : firstTab;
  // A new preview must not move the user to another tab.
  if (chosenTab !== tab) setChosenTab(tab);
  const Row = ROWS[tab];

  const sheetProblems = preview.problems.filter((problem) => !hasPlace(problem));
  const isSearchable = tab === "records" && (lists.records.length >= SEARCH_FROM || query !== "");
  const header = (
    <>
      <FileCard flow={flow} place={place} counts={counts} problems={lists.problems} />
      {sheetProblems.map(({ code, value }) => (
        <Notice key={code} tone="warning" title={value} message={format.errorCode(code)} />
      ))}
      {preview.questions.map((question) => (
        <Question key={question.key} question={question} place={place} flow={flow} />
      ))}
      <Tabs options={tabs} value={tab} onChange={setChosenTab} />
      {isSearchable && <SearchBox label={t("sheets.findRow")} value={query} onChange={setQuery} />}
      {tab === "changes" && lists.changes.length > 1 && <ChangesNotice flow={flow} />}
      {tab === "columns" && <ColumnChoices flow={flow} />}
      {editedRow && <RowEditor row={editedRow} flow={flow} onClose={() => setEditedRow(null)} />}
    </>
  );
  const emptyNotices = {
    records: query !== "" && <Notice message={t("search.nothing")} />,
    problems: !sheetProblems.length && <Notice tone="success" message={t("sheets.noProblems")} />,
  };

  return (
    <ListScreen
      title={t(`sheets.${kind}.title`)}
      header={header}
      rows={tab === "records" ? foundRecords : lists[tab]}
      renderRow={(row) => <Row {...{ row, kind, place, flow }} onCorrect={setEditedRow} />}
      empty={emptyNotices[tab]}
      footer={
        <SaveButton kind={kind} counts={counts} hasChanges={lists.changes.length > 0} flow={flow} />
      }
    />
  );
}
