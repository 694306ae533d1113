import { useRow } from "../../../context/RecordsContext";
import JobRow from "./JobRow";

/** The job that a line, a note or a piece of work belongs to. */
export default function JobPartRow({ row: { jobId }, ...props }) {
  const job = useRow("jobs", jobId);
  return job && <JobRow row={job} {...props} />;
}
