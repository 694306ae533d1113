import { attachPhotographedBill, joinDocumentPhotos } from "../../services/papers/joinPhotos.js";

/** A pile takes minutes to read, so the worker does that in a loop of its own. */
const wakePaperReader = ({ signals }) => void signals.emit("papers");

export default {
  listeners: {
    paperChanged: { wakePaperReader },
    documentPhotosAdded: { joinDocumentPhotos },
    photographedBillFiled: { attachPhotographedBill },
  },
};
