import { DocumentRow } from "../../components/Cards";
import { getSearchFields } from "../../hooks/useSearch";
import { findOfItems } from "../../selectors/equipment";
import Document from "./Document";

export default {
  key: "documents",
  find: (view, { scopes }) => findOfItems(view, "documents", { scope: scopes }),
  dateOf: ({ date, createdAt }) => date ?? createdAt,
  textOf: (document) => getSearchFields("documents")(document),
  getTypeLabelKey: ({ type }) => `document.types.${type}`,
  Row: DocumentRow,
  Detail: Document,
  screen: "Document",
};
