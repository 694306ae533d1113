import { DocumentRow, ItemRow } from "../../components/Cards";
import Document from "./Document";
import documentRecordKind from "./documentRecordKind";
import { Equipment, PropertyItems } from "./Equipment";
import Item from "./Item";
import { DetailRow } from "./ItemDetails";
import ItemEditor from "./ItemEditor";
import ItemWarrantyRow from "./ItemWarrantyRow";
import MergeItem from "./MergeItem";
import Replace from "./Replace";
import UnitItems from "./UnitItems";
import Viewer from "./Viewer";
import WarrantyEditor from "./WarrantyEditor";

export default {
  tabs: { Equipment: { component: Equipment, path: "equipment", icon: "toolbox-outline" } },
  screens: {
    PropertyItems: { component: PropertyItems, path: "properties/:id/equipment" },
    Item: { component: Item, path: "items/:id" },
    ItemEditor: { component: ItemEditor, path: "edit/item" },
    UnitItems: { component: UnitItems, path: "units/:id/equipment" },
    Replace: { component: Replace, path: "items/:id/replace" },
    MergeItem: { component: MergeItem, path: "items/:id/merge" },
    WarrantyEditor: { component: WarrantyEditor, path: "edit/warranty" },
    Document: { component: Document, path: "documents/:id" },
    Viewer: { component: Viewer, path: "files/:mediaKey" },
  },
  slots: {
    searchSources: [
      { table: "items", Row: ItemRow, screen: "Item", excerptFields: ["serial", "notes"] },
      { table: "itemDetails", Row: DetailRow, screen: "Item", idField: "itemId" },
      {
        table: "warranties",
        Row: ItemWarrantyRow,
        screen: "Item",
        idField: "itemId",
        excerptFields: ["phone"],
      },
      { table: "documents", Row: DocumentRow, screen: "Document" },
    ],
    recordKinds: [documentRecordKind],
  },
};
