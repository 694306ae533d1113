import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { useDraftStore } from "../../context/DraftsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFormat } from "../../hooks/useFormat";
import { listDraftFiles } from "../../services/drafts/draftValues";
import Button from "../Common/Button";
import Card from "../Common/Card";
import Facts from "../Common/Facts";
import Inline from "../Common/Inline";
import Row from "../Common/Row";
import Thumbnail from "../Common/Thumbnail";
import { useDiscardGuard } from "../Fields/useDiscardGuard";

function FileRow({ file: { key, name, mime, sizeBytes } }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="file-pdf-box"
      leading={mime === PDF ? undefined : <Thumbnail mediaKey={key} />}
      title={name}
      subtitle={useFormat().size(sizeBytes)}
      onPress={() => navigation.navigate("Viewer", { mediaKey: key, name, mime })}
    />
  );
}

/** A draft's text and files without its form, to read, copy or discard. */
export default function DraftContents({ draft }) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const { toast } = useFeedback();
  const files = listDraftFiles(draft);
  const confirmDiscard = useDiscardGuard(true, () =>
    store.remove(draft.id).then(store.releaseUnusedFiles),
  );
  const copyText = async () => {
    await setStringAsync(draft.summary.map(({ label, value }) => `${label}: ${value}`).join("\n"));
    toast(t("common.copied"));
  };

  return (
    <>
      <Facts facts={draft.summary} />
      {files.length > 0 && (
        <Card rows>
          {files.map((file) => (
            <FileRow key={file.key} file={file} />
          ))}
        </Card>
      )}
      <Inline>
        {draft.summary.length > 0 && (
          <Button
            grow
            kind="tonal"
            icon="content-copy"
            label={t("draft.copy")}
            onPress={copyText}
          />
        )}
        <Button grow kind="plain" label={t("form.discard")} onPress={confirmDiscard} />
      </Inline>
    </>
  );
}
