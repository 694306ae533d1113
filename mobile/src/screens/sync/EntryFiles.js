import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { Card, Row, Thumbnail } from "../../components/Common";
import SignatureImage from "../../components/Signature/SignatureImage";
import { useFormat } from "../../hooks/useFormat";

/** The signature and the files of an outbox entry. A file opens in the viewer, which can save it. */
export default function EntryFiles({ entry }) {
  const navigation = useNavigation();
  const format = useFormat();
  const { signatureKey } = entry.input;
  const files = entry.files.filter(({ key }) => key !== signatureKey);
  return (
    <>
      {signatureKey && <SignatureImage mediaKey={signatureKey} />}
      {files.length > 0 && (
        <Card rows>
          {files.map(({ key, name, mime, sizeBytes }) => (
            <Row
              key={key}
              icon="file-pdf-box"
              leading={mime === PDF ? undefined : <Thumbnail mediaKey={key} />}
              title={name}
              subtitle={format.size(sizeBytes)}
              onPress={() => navigation.navigate("Viewer", { mediaKey: key, name, mime })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
