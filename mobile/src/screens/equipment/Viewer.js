import { useTranslation } from "react-i18next";
import FileScreen from "./FileScreen";

/** Any stored file by its `mediaKey`. Without `name` and `mime`, it is a photo. */
export default function Viewer({ route: { params } }) {
  const { t } = useTranslation();
  return <FileScreen file={{ name: t("document.types.photo"), mime: "image/jpeg", ...params }} />;
}
