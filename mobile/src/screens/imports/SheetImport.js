import { withRecord } from "../../components/Page";
import ImportDone from "./ImportDone";
import ImportPreview from "./ImportPreview";
import ImportStart from "./ImportStart";
import { useSheetImport } from "./useSheetImport";

const importOf = (kind, placeField) =>
  function SheetImport({ row: place }) {
    const flow = useSheetImport({ kind, [placeField]: place.id });
    if (flow.counts) return <ImportDone kind={kind} place={place} flow={flow} />;
    const Step = flow.preview ? ImportPreview : ImportStart;
    return <Step kind={kind} place={place} flow={flow} />;
  };

export const EquipmentImport = withRecord("properties", importOf("equipment", "propertyId"), {
  capability: "edit",
});

export const CustomerImport = withRecord("businesses", importOf("customers", "businessId"));
