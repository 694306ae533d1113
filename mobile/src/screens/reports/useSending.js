import { reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { useState } from "react";
import { useClient, useRecords, useSyncStatus } from "../../context/RecordsContext";
import { saveActiveRecording } from "../../hooks/useDictation";
import { useFetched } from "../../hooks/useFetched";
import { getSyncProblem } from "../../offline/status";
import { selectRecordings } from "../../services/recordings";
import { selectSending, sendReportRequest, unsentReports } from "../../services/reportRequests";

/** An archived job's report has left the device, so it is read and sent online. */
const useArchivedReport = ({ id, archived }) => {
  const { api } = useClient();
  const path = `/reports/${reportIdOf(id)}`;
  const { data } = useFetched(archived && path);
  const [resent, setResent] = useState();
  const send = async () => {
    await api.post(`/jobs/${id}/report`);
    setResent(await api.get(path));
  };
  return { report: archived ? (resent ?? data) : undefined, send };
};

/** `selectSending`, with what a report that is still on this device waits for, and `send()`. */
export const useSending = (job) => {
  const client = useClient();
  const archive = useArchivedReport(job);
  const sending = useRecords(selectSending, job, archive.report);
  const dictating = useRecords(selectRecordings, job.id).length > 0;
  const here = useSyncStatus((status) => unsentReports(status, job.id).length > 0);
  const syncProblem = useSyncStatus(getSyncProblem);
  const waitingFor = dictating ? "transcripts" : (syncProblem ?? "queued");

  const queueReport = async () => {
    await saveActiveRecording();
    await client.runAll([sendReportRequest(job, { again: sending.state === "sent" })]);
  };

  return {
    ...sending,
    state: here && sending.state === "queued" ? waitingFor : sending.state,
    send: job.archived ? archive.send : queueReport,
  };
};
