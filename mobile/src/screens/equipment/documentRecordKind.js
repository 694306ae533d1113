import { DocumentRow } from "../../components/Cards";
import { listDocumentTexts } from "../../components/Equipment/describeDocument";
import { findOfItems } from "../../selectors/equipment";
import Document from "./Document";

export default {
  key: "documents",
  find: (view, { scopes }) => findOfItems(view, "documents", { scope: scopes }),
  dateOf: ({ date, createdAt }) => date ?? createdAt,
  textOf: listDocumentTexts,
  getTypeLabelKey: ({ type }) => `document.types.${type}`,
  Row: DocumentRow,
  Detail: Document,
  screen: "Document",
};
