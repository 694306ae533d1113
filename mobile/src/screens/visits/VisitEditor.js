import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { listVisits } from "@tendbook/domain/features/visits/visits.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRecordForm } from "../../components/Fields";
import { FormScreen, Missing } from "../../components/Page";
import VisitFields from "../../components/Visits/VisitFields";
import {
  BLANK_VISIT,
  toVisitChanges,
  toVisitInput,
  toVisitValues,
} from "../../components/Visits/visitForm";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { selectActiveTechnicianId } from "../../selectors/visits";

function VisitForm({ job, visitId }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const email = useRow("customers", job.customerId)?.email;
  const { id, scope, confirmsVisits } = job;
  const currentVisit = listVisits(job).find((visit) => visit.id === visitId);
  const [openedVisit] = useState(currentVisit);
  const technicianId = useRecords(selectActiveTechnicianId, job);
  const start = openedVisit ? toVisitValues(openedVisit) : { technicianId };
  const form = useRecordForm("visit", BLANK_VISIT, { ...start, confirmsVisits });

  // A visit that a colleague removes meanwhile is saved as a new one.
  const save = (values, { changes }) => {
    if (!values.date) throw invalidField("date", "required");
    if (!currentVisit) return client.run("addVisit", { ...toVisitInput(values), id });
    const input = { ...toVisitChanges(values, changes), id, visitId };
    return client.run("editVisit", input, { seen: { ...openedVisit, confirmsVisits } });
  };
  const remove = () => {
    const input = { id, visitId, confirmsVisits: form.getValues("confirmsVisits") };
    return confirmedRun("removeVisit", input, {
      title: t("visit.removeQuestion"),
      message: t(input.confirmsVisits && email ? "visit.removeAndMailHelp" : "visit.removeHelp"),
      action: t("visit.remove"),
    });
  };

  return (
    <FormScreen
      form={form}
      title={t(openedVisit ? "visit.edit" : "visit.add")}
      onSave={save}
      onDelete={openedVisit && remove}
    >
      <VisitFields requiresDate scope={scope} visitId={visitId} email={email} />
    </FormScreen>
  );
}

/** Edits the visit `id` of the job `jobId`, or adds one. */
export default function VisitEditor({ route: { params = {} } }) {
  const job = useRow("jobs", params.jobId);
  return job ? <VisitForm job={job} visitId={params.id} /> : <Missing />;
}
