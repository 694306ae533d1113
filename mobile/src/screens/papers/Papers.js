import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button, EmptyState, Inline, Notice, VirtualRows } from "../../components/Common";
import RejectedFiles from "../../components/Common/RejectedFiles";
import { PAPERS_ICON } from "../../components/Equipment/unfiledPaper";
import { usePickedFiles } from "../../components/Fields/usePickedFiles";
import { Screen } from "../../components/Page";
import { DoubleTapGuard } from "../../components/Page/Frame";
import { useReceivedFiles } from "../../context/ReceivedFilesContext";
import { useClient, useRecords } from "../../context/RecordsContext";
import { pickDocuments, pickPhotos, takePhoto } from "../../device/pickers";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { addPaper } from "./addPaper";
import JoinButton from "./JoinButton";
import PaperCard from "./PaperCard";
import { selectPapers } from "./selectors";

const SOURCES = [
  { key: "camera", icon: "camera-outline", picker: takePhoto },
  { key: "photos", icon: "image-multiple-outline", picker: pickPhotos },
  { key: "files", icon: "paperclip", picker: pickDocuments },
];

/** Returns `addFrom(picker)`, which makes a paper of each picked file, and the `rejected` files. */
const usePaperPicker = () => {
  const { t } = useTranslation();
  const client = useClient();
  const picked = usePickedFiles(t("papers.title"));

  // The draft holds the files until all are papers, so a failure or a restart loses none.
  const { run: addPapers, busy: isAdding } = useAction(async (files) => {
    if (!files.length) return;
    for (const file of files) await addPaper(client, file);
    await picked.clearFiles();
  });
  const addRestoredFiles = useEffectEvent(() => addPapers(picked.files));
  useEffect(() => void addRestoredFiles(), []);

  return {
    isAdding,
    rejected: picked.rejected,
    addFrom: async (picker) => addPapers(await picked.pickWith(picker)),
  };
};

/** Names each shared or dropped file that cannot be kept. */
function RejectedShares() {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, entries } = useReceivedFiles();
  return entries
    .filter(({ errorCode }) => errorCode)
    .map((entry) => (
      <Notice
        key={entry.id}
        tone="danger"
        title={t("draft.fileRejected", { name: entry.name })}
        message={format.errorCode(entry.errorCode)}
        actions={[{ label: t("papers.dismiss"), onPress: () => store.remove(entry) }]}
      />
    ));
}

/** The inbox: each of the user's papers, with how it would be filed. */
export default function Papers() {
  const { t } = useTranslation();
  const papers = useRecords(selectPapers);
  const { addFrom, isAdding, rejected } = usePaperPicker();

  const footer = (
    <Inline>
      {SOURCES.map(({ key, icon, picker }) => (
        <Button
          key={key}
          grow
          size="small"
          kind={papers.length ? "tonal" : "filled"}
          icon={icon}
          label={t(`papers.sources.${key}`)}
          disabled={isAdding}
          style={styles.source}
          onPress={() => addFrom(picker)}
        />
      ))}
    </Inline>
  );
  // Filing a paper moves the next one's button under the finger.
  const renderPaper = (paper) => (
    <View style={styles.paper}>
      <JoinButton paper={paper} previous={papers[papers.indexOf(paper) - 1]} />
      <PaperCard paper={paper} />
      <DoubleTapGuard key={papers.length} />
    </View>
  );

  return (
    <Screen title={t("papers.title")} footer={footer}>
      <RejectedShares />
      <RejectedFiles rejected={rejected} />
      {papers.length ? (
        <VirtualRows rows={papers} renderRow={renderPaper} />
      ) : (
        <EmptyState
          icon={PAPERS_ICON}
          title={t("papers.empty")}
          message={t(Platform.OS === "web" ? "papers.emptyHelpWeb" : "papers.emptyHelp")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { paddingBottom: 12 },
  source: { paddingHorizontal: 8 },
});
