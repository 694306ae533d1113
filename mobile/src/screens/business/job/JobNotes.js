import { useNavigation } from "@react-navigation/native";
import { isNoteFrozen } from "@tendbook/domain/features/business/jobStatus.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/Cards";
import { Inline, Pill, Section, SyncMark, Text, Touchable } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { selectMemberName } from "../../../selectors/business";
import { RADIUS } from "../../../styles/theme";
import AddButton from "./AddButton";
import { useOfferReissue } from "./useJobSteps";

function NoteRow({ row: note, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const author = useRecords(selectMemberName, note.scope, note.createdBy);
  const offerReissue = useOfferReissue(job);
  const edit = () => navigation.navigate("JobNoteEditor", { id: note.id });
  const Box = job.archived ? View : Touchable;
  return (
    <Box style={styles.note} onPress={isNoteFrozen(job, note) ? offerReissue : edit}>
      <Text>{note.text}</Text>
      <Inline>
        <Text variant="small" tone="muted">
          {joinDetails(author, format.day(note.createdAt))}
        </Text>
        {note.internal && (
          <Pill tone="warning" icon="eye-off-outline" label={t("jobNote.internal")} />
        )}
        <SyncMark id={note.id} />
      </Inline>
    </Box>
  );
}

export default function JobNotes({ file: { job, notes } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (job.archived && !notes.length) return null;
  return (
    <Section title={t("common.notes")}>
      <RowCard rows={notes} Row={NoteRow} job={job} />
      {!job.archived && (
        <>
          <AddButton
            job={job}
            label={t("jobNote.add")}
            onPress={() => navigation.navigate("JobNoteEditor", { jobId: job.id })}
          />
          <Slot name="jobNoteControls" job={job} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ note: { gap: 4, padding: 12, borderRadius: RADIUS.control } });
