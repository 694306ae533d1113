import { useTranslation } from "react-i18next";
import FileScreen from "./FileScreen";

/** Any stored file by its `mediaKey`. `name` and `mime` default to those of a photo. */
export default function Viewer({ route: { params } }) {
  const { t } = useTranslation();
  const file = { name: t("document.types.photo"), mime: "image/jpeg", ...params };
  return <FileScreen title={t("viewer.title")} file={file} />;
}
