import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { selectUnits } from "../../../selectors/rentals";
import AddUnitsSheet from "./AddUnitsSheet";

/** Prompts a landlord on Home to add units while the current building has none. */
export default function FirstUnitsNotice() {
  const { t } = useTranslation();
  const { id: propertyId, kind, readOnly } = useWorkspace().workspace;
  const units = useRecords(selectUnits, propertyId);
  const [adding, setAdding] = useState(false);
  if (kind !== "landlord" || readOnly) return null;
  return (
    <>
      {units.length === 0 && (
        <Notice
          icon="door"
          title={t("unit.empty")}
          message={t("unit.emptyHelp")}
          actions={[{ label: t("unit.add"), icon: "plus", onPress: () => setAdding(true) }]}
        />
      )}
      {adding && <AddUnitsSheet propertyId={propertyId} onClose={() => setAdding(false)} />}
    </>
  );
}
