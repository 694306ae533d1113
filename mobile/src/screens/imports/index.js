import { PropertyImportLink, WorkspaceImportLink } from "./ImportLinks";
import { CustomerImport, EquipmentImport, HistoryImport, PriceImport } from "./SheetImport";

export default {
  screens: {
    EquipmentImport: { component: EquipmentImport, path: "properties/:id/import" },
    HistoryImport: { component: HistoryImport, path: "properties/:id/import-history" },
    PriceImport: { component: PriceImport, path: "businesses/:id/import-prices" },
    CustomerImport: { component: CustomerImport, path: "businesses/:id/import" },
  },
  slots: { propertyLinks: [PropertyImportLink], moreSetupLinks: [WorkspaceImportLink] },
};
