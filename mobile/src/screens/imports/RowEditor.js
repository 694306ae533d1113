import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { useFormat } from "../../hooks/useFormat";
import { getColumnTitle } from "./labels";

/** Past this many columns, the empty cells of a row would bury the filled ones. */
const MAX_FIELDS = 30;

const getFieldName = ({ index }) => `cell${index}`;

/** Corrects the cells of the sheet's `row`. Saving a row that was left out also takes it in. */
export default function RowEditor({ row, flow: { file, preview, choices, choose }, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = preview.cells[row];
  const problems = preview.problems.filter((problem) => problem.row === row);
  const isLeftOut = problems.some(({ outcome }) => outcome === "skipped");
  const columns = preview.columns.filter(
    ({ index, field, ignored }, position) =>
      !ignored && (cells[index] || (field && position < MAX_FIELDS)),
  );
  const toValues = (getText) =>
    Object.fromEntries(columns.map((column) => [getFieldName(column), getText(column)]));
  const form = useRecordForm(
    "importRow",
    toValues(() => ""),
    { id: [file.name, preview.sheet, row].join("/"), ...toValues(({ index }) => cells[index]) },
  );

  const save = (values, { changes }) => {
    const edited = columns.filter((column) => getFieldName(column) in changes);
    const texts = edited.map((column) => [column.index, values[getFieldName(column)]]);
    const rowCorrections = { ...choices.corrections[row], ...Object.fromEntries(texts) };
    return choose({
      corrections: { ...choices.corrections, [row]: rowCorrections },
      include: isLeftOut ? [...choices.include, row] : choices.include,
    });
  };

  const renderField = (column) => {
    const problem = problems.find(({ field }) => field && field === column.field);
    return (
      <TextField
        key={column.index}
        name={getFieldName(column)}
        label={getColumnTitle(t, column)}
        kind={cells[column.index]?.includes("\n") ? "multiline" : "text"}
        warning={problem && <Notice tone="warning" message={format.errorCode(problem.code)} />}
        autoCorrect={false}
      />
    );
  };

  return (
    <FormSheet
      form={form}
      title={t("sheets.row", { n: row })}
      saveLabel={t(isLeftOut ? "sheets.includeRow" : "sheets.applyCorrection")}
      onSave={save}
      onClose={onClose}
    >
      {columns.map(renderField)}
    </FormSheet>
  );
}
