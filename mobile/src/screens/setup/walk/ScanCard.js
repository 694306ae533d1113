import { findSameSerial } from "@tendbook/domain/features/equipment/serials.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, IconButton, IconTile, Notice, Row, Text } from "../../../components/Common";
import SquareImage from "../../../components/Common/SquareImage";
import { FieldPair, SelectField, TextField } from "../../../components/Fields";
import LabelReviewSheet from "../../../components/Labels/LabelReviewSheet";
import { useFileUri } from "../../../hooks/useFileUri";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { addDatePrecision, prependValues } from "../../../services/labelReadings";
import { findTargetItem, getAutomaticName, getLabelValues, getSuggestions } from "./scans";
import { listAllTargets } from "./targetOptions";

const MAX_TEXT_LENGTH = 80;

function LabelRow({ scan, number, scanList }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChecking, setIsChecking] = useState(false);
  const photo = scanList.getPhoto(scan);
  const { uri = photo?.uri } = useFileUri(photo?.uri ? null : photo?.key);
  const values = addDatePrecision(getLabelValues(scan));
  const { brand, model, serial, manufactureDate } = values;
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      tone="muted"
      label={t("walk.remove", { number })}
      onPress={() => scanList.removeScan(scan)}
    />
  );
  return (
    <>
      <Row
        leading={
          uri ? (
            <SquareImage aria-hidden uri={uri} size={56} />
          ) : (
            <IconTile icon="barcode" size={56} />
          )
        }
        title={joinDetails(brand, model) || t("walk.label", { number })}
        subtitle={joinDetails(
          serial && `${t("item.serial")}: ${serial}`,
          manufactureDate && t("scan.made", { date: format.dateOf(values, "manufactureDate") }),
        )}
        trailing={removeButton}
        onPress={() => setIsChecking(true)}
      >
        <Text variant="label" tone="link">
          {t(model || serial ? "scan.check" : "walk.noValues")}
        </Text>
      </Row>
      {isChecking && (
        <LabelReviewSheet
          id={scan.id}
          uri={uri}
          suggestions={prependValues(scan.checkedValues ?? {}, getSuggestions(scan))}
          onConfirm={(checkedValues) => scanList.updateScan(scan.id, { checkedValues })}
          onClose={() => setIsChecking(false)}
        />
      )}
    </>
  );
}

/** The scan at `index` of the walk's form. `newItems` are those that the walk would add. */
export default function ScanCard({ index, scanList, recordedItems, newItems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { scans } = scanList;
  const scan = scans[index];
  const duplicate = findSameSerial([...recordedItems, ...newItems], {
    ...getLabelValues(scan),
    id: scan.id,
  });
  const isRecorded = Boolean(findTargetItem(scan, recordedItems));
  return (
    <Card rows>
      <LabelRow scan={scan} number={format.number(index + 1)} scanList={scanList} />
      <View style={styles.fields}>
        {duplicate && (
          <Notice tone="warning" message={t("item.sameSerial", { name: duplicate.name })} />
        )}
        <FieldPair>
          <SelectField
            name={`scans.${index}.target`}
            label={t("walk.target")}
            hint={isRecorded && t("walk.recordedItem")}
            options={listAllTargets(t, { scan, scans, recordedItems })}
          />
          <TextField
            name={`scans.${index}.room`}
            label={t("item.room")}
            maxLength={MAX_TEXT_LENGTH}
          />
        </FieldPair>
        {!isRecorded && (
          <TextField
            name={`scans.${index}.name`}
            label={t("common.name")}
            placeholder={getAutomaticName(t, scan)}
            maxLength={MAX_TEXT_LENGTH}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12, padding: 12, paddingTop: 4 } });
