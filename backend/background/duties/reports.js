import { clearCopyCost, refreshCopy, withdrawCopies } from "../../services/deliveries.js";
import { mailReport } from "../../services/reportSending.js";

export default {
  listeners: {
    reportQueued: { mailReport },
    jobInvoiced: { refreshCopy },
    invoiceVoided: { refreshCopy },
    copyOutdated: { refreshCopy },
    jobCancelled: { clearCopyCost },
    customerEmailChanged: { withdrawCopies },
  },
};
