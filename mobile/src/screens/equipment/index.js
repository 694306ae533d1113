import { ItemRow } from "../../components/Cards";
import { findItems, findOfItems, itemText } from "../../selectors/equipment";
import Document from "./Document";
import documentRecordKind from "./documentRecordKind";
import { Equipment, PropertyItems } from "./Equipment";
import Item from "./Item";
import { DetailRow } from "./ItemDetails";
import ItemEditor from "./ItemEditor";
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
      {
        key: "items",
        select: (view) => findItems(view),
        textOf: itemText,
        Row: ItemRow,
        screen: "Item",
      },
      {
        key: "details",
        select: (view) => findOfItems(view, "itemDetails"),
        textOf: ({ label, value }) => [label, value],
        Row: DetailRow,
        screen: "Item",
        getId: ({ itemId }) => itemId,
      },
    ],
    recordKinds: [documentRecordKind],
  },
};
