import { MAX_DOCUMENT_PHOTOS } from "@tendbook/domain/features/equipment/entities/documents.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Common";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";

const canJoin = (files) =>
  files.length <= MAX_DOCUMENT_PHOTOS && files.every(({ mime }) => mime !== PDF);

/** Stands between two photographed papers, and makes `paper` the next page of `previous`. */
export default function JoinButton({ paper, previous }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  if (!previous || !canJoin([...previous.files, ...paper.files])) return null;

  const joinPapers = async () => {
    await client.run("joinPapers", { id: previous.id, paperId: paper.id });
    const split = { paperId: previous.id, mediaKey: paper.files[0].key };
    toast(t("papers.joined"), {
      label: t("common.undo"),
      onPress: () => client.run("splitPaper", split),
    });
  };
  return (
    <Button
      kind="plain"
      size="small"
      icon="arrow-collapse-vertical"
      label={t("papers.join")}
      style={styles.button}
      onPress={joinPapers}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "center", marginTop: -12 } });
