import { useNavigation } from "@react-navigation/native";
import { getMergedValues } from "@tendbook/domain/features/equipment/mergedValues.js";
import { findSameSerial } from "@tendbook/domain/features/equipment/serials.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ItemRow } from "../../components/Cards";
import { Button, Card, Notice, PickerSheet, Row, Section } from "../../components/Common";
import { listItemOptions } from "../../components/Equipment/itemOptions";
import { Screen, withRecord } from "../../components/Page";
import { useRecords, useRow } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFeedback } from "../../hooks/useFeedback";
import { findItems } from "../../selectors/equipment";
import ItemFacts from "./ItemFacts";

const selectCandidates = (view, item) => {
  const others = findItems(view, { propertyId: item.propertyId }).filter(
    ({ id }) => id !== item.id,
  );
  return { options: listItemOptions(view, others), sameSerialId: findSameSerial(others, item)?.id };
};

function DuplicateChoice({ duplicate, options, onChange }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  return (
    <Card rows>
      {duplicate ? (
        <ItemRow row={duplicate} trailing={undefined} onPress={openPicker} />
      ) : (
        <Row icon="magnify" title={t("merge.choose")} onPress={openPicker} />
      )}
      {isPicking && (
        <PickerSheet
          title={t("merge.choose")}
          options={options}
          value={duplicate?.id}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}

/** Merges another item into this one, after a preview of the result. */
function MergeItem({ row: item }) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  const { toast } = useFeedback();
  const { options, sameSerialId } = useRecords(selectCandidates, item);
  const [duplicateId, setDuplicateId] = useState(sameSerialId);
  const duplicate = useRow("items", duplicateId);

  const merge = async () => {
    const names = { name: item.name, duplicate: duplicate.name };
    const question = { title: t("merge.question", names), action: t("merge.action") };
    const input = { id: duplicateId, intoId: item.id, language };
    if (!(await confirmedRun("mergeItem", input, question))) return;
    navigation.goBack();
    toast(t("merge.done", names));
  };

  return (
    <Screen
      title={t("merge.title")}
      footer={<Button label={t("merge.action")} disabled={!duplicate} onPress={merge} />}
    >
      <Section title={t("merge.kept")}>
        <Card rows>
          <ItemRow row={item} trailing={null} />
        </Card>
      </Section>
      <Section title={t("merge.duplicate")}>
        <DuplicateChoice duplicate={duplicate} options={options} onChange={setDuplicateId} />
      </Section>
      {duplicate && (
        <Section title={t("merge.result")}>
          <Notice message={t("merge.help")} />
          <ItemFacts item={{ ...item, ...getMergedValues(item, duplicate, language) }} />
        </Section>
      )}
    </Screen>
  );
}

export default withRecord("items", MergeItem, { capability: "delete" });
