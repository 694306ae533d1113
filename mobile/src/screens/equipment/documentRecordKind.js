import { getI18n } from "react-i18next";
import { DocumentRow } from "../../components/Cards";
import { findOfItems } from "../../selectors/equipment";
import Document from "./Document";

export default {
  key: "documents",
  find: (view, { scopes }) => findOfItems(view, "documents", { scope: scopes }),
  dateOf: ({ date, createdAt }) => date ?? createdAt,
  textOf: ({ name, type, seller }) => [name, getI18n().t(`document.types.${type}`), seller],
  getTypeLabelKey: ({ type }) => `document.types.${type}`,
  Row: DocumentRow,
  Detail: Document,
  screen: "Document",
};
