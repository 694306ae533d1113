import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Toggle } from "../../components/Common";
import PickerRow from "./PickerRow";

function HeaderRow({ flow: { preview, choose } }) {
  const { t } = useTranslation();
  const { headerRow, topRows } = preview;
  const options = [
    { value: null, label: t("sheets.header.none") },
    ...topRows.map(({ row, text }) => ({
      value: row,
      label: t("sheets.row", { n: row }),
      detail: text,
    })),
  ];
  const chooseHeader = (row) =>
    choose({ titled: row !== null, headerRow: row ?? undefined, mapping: {} });
  return (
    <PickerRow
      icon="table-headers-eye"
      title={headerRow ? t("sheets.header.inRow", { n: headerRow }) : t("sheets.header.none")}
      subtitle={topRows.find(({ row }) => row === headerRow)?.text}
      picker={{ title: t("sheets.header.choose"), options, value: headerRow, onPick: chooseHeader }}
    />
  );
}

export default function ColumnChoices({ flow }) {
  const { t } = useTranslation();
  const { preview, choices, choose } = flow;
  return (
    <Card rows>
      {preview.topRows.length > 0 && <HeaderRow flow={flow} />}
      {preview.fields.includes("notes") && (
        <View style={styles.toggle}>
          <Toggle
            label={t("sheets.keepInNotes")}
            value={choices.notes}
            onChange={(notes) => choose({ notes })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { padding: 10 } });
