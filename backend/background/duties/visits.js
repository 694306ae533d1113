import { composeConfirmation } from "../../services/visits/confirmations.js";

export default {
  mails: {
    visitConfirmation: { compose: composeConfirmation },
    visitCancellation: { compose: composeConfirmation },
  },
};
