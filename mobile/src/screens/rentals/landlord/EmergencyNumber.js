import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient, useRecords, useViewer } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { joinDetails } from "../../../hooks/useFormat";
import { findBuildings } from "../../../selectors/rentals";

const ICON = "phone-alert-outline";

function EmergencyNumberSheet({ buildings, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { user } = useViewer();
  const [{ id, landlordName, emergencyPhone }] = buildings;
  const form = useRecordForm(
    "emergencyNumber",
    { landlordName: "", emergencyPhone: "" },
    { id, landlordName: landlordName ?? user.displayName, emergencyPhone },
  );
  const save = async (values) => {
    for (const building of buildings) {
      await client.run("editProperty", { ...values, id: building.id });
    }
  };
  return (
    <FormSheet form={form} title={t("landlord.title")} onSave={save} onClose={onClose}>
      <TextField name="landlordName" label={t("landlord.name")} />
      <TextField
        name="emergencyPhone"
        kind="phone"
        autoFocus
        label={t("landlord.phone")}
        hint={t("landlord.readers", { names: joinDetails(...buildings.map(({ name }) => name)) })}
      />
    </FormSheet>
  );
}

export function EmergencyNumberLink({ property }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row icon={ICON} title={t("landlord.title")} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <EmergencyNumberSheet buildings={[property]} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const selectBuildingsWithoutNumber = (view, viewer, scopes) => {
  const hasTenants = ({ scope }) =>
    view.find("memberships", { scope, role: "tenant", status: ["invited", "active"] }).length > 0;
  return findBuildings(view, scopes).filter(
    (building) =>
      !building.emergencyPhone && isPermitted(viewer, "edit", building) && hasTenants(building),
  );
};

/** On a landlord's Home, while some of their tenants have no number to call. */
export function EmergencyNumberPrompt() {
  const { t } = useTranslation();
  const { scopes } = useWorkspace().workspace;
  const buildings = useRecords(selectBuildingsWithoutNumber, useViewer(), scopes);
  // Saving takes each building out of `buildings`, so the open sheet keeps its own list.
  const [editedBuildings, setEditedBuildings] = useState(null);
  return (
    <>
      {buildings.length > 0 && (
        <Card rows>
          <Row
            icon={ICON}
            tone="accent"
            title={t("landlord.prompt")}
            subtitle={t("landlord.promptHelp")}
            onPress={() => setEditedBuildings(buildings)}
          />
        </Card>
      )}
      {editedBuildings && (
        <EmergencyNumberSheet
          buildings={editedBuildings}
          onClose={() => setEditedBuildings(null)}
        />
      )}
    </>
  );
}
