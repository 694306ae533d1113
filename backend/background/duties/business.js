import { archiveOldJobs } from "../../services/jobArchive.js";

export default { chores: { archiveOldJobs } };
