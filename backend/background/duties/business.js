import { archiveOldJobs } from "../../services/business/jobArchive.js";

export default { chores: { archiveOldJobs } };
