import { PropertyImportLink, WorkspaceImportLink } from "./ImportLinks";
import { CustomerImport, EquipmentImport } from "./SheetImport";

export default {
  screens: {
    EquipmentImport: { component: EquipmentImport, path: "properties/:id/import" },
    CustomerImport: { component: CustomerImport, path: "businesses/:id/import" },
  },
  slots: { propertyLinks: [PropertyImportLink], moreSetupLinks: [WorkspaceImportLink] },
};
