import { archiveOldJobs } from "../../services/business/jobArchive.js";
import { signingLinkComposer } from "../../services/business/signingLink.js";

export default { periodicJobs: { archiveOldJobs }, mails: { jobSigning: signingLinkComposer } };
