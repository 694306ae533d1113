import { Missing } from "../../../components/Page";
import { useRow } from "../../../context/RecordsContext";

/** Makes the screen that edits a job's line or note by `id`, or adds one to the job `jobId`. */
export const withJobPart = (table, Editor) =>
  function JobPartEditor({ route: { params = {} } }) {
    const row = useRow(table, params.id);
    const job = useRow("jobs", (row ?? params).jobId);
    return job ? <Editor job={job} row={row} params={params} /> : <Missing />;
  };
