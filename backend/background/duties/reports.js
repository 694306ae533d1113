import { clearCopyCost, refreshCopy, withdrawCopies } from "../../services/reports/deliveries.js";
import { mailReport } from "../../services/reports/reportSending.js";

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
