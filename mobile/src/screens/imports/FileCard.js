import { COMMON_ENCODINGS } from "@tendbook/domain/features/imports/limits.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconButton, Pill, Row, Toggle } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import PickerRow from "./PickerRow";
import { FLAGGED, SKIPPED } from "./statuses";
import Tally from "./Tally";

/** Such a file reads the same in every encoding, so there is nothing to choose. */
const PLAIN = "ASCII";

function EncodingRow({ flow: { preview, choose } }) {
  const { t } = useTranslation();
  const toOption = (value) => ({ value, label: t(`sheets.encodings.${value}`), detail: value });
  return (
    <PickerRow
      icon="translate"
      title={t("sheets.readAs", { encoding: preview.encoding })}
      subtitle={t("sheets.encodingHint")}
      picker={{
        title: t("sheets.encoding"),
        options: COMMON_ENCODINGS.map(toOption),
        value: preview.encoding,
        onPick: (encoding) => choose({ encoding }),
      }}
    />
  );
}

function SheetRow({ flow: { preview, chooseSheet } }) {
  const { t } = useTranslation();
  return (
    <PickerRow
      icon="table-multiple"
      title={t("sheets.sheetNamed", { name: preview.sheet })}
      subtitle={t("sheets.otherSheets")}
      picker={{
        title: t("sheets.sheet"),
        options: preview.sheets.map((value) => ({ value, label: value })),
        value: preview.sheet,
        onPick: chooseSheet,
      }}
    />
  );
}

/** The file, how it was read, and what importing it would do. */
export default function FileCard({ flow, place, counts, problems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { file, preview, choices } = flow;
  const { encoding = PLAIN } = preview;
  const skipped = problems.filter(({ outcome }) => outcome === "skipped").length;
  const flagged = problems.length - skipped;
  const tally = (key, n) => t("sheets.tally", { label: t(key), n: format.number(n) });
  const another = (
    <IconButton icon="file-replace-outline" label={t("sheets.chooseAnother")} onPress={flow.pick} />
  );

  return (
    <Card rows>
      <Row
        icon="file-table-outline"
        title={file.name}
        subtitle={t("sheets.into", { name: place.name })}
        trailing={another}
      />
      {encoding !== PLAIN && <EncodingRow flow={flow} />}
      {preview.sheets?.length > 1 && <SheetRow flow={flow} />}
      {preview.items.length > 0 && (
        <View style={styles.outcome}>
          <Tally counts={counts}>
            {flagged > 0 && <Pill {...FLAGGED} label={tally("sheets.flagged", flagged)} />}
            {skipped > 0 && <Pill {...SKIPPED} label={tally("sheets.leftOut", skipped)} />}
          </Tally>
          {Boolean(counts.deleted || counts.revived) && (
            <Toggle
              label={t("sheets.revive")}
              value={choices.revive}
              onChange={(revive) => flow.choose({ revive })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ outcome: { gap: 8, padding: 10 } });
