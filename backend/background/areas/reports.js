import { clearCopyCost, refreshCopy, withdrawCopies } from "../../services/reports/deliveries.js";
import { reportComposer, retryDelivery } from "../../services/reports/reportSending.js";
import { composeVoidNotice } from "../../services/reports/voidNotices.js";

export default {
  mails: { report: reportComposer, voidNotice: { compose: composeVoidNotice } },
  listeners: {
    deliveryDeferred: { retryDelivery },
    jobInvoiced: { refreshCopy },
    invoiceVoided: { refreshCopy },
    copyOutdated: { refreshCopy },
    jobCancelled: { clearCopyCost },
    customerEmailChanged: { withdrawCopies },
  },
};
