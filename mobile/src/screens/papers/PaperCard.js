import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { listLikelyDates } from "@tendbook/domain/features/papers/dateQuestion.js";
import { EMPTY_READING } from "@tendbook/domain/features/papers/proposal.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  Chips,
  IconButton,
  Inline,
  Row,
  Text,
  Thumbnail,
} from "../../components/Common";
import { listItemOptions } from "../../components/Equipment/itemOptions";
import { Field } from "../../components/Fields";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { playHaptic } from "../../device/haptics";
import { useCurrency } from "../../hooks/useCurrency";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { selectParent } from "../../selectors/recordParents";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";
import AdditionRows from "./AdditionRows";
import { describeNewItem, describePaperName } from "./describePaper";
import PaperPills from "./PaperPills";
import { selectDestination, selectProposal } from "./selectors";
import { useDiscardPaper } from "./useDiscardPaper";
import { useFilePaper } from "./useFilePaper";

/** More equally likely items than this are chosen in the form. */
const MAX_ITEM_CHOICES = 4;

const selectItemChoices = (view, matches) => {
  if (matches.length < 2 || matches.length > MAX_ITEM_CHOICES) return [];
  const items = matches.map(({ item }) => item);
  return listItemOptions(view, items).map(({ value, label, detail }) => ({
    value,
    label: joinDetails(label, detail),
  }));
};

const describeFiling = (t, parent, { addsItem, itemName }) => {
  if (!parent) return t("papers.file");
  return addsItem
    ? t("papers.addAndFile", { name: itemName })
    : t("papers.fileUnder", { place: parent.name });
};

function Question({ label, options, value, showsError, onChange }) {
  const { t } = useTranslation();
  if (options.length < 2) return null;
  return (
    <View style={styles.padded}>
      <Field label={label} error={showsError && !value && t("papers.chooseOne")}>
        <Chips {...{ label, options, value, onChange }} />
      </Field>
    </View>
  );
}

function ProposalCard({ paper, reading, destination: { matches, parentId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [choices, setChoices] = useState({ parentId });
  const [showsErrors, setShowsErrors] = useState(false);
  const parent = useRecords(selectParent, choices.parentId);
  const proposal = useRecords(selectProposal, reading, choices.parentId);
  const itemChoices = useRecords(selectItemChoices, matches);
  const localCurrency = useCurrency(parent?.propertyId ?? matches[0]?.item.propertyId);
  const filePaper = useFilePaper(paper, reading);
  const discardPaper = useDiscardPaper(paper);

  const values = { ...proposal, itemName: describeNewItem(t, reading), ...choices };
  const { type, seller, date, amount } = values;
  const currency = values.currency || localCurrency;
  const name = describePaperName(t, paper, parent, values);
  const dateChoices = listLikelyDates(reading.date).map((value) => ({
    value,
    label: format.date(value),
  }));
  const canFileHere = Boolean(type) && (Boolean(parent) || itemChoices.length > 0);
  const total = amount && (currency ? format.money(amount, currency) : format.number(amount));

  const choose = (changes) => setChoices({ ...choices, ...changes });
  const openForm = () => navigation.navigate("FilePaper", { id: paper.id });
  const fileAsShown = async () => {
    if (!parent || (dateChoices.length > 1 && !date)) return setShowsErrors(true);
    await filePaper(values);
    playHaptic("success");
  };

  return (
    <Card rows role="group" aria-label={name}>
      <Row
        icon={DOCUMENT_ICONS[type || "other"]}
        leading={
          paper.files[0].mime === PDF ? undefined : <Thumbnail mediaKey={paper.files[0].key} />
        }
        title={name}
        subtitle={seller}
        onPress={openForm}
      >
        {Boolean(date || total) && (
          <Text variant="small">{joinDetails(date && format.date(date), total)}</Text>
        )}
        <PaperPills paper={paper} match={matches.length === 1 ? matches[0] : undefined} />
      </Row>
      {canFileHere && (
        <>
          <Question
            label={t("papers.whichItem")}
            options={itemChoices}
            value={choices.parentId}
            showsError={showsErrors}
            onChange={(id) => setChoices({ parentId: id, date })}
          />
          <Question
            label={t("document.whichDate")}
            options={dateChoices}
            value={date}
            showsError={showsErrors}
            onChange={(value) => choose({ date: value })}
          />
        </>
      )}
      {parent && (
        <AdditionRows {...{ reading, values, currency }} item={parent.item} onChange={choose} />
      )}
      <Inline style={[styles.padded, styles.actions]}>
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t("papers.discard", { name })}
          onPress={discardPaper}
        />
        <Button
          size="small"
          style={styles.mainButton}
          {...(canFileHere
            ? {
                label: describeFiling(t, parent, values),
                onPress: fileAsShown,
              }
            : { kind: "tonal", label: t("papers.fileByHand"), onPress: openForm })}
        />
      </Inline>
    </Card>
  );
}

/** A paper in the inbox. Its button saves exactly what the card shows. */
export default function PaperCard({ paper }) {
  const reading = paper.reading ?? EMPTY_READING;
  const destination = useRecords(selectDestination, useViewer(), useWorkspace(), reading);
  // What the user ticked was for one reading and one item.
  const key = `${destination.parentId}/${Boolean(paper.reading)}`;
  return <ProposalCard key={key} {...{ paper, reading, destination }} />;
}

const styles = StyleSheet.create({
  padded: { padding: 10 },
  actions: { flexWrap: "nowrap", paddingTop: 4, paddingStart: 0 },
  mainButton: { flex: 1 },
});
