import { withRecord } from "../../components/Page";
import ImportDone from "./ImportDone";
import ImportPreview from "./ImportPreview";
import ImportStart from "./ImportStart";
import { useSheetImport } from "./useSheetImport";

const PLACE_FIELDS = { properties: "propertyId", businesses: "businessId" };

const createImportScreen = (kind, table, capability) => {
  function SheetImport({ row: place }) {
    const flow = useSheetImport({ kind, [PLACE_FIELDS[table]]: place.id });
    if (flow.result) return <ImportDone kind={kind} place={place} flow={flow} />;
    const Step = flow.preview ? ImportPreview : ImportStart;
    return <Step kind={kind} place={place} flow={flow} />;
  }
  return withRecord(table, SheetImport, { capability });
};

export const EquipmentImport = createImportScreen("equipment", "properties", "edit");

export const HistoryImport = createImportScreen("history", "properties", "edit");

export const CustomerImport = createImportScreen("customers", "businesses", "edit");

export const PriceImport = createImportScreen("prices", "businesses", "administer");
