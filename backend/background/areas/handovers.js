import { composeOffer, composeOwnerUpdate } from "../../services/handovers/handoverMails.js";

export default {
  mails: {
    handoverOffer: { compose: composeOffer },
    handoverUpdate: { compose: composeOwnerUpdate },
  },
};
