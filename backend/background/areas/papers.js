import { attachPhotographedBill, joinDocumentPhotos } from "../../services/papers/joinPhotos.js";
import { savePaperReading } from "../../services/papers/reading.js";

export default {
  listeners: {
    paperChanged: { savePaperReading },
    documentPhotosAdded: { joinDocumentPhotos },
    photographedBillFiled: { attachPhotographedBill },
  },
};
