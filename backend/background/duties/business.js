import { archiveOldJobs } from "../../services/business/jobArchive.js";
import { signingLinkComposer } from "../../services/business/signingLink.js";

export default { chores: { archiveOldJobs }, mails: { jobSigning: signingLinkComposer } };
