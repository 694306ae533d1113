import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { Button, Card, Photos, Row } from "../../components/Common";
import { useClient } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";

/** Opens the PDF or the photos of `paper`, and takes the last of several photos off it. */
export default function PaperFiles({ paper: { id, files } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const format = useFormat();
  const [{ key: mediaKey, name, mime, sizeBytes }] = files;
  if (mime === PDF) {
    return (
      <Card rows>
        <Row
          icon="file-pdf-box"
          title={name}
          subtitle={format.size(sizeBytes)}
          onPress={() => navigation.navigate("Viewer", { mediaKey, name, mime })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Photos keys={files.map(({ key }) => key)} />
      {files.length > 1 && (
        <Button
          kind="tonal"
          size="small"
          icon="arrow-expand-vertical"
          label={t("papers.split")}
          onPress={() => client.run("splitPaper", { paperId: id, mediaKey: files.at(-1).key })}
        />
      )}
    </Card>
  );
}
